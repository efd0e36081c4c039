import { useMemo, useState } from 'react';

import { isCurrent, type PlanView } from '@/domain/bar-plan/planViews';
import {
  findFirstUncutStep,
  findReplacementStep,
  findStepIndex,
  listSawSteps,
  type SawStep,
} from '@/domain/bar-plan/sawSequence';

import type { BarPlanState } from './useBarPlanState';

export type BarReference = { barPlanId?: string; barIndex?: number };

type SawPosition = {
  /** Undefined if there is no bar to cut, or if `outdatedView` is set. */
  step: SawStep | undefined;
  previousStep: SawStep | undefined;
  nextStep: SawStep | undefined;
  /** The plan that was being cut, once it has gone out of date. */
  outdatedView: PlanView | undefined;
  showStep: (step: SawStep) => void;
};

/** Stays on one bar until the operator moves on, or its plan is replaced. */
export function useSawPosition(
  { projectPlans: { views }, checkedKeys }: BarPlanState,
  start: BarReference,
): SawPosition {
  const steps = useMemo(() => listSawSteps(views), [views]);
  const [shownStep, showStep] = useState(
    () =>
      steps[findStepIndex(steps, start.barPlanId, start.barIndex)] ??
      findFirstUncutStep(steps, checkedKeys),
  );

  const planId = shownStep?.view.plan.id;
  const shownView = views.find(({ plan }) => plan.id === planId);
  if (shownStep && !shownView) {
    const replacementStep = findReplacementStep(steps, shownStep);
    if (replacementStep) showStep(replacementStep);
  }

  const index = findStepIndex(steps, planId, shownStep?.bar.index);
  return {
    step: steps[index],
    previousStep: steps[index - 1],
    nextStep: steps[index + 1],
    outdatedView: shownView && !isCurrent(shownView) ? shownView : undefined,
    showStep,
  };
}
