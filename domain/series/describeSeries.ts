import type { TFunction } from 'i18next';

import { hasLeaves, isKindScope, type ScopedRule } from '@/domain/cut-list/scopes';
import {
  canBuildTopLight,
  type CellType,
  listSectionKinds,
} from '@/domain/opening/seriesCapabilities';
import type { OpeningType, Series } from '@/types/records';

/** "Aluminium · Window, Composite" */
export function describeSeries(t: TFunction, series: Series): string {
  const types = formatOpeningTypes(t, series.opening_types);
  return [formatMaterial(t, series.material), types].filter(Boolean).join(' · ');
}

export function formatOpeningTypes(t: TFunction, types: readonly OpeningType[]): string {
  return types.map((type) => t(`common.openingType.${type}`)).join(', ');
}

/** "Fixed, Hinged, Top light" */
export function describeCells(t: TFunction, series: Series): string {
  if (!series.profiles.some((profile) => isKindScope(profile.scope))) {
    return t('catalog.anySection');
  }
  const kinds = listSectionKinds(series).map((kind) => t(`common.sectionKind.${kind}`));
  return [...kinds, ...(canBuildTopLight(series) ? [t('catalog.topLight')] : [])].join(', ');
}

/** Translates the material of the official series. Any other text is the user's own. */
export function formatMaterial(t: TFunction, material: string): string {
  return material === 'aluminium' ? t('catalog.aluminium') : material;
}

/** "Sliding, 2 leaves" */
export function formatCellType(t: TFunction, { kind, leaf_count }: CellType): string {
  return appendLeafCount(t, t(`common.sectionKind.${kind}`), { scope: kind, leaf_count });
}

/** "For each sliding section, 2 leaves" */
export function formatScope(t: TFunction, rule: ScopedRule): string {
  return appendLeafCount(t, t(`catalog.scope.${rule.scope}`), rule);
}

function appendLeafCount(t: TFunction, text: string, { scope, leaf_count }: ScopedRule): string {
  if (!hasLeaves(scope) || leaf_count === null) return text;
  return `${text}, ${t('catalog.leafCount', { count: leaf_count })}`;
}
