import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildIntegerSchema, buildOptionalIntegerSchema } from '@/domain/input/fieldSchemas';
import { canBuildCell, type CellType } from '@/domain/opening/seriesCapabilities';

import { buildTestOpening, getSampleCell, getSampleSize, type SampleSeries } from './sampleOpening';

export type TestInput = z.input<ReturnType<typeof buildTestInputSchema>>;
export type TestOutput = z.output<ReturnType<typeof buildTestInputSchema>>;

/** A null `cell` follows the series as it is edited. */
export const BLANK_TEST_SECTION = { cell: null, width_mm: '', top_light_height_mm: '' };

export function buildDefaultTestInput(series: SampleSeries): TestInput {
  const { width_mm, height_mm } = getSampleSize(series);
  return {
    width_mm: String(width_mm),
    height_mm: String(height_mm),
    sections: [BLANK_TEST_SECTION],
  };
}

export function resolveTestCell(series: SampleSeries, cell: CellType | null): CellType {
  return cell && canBuildCell(series, cell) ? cell : getSampleCell(series);
}

export function buildTestInputSchema(t: TFunction) {
  const { OpeningData, Section } = FIELD_LIMITS;
  return z.object({
    width_mm: buildIntegerSchema(t, OpeningData.width_mm),
    height_mm: buildIntegerSchema(t, OpeningData.height_mm),
    sections: z.array(
      z.object({
        cell: z.custom<CellType | null>(),
        width_mm: buildOptionalIntegerSchema(t, Section.width_mm),
        top_light_height_mm: buildOptionalIntegerSchema(t, Section.top_light_height_mm),
      }),
    ),
  });
}

/** Gives null while an input is invalid. Sections without a width share what the others leave. */
export function parseTestOpening(t: TFunction, input: TestInput, series: SampleSeries) {
  const { data } = buildTestInputSchema(t).safeParse(input);
  if (!data) return null;
  const { sections, ...size } = data;
  const widths = sections.length === 1 ? [null] : sections.map((section) => section.width_mm);
  const remainder = widths.reduce<number>((rest, width) => rest - (width ?? 0), size.width_mm);
  const sharedWidth = Math.max(
    FIELD_LIMITS.Section.width_mm.minimum,
    remainder / widths.filter((width) => width === null).length,
  );
  return buildTestOpening(
    series,
    size,
    sections.map((section, index) => ({
      ...resolveTestCell(series, section.cell),
      width_mm: widths[index] ?? sharedWidth,
      top_light_height_mm: section.top_light_height_mm,
    })),
  );
}
