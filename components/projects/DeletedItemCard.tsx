import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors } from '@/constants/theme';
import { formatDay } from '@/domain/projects/formatDay';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { DeletedItem } from '@/services/database/repositories/deletedItems';

type Props = { item: DeletedItem; onRestore: (item: DeletedItem) => void };

const PICTURE_SIZE = 52;

export function DeletedItemCard({ item, onRestore }: Props) {
  const { t } = useTranslation();
  const canRestore = useCanWrite(item.type);
  const { name, detail, opening } = item;
  return (
    <Card style={styles.card}>
      {opening ? (
        <OpeningThumbnail opening={opening} width={PICTURE_SIZE} height={PICTURE_SIZE} />
      ) : (
        <IconDisc
          icon={item.type === 'series' ? 'library-outline' : 'business-outline'}
          size={PICTURE_SIZE}
        />
      )}
      <View style={layoutStyles.fill}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        {!!detail && (
          <AppText variant="detail" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        <AppText variant="caption" color={colors.secondaryText}>
          {t('projects.deleted.deletedBy', {
            day: formatDay(t, item.deletedAt),
            name: item.deletedByName ?? t('team.formerMember'),
          })}
        </AppText>
      </View>
      {canRestore && (
        <Button
          variant="text"
          label={t('common.actions.restore')}
          accessibilityLabel={t('projects.deleted.restoreNamed', { name })}
          onPress={() => onRestore(item)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
