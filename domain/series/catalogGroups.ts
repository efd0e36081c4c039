import type { TFunction } from 'i18next';

import type { Series } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { describeCells, describeSeries } from './describeSeries';

type CatalogGroup = { title: string; seriesList: Series[] };

export function isTemplate(series: Series): boolean {
  return series.source === 'official' && series.manufacturer === null;
}

/** Orders company series, then manufacturers' series, then templates, each by name. */
export function sortSeries(seriesList: readonly Series[]): Series[] {
  const getRank = (series: Series) =>
    Number(series.source === 'official') + Number(isTemplate(series));
  return [...seriesList].sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}

export function getGroupTitle(t: TFunction, series: Series): string {
  if (series.source === 'custom') return t('catalog.groups.company');
  return series.manufacturer ?? t('catalog.groups.templates');
}

/** Groups the series that contain every word of `search`, keeping the order of `seriesList`. */
export function listCatalogGroups(
  t: TFunction,
  seriesList: readonly Series[],
  search: string,
): CatalogGroup[] {
  const words = normalizeSearchText(search).split(' ');
  const matches = seriesList.filter((series) => {
    const text = buildSearchText(t, series);
    return words.every((word) => text.includes(word));
  });
  const groups = groupBy(matches, (series) => getGroupTitle(t, series));
  return Array.from(groups, ([title, members]) => ({ title, seriesList: members }));
}

function buildSearchText(t: TFunction, series: Series): string {
  const codes = series.profiles.map((profile) => profile.code);
  const descriptions = [describeSeries(t, series), describeCells(t, series)];
  return normalizeSearchText(
    [series.name, series.manufacturer, ...descriptions, ...codes].join(' '),
  );
}
