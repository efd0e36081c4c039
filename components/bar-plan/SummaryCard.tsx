import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatPercentage } from '@/domain/bar-plan/describePlan';
import type { PlanSummary } from '@/domain/bar-plan/planSummary';

export function SummaryCard({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation();
  const { orderedBarCount, keptOffcutCount, savedBarCount } = summary;
  return (
    <View style={styles.card}>
      <Row isTopAligned isWrapping gap={spacing.md}>
        <Figure
          value={orderedBarCount}
          label={t('barPlan.summary.barsToOrder', { count: orderedBarCount })}
        />
        <Figure
          value={formatPercentage(t, summary.wastePercentage)}
          label={t('barPlan.summary.waste')}
        />
        <Figure
          value={keptOffcutCount}
          label={t('barPlan.summary.offcutsToKeep', { count: keptOffcutCount })}
        />
      </Row>
      <Row isWrapping style={styles.details}>
        {summary.isOptimal && (
          <Badge tone="success" icon="checkmark-circle" label={t('barPlan.summary.optimal')} />
        )}
        <AppText variant="caption" color={colors.secondaryTextOnNavy}>
          {t('barPlan.summary.sawLoss', { length: summary.sawLossMm })}
        </AppText>
      </Row>
      {savedBarCount > 0 && (
        <AppText variant="caption" color={colors.textOnNavy}>
          {t('barPlan.summary.savedBars', { count: savedBarCount })}
        </AppText>
      )}
    </View>
  );
}

function Figure({ value, label }: { value: string | number; label: string }) {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
      <AppText variant="display" color={colors.textOnNavy}>
        {value}
      </AppText>
      <AppText variant="caption" color={colors.secondaryTextOnNavy}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  figure: { flexGrow: 1 },
  details: { justifyContent: 'space-between' },
});
