import { dequal } from 'dequal';

import type { Opening } from '@/types/records';

const INPUT_FIELDS = [
  'type',
  'series_id',
  'variant_id',
  'qty',
  'width_mm',
  'height_mm',
  'additional_width_readings_mm',
  'additional_height_readings_mm',
  'diag1_mm',
  'diag2_mm',
  'tolerance_mm',
  'gap_left_mm',
  'gap_right_mm',
  'gap_top_mm',
  'gap_bottom_mm',
] as const;

type OpeningInput = Pick<Opening, (typeof INPUT_FIELDS)[number] | 'sections'>;

/** Tells whether an edit needs new pieces. Reference, room, notes, glazing and hand do not. */
export function hasCalculationInputChanged(before: OpeningInput, after: OpeningInput): boolean {
  return (
    INPUT_FIELDS.some((field) => !dequal(before[field], after[field])) ||
    !dequal(listSectionInputs(before), listSectionInputs(after))
  );
}

function listSectionInputs({ sections }: OpeningInput) {
  return sections.map((section) => [
    section.kind,
    section.width_mm,
    section.leaf_count,
    section.top_light_height_mm,
  ]);
}
