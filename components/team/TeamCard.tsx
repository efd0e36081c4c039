import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { Role } from '@/types/records';

import { RoleBadge } from './RoleBadge';

type Props = {
  leading: ReactNode;
  title: string;
  role: Role;
  details: string[];
  onPress?: () => void;
};

/** A member or an invite in the team list. */
export function TeamCard({ leading, title, role, details, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      accessibilityLabel={[title, t(`common.role.${role}`), ...details].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {leading}
      <View style={styles.texts}>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={2} style={layoutStyles.fill}>
            {title}
          </AppText>
          <RoleBadge role={role} />
        </Row>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {detail}
          </AppText>
        ))}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
