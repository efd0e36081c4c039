import type { TFunction } from 'i18next';

import { appliesToCell, isKindScope } from '@/domain/cut-list/scopes';
import { tokenizeFormula } from '@/domain/formula/tokenizeFormula';
import {
  canBuildTopLight,
  hasMullionProfile,
  hasTransomProfile,
  listCellTypes,
} from '@/domain/opening/seriesCapabilities';
import type { PaneRule, Profile, Series } from '@/types/records';

import { formatCellType } from './describeSeries';
import { listLengthFormulas } from './validateFormula';

type SeriesOutline = Pick<Series, 'opening_types' | 'profiles' | 'pane_rules'>;

/** Lists what the author of a series has probably forgotten. None of it blocks saving. */
export function listOmissions(t: TFunction, series: SeriesOutline): string[] {
  if (series.profiles.length === 0) return [];
  const messages = [
    ...listSeriesOmissions(t, series),
    ...listCellOmissions(t, series),
    ...listFrameSizeUses(t, series),
  ];
  return [...new Set(messages)];
}

function listSeriesOmissions(t: TFunction, series: SeriesOutline): string[] {
  const isGlazed = series.opening_types.some((type) => type !== 'shutter');
  return [
    !series.profiles.some(({ role }) => role === 'frame') && t('catalog.omissions.frame'),
    series.opening_types.includes('composite') &&
      !hasMullionProfile(series) &&
      t('catalog.omissions.mullion'),
    hasTransomProfile(series) && !canBuildTopLight(series) && t('catalog.omissions.topLight'),
    isGlazed && series.pane_rules.length === 0 && t('catalog.omissions.anyPane'),
  ].filter((message) => message !== false);
}

function listCellOmissions(t: TFunction, series: SeriesOutline): string[] {
  const cellProfiles = series.profiles.filter(({ scope }) => isKindScope(scope));
  if (cellProfiles.length === 0) return [];
  const hasBeads = cellProfiles.some(({ role }) => role === 'bead');
  const hasOnlyCellPanes =
    series.pane_rules.length > 0 && series.pane_rules.every(({ scope }) => isKindScope(scope));

  return listCellTypes(series).flatMap((cell) => {
    const roles = cellProfiles.filter((rule) => appliesToCell(rule, cell)).map(({ role }) => role);
    const hasPane = series.pane_rules.some((rule) => appliesToCell(rule, cell));
    const values = { cell: formatCellType(t, cell) };
    return [
      cell.kind !== 'fixed' && !roles.includes('sash') && t('catalog.omissions.sash', values),
      hasBeads && !roles.includes('bead') && t('catalog.omissions.beads', values),
      hasOnlyCellPanes && !hasPane && t('catalog.omissions.pane', values),
    ].filter((message) => message !== false);
  });
}

/** W in a sash formula is right for a single section, and gives scrap in a composite. */
function listFrameSizeUses(t: TFunction, series: SeriesOutline): string[] {
  const cellRules = [...series.profiles, ...series.pane_rules].filter(({ scope }) =>
    isKindScope(scope),
  );
  return cellRules.flatMap((rule) => {
    const name = 'code' in rule ? rule.code : t('catalog.pane.title');
    return [
      hasMullionProfile(series) &&
        usesVariable(rule, 'W') &&
        t('catalog.omissions.width', { name }),
      hasTransomProfile(series) &&
        usesVariable(rule, 'H') &&
        t('catalog.omissions.height', { name }),
    ].filter((message) => message !== false);
  });
}

function usesVariable(rule: Profile | PaneRule, name: string): boolean {
  const tokens = listLengthFormulas(rule).flatMap(tokenizeFormula);
  return tokens.some((token) => token.normalizedText === name);
}
