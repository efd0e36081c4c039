import type { TFunction } from 'i18next';

import { canBuildType } from '@/domain/opening/seriesCapabilities';
import type { OpeningType } from '@/types/records';

import { listBuildableTypes } from './changeProduct';
import type { OpeningFormContext } from './formValues';

type ProductOption<Value> = { value: Value; label: string };

export function listTypeOptions(
  t: TFunction,
  context: OpeningFormContext,
  selectedType: OpeningType,
): ProductOption<OpeningType>[] {
  const types = new Set([...listBuildableTypes(context), selectedType]);
  return Array.from(types, (value) => ({ value, label: t(`common.openingType.${value}`) }));
}

/** Lists the series that build `type`, and those of `retainedIds` even if they are deleted. */
export function listSeriesOptions(
  t: TFunction,
  context: OpeningFormContext,
  type: OpeningType,
  retainedIds: readonly (string | undefined)[],
): ProductOption<string>[] {
  const deletedOptions = context.deletedSeries
    .filter(({ id }) => retainedIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: t('opening.product.deletedSeries', { name }) }));
  const options = context.series
    .filter((series) => retainedIds.includes(series.id) || canBuildType(series, type))
    .map(({ id, name }) => ({ value: id, label: name }));
  return [...deletedOptions, ...options];
}
