import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { listUncoveredOpenings } from '@/domain/bar-plan/planRequests';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';

type Props = { state: BarPlanState; onPlan: () => void };

export function NoPlanState({ state: { projectPlans, checkedKeys }, onPlan }: Props) {
  const { t } = useTranslation();
  if (listUncoveredOpenings(projectPlans, checkedKeys).length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="neutral"
        title={t('barPlan.nothingLeft.title')}
        message={t('barPlan.nothingLeft.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="reorder-four-outline"
      title={t('barPlan.start.title')}
      message={t('barPlan.start.message')}
      action={{ label: t('barPlan.start.action'), onPress: onPlan }}
    />
  );
}
