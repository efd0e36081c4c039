import { dequal } from 'dequal';

import type { Opening, Series } from '@/types/records';

import { calculateCutList, type CalculationInput } from './calculateCutList';

/** The fields of an opening that a calculation writes. */
export type Calculation = Pick<
  Opening,
  | 'calculation_id'
  | 'series_id'
  | 'series_version'
  | 'series_name'
  | 'series_manufacturer'
  | 'cut_pieces'
  | 'panes'
  | 'calculation_errors'
>;

/** Returns `opening` with a new calculation. Its ids are new, so earlier checks no longer apply. */
export function calculateOpening<Input extends CalculationInput>(
  opening: Input,
  series: Series,
  createId: () => string,
): Input & Calculation {
  const { pieces, panes, errors } = calculateCutList(opening, series);
  return {
    ...opening,
    calculation_id: createId(),
    series_id: series.id,
    series_version: series.version,
    series_name: series.name,
    series_manufacturer: series.manufacturer,
    cut_pieces: pieces.map((piece) => ({ ...piece, id: createId() })),
    panes,
    calculation_errors: errors,
  };
}

export function isCalculationOutdated(opening: Opening, series: Series): boolean {
  if (opening.series_id !== series.id) return false;
  if (opening.series_version < series.version) return true;
  // Two offline devices can each edit a company series, and the edit that wins may not have the
  // higher version number. Only the results tell an opening of the losing edit apart.
  const mayBeOfLosingEdit = series.source === 'custom' && opening.series_version > 1;
  return mayBeOfLosingEdit && hasDifferentResults(opening, series);
}

function hasDifferentResults(opening: Opening, series: Series): boolean {
  const { pieces, panes } = calculateCutList(opening, series);
  return !dequal(pieces, listPiecesWithoutIds(opening)) || !dequal(panes, opening.panes);
}

/** Like calculateOpening, but pieces that come out identical keep their ids, checks and stage. */
export function recalculateOpening(
  opening: Opening,
  series: Series,
  createId: () => string,
): Opening {
  const recalculated = calculateOpening(opening, series, createId);
  if (!dequal(listPiecesWithoutIds(opening), listPiecesWithoutIds(recalculated))) {
    return recalculated;
  }
  const { calculation_id, cut_pieces } = opening;
  return { ...recalculated, calculation_id, cut_pieces };
}

function listPiecesWithoutIds(opening: Opening) {
  return opening.cut_pieces.map(({ id, ...piece }) => piece);
}
