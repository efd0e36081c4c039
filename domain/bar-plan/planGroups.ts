import { buildCuttingList, type PieceRow } from '@/domain/material-lists/buildCuttingList';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import type { PlanGroup, ProfileRole } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

/** The cut pieces that may share a bar. */
export type PieceGroup = {
  key: string;
  group: PlanGroup;
  roles: ProfileRole[];
  supplierName: string;
  rows: PieceRow[];
};

/** Identifies a profile in a colour and finish. An offcut suits every group with an equal key. */
export function getMaterialKey({
  manufacturer,
  series_id,
  code,
  color,
  finish,
}: PlanGroup): string {
  return JSON.stringify([manufacturer ?? series_id, code, color, finish]).toLowerCase();
}

export function getGroupKey(group: PlanGroup): string {
  return `${getMaterialKey(group)}${group.stock_length_mm}`;
}

/** Groups the pieces in the order of the cutting list. */
export function listPieceGroups(items: readonly OpeningWithVariant[]): PieceGroup[] {
  const entries = buildCuttingList(items).flatMap(({ rows, variant, supplierName }) =>
    variant ? rows.map((row) => ({ row, supplierName, group: getPlanGroup(row, variant) })) : [],
  );
  return [...groupBy(entries, ({ group }) => getGroupKey(group))].map(([key, groupEntries]) => {
    const [{ group, supplierName }] = groupEntries;
    const rows = groupEntries.map(({ row }) => row);
    return {
      key,
      group,
      supplierName,
      rows,
      roles: [...new Set(rows.map(({ piece }) => piece.role))],
    };
  });
}

function getPlanGroup(
  { opening, piece }: PieceRow,
  { color, finish }: Pick<PlanGroup, 'color' | 'finish'>,
): PlanGroup {
  return {
    manufacturer: opening.series_manufacturer,
    series_id: opening.series_manufacturer === null ? opening.series_id : null,
    code: piece.code,
    stock_length_mm: piece.stock_length_mm,
    color,
    finish,
  };
}
