import { v5 as createNameBasedUuid } from 'uuid';

import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { Opening, Section } from '@/types/records';

// What the client agrees to. The calculation is left out, so Recalculate keeps a signature valid.
// Changing these lists or the namespace makes every stored signature cover an earlier version.
const OPENING_FIELDS = [
  'type',
  'ref',
  'room',
  'series_id',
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
  'mount_side',
  'view_side',
  'hinge',
  'glazing',
  'notes',
] satisfies (keyof Opening)[];

const SECTION_FIELDS = [
  'kind',
  'width_mm',
  'leaf_count',
  'hinge',
  'hinge_type',
  'swing_direction',
  'top_light_height_mm',
] satisfies (keyof Section)[];

const HASH_NAMESPACE = '3f0c7c52-6b1e-4d8a-9a57-1c2f5e8b7d40';

function serializeOpening({ opening, variant }: OpeningWithVariant): string {
  return JSON.stringify([
    OPENING_FIELDS.map((field) => opening[field]),
    opening.sections.map((section) => SECTION_FIELDS.map((field) => section[field])),
    variant?.color,
    variant?.finish,
  ]);
}

/** Returns a digest of the surveyed values that does not depend on the order of `openings`. */
export function hashOpenings(openings: readonly OpeningWithVariant[]): string {
  return createNameBasedUuid(openings.map(serializeOpening).sort().join('\n'), HASH_NAMESPACE);
}
