import { getHand } from '@/domain/drawing/drawableOpening';
import type { Opening, Section, Series, Side, Variant } from '@/types/records';

import { isHandRequired } from './sectionStyle';

export const GAP_FIELDS = ['gap_left_mm', 'gap_right_mm', 'gap_top_mm', 'gap_bottom_mm'] as const;
export const DIAGONAL_FIELDS = ['diag1_mm', 'diag2_mm', 'tolerance_mm'] as const;
export const WIDTH_READING_FIELDS = ['width2_mm', 'width3_mm'] as const;
export const HEIGHT_READING_FIELDS = ['height2_mm', 'height3_mm'] as const;

export type MeasurementField =
  | 'width_mm'
  | 'height_mm'
  | (typeof WIDTH_READING_FIELDS)[number]
  | (typeof HEIGHT_READING_FIELDS)[number]
  | (typeof DIAGONAL_FIELDS)[number]
  | (typeof GAP_FIELDS)[number];

export type SectionValues = Omit<Section, 'width_mm' | 'top_light_height_mm'> & {
  width_mm: string;
  top_light_height_mm: string;
};

/** Numbers are held as typed, so that a draft keeps input that is not valid yet. */
export type OpeningFormValues = Record<MeasurementField | 'qty', string> &
  Pick<
    Opening,
    | 'type'
    | 'series_id'
    | 'variant_id'
    | 'ref'
    | 'room'
    | 'mount_side'
    | 'view_side'
    | 'glazing'
    | 'notes'
  > & { sections: SectionValues[] };

export type OpeningFormOptions = {
  series: Series[];
  /** An opening keeps its series after that is deleted, and can still be calculated with it. */
  deletedSeries: Series[];
  variants: Variant[];
  defaultViewSide: Side;
};

/** `openings` are the project's, in measuring order. They supply a new opening's defaults. */
export type OpeningFormContext = OpeningFormOptions & { openings: Opening[] };

export function findSeries(options: OpeningFormOptions, seriesId: string): Series | null {
  return [...options.series, ...options.deletedSeries].find(({ id }) => id === seriesId) ?? null;
}

export const BLANK_GAPS = { gap_left_mm: '', gap_right_mm: '', gap_top_mm: '', gap_bottom_mm: '' };

export function toFormValues(opening: Opening): OpeningFormValues {
  return {
    type: opening.type,
    series_id: opening.series_id,
    variant_id: opening.variant_id,
    ref: opening.ref,
    room: opening.room,
    qty: formatInput(opening.qty),
    width_mm: formatInput(opening.width_mm),
    width2_mm: formatInput(opening.additional_width_readings_mm[0]),
    width3_mm: formatInput(opening.additional_width_readings_mm[1]),
    height_mm: formatInput(opening.height_mm),
    height2_mm: formatInput(opening.additional_height_readings_mm[0]),
    height3_mm: formatInput(opening.additional_height_readings_mm[1]),
    diag1_mm: formatInput(opening.diag1_mm),
    diag2_mm: formatInput(opening.diag2_mm),
    tolerance_mm: formatInput(opening.tolerance_mm),
    gap_left_mm: formatInput(opening.gap_left_mm),
    gap_right_mm: formatInput(opening.gap_right_mm),
    gap_top_mm: formatInput(opening.gap_top_mm),
    gap_bottom_mm: formatInput(opening.gap_bottom_mm),
    mount_side: opening.mount_side,
    view_side: opening.view_side,
    glazing: opening.glazing,
    notes: opening.notes,
    sections: opening.sections.map((section) => ({
      ...section,
      hinge: isHandRequired(section) ? getHand(opening, section) : null,
      width_mm: formatInput(section.width_mm),
      top_light_height_mm: formatInput(section.top_light_height_mm),
    })),
  };
}

/** Zero is shown as a blank, which the form reads as zero. */
function formatInput(value: number | null | undefined): string {
  return value ? String(value) : '';
}
