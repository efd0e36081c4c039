import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import {
  formatOversizePart,
  formatPlanDetails,
  formatShortList,
} from '@/domain/bar-plan/describePlan';
import type { PlanView } from '@/domain/bar-plan/planViews';

import { MaterialHeading } from './MaterialHeading';

export function PlanHeader({ view }: { view: PlanView }) {
  const { t } = useTranslation();
  const { plan, outdatedReason, oversizeParts } = view;
  if (outdatedReason) {
    return (
      <View style={styles.header}>
        <MaterialHeading group={plan.group} />
        <Banner
          tone="warning"
          title={t('barPlan.outdated.badge')}
          message={t(`barPlan.outdated.${outdatedReason}`)}
        />
      </View>
    );
  }

  const oversizeTexts = oversizeParts.map((part) => formatOversizePart(t, part));
  return (
    <View style={styles.header}>
      <MaterialHeading
        group={plan.group}
        countText={t('barPlan.group.barCount', { count: plan.bars.length })}
        details={formatPlanDetails(t, view)}
      />
      {oversizeTexts.length > 0 && (
        <Banner
          tone="error"
          title={t('barPlan.oversize.title', { length: plan.stock_length_mm })}
          message={formatShortList(t, oversizeTexts, '\n')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
