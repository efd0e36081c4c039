import { dequal } from 'dequal';

import type { CalculationError, Opening, Pane, Series } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { recalculateOpening } from './calculateOpening';
import { listChangedLengths, type PieceChange } from './listChangedLengths';

type PaneChange = { pane_number: number; before: Pane[]; after: Pane[] };

export type RecalculationPreview = {
  opening: Opening;
  newVersion: number;
  pieceChanges: PieceChange[];
  paneChanges: PaneChange[];
  errors: CalculationError[];
  /** How many checked pieces the recalculation would uncheck. */
  resetCheckCount: number;
};

export function previewRecalculation(
  opening: Opening,
  series: Series,
  checkedCount: number,
): RecalculationPreview {
  const recalculated = recalculateOpening(opening, series, () => 'preview');
  const keepsPieces = recalculated.calculation_id === opening.calculation_id;
  return {
    opening,
    newVersion: series.version,
    pieceChanges: listChangedLengths(opening, recalculated),
    paneChanges: listPaneChanges(opening.panes, recalculated.panes),
    errors: recalculated.calculation_errors,
    resetCheckCount: keepsPieces ? 0 : checkedCount,
  };
}

/** False when the recalculation would discard checks, or replace a list with an error. */
export function isRecalculationSafe(preview: RecalculationPreview): boolean {
  return preview.resetCheckCount === 0 && preview.errors.length === 0;
}

function listPaneChanges(before: Pane[], after: Pane[]): PaneChange[] {
  const beforeByNumber = groupBy(before, (pane) => pane.pane_number);
  const afterByNumber = groupBy(after, (pane) => pane.pane_number);
  return [...new Set([...beforeByNumber.keys(), ...afterByNumber.keys()])]
    .map((pane_number) => ({
      pane_number,
      before: beforeByNumber.get(pane_number) ?? [],
      after: afterByNumber.get(pane_number) ?? [],
    }))
    .filter((change) => !dequal(change.before, change.after));
}
