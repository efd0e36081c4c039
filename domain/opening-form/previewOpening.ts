import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { DrawableOpening } from '@/domain/drawing/drawableOpening';
import { parseInteger } from '@/domain/input/fieldSchemas';
import type { FrameMeasurements } from '@/domain/opening/measurements';
import { isSectionSumValid } from '@/domain/opening/sectionWidths';
import type { OpeningType } from '@/types/records';

import { buildMeasurementShape, collectReadings } from './formSchema';
import type { OpeningFormValues } from './formValues';
import type { SectionStyle } from './sectionStyle';

export type OpeningPreview = {
  /** Null until the width and height are valid, and while another measurement is not. */
  measurements: FrameMeasurements | null;
  /** Null until the measurements and the section widths are valid. */
  opening: DrawableOpening | null;
  /** The type and style with equal sections, to draw without dimensions while `opening` is null. */
  sketch: DrawableOpening;
};

const SKETCH_SIZES = {
  window: { sectionWidth: 1200, height_mm: 1300 },
  door: { sectionWidth: 1000, height_mm: 2100 },
  shutter: { sectionWidth: 1000, height_mm: 1300 },
  blind: { sectionWidth: 1200, height_mm: 1300 },
  composite: { sectionWidth: 900, height_mm: 1300 },
} satisfies Record<OpeningType, object>;

/** Creates the function that reads what can be drawn from a form that may be incomplete. */
export function createPreviewBuilder(t: TFunction): (values: OpeningFormValues) => OpeningPreview {
  const schema = z.object(buildMeasurementShape(t)).transform(collectReadings);
  return (values) => {
    const measurements = schema.safeParse(values).data ?? null;
    const sketch = buildSketch(values, values.sections);
    return { measurements, sketch, opening: measurements && buildDrawable(values, measurements) };
  };
}

function buildDrawable(
  { type, view_side, ...values }: OpeningFormValues,
  measurements: FrameMeasurements,
): DrawableOpening | null {
  const sections = values.sections.map((section) => ({
    ...section,
    width_mm: parseInteger(section.width_mm) ?? 0,
    top_light_height_mm: parseInteger(section.top_light_height_mm),
  }));
  const opening: DrawableOpening = { ...measurements, type, view_side, hinge: 'none', sections };
  return isSectionSumValid(opening) && sections.every(({ width_mm }) => width_mm > 0)
    ? opening
    : null;
}

/** Builds an opening of a typical size with one equal section for each of `styles`. */
export function buildSketch(
  { type, view_side }: Pick<OpeningFormValues, 'type' | 'view_side'>,
  styles: readonly SectionStyle[],
): DrawableOpening {
  const { sectionWidth, height_mm } = SKETCH_SIZES[type];
  const sections = styles.map((style) => ({
    ...style,
    width_mm: sectionWidth,
    top_light_height_mm: null,
  }));
  const width_mm = sectionWidth * sections.length;
  return { type, view_side, hinge: 'none', width_mm, height_mm, sections };
}
