import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { translatePieceName } from '@/domain/cut-list/translatePieceName';
import { buildTextSchema } from '@/domain/input/fieldSchemas';
import { listSectionKinds } from '@/domain/opening/seriesCapabilities';
import type { HingeType, OpeningType, PaneRule, Profile, Series } from '@/types/records';

import {
  buildConstantsSchema,
  listConstantNames,
  parseConstants,
  toConstantRows,
} from './constantRows';
import { formatMaterial } from './describeSeries';
import { validateRule } from './validateFormula';

/** The fields of a series that its editor sets. */
export type SeriesContent = Omit<Series, 'id' | 'source' | 'version'>;
export type SeriesFormValues = z.input<ReturnType<typeof buildSeriesSchema>>;

export const OPENING_TYPES: OpeningType[] = ['window', 'door', 'shutter', 'blind', 'composite'];
export const HINGE_TYPES: HingeType[] = ['side_hung', 'top_hung', 'tilt_turn'];

const LIMITS = FIELD_LIMITS.SeriesData;

export const BLANK_SERIES: SeriesContent = {
  name: '',
  material: '',
  manufacturer: null,
  source_citation: '',
  notes: '',
  opening_types: OPENING_TYPES,
  hinge_types: HINGE_TYPES,
  constants: {},
  profiles: [],
  pane_rules: [],
};

/** The copy cites its origin in place of the catalogue, since its figures may change. */
export function copySeries(
  t: TFunction,
  series: SeriesContent,
  createId: () => string,
): SeriesContent {
  return {
    ...series,
    name: t('catalog.copyName', { name: series.name }),
    material: formatMaterial(t, series.material),
    source_citation: t('catalog.copySource', { name: series.name }),
    profiles: series.profiles.map((profile) => ({
      ...profile,
      id: createId(),
      name: translatePieceName(t, profile.name),
    })),
  };
}

export function toSeriesFormValues(series: SeriesContent): SeriesFormValues {
  const { name, material, source_citation, notes } = series;
  const { opening_types, hinge_types, profiles, pane_rules } = series;
  return {
    name,
    material,
    manufacturer: series.manufacturer ?? '',
    source_citation,
    notes,
    opening_types,
    hinge_types,
    constants: toConstantRows(series.constants),
    profiles,
    pane_rules,
  };
}

export function buildSeriesSchema(t: TFunction) {
  return z
    .object({
      name: buildTextSchema(t, LIMITS.name),
      material: buildTextSchema(t, LIMITS.material),
      manufacturer: buildTextSchema(t, { maxLength: LIMITS.manufacturer.maxLength }),
      source_citation: buildTextSchema(t, LIMITS.source_citation),
      notes: buildTextSchema(t, LIMITS.notes),
      opening_types: z.array(z.enum(OPENING_TYPES)).min(1, t('catalog.editor.chooseOne')),
      hinge_types: z.array(z.enum(HINGE_TYPES)),
      constants: buildConstantsSchema(t),
      profiles: z.array(z.custom<Profile>()).min(1, t('catalog.editor.profileRequired')),
      pane_rules: z.array(z.custom<PaneRule>()),
    })
    .superRefine((series, context) => {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (series.hinge_types.length === 0 && listSectionKinds(series).includes('hinged')) {
        addIssue('hinge_types', t('catalog.editor.chooseOne'));
      }
      const constantNames = listConstantNames(series.constants);
      const rules = [...series.profiles, ...series.pane_rules];
      const count = rules.filter((rule) => validateRule(t, rule, constantNames)).length;
      if (count > 0) addIssue('profiles', t('catalog.editor.invalidRules', { count }));
    })
    .transform((series): SeriesContent => ({
      ...series,
      manufacturer: series.manufacturer || null,
      constants: parseConstants(series.constants),
    }));
}

/** Gives one message that says why the form cannot be saved, or undefined if it can. */
export function validateSeries(t: TFunction, values: SeriesFormValues): string | undefined {
  const issues = buildSeriesSchema(t).safeParse(values).error?.issues ?? [];
  const hasInvalidField = issues.some((issue) => issue.path[0] !== 'profiles');
  return hasInvalidField ? t('catalog.editor.invalidFields') : issues[0]?.message;
}
