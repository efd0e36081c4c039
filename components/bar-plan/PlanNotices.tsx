import { useTranslation } from 'react-i18next';

import { LeftOutBanner } from '@/components/cutting-list/LeftOutBanner';
import { Banner } from '@/components/ui/Banner';
import { formatShortList } from '@/domain/bar-plan/describePlan';
import {
  buildAdditionRequest,
  buildOutdatedRequest,
  listUncoveredOpenings,
} from '@/domain/bar-plan/planRequests';
import { isCurrent } from '@/domain/bar-plan/planViews';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';

import type { PlanControls } from './usePlanControls';

type Props = { state: BarPlanState; controls: PlanControls };

/** Names what the plans leave out, each with the action that brings it in. */
export function PlanNotices({ state: { projectPlans, checkedKeys }, controls }: Props) {
  const { t } = useTranslation();
  const { settings, startPlanning } = controls;
  const { views, openings } = projectPlans;
  const outdatedCount = views.filter((view) => !isCurrent(view)).length;
  const uncoveredOpenings =
    views.length > 0 ? listUncoveredOpenings(projectPlans, checkedKeys) : [];

  return (
    <>
      {outdatedCount > 0 && (
        <Banner
          tone="warning"
          title={t('barPlan.outdated.title', { count: outdatedCount })}
          message={t('barPlan.outdated.message')}
          action={{
            label: t('barPlan.replan'),
            onPress: () => startPlanning(buildOutdatedRequest(projectPlans, settings)),
          }}
        />
      )}
      {uncoveredOpenings.length > 0 && (
        <Banner
          tone="info"
          title={t('barPlan.uncovered.title', { count: uncoveredOpenings.length })}
          message={formatShortList(
            t,
            uncoveredOpenings.map(({ ref }) => ref),
          )}
          action={{
            label: t('barPlan.uncovered.action'),
            onPress: () => startPlanning(buildAdditionRequest(uncoveredOpenings, settings)),
          }}
        />
      )}
      <LeftOutBanner openings={openings} />
    </>
  );
}
