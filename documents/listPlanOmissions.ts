import type { TFunction } from 'i18next';

import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import { formatMaterial } from '@/domain/bar-plan/describePlan';
import { listUncoveredOpenings } from '@/domain/bar-plan/planRequests';
import { isCurrent, type ProjectPlans } from '@/domain/bar-plan/planViews';
import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';

export type PlanOmission = { title: string; names: string[] };

/** Lists the groups and openings that a project's current plans leave out, by reason. */
export function listPlanOmissions(
  t: TFunction,
  projectPlans: ProjectPlans,
  checkedKeys: CheckedKeys,
): PlanOmission[] {
  const outdatedViews = projectPlans.views.filter((view) => !isCurrent(view));
  const omissions = [
    {
      title: t('barPlan.document.outdated'),
      names: outdatedViews.map(({ plan }) => formatMaterial(t, plan.group)),
    },
    {
      title: t('barPlan.document.uncovered'),
      names: listUncoveredOpenings(projectPlans, checkedKeys).map(formatOpeningTitle),
    },
    {
      title: t('documents.leftOut'),
      names: projectPlans.openings.filter(hasCalculationError).map(formatOpeningTitle),
    },
  ];
  return omissions.filter(({ names }) => names.length > 0);
}
