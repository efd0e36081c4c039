import { dequal } from 'dequal';
import type { TFunction } from 'i18next';

import type { Series } from '@/types/records';

import { GAP_FIELDS, type OpeningFormValues } from './formValues';

/** Lists what a change of type or series altered besides the field that the user set. */
export function describeSideEffects(
  t: TFunction,
  before: OpeningFormValues,
  after: OpeningFormValues,
  seriesList: readonly Series[],
): string[] {
  const series = seriesList.find(({ id }) => id === after.series_id)?.name;
  const isTypeChanged = before.type !== after.type;
  const messages = [
    isTypeChanged &&
      before.series_id !== after.series_id &&
      t('opening.product.seriesSwitched', { series }),
    GAP_FIELDS.some((field) => before[field] !== after[field]) && t('opening.product.gapsReset'),
    !isTypeChanged &&
      !dequal(before.sections, after.sections) &&
      t('opening.product.sectionsChanged'),
  ];
  return messages.filter((message) => message !== false);
}
