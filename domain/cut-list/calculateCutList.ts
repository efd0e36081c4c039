import type { Measurements } from '@/domain/opening/measurements';
import type { CalculationError, Pane, Series } from '@/types/records';

import { calculatePanes } from './calculatePanes';
import { calculatePieces, type CalculatedPiece } from './calculatePieces';
import { findLayoutErrors } from './findLayoutErrors';
import { buildLayout } from './listRepetitions';

export type CalculationInput = Measurements & { qty?: number };
export type SeriesRules = Pick<Series, 'constants' | 'profiles' | 'pane_rules'>;

/** When `errors` is not empty, `pieces` and `panes` are: a partial list would be cut as if whole. */
type CutList = { pieces: CalculatedPiece[]; panes: Pane[]; errors: CalculationError[] };

/** Lists the pieces in the series' profile order, and the panes by pane number. */
export function calculateCutList(opening: CalculationInput, series: SeriesRules): CutList {
  const layoutErrors = findLayoutErrors(opening, series);
  if (layoutErrors.length > 0) return { pieces: [], panes: [], errors: layoutErrors };

  const { qty = 1 } = opening;
  const layout = buildLayout(opening, series.constants);
  const pieces = splitResults(series.profiles.map((rule) => calculatePieces(rule, layout, qty)));
  const panes = splitResults(series.pane_rules.map((rule) => calculatePanes(rule, layout, qty)));

  const errors = [...pieces.errors, ...panes.errors];
  if (errors.length > 0) return { pieces: [], panes: [], errors };
  return {
    pieces: pieces.items,
    panes: panes.items.sort((first, second) => first.pane_number - second.pane_number),
    errors,
  };
}

function splitResults<Item>(results: (Item[] | CalculationError)[]) {
  return {
    items: results.flatMap((result) => (Array.isArray(result) ? result : [])),
    errors: results.flatMap((result) => (Array.isArray(result) ? [] : [result])),
  };
}
