import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { StockOffcut } from '@/domain/bar-plan/offcutStock';

type Props = { offcut: StockOffcut; onRemove: () => void };

export function OffcutRow({ offcut, onRemove }: Props) {
  const { t } = useTranslation();
  const { length_mm, group, reservingProjectName: project } = offcut;
  const percentage = Math.min(100, (100 * length_mm) / group.stock_length_mm);
  return (
    <Row gap={spacing.md} style={styles.row}>
      <AppText variant="measurement" style={styles.length}>
        {length_mm}{' '}
        <AppText variant="caption" color={colors.secondaryText}>
          {t('common.mm')}
        </AppText>
      </AppText>
      <View style={styles.details}>
        <View
          style={[styles.bar, project !== null && styles.reservedBar, { width: `${percentage}%` }]}
        />
        <AppText
          variant="caption"
          color={project === null ? colors.secondaryText : colors.info}
          numberOfLines={2}
        >
          {project === null
            ? t('barPlan.offcuts.free')
            : t('barPlan.offcuts.reserved', { project })}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        color={colors.secondaryText}
        label={t('barPlan.offcuts.remove', { length: length_mm })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  length: { minWidth: 92 },
  details: { flex: 1, gap: spacing.xs },
  bar: {
    height: 12,
    borderWidth: 1,
    borderColor: colors.orange,
    backgroundColor: colors.orangeTint,
  },
  reservedBar: { borderColor: colors.info, backgroundColor: colors.infoTint },
});
