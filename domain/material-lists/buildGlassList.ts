import type { TFunction } from 'i18next';

import { listCells } from '@/domain/opening/listCells';
import type { Opening, Pane } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';

import { hasCalculationError } from './hasCalculationError';

/** `pane` is null for a cell that the series has no pane rule for. */
export type PaneRow = { key: string; opening: Opening; paneNumber: number; pane: Pane | null };

export type GlazingGroup = { key: string; glazing: string; isFabric: boolean; rows: PaneRow[] };

/** Groups the panes by glazing. A blind's fabric is kept apart from glass. */
export function buildGlassList(openings: readonly Opening[]): GlazingGroup[] {
  const isFabric = (opening: Opening) => opening.type === 'blind';
  const groups = groupBy(openings.flatMap(listPaneRows), ({ opening }) =>
    JSON.stringify([isFabric(opening), opening.glazing]),
  );
  return [...groups].map(([key, rows]) => {
    const { opening } = rows[0];
    return { key, glazing: opening.glazing, isFabric: isFabric(opening), rows };
  });
}

export function listPaneRows(opening: Opening): PaneRow[] {
  if (hasCalculationError(opening)) return [];
  // A shutter has slats, so a cell without a pane is not an omission.
  const placeholders = opening.type === 'shutter' ? [] : [null];
  return listCells(opening).flatMap(({ pane_number: paneNumber }) => {
    const panes = opening.panes.filter((pane) => pane.pane_number === paneNumber);
    return (panes.length > 0 ? panes : placeholders).map((pane, index) => ({
      key: `${opening.id}:${paneNumber}:${index}`,
      opening,
      paneNumber,
      pane,
    }));
  });
}

export function countPanes(rows: readonly PaneRow[]): number {
  return sumBy(rows, ({ pane }) => pane?.qty ?? 0);
}

export function formatGlazing(t: TFunction, { glazing, isFabric }: GlazingGroup): string {
  if (isFabric) return [t('cuttingList.fabric'), glazing].filter(Boolean).join(' · ');
  return glazing || t('cuttingList.noGlazing');
}
