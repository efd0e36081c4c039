import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildIntegerSchema, buildTextSchema } from '@/domain/input/fieldSchemas';
import { formatRoles } from '@/domain/material-lists/buildCuttingList';
import { parseColor } from '@/domain/variant/parseColor';
import type { Offcut, Series } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

type ProfileChoice = { code: string; name: string; stock_length_mm: number };

/** Lists each code of `series` once, since several profiles may be cut from the same bar. */
export function listProfileChoices(t: TFunction, series: Series | undefined): ProfileChoice[] {
  return [...groupBy(series?.profiles ?? [], ({ code }) => code)].map(([code, profiles]) => ({
    code,
    name: formatRoles(t, [...new Set(profiles.map(({ role }) => role))]),
    stock_length_mm: profiles[0].stock_length_mm,
  }));
}

export function buildOffcutFormSchema(t: TFunction, seriesList: readonly Series[]) {
  const choice = z.string().min(1, t('barPlan.offcuts.choose'));
  return z
    .object({
      series_id: choice,
      code: choice,
      color: buildTextSchema(t, FIELD_LIMITS.PlanGroup.color),
      finish: buildTextSchema(t, FIELD_LIMITS.PlanGroup.finish),
      length_mm: buildIntegerSchema(t, FIELD_LIMITS.OffcutData.length_mm),
    })
    .transform(({ series_id, code, color, finish, length_mm }, context): Omit<Offcut, 'id'> => {
      const series = seriesList.find(({ id }) => id === series_id);
      const profile = listProfileChoices(t, series).find((choice) => choice.code === code);
      if (!series || !profile) {
        context.addIssue({ code: 'custom', path: ['code'], message: t('barPlan.offcuts.choose') });
        return z.NEVER;
      }
      const { manufacturer } = series;
      return {
        group: {
          manufacturer,
          series_id: manufacturer === null ? series_id : null,
          code,
          stock_length_mm: profile.stock_length_mm,
          color: parseColor(t, color),
          finish,
        },
        profile_name: profile.name,
        length_mm,
        reserved_by_bar_plan_id: null,
      };
    });
}

export type OffcutFormValues = z.input<ReturnType<typeof buildOffcutFormSchema>>;
