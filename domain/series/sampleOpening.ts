import { buildLayout, listRepetitions } from '@/domain/cut-list/listRepetitions';
import { isKindScope, type ScopedRule } from '@/domain/cut-list/scopes';
import type { DrawableOpening, DrawableSection } from '@/domain/drawing/drawableOpening';
import type { Variables } from '@/domain/formula/names';
import type { FrameSize } from '@/domain/opening/getFrameSize';
import {
  canBuildTopLight,
  canBuildType,
  type CellType,
  listLeafCounts,
  listSectionKinds,
} from '@/domain/opening/seriesCapabilities';
import type { OpeningType, Series } from '@/types/records';

export type SampleSeries = Pick<Series, 'opening_types' | 'hinge_types' | 'profiles'>;
type SampleSection = CellType & { width_mm: number; top_light_height_mm: number | null };

export const SAMPLE_SIZE: FrameSize = { width_mm: 1200, height_mm: 1000 };
const DOOR_SIZE: FrameSize = { width_mm: 900, height_mm: 2100 };
const COMPOSITE_SECTION_WIDTH_MM = 700;
const COMPOSITE_HEIGHT_MM = 1400;
const TOP_LIGHT_HEIGHT_MM = 400;

function getSampleType(series: SampleSeries): OpeningType {
  return series.opening_types.find((type) => type !== 'composite') ?? 'window';
}

export function getSampleSize(series: SampleSeries): FrameSize {
  return getSampleType(series) === 'door' ? DOOR_SIZE : SAMPLE_SIZE;
}

/** The cell that best shows the series: one that opens, if it builds any. */
export function getSampleCell(series: SampleSeries): CellType {
  const kind = listSectionKinds(series).at(-1) ?? 'fixed';
  return { kind, leaf_count: listLeafCounts(series, kind)[0] ?? 1 };
}

/** Completes `sections` with what a drawing needs beyond the measurements. */
export function buildTestOpening(
  series: SampleSeries,
  size: FrameSize,
  sections: readonly SampleSection[],
): DrawableOpening {
  const hinge_type = series.hinge_types[0] ?? 'side_hung';
  return {
    ...size,
    type: sections.length > 1 ? 'composite' : getSampleType(series),
    hinge: 'left',
    view_side: 'internal',
    sections: sections.map((section): DrawableSection => ({ ...section, hinge_type })),
  };
}

/** The opening that stands for a series in the catalog. */
export function buildSampleOpening(series: SampleSeries): DrawableOpening {
  const cell = getSampleCell(series);
  if (!canBuildType(series, 'composite')) {
    const size = getSampleSize(series);
    const section = { ...cell, width_mm: size.width_mm, top_light_height_mm: null };
    return buildTestOpening(series, size, [section]);
  }
  const [firstKind = cell.kind] = listSectionKinds(series);
  const secondCell = { kind: firstKind, leaf_count: listLeafCounts(series, firstKind)[0] ?? 1 };
  const sections = [cell, secondCell].map((cellType) => ({
    ...cellType,
    width_mm: COMPOSITE_SECTION_WIDTH_MM,
    top_light_height_mm: canBuildTopLight(series) ? TOP_LIGHT_HEIGHT_MM : null,
  }));
  const size = { width_mm: 2 * COMPOSITE_SECTION_WIDTH_MM, height_mm: COMPOSITE_HEIGHT_MM };
  return buildTestOpening(series, size, sections);
}

/** The values that a formula of `rule` sees in the simplest SAMPLE_SIZE opening that uses it. */
export function getSampleVariables(rule: ScopedRule, constants: Series['constants']): Variables {
  const sectionCount = rule.scope === 'section_boundary' ? 2 : 1;
  const section = {
    kind: isKindScope(rule.scope) ? rule.scope : 'fixed',
    leaf_count: rule.leaf_count ?? 1,
    width_mm: SAMPLE_SIZE.width_mm / sectionCount,
    top_light_height_mm: rule.scope === 'top_light' ? TOP_LIGHT_HEIGHT_MM : null,
  } as const;
  const sections = Array.from({ length: sectionCount }, () => section);
  const layout = buildLayout({ ...SAMPLE_SIZE, sections }, constants);
  return (listRepetitions(rule, layout)[0] ?? layout.opening).variables;
}
