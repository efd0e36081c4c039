import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { buildTextSchema } from '@/domain/input/fieldSchemas';
import type { Variant } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { parseColor } from './parseColor';
import { formatColor, formatColorName } from './variantColor';

export type VariantFormValues = Pick<Variant, 'name' | 'color' | 'finish'>;

/**
 * A blank name becomes the colour and finish. The name must differ from `otherNames`. The colour
 * and finish of `cutVariant` cannot change, or its checked pieces would count as cut in the new one.
 */
export function buildVariantFormSchema(
  t: TFunction,
  otherNames: readonly string[],
  cutVariant?: Variant,
) {
  const limits = FIELD_LIMITS.VariantData;
  const takenNames = new Set(otherNames.map(normalizeSearchText));
  return z
    .object({
      color: buildTextSchema(t, limits.color).transform((text) => parseColor(t, text)),
      finish: buildTextSchema(t, limits.finish),
      name: buildTextSchema(t, { maxLength: limits.name.maxLength }),
    })
    .transform((values) => ({
      ...values,
      name: values.name || formatColor(t, values).slice(0, limits.name.maxLength),
    }))
    .refine(({ color }) => !cutVariant || color === parseColor(t, cutVariant.color), {
      path: ['color'],
      message: t('projects.variant.alreadyCut'),
    })
    .refine(({ finish }) => !cutVariant || finish === cutVariant.finish, {
      path: ['finish'],
      message: t('projects.variant.alreadyCut'),
    })
    .refine(({ name }) => !takenNames.has(normalizeSearchText(name)), {
      path: ['name'],
      message: t('projects.variant.nameTaken'),
    });
}

/** A name that only repeats the colour is left blank, so that it follows a change of colour. */
export function toVariantFormValues(t: TFunction, variant: Variant): VariantFormValues {
  const { name, color, finish } = variant;
  return {
    name: name === formatColor(t, variant) ? '' : name,
    finish,
    color: formatColorName(t, color),
  };
}
