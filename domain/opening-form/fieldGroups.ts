import {
  DIAGONAL_FIELDS,
  GAP_FIELDS,
  HEIGHT_READING_FIELDS,
  type MeasurementField,
  WIDTH_READING_FIELDS,
} from './formValues';

/** The optional measurements, which the form shows on request. */
const FIELD_GROUPS = {
  readings: [...WIDTH_READING_FIELDS, ...HEIGHT_READING_FIELDS],
  diagonals: DIAGONAL_FIELDS,
  gaps: GAP_FIELDS,
} as const;

export type FieldGroup = keyof typeof FIELD_GROUPS;

export const FIELD_GROUP_NAMES: readonly FieldGroup[] = ['readings', 'diagonals', 'gaps'];

/** Lists the groups that have a field for which `isMatch` is true. */
export function filterFieldGroups(isMatch: (field: MeasurementField) => boolean): FieldGroup[] {
  return FIELD_GROUP_NAMES.filter((group) => FIELD_GROUPS[group].some(isMatch));
}

/** Gives the field that the Next key moves to, in the order in which a surveyor measures. */
export function getNextField(
  field: MeasurementField,
  expandedGroups: readonly FieldGroup[],
): MeasurementField | null {
  const listIfExpanded = (group: FieldGroup, fields: readonly MeasurementField[]) =>
    expandedGroups.includes(group) ? fields : [];
  const order: MeasurementField[] = [
    'width_mm',
    ...listIfExpanded('readings', WIDTH_READING_FIELDS),
    'height_mm',
    ...listIfExpanded('readings', HEIGHT_READING_FIELDS),
    ...listIfExpanded('diagonals', DIAGONAL_FIELDS),
    ...listIfExpanded('gaps', GAP_FIELDS),
  ];
  return order[order.indexOf(field) + 1] ?? null;
}
