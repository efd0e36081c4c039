import type { TFunction } from 'i18next';

import { buildScopedRule } from '@/domain/cut-list/scopes';
import { listLeafCounts, listSectionKinds } from '@/domain/opening/seriesCapabilities';
import type { HingeType, OpeningType, Section, SectionKind, Series } from '@/types/records';

/** How a section opens. */
export type SectionStyle = Pick<
  Section,
  'kind' | 'leaf_count' | 'hinge' | 'hinge_type' | 'swing_direction'
>;

export function isHandRequired({
  kind,
  hinge_type,
}: Pick<SectionStyle, 'kind' | 'hinge_type'>): boolean {
  return kind === 'hinged' && hinge_type !== 'top_hung';
}

/** Lists the kinds to offer. A blind has no leaves, so it is fixed if the series allows that. */
export function listKinds(series: Series, type: OpeningType): SectionKind[] {
  const kinds = listSectionKinds(series);
  return type === 'blind' && kinds.includes('fixed') ? ['fixed'] : kinds;
}

/** A series that has hinged profiles but names no hinge type builds side-hung leaves. */
export function listHingeTypes(series: Series): HingeType[] {
  return series.hinge_types.length > 0 ? series.hinge_types : ['side_hung'];
}

/** The hand is left unchosen: a default could be built wrong-handed. */
export function getDefaultStyle(series: Series, type: OpeningType): SectionStyle {
  const kind = type === 'door' || type === 'shutter' ? 'hinged' : 'fixed';
  const style = { leaf_count: 1, hinge: null, hinge_type: null, swing_direction: null };
  return changeStyle({ ...style, kind: 'fixed' }, { kind }, series, type);
}

/** Applies `changes`, then replaces whatever `series` cannot build with something that it can. */
export function changeStyle(
  current: SectionStyle,
  changes: Partial<SectionStyle>,
  series: Series,
  type: OpeningType,
): SectionStyle {
  const requested = { ...current, ...changes };
  const kind = pickOption(listKinds(series, type), requested.kind);
  const leafCountSource = kind === current.kind ? requested : buildScopedRule(kind);
  const leaf_count = pickOption(listLeafCounts(series, kind), leafCountSource.leaf_count ?? 1);
  if (kind !== 'hinged') {
    return { kind, leaf_count, hinge: null, hinge_type: null, swing_direction: null };
  }

  const hinge_type = pickOption(listHingeTypes(series), requested.hinge_type ?? 'side_hung');
  const isSwingChosen = hinge_type === current.hinge_type;
  const usualSwing = hinge_type === 'top_hung' || type === 'shutter' ? 'outward' : 'inward';
  return {
    kind,
    leaf_count,
    hinge_type,
    hinge: isHandRequired({ kind, hinge_type }) ? requested.hinge : null,
    swing_direction: (isSwingChosen && requested.swing_direction) || usualSwing,
  };
}

function pickOption<Value>(options: readonly Value[], preferred: Value): Value {
  return options.includes(preferred) ? preferred : (options[0] ?? preferred);
}

/** Returns, for example, "Side-hung, left, 2 leaves". */
export function formatStyle(t: TFunction, style: SectionStyle): string {
  return [
    style.hinge_type
      ? t(`common.hingeType.${style.hinge_type}`)
      : t(`common.sectionKind.${style.kind}`),
    style.hinge && t(`opening.style.handSummary.${style.hinge}`),
    style.leaf_count > 1 && t('drawing.leafCount', { leafCount: style.leaf_count }),
  ]
    .filter(Boolean)
    .join(', ');
}
