import type { TFunction } from 'i18next';

import { canBuildTopLight, canBuildType } from '@/domain/opening/seriesCapabilities';
import { OPENING_TYPES } from '@/domain/series/seriesForm';
import type { OpeningType, Series } from '@/types/records';

import { BLANK_GAPS, type OpeningFormContext, type OpeningFormValues } from './formValues';
import { getNextReference } from './references';
import { createSection, splitEqually } from './sectionList';
import { changeStyle, getDefaultStyle } from './sectionStyle';

export type FormDependencies = {
  t: TFunction;
  context: OpeningFormContext;
  createId: () => string;
};

export function listBuildableTypes(context: OpeningFormContext): OpeningType[] {
  return OPENING_TYPES.filter((type) => context.series.some((item) => canBuildType(item, type)));
}

/**
 * Chooses the series for `type`: the one that the project last used for it, else the company's
 * own, else a generic template. A manufacturer's series comes last, as it suits the fewest firms.
 */
export function findDefaultSeries(context: OpeningFormContext, type: OpeningType): Series | null {
  const candidates = context.series.filter((series) => canBuildType(series, type));
  const latestUsed = context.openings
    .filter((opening) => opening.type === type)
    .flatMap((opening) => candidates.filter((series) => series.id === opening.series_id))
    .pop();
  return (
    latestUsed ??
    candidates.find((series) => series.source === 'custom') ??
    candidates.find((series) => series.manufacturer === null) ??
    candidates[0] ??
    null
  );
}

/** Selects `series`, and changes the sections that it cannot build. */
export function changeSeries(values: OpeningFormValues, series: Series): OpeningFormValues {
  const sections = values.sections.map((section) => ({
    ...section,
    ...changeStyle(section, {}, series, values.type),
    top_light_height_mm: canBuildTopLight(series) ? section.top_light_height_mm : '',
  }));
  return { ...values, series_id: series.id, sections };
}

/** Selects `type` with a series that builds it, resets the gaps and renews an automatic reference. */
export function changeType(
  values: OpeningFormValues,
  type: OpeningType,
  { t, context, createId }: FormDependencies,
): OpeningFormValues {
  const series =
    context.series.find((item) => item.id === values.series_id && canBuildType(item, type)) ??
    findDefaultSeries(context, type);
  if (!series) return values;

  const isGlazedFrame = (candidate: OpeningType) => ['window', 'composite'].includes(candidate);
  const keptSections = isGlazedFrame(values.type) && isGlazedFrame(type) ? values.sections : [];
  const sections = Array.from(
    { length: type === 'composite' ? 2 : 1 },
    (_, index) => keptSections[index] ?? createSection(createId(), getDefaultStyle(series, type)),
  );
  const isReferenceAutomatic = values.ref === getNextReference(t, values.type, context.openings);
  const changedValues = {
    ...values,
    ...BLANK_GAPS,
    type,
    ref: isReferenceAutomatic ? getNextReference(t, type, context.openings) : values.ref,
    sections: splitEqually({ ...values, sections }),
  };
  return changeSeries(changedValues, series);
}
