import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { sumBy } from '@/utils/sumBy';

import type { Cut } from './cutRules';

export type InputPiece = Cut & { id: string; qty: number };

export type BarPlanInput = {
  stock_length_mm: number;
  kerf_mm: number;
  pieces: InputPiece[];
  /** Lost from every bar and stock offcut. Defaults to 0. */
  end_trim_mm?: number;
  /** Stock offcuts, which are used before new bars. */
  offcuts?: { id: string; length_mm: number }[];
};

/** The most physical pieces in one plan. */
export const PIECE_LIMIT = FIELD_LIMITS.BarPlanData.bars.maxItems;

// Far above any real bar, and small enough for 32-bit arithmetic.
const MAXIMUM_LENGTH = 1_000_000;

export function countPieces(pieces: { qty: number }[]): number {
  return sumBy(pieces, ({ qty }) => qty);
}

/** Throws a RangeError that names the first invalid value. */
export function validateBarPlanInput(input: BarPlanInput): void {
  const { stock_length_mm, kerf_mm, end_trim_mm = 0, pieces, offcuts = [] } = input;
  const kerfRange = FIELD_LIMITS.BarPlanData.kerf_mm;
  assertInteger('stock_length_mm', stock_length_mm, 1, MAXIMUM_LENGTH);
  assertInteger('kerf_mm', kerf_mm, kerfRange.minimum, kerfRange.maximum);
  assertInteger('end_trim_mm', end_trim_mm, 0, stock_length_mm - 1);
  for (const { length_mm, qty } of pieces) {
    assertInteger('pieces[].length_mm', length_mm, 1, MAXIMUM_LENGTH);
    assertInteger('pieces[].qty', qty, 0, PIECE_LIMIT);
  }
  for (const { length_mm } of offcuts)
    assertInteger('offcuts[].length_mm', length_mm, 1, MAXIMUM_LENGTH);
  assertInteger('the sum of pieces[].qty', countPieces(pieces), 0, PIECE_LIMIT);
}

function assertInteger(name: string, value: number, minimum: number, maximum: number): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(
      `Expected ${name} to be an integer from ${minimum} to ${maximum}, got ${value}.`,
    );
  }
}
