import { type CheckedKeys, isBarFinished } from './cutProgress';
import { getGroupKey } from './planGroups';
import { type BarView, isCurrent, type PlanView } from './planViews';

/** One bar in the order of cutting. */
export type SawStep = { view: PlanView; bar: BarView };

export function listSawSteps(views: readonly PlanView[]): SawStep[] {
  return views.filter(isCurrent).flatMap((view) => view.bars.map((bar) => ({ view, bar })));
}

export function findStepIndex(
  steps: readonly SawStep[],
  planId?: string,
  barIndex?: number,
): number {
  return steps.findIndex(({ view, bar }) => view.plan.id === planId && bar.index === barIndex);
}

/** Gives the first bar that has an uncut piece, or the first bar if all are cut. */
export function findFirstUncutStep(
  steps: readonly SawStep[],
  checkedKeys: CheckedKeys,
): SawStep | undefined {
  return steps.find(({ bar }) => !isBarFinished(bar, checkedKeys)) ?? steps[0];
}

/** Gives the first bar of the newest plan for the group of `replacedStep`. */
export function findReplacementStep(
  steps: readonly SawStep[],
  replacedStep: SawStep,
): SawStep | undefined {
  const groupKey = getGroupKey(replacedStep.view.plan.group);
  return steps
    .filter(({ view, bar }) => bar.index === 0 && getGroupKey(view.plan.group) === groupKey)
    .pop();
}
