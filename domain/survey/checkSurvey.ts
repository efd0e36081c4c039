import { isOutOfSquare } from '@/domain/opening/getFrameSize';
import { normalizeReference } from '@/domain/opening-form/references';
import type { CalculationError, Opening } from '@/types/records';

export type Finding =
  | { kind: 'calculation_error'; error: CalculationError }
  | { kind: 'implausible_diagonal'; diagonal_mm: number; expected_mm: number }
  | { kind: 'implausible_readings'; smallest_mm: number; largest_mm: number }
  | { kind: 'out_of_square'; difference_mm: number; tolerance_mm: number }
  | { kind: 'repeated_reference'; openingCount: number };

export type FlaggedOpening = { opening: Opening; findings: Finding[] };

export type SurveyCheck = { flaggedOpenings: FlaggedOpening[]; openingsWithoutGap: Opening[] };

// A racked opening moves each diagonal by half their difference, which is rarely over 40 mm.
const MIN_DIAGONAL_DEVIATION_MM = 20;
const RELATIVE_DIAGONAL_DEVIATION = 0.015;
const MAX_READING_DIFFERENCE_MM = 50;

/** The smallest reading sets the frame size, even a mistyped one or one left over in a duplicate. */
function findImplausibleReadings(readings: number[]): Finding | null {
  const smallest_mm = Math.min(...readings);
  const largest_mm = Math.max(...readings);
  if (largest_mm - smallest_mm <= MAX_READING_DIFFERENCE_MM) return null;
  return { kind: 'implausible_readings', smallest_mm, largest_mm };
}

function findImplausibleDiagonals(opening: Opening): Finding[] {
  const expected_mm = Math.round(Math.hypot(opening.width_mm, opening.height_mm));
  const maxDeviation = Math.max(
    MIN_DIAGONAL_DEVIATION_MM,
    expected_mm * RELATIVE_DIAGONAL_DEVIATION,
  );
  return [...new Set([opening.diag1_mm, opening.diag2_mm])]
    .filter((diagonal_mm) => diagonal_mm !== null)
    .filter((diagonal_mm) => Math.abs(diagonal_mm - expected_mm) > maxDeviation)
    .map((diagonal_mm) => ({ kind: 'implausible_diagonal', diagonal_mm, expected_mm }));
}

export function findOutOfSquare(opening: Opening): Finding | null {
  const { diag1_mm, diag2_mm, tolerance_mm } = opening;
  if (diag1_mm === null || diag2_mm === null || !isOutOfSquare(opening)) return null;
  return { kind: 'out_of_square', difference_mm: Math.abs(diag1_mm - diag2_mm), tolerance_mm };
}

function listFindings(opening: Opening, sameReferenceCount: number): Finding[] {
  const [error] = opening.calculation_errors;
  const findings: (Finding | null)[] = [
    error ? { kind: 'calculation_error', error } : null,
    findImplausibleReadings([opening.width_mm, ...opening.additional_width_readings_mm]),
    findImplausibleReadings([opening.height_mm, ...opening.additional_height_readings_mm]),
    ...findImplausibleDiagonals(opening),
    findOutOfSquare(opening),
    sameReferenceCount > 1
      ? { kind: 'repeated_reference', openingCount: sameReferenceCount }
      : null,
  ];
  return findings.filter((finding) => finding !== null);
}

export function hasFittingGap(opening: Opening): boolean {
  const { gap_left_mm, gap_right_mm, gap_top_mm, gap_bottom_mm } = opening;
  return [gap_left_mm, gap_right_mm, gap_top_mm, gap_bottom_mm].some((gap) => gap !== 0);
}

/** Finds what is worth measuring again before leaving the site. Keeps the order of `openings`. */
export function checkSurvey(openings: Opening[]): SurveyCheck {
  const referenceCounts = new Map<string, number>();
  const getReferenceCount = ({ ref }: Opening) => referenceCounts.get(normalizeReference(ref)) ?? 0;
  for (const opening of openings) {
    referenceCounts.set(normalizeReference(opening.ref), getReferenceCount(opening) + 1);
  }
  return {
    flaggedOpenings: openings
      .map((opening) => ({ opening, findings: listFindings(opening, getReferenceCount(opening)) }))
      .filter(({ findings }) => findings.length > 0),
    openingsWithoutGap: openings.filter((opening) => !hasFittingGap(opening)),
  };
}
