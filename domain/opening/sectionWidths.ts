import { sumBy } from '@/utils/sumBy';

import { getFrameSize } from './getFrameSize';
import type { Measurements } from './measurements';

const SECTION_SUM_TOLERANCE_MM = 1;

type SectionWidths = { width_mm: number; sections: readonly { width_mm: number }[] };

export function sumSectionWidths(sections: SectionWidths['sections']): number {
  return sumBy(sections, (section) => section.width_mm);
}

/** Tells whether the sections add up to the measured `width_mm`, within 1 mm. */
export function isSectionSumValid({ width_mm, sections }: SectionWidths): boolean {
  return Math.abs(sumSectionWidths(sections) - width_mm) <= SECTION_SUM_TOLERANCE_MM;
}

/** Scales the sections to the frame width. Fractions are kept, so equal sections stay equal. */
export function scaleSectionWidths(measurements: Measurements): number[] {
  const frameWidth = getFrameSize(measurements).width_mm;
  const sum = sumSectionWidths(measurements.sections);
  return measurements.sections.map((section) => (section.width_mm * frameWidth) / sum);
}
