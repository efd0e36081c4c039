import { dequal } from 'dequal';

import type { Section, SyncRecord } from '@/types/records';

/** Fields whose values read well as they are stored. */
const VALUE_FIELDS = [
  'name',
  'phone',
  'site_address',
  'color',
  'finish',
  'ref',
  'room',
  'width_mm',
  'height_mm',
  'additional_width_readings_mm',
  'additional_height_readings_mm',
  'qty',
  'diag1_mm',
  'diag2_mm',
  'tolerance_mm',
  'gap_left_mm',
  'gap_right_mm',
  'gap_top_mm',
  'gap_bottom_mm',
  'glazing',
  'series_name',
  'material',
  'length_mm',
  'kerf_mm',
  'notes',
] as const;

/** Fields that hold ids, codes or lists, which are named without their values. */
const NAMED_FIELDS = [
  'client_id',
  'variant_id',
  'type',
  'hinge',
  'mount_side',
  'view_side',
  'sections',
  'series_version',
  'constants',
  'profiles',
  'pane_rules',
  'bars',
  'reserved_by_bar_plan_id',
  'triangle_points_to',
  'default_view_side',
] as const;

export type ChangedFields = {
  values: { field: (typeof VALUE_FIELDS)[number]; before: string; after: string }[];
  names: (typeof NAMED_FIELDS)[number][];
};

/** Ignores ids, and the width of an only section, which repeats the opening's width. */
function getComparableSections(sections: readonly Section[]): object[] {
  return sections.map(({ id, width_mm, ...layout }) =>
    sections.length === 1 ? layout : { ...layout, width_mm },
  );
}

function getComparableFields(record: SyncRecord): Record<string, unknown> {
  if (record.type !== 'opening') return record.data;
  return { ...record.data, sections: getComparableSections(record.data.sections) };
}

function formatValue(value: unknown): string {
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}

export function listChangedFields(previous: SyncRecord, current: SyncRecord): ChangedFields {
  const before = getComparableFields(previous);
  const after = getComparableFields(current);
  const hasChanged = (field: string): boolean => !dequal(before[field], after[field]);
  return {
    values: VALUE_FIELDS.filter(hasChanged).map((field) => ({
      field,
      before: formatValue(before[field]),
      after: formatValue(after[field]),
    })),
    names: NAMED_FIELDS.filter(hasChanged),
  };
}
