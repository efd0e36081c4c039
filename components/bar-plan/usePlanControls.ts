import { dequal } from 'dequal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';
import {
  buildOpeningsRequest,
  getOpeningIds,
  isPlanFinished,
  isReplacingStartedPlan,
} from '@/domain/bar-plan/planRequests';
import { getSavedSettings, type PlanSettings } from '@/domain/bar-plan/planSettings';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import { type Planning, usePlanning } from '@/hooks/bar-plan/usePlanning';

export type PlanControls = Planning & {
  settings: PlanSettings;
  /** The openings that the saved plans cover, or all if there is no plan. */
  openingIds: ReadonlySet<string>;
  /** Replans an unfinished plan. Both resolve to false if the user keeps a plan that is being cut. */
  applySettings: (settings: PlanSettings) => Promise<boolean>;
  planOpenings: (openingIds: ReadonlySet<string>) => Promise<boolean>;
  confirmationDialog: ReactNode;
};

/** Unfinished plans determine the settings shown, so a cancelled run leaves them as they were. */
export function usePlanControls({
  projectId,
  projectPlans,
  checkedKeys,
  defaultKerfMm,
}: BarPlanState): PlanControls {
  const { t } = useTranslation();
  const planning = usePlanning(projectId);
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [chosenSettings, setChosenSettings] = useState<PlanSettings | null>(null);

  const { views, openings } = projectPlans;
  const hasPlans = views.length > 0;
  const hasUnfinishedPlan = views.some((view) => !isPlanFinished(view, checkedKeys));
  const savedSettings = getSavedSettings(
    views.map(({ plan }) => plan),
    defaultKerfMm,
  );
  const settings = hasUnfinishedPlan
    ? { ...savedSettings, usesOffcuts: chosenSettings?.usesOffcuts ?? true }
    : (chosenSettings ?? savedSettings);
  const openingIds = hasPlans ? getOpeningIds(views) : new Set(openings.map(({ id }) => id));

  async function planOpenings(ids: ReadonlySet<string>, newSettings = settings): Promise<boolean> {
    const request = buildOpeningsRequest(projectPlans, checkedKeys, ids, newSettings);
    if (isReplacingStartedPlan(request, checkedKeys)) {
      const isConfirmed = await requestConfirmation({
        title: t('barPlan.replace.title'),
        message: t('barPlan.replace.message'),
        confirmLabel: t('barPlan.replan'),
      });
      if (!isConfirmed) return false;
    }
    planning.startPlanning(request, () => setChosenSettings(newSettings));
    return true;
  }

  async function applySettings(newSettings: PlanSettings): Promise<boolean> {
    if (hasUnfinishedPlan && !dequal(newSettings, settings))
      return planOpenings(openingIds, newSettings);
    setChosenSettings(newSettings);
    return true;
  }

  return { ...planning, settings, openingIds, applySettings, planOpenings, confirmationDialog };
}
