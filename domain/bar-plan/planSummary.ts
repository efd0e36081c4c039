import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';

import { type CheckedKeys, isBarStarted } from './cutProgress';
import { getSawLoss, getWastePercentage } from './cutRules';
import { getKeptLength } from './offcutRules';
import { getGroupKey, getMaterialKey } from './planGroups';
import { type BarView, isCurrent, type PlanView } from './planViews';

/** The new bars of one profile, colour and length that are not cut into yet. */
export type OrderLine = { key: string; view: PlanView; barCount: number };

export type PlanSummary = {
  orderLines: OrderLine[];
  orderedBarCount: number;
  wastePercentage: number;
  sawLossMm: number;
  keptOffcutCount: number;
  /** Against first-fit decreasing. */
  savedBarCount: number;
  isOptimal: boolean;
};

/** Totals the current plans among `allViews`. */
export function summarizePlans(
  allViews: readonly PlanView[],
  checkedKeys: CheckedKeys,
  minimumOffcutMm: number,
): PlanSummary {
  const views = allViews.filter(isCurrent);
  const orderLines = listOrderLines(views, checkedKeys);
  const groupKeys = new Set(views.map(({ plan }) => getGroupKey(plan.group)));
  return {
    orderLines,
    orderedBarCount: sumBy(orderLines, (line) => line.barCount),
    wastePercentage: getWastePercentage(views.flatMap((view) => view.bars)),
    sawLossMm: sumBy(views, ({ plan, bars }) =>
      sumBy(bars, (bar) => getSawLoss(bar.stock_mm, bar.pieces, plan.kerf_mm)),
    ),
    keptOffcutCount: sumBy(
      views,
      ({ plan, bars }) =>
        bars.filter((bar) => getKeptLength(plan, bar, minimumOffcutMm) !== null).length,
    ),
    savedBarCount: sumBy(views, (view) =>
      Math.max(0, view.plan.ffd_bar_count - listNewBars(view).length),
    ),
    // Each group needs one current plan, since two might need fewer bars together than apart.
    isOptimal:
      groupKeys.size === allViews.length &&
      views.every(({ plan }) => plan.is_optimal && plan.oversize_piece_ids.length === 0),
  };
}

function listOrderLines(views: readonly PlanView[], checkedKeys: CheckedKeys): OrderLine[] {
  const viewsByProduct = groupBy(
    views,
    ({ plan }) => `${getMaterialKey(plan.group)}${plan.stock_length_mm}`,
  );
  return [...viewsByProduct]
    .map(([key, productViews]) => ({
      key,
      view: productViews[0],
      barCount: productViews.flatMap(listNewBars).filter((bar) => !isBarStarted(bar, checkedKeys))
        .length,
    }))
    .filter(({ barCount }) => barCount > 0);
}

function listNewBars({ bars }: PlanView): BarView[] {
  return bars.filter((bar) => bar.source === 'new');
}
