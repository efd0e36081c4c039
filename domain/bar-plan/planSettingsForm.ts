import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import {
  buildIntegerSchema,
  buildKerfSchema,
  buildOptionalIntegerSchema,
} from '@/domain/input/fieldSchemas';

import type { PlanSettings } from './planSettings';

export function buildSettingsFormSchema(t: TFunction) {
  const limits = FIELD_LIMITS.BarPlanData;
  const stockLength = buildOptionalIntegerSchema(t, limits.stock_length_mm);
  return z.object({
    stock_length_mm: stockLength,
    kerf_mm: buildKerfSchema(t, limits.kerf_mm),
    end_trim_mm: buildOptionalIntegerSchema(t, limits.end_trim_mm).transform((trim) => trim ?? 0),
    minimum_offcut_mm: buildIntegerSchema(t, FIELD_LIMITS.OffcutData.length_mm),
    groups: z.array(z.object({ key: z.string(), stock_length_mm: stockLength })),
  });
}

type SettingsFormSchema = ReturnType<typeof buildSettingsFormSchema>;
export type SettingsFormOutput = z.output<SettingsFormSchema>;

export function toSettingsFormValues(
  settings: PlanSettings,
  minimumOffcutMm: number,
  groupKeys: readonly string[],
): z.input<SettingsFormSchema> {
  return {
    stock_length_mm: String(settings.stock_length_mm ?? ''),
    kerf_mm: String(settings.kerf_mm),
    end_trim_mm: String(settings.end_trim_mm),
    minimum_offcut_mm: String(minimumOffcutMm),
    groups: groupKeys.map((key) => ({
      key,
      stock_length_mm: String(settings.groupStockLengths[key] ?? ''),
    })),
  };
}

export function applySettingsForm(
  settings: PlanSettings,
  output: SettingsFormOutput,
): PlanSettings {
  const { stock_length_mm, kerf_mm, end_trim_mm, groups } = output;
  const groupEntries = groups.flatMap((group) =>
    group.stock_length_mm === null ? [] : [[group.key, group.stock_length_mm] as const],
  );
  return {
    ...settings,
    stock_length_mm,
    kerf_mm,
    end_trim_mm,
    groupStockLengths: Object.fromEntries(groupEntries),
  };
}
