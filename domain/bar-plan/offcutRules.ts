import { v5 as createUuidV5 } from 'uuid';

import type { BarPlan, PlanGroup } from '@/types/records';

import { type CheckedKeys, isBarFinished, listCutPieces } from './cutProgress';
import { getUsableOffcutLength } from './cutRules';
import type { PlanRequest } from './planRequests';
import type { BarView } from './planViews';

/** A length of profile that a new plan can cut from. A remnant has no `offcut_id`. */
export type Leftover = { group: PlanGroup; offcut_id: string | null; length_mm: number };

/** Every device derives the same id, so keeping a bar's offcut twice gives one record. */
export function getKeptOffcutId(plan: BarPlan, bar: BarView): string {
  return createUuidV5(String(bar.index), plan.id);
}

/** Gives the length with which a bar's offcut enters the stock, or null if it is scrap. */
export function getKeptLength(plan: BarPlan, bar: BarView, minimumOffcutMm: number): number | null {
  const length = getUsableOffcutLength(bar.stock_mm, bar.pieces, plan);
  return length >= minimumOffcutMm ? length : null;
}

/**
 * Lists what is left at the saw of the plans that `request` replaces: the rest of each bar that is
 * being cut, and the remnants that were not reached. `keptIds` are offcuts already in stock.
 */
export function listRemnants(
  { replacedViews, miscutPiece }: PlanRequest,
  checkedKeys: CheckedKeys,
  keptIds: ReadonlySet<string>,
): Leftover[] {
  // The checks of a plan that was made twice may come from the other plan's bars.
  const views = replacedViews.filter((view) => view.outdatedReason !== 'planned_again');
  return views.flatMap(({ plan, bars }) =>
    bars.flatMap((bar) => {
      const cutPieces = listCutPieces(bar, checkedKeys);
      if (cutPieces.length === 0 && bar.source !== 'remnant') return [];
      const hasMiscutPiece = cutPieces.some(({ key }) => key === miscutPiece?.key);
      if (isBarFinished(bar, checkedKeys) && !hasMiscutPiece) return [];
      if (keptIds.has(getKeptOffcutId(plan, bar))) return [];

      // The new plan reserves the end trim, so it is not deducted here as well.
      const length_mm = getUsableOffcutLength(bar.stock_mm, cutPieces, { ...plan, end_trim_mm: 0 });
      return length_mm > 0 ? { group: plan.group, offcut_id: null, length_mm } : [];
    }),
  );
}
