import { getFrameSize } from '@/domain/opening/getFrameSize';
import { listCells } from '@/domain/opening/listCells';
import type { Measurements } from '@/domain/opening/measurements';
import { isSectionSumValid, sumSectionWidths } from '@/domain/opening/sectionWidths';
import {
  canBuildCell,
  hasMullionProfile,
  hasTransomProfile,
} from '@/domain/opening/seriesCapabilities';
import type { CalculationError, Series } from '@/types/records';

import { buildCalculationError } from './calculationError';

/** Finds what stops a calculation before any formula is evaluated. */
export function findLayoutErrors(
  measurements: Measurements,
  series: Pick<Series, 'profiles'>,
): CalculationError[] {
  const sizeError = findSizeError(measurements);
  if (sizeError) return [sizeError];

  const cells = listCells(measurements);
  const errors: CalculationError[] = [];
  if (measurements.sections.length > 1 && !hasMullionProfile(series)) {
    errors.push(buildCalculationError('missing_mullion_profile'));
  }
  if (cells.some((cell) => cell.is_top_light) && !hasTransomProfile(series)) {
    errors.push(buildCalculationError('missing_transom_profile'));
  }
  const unsupportedCells = cells.filter((cell) => !canBuildCell(series, cell));
  for (const section_index of new Set(unsupportedCells.map((cell) => cell.section_index))) {
    errors.push(buildCalculationError('unsupported_section', { section_index }));
  }
  return errors;
}

function findSizeError(measurements: Measurements): CalculationError | null {
  if (!isSectionSumValid(measurements)) {
    const value = sumSectionWidths(measurements.sections);
    return buildCalculationError('section_sum_mismatch', { value });
  }
  const frame = getFrameSize(measurements);
  const shorterSide = Math.min(frame.width_mm, frame.height_mm);
  if (shorterSide <= 0) return buildCalculationError('invalid_frame_size', { value: shorterSide });

  const collapsedCell = listCells(measurements).find((cell) => cell.height <= 0);
  if (!collapsedCell) return null;
  const { section_index, height } = collapsedCell;
  return buildCalculationError('invalid_frame_size', { section_index, value: height });
}
