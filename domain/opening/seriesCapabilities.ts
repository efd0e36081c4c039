import { FIELD_LIMITS } from '@/constants/fieldLimits';
import {
  appliesToCell,
  isKindScope,
  SECTION_KINDS,
  type ScopedRule,
} from '@/domain/cut-list/scopes';
import type { OpeningType, SectionKind, Series } from '@/types/records';

type SeriesProfiles = { profiles: readonly ScopedRule[] };

export type CellType = { kind: SectionKind; leaf_count: number };

export const LEAF_COUNTS: readonly number[] = Array.from(
  { length: FIELD_LIMITS.Section.leaf_count.maximum },
  (_, index) => index + 1,
);

/**
 * A series with no per-kind profile builds any cell. Otherwise the cell needs a profile for its
 * kind and leaf count. Profiles for "any leaf count" suffice only if the kind has no others, since
 * a drip bar alone does not make a three-leaf window.
 */
export function canBuildCell(series: SeriesProfiles, cell: CellType): boolean {
  if (!series.profiles.some((profile) => isKindScope(profile.scope))) return true;
  const kindProfiles = series.profiles.filter((profile) => profile.scope === cell.kind);
  const countedProfiles = kindProfiles.filter((profile) => profile.leaf_count !== null);
  const decidingProfiles = countedProfiles.length > 0 ? countedProfiles : kindProfiles;
  return decidingProfiles.some((profile) => appliesToCell(profile, cell));
}

export function listLeafCounts(series: SeriesProfiles, kind: SectionKind): number[] {
  const candidates = kind === 'fixed' ? [1] : LEAF_COUNTS;
  return candidates.filter((leaf_count) => canBuildCell(series, { kind, leaf_count }));
}

export function listSectionKinds(series: SeriesProfiles): SectionKind[] {
  return SECTION_KINDS.filter((kind) => listLeafCounts(series, kind).length > 0);
}

export function listCellTypes(series: SeriesProfiles): CellType[] {
  return SECTION_KINDS.flatMap((kind) =>
    listLeafCounts(series, kind).map((leaf_count) => ({ kind, leaf_count })),
  );
}

export function hasMullionProfile(series: SeriesProfiles): boolean {
  return series.profiles.some((profile) => profile.scope === 'section_boundary');
}

export function hasTransomProfile(series: SeriesProfiles): boolean {
  return series.profiles.some((profile) => profile.scope === 'top_light');
}

export function canBuildTopLight(series: SeriesProfiles): boolean {
  return hasTransomProfile(series) && canBuildCell(series, { kind: 'fixed', leaf_count: 1 });
}

export function canBuildType(
  series: SeriesProfiles & Pick<Series, 'opening_types'>,
  type: OpeningType,
): boolean {
  return series.opening_types.includes(type) && (type !== 'composite' || hasMullionProfile(series));
}
