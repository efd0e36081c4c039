import { dequal } from 'dequal';

import { parseInteger } from '@/domain/input/fieldSchemas';
import { isSectionSumValid, sumSectionWidths } from '@/domain/opening/sectionWidths';

import type { OpeningFormValues, SectionValues } from './formValues';
import type { SectionStyle } from './sectionStyle';

type Layout = Pick<OpeningFormValues, 'width_mm' | 'sections'>;

export type SectionSum = { sum_mm: number; width_mm: number; isValid: boolean };

export function createSection(id: string, style: SectionStyle): SectionValues {
  return { ...style, id, width_mm: '', top_light_height_mm: '' };
}

/**
 * Gives identical widths whenever their sum is within the allowed 1 mm, since those yield
 * identical sashes. Otherwise the first sections take the remainder, 1 mm each.
 */
export function divideWidth(width_mm: number, sectionCount: number): number[] {
  const sections = Array.from({ length: sectionCount }, () => ({
    width_mm: Math.round(width_mm / sectionCount),
  }));
  if (isSectionSumValid({ width_mm, sections })) return sections.map((section) => section.width_mm);
  const remainder = width_mm % sectionCount;
  return sections.map(
    (_, index) => Math.floor(width_mm / sectionCount) + Number(index < remainder),
  );
}

/** The widths are blank while `width_mm` is not a number. */
export function splitEqually({ width_mm, sections }: Layout): SectionValues[] {
  const width = parseInteger(width_mm);
  const widths = width === null ? [] : divideWidth(width, sections.length);
  return sections.map((section, index) => ({ ...section, width_mm: String(widths[index] ?? '') }));
}

/** Splits `next` equally, unless the user has typed section widths of their own in `previous`. */
export function keepEqualSplit(previous: Layout, next: Layout): SectionValues[] {
  const hasOwnWidths = !dequal(previous.sections, splitEqually(previous));
  return hasOwnWidths && next.sections.length > 1 ? next.sections : splitEqually(next);
}

/** Among widths that the user typed, the new section takes what is left over. */
export function addSection(layout: Layout, section: SectionValues): SectionValues[] {
  const sum = getSectionSum(layout);
  const remainder = sum && !sum.isValid ? sum.width_mm - sum.sum_mm : 0;
  const added = { ...section, width_mm: remainder > 0 ? String(remainder) : '' };
  return keepEqualSplit(layout, { ...layout, sections: [...layout.sections, added] });
}

export function removeSection(layout: Layout, sectionId: string): SectionValues[] {
  const sections = layout.sections.filter((section) => section.id !== sectionId);
  return keepEqualSplit(layout, { ...layout, sections });
}

/** Returns null while `width_mm` is not a number. A section whose width is not one counts as 0. */
export function getSectionSum(layout: Layout): SectionSum | null {
  const width_mm = parseInteger(layout.width_mm);
  if (width_mm === null) return null;
  const sections = layout.sections.map((section) => ({
    width_mm: parseInteger(section.width_mm) ?? 0,
  }));
  const isValid = isSectionSumValid({ width_mm, sections });
  return { sum_mm: sumSectionWidths(sections), width_mm, isValid };
}
