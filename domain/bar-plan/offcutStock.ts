import type { TFunction } from 'i18next';

import type { Offcut } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { formatMaterial } from './describePlan';
import { getMaterialKey } from './planGroups';

export type StockOffcut = Offcut & {
  supplierName: string;
  /** The project whose plan holds the offcut, or null if it is free. */
  reservingProjectName: string | null;
};

type OffcutGroup = { key: string; rows: [StockOffcut, ...StockOffcut[]] };

/** Groups by profile and colour, and keeps the groups that match every word of `searchText`. */
export function groupOffcuts(
  t: TFunction,
  offcuts: readonly StockOffcut[],
  searchText: string,
): OffcutGroup[] {
  const words = normalizeSearchText(searchText).split(' ');
  return [...groupBy(offcuts, ({ group }) => getMaterialKey(group))]
    .map(([key, rows]) => {
      const [{ group, supplierName, profile_name }] = rows;
      return {
        key,
        rows,
        text: normalizeSearchText(`${formatMaterial(t, group)} ${supplierName} ${profile_name}`),
      };
    })
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((first, second) => (first.text < second.text ? -1 : 1));
}
