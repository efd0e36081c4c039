import { canBuildType } from '@/domain/opening/seriesCapabilities';
import type { Opening } from '@/types/records';

import {
  changeSeries,
  findDefaultSeries,
  type FormDependencies,
  listBuildableTypes,
} from './changeProduct';
import { BLANK_GAPS, type OpeningFormValues, toFormValues } from './formValues';
import { getNextReference } from './references';
import { createSection } from './sectionList';
import { getDefaultStyle } from './sectionStyle';

/** The fields that describe one opening only, and so never carry over to the next. */
const BLANK_FIELDS = {
  room: '',
  qty: '1',
  width_mm: '',
  width2_mm: '',
  width3_mm: '',
  height_mm: '',
  height2_mm: '',
  height3_mm: '',
  diag1_mm: '',
  diag2_mm: '',
  tolerance_mm: '',
  notes: '',
};

/**
 * Starts a new opening, with the type, series, variant, gaps, sides, glazing and style of the
 * project's latest one. Returns null if the device has no series.
 */
export function createNewValues(dependencies: FormDependencies): OpeningFormValues | null {
  const latest = dependencies.context.openings.at(-1);
  if (!latest) return createFirstValues(dependencies);
  const copy = createCopyValues(latest, dependencies);
  const sections = copy.sections.map((section) => createSection(section.id, section));
  return { ...copy, ...BLANK_FIELDS, sections };
}

/** Copies `source` under the next reference. A deleted series is replaced. */
export function createCopyValues(
  source: Opening,
  { t, context, createId }: FormDependencies,
): OpeningFormValues {
  const values = toFormValues(source);
  const series =
    context.series.find(
      (item) => item.id === source.series_id && canBuildType(item, source.type),
    ) ?? findDefaultSeries(context, source.type);
  const copy = {
    ...values,
    ref: getNextReference(t, source.type, context.openings),
    sections: values.sections.map((section) => ({ ...section, id: createId() })),
  };
  return series ? changeSeries(copy, series) : copy;
}

function createFirstValues({ t, context, createId }: FormDependencies): OpeningFormValues | null {
  const [type = 'window'] = listBuildableTypes(context);
  const series = findDefaultSeries(context, type);
  if (!series) return null;
  return {
    ...BLANK_FIELDS,
    ...BLANK_GAPS,
    type,
    series_id: series.id,
    variant_id: context.variants[0]?.id ?? '',
    ref: getNextReference(t, type, []),
    mount_side: 'internal',
    view_side: context.defaultViewSide,
    glazing: '',
    sections: [createSection(createId(), getDefaultStyle(series, type))],
  };
}
