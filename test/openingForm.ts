import { randomUUID } from 'node:crypto';

import type { OpeningFormContext, OpeningFormValues } from '@/domain/opening-form/formValues';
import { toFormValues } from '@/domain/opening-form/formValues';
import { createI18n } from '@/locales/i18n';

import { buildOpening, buildSection, buildVariant } from './factories';
import { listOfficialSeries } from './officialSeries';

export function buildFormDependencies(overrides: Partial<OpeningFormContext> = {}) {
  const context: OpeningFormContext = {
    openings: [],
    series: listOfficialSeries(),
    deletedSeries: [],
    variants: [buildVariant()],
    defaultViewSide: 'internal',
    ...overrides,
  };
  return { t: createI18n('en').t, context, createId: randomUUID };
}

/** The values of a fixed 1200 x 1400 window. Its section follows `overrides.width_mm`. */
export function buildFormValues(overrides: Partial<OpeningFormValues> = {}): OpeningFormValues {
  const sections = [buildSectionValues({ width_mm: overrides.width_mm ?? '1200' })];
  return { ...toFormValues(buildOpening()), sections, ...overrides };
}

export function buildSectionValues(overrides = {}) {
  return { ...buildSection(), width_mm: '1200', top_light_height_mm: '', ...overrides };
}

export function buildCompositeValues(width_mm: string, sectionWidths: string[]) {
  const sections = sectionWidths.map((width) => buildSectionValues({ width_mm: width }));
  return buildFormValues({ type: 'composite', width_mm, sections });
}
