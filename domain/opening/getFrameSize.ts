import type { FrameMeasurements } from './measurements';

export type FrameSize = { width_mm: number; height_mm: number };

const MAX_DIAGONAL_DIFFERENCE_MM = 3;

export function isOutOfSquare({
  diag1_mm = null,
  diag2_mm = null,
}: Pick<FrameMeasurements, 'diag1_mm' | 'diag2_mm'>): boolean {
  if (diag1_mm === null || diag2_mm === null) return false;
  return Math.abs(diag1_mm - diag2_mm) > MAX_DIAGONAL_DIFFERENCE_MM;
}

/**
 * Returns the manufacturing size: the smallest reading, less the fitting gaps, less the tolerance
 * if the opening is out of square. Large gaps can make either dimension zero or negative.
 */
export function getFrameSize(measurements: FrameMeasurements): FrameSize {
  const {
    width_mm,
    height_mm,
    additional_width_readings_mm = [],
    additional_height_readings_mm = [],
    tolerance_mm = 0,
    gap_left_mm = 0,
    gap_right_mm = 0,
    gap_top_mm = 0,
    gap_bottom_mm = 0,
  } = measurements;
  const appliedTolerance = isOutOfSquare(measurements) ? tolerance_mm : 0;
  const smallestWidth = Math.min(width_mm, ...additional_width_readings_mm);
  const smallestHeight = Math.min(height_mm, ...additional_height_readings_mm);
  return {
    width_mm: smallestWidth - gap_left_mm - gap_right_mm - appliedTolerance,
    height_mm: smallestHeight - gap_top_mm - gap_bottom_mm - appliedTolerance,
  };
}
