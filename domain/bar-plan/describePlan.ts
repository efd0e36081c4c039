import type { TFunction } from 'i18next';

import { formatAngles } from '@/domain/drawing/cutShape';
import { formatPieceName, formatRoles } from '@/domain/material-lists/buildCuttingList';
import { formatColor } from '@/domain/variant/variantColor';
import type { PlanGroup } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { type BarLayout, getCutKey } from './barLayouts';
import { getWastePercentage } from './cutRules';
import type { BarView, PartView, PlanView } from './planViews';

/** Returns, for example, "3.2 %". */
export function formatPercentage(t: TFunction, percentage: number): string {
  return t('barPlan.percentage', { percentage });
}

/** Returns, for example, "8302 · Anthracite". */
export function formatMaterial(t: TFunction, group: PlanGroup): string {
  return `${group.code} · ${formatColor(t, group)}`;
}

/** Returns "Bar 1", or "Bars 1–3" for identical bars. */
export function formatLayoutTitle(t: TFunction, layout: BarLayout): string {
  const first = layout[0].index + 1;
  if (layout.length === 1) return t('barPlan.bar.title', { number: first });
  return t('barPlan.bar.rangeTitle', { first, last: first + layout.length - 1 });
}

/** Returns, for example, "New bar, 6000 mm". */
export function formatBarSource(t: TFunction, bar: BarView): string {
  return t(`barPlan.bar.source.${bar.source}`, { length: bar.stock_mm });
}

/** Returns, for example, "Offcut 192 mm · 3.2 %". */
export function formatOffcut(t: TFunction, bar: BarView): string {
  const waste = formatPercentage(t, getWastePercentage([bar]));
  return t('barPlan.bar.offcut', { length: bar.offcut_mm, waste });
}

/** Returns the distinct references of `parts`, such as "W1, W2". */
export function formatRefs(parts: readonly { ref: string }[]): string {
  return [...new Set(parts.map(({ ref }) => ref).filter(Boolean))].join(', ');
}

/** Lists the cuts of a bar in order, such as "4 × 1369 45°/45°". */
export function listCutTexts(bar: BarView): string[] {
  return [...groupBy(bar.pieces, getCutKey)].map(([cut, pieces]) => `${pieces.length} × ${cut}`);
}

/** Describes a layout for a screen reader. */
export function describeLayout(t: TFunction, layout: BarLayout): string {
  const [bar] = layout;
  const cuts = [...groupBy(bar.pieces, getCutKey).values()].map((pieces) =>
    t('barPlan.bar.spokenCut', {
      count: pieces.length,
      length: pieces[0].length_mm,
      angles: formatAngles(pieces[0]),
    }),
  );
  const refs = formatRefs(layout.flatMap(({ pieces }) => pieces));
  return [
    formatLayoutTitle(t, layout),
    formatBarSource(t, bar),
    cuts.join(', '),
    refs,
    formatOffcut(t, bar),
  ].join('. ');
}

/** Returns, for example, "W1, Frame: 6100 mm". */
export function formatOversizePart(t: TFunction, part: PartView): string {
  return `${part.ref}, ${formatPieceName(t, part)}: ${part.length_mm} ${t('common.mm')}`;
}

const MAXIMUM_LISTED_TEXTS = 12;

/** Joins the first few of `texts`, and counts the others. */
export function formatShortList(t: TFunction, texts: readonly string[], separator = ', '): string {
  const otherCount = texts.length - MAXIMUM_LISTED_TEXTS;
  if (otherCount <= 0) return texts.join(separator);
  return [
    ...texts.slice(0, MAXIMUM_LISTED_TEXTS),
    t('barPlan.andMore', { count: otherCount }),
  ].join(separator);
}

/** Returns, for example, "Sash, mullion · Superior · 6000 mm · 8.5 % waste". */
export function formatPlanDetails(t: TFunction, { plan, roles, supplierName }: PlanView): string {
  const waste = t('barPlan.group.waste', { waste: formatPercentage(t, plan.waste_pct) });
  const details = [
    formatRoles(t, roles),
    supplierName,
    `${plan.stock_length_mm} ${t('common.mm')}`,
    waste,
  ];
  return details.filter(Boolean).join(' · ');
}
