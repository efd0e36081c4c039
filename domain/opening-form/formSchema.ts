import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import type { Calculation } from '@/domain/cut-list/calculateOpening';
import {
  buildIntegerSchema,
  buildOptionalIntegerSchema,
  buildTextSchema,
  type NumberRange,
} from '@/domain/input/fieldSchemas';
import { isSectionSumValid, sumSectionWidths } from '@/domain/opening/sectionWidths';
import type { Opening, OpeningType, Section, Side } from '@/types/records';

import type { OpeningFormValues } from './formValues';
import { isHandRequired, type SectionStyle } from './sectionStyle';

/** The fields of an opening that the user enters. */
export type OpeningInput = Pick<Opening, 'series_id'> &
  Omit<Opening, keyof Calculation | 'id' | 'project_id' | 'created_at'>;

const LIMITS = FIELD_LIMITS.OpeningData;

/** Validates the fields that determine the frame size. */
export function buildMeasurementShape(t: TFunction) {
  const buildZeroDefaultSchema = (range: NumberRange) =>
    buildOptionalIntegerSchema(t, range).transform((value) => value ?? 0);
  return {
    width_mm: buildIntegerSchema(t, LIMITS.width_mm),
    width2_mm: buildOptionalIntegerSchema(t, LIMITS.width_mm),
    width3_mm: buildOptionalIntegerSchema(t, LIMITS.width_mm),
    height_mm: buildIntegerSchema(t, LIMITS.height_mm),
    height2_mm: buildOptionalIntegerSchema(t, LIMITS.height_mm),
    height3_mm: buildOptionalIntegerSchema(t, LIMITS.height_mm),
    diag1_mm: buildOptionalIntegerSchema(t, LIMITS.diag1_mm),
    diag2_mm: buildOptionalIntegerSchema(t, LIMITS.diag2_mm),
    tolerance_mm: buildZeroDefaultSchema(LIMITS.tolerance_mm),
    gap_left_mm: buildZeroDefaultSchema(LIMITS.gap_left_mm),
    gap_right_mm: buildZeroDefaultSchema(LIMITS.gap_right_mm),
    gap_top_mm: buildZeroDefaultSchema(LIMITS.gap_top_mm),
    gap_bottom_mm: buildZeroDefaultSchema(LIMITS.gap_bottom_mm),
  };
}

function buildSectionSchema(t: TFunction) {
  return z
    .object({
      id: z.string(),
      kind: z.custom<Section['kind']>(),
      leaf_count: z.number(),
      hinge: z.custom<Section['hinge']>(),
      hinge_type: z.custom<Section['hinge_type']>(),
      swing_direction: z.custom<Section['swing_direction']>(),
      width_mm: buildIntegerSchema(t, FIELD_LIMITS.Section.width_mm),
      top_light_height_mm: buildOptionalIntegerSchema(t, FIELD_LIMITS.Section.top_light_height_mm),
    })
    .refine((style: SectionStyle) => style.hinge !== null || !isHandRequired(style), {
      path: ['hinge'],
      error: t('opening.style.handRequired'),
      // By default zod skips a refinement once any field has failed.
      when: () => true,
    });
}

export function buildOpeningSchema(t: TFunction): z.ZodType<OpeningInput, OpeningFormValues> {
  return z
    .object({
      ...buildMeasurementShape(t),
      type: z.custom<OpeningType>(),
      series_id: z.string(),
      variant_id: z.string().min(1, t('opening.product.variantRequired')),
      sections: z.array(buildSectionSchema(t)),
      ref: buildTextSchema(t, LIMITS.ref),
      room: buildTextSchema(t, LIMITS.room),
      qty: buildIntegerSchema(t, LIMITS.qty, 'count'),
      mount_side: z.custom<Side>(),
      view_side: z.custom<Side>(),
      glazing: buildTextSchema(t, LIMITS.glazing),
      notes: buildTextSchema(t, LIMITS.notes),
    })
    .superRefine((opening, context) => {
      for (const issue of listLayoutIssues(t, opening)) {
        context.addIssue({ code: 'custom', ...issue });
      }
    })
    .transform((opening) => ({ ...collectReadings(opening), ...assignHand(opening) }));
}

export function formatSumError(t: TFunction, sum_mm: number, width_mm: number): string {
  return t('opening.sections.sumError', { sum: sum_mm, width: width_mm });
}

function listLayoutIssues(
  t: TFunction,
  opening: Pick<Opening, 'width_mm' | 'height_mm' | 'sections'>,
) {
  const { minimum } = FIELD_LIMITS.Section.top_light_height_mm;
  const maximum = opening.height_mm - minimum;
  const topLightIssues = opening.sections.flatMap(({ top_light_height_mm }, index) =>
    (top_light_height_mm ?? 0) > maximum
      ? {
          path: ['sections', index, 'top_light_height_mm'],
          message: t('common.validation.rangeMm', { minimum, maximum }),
        }
      : [],
  );
  if (topLightIssues.length > 0 || isSectionSumValid(opening)) return topLightIssues;
  const message = formatSumError(t, sumSectionWidths(opening.sections), opening.width_mm);
  return [{ path: ['sections'], message }];
}

type Readings = Record<'width2_mm' | 'width3_mm' | 'height2_mm' | 'height3_mm', number | null>;

/** Replaces the form's four reading fields with the record's two lists. */
export function collectReadings<Fields extends Readings>(fields: Fields) {
  const { width2_mm, width3_mm, height2_mm, height3_mm, ...otherFields } = fields;
  return {
    ...otherFields,
    additional_width_readings_mm: [width2_mm, width3_mm].filter((value) => value !== null),
    additional_height_readings_mm: [height2_mm, height3_mm].filter((value) => value !== null),
  };
}

/** A composite stores a hand on each section; any other type stores its one hand on the opening. */
function assignHand({
  type,
  sections,
}: Pick<Opening, 'type' | 'sections'>): Pick<Opening, 'hinge' | 'sections'> {
  if (type === 'composite') return { hinge: 'none', sections };
  return {
    hinge: sections[0]?.hinge ?? 'none',
    sections: sections.map((section) => ({ ...section, hinge: null })),
  };
}
