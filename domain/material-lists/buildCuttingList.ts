import type { TFunction } from 'i18next';

import { translatePieceName } from '@/domain/cut-list/translatePieceName';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { getColorKey } from '@/domain/variant/variantColor';
import type { CutPiece, ProfileRole, Variant } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

export type PieceRow = OpeningWithVariant & { piece: CutPiece };

/** The pieces of one profile in one colour and finish, longest first. */
export type ProfileGroup = {
  key: string;
  code: string;
  /** The manufacturer, or the series if it has none. Different suppliers can use the same code. */
  supplierName: string;
  variant: Variant | null;
  roles: ProfileRole[];
  rows: PieceRow[];
};

const ROLE_ORDER: ProfileRole[] = ['frame', 'sash', 'mullion', 'transom', 'bead', 'other'];

/** Groups the pieces by profile. Groups are ordered by supplier, then colour, then role. */
export function buildCuttingList(openings: readonly OpeningWithVariant[]): ProfileGroup[] {
  const rows = openings.flatMap(({ opening, variant }) =>
    opening.cut_pieces.map((piece) => ({ opening, variant, piece })),
  );
  const rowsInRoleOrder = ROLE_ORDER.flatMap((role) =>
    rows.filter(({ piece }) => piece.role === role),
  );
  const groups = [...groupBy(rowsInRoleOrder, getGroupKey)].map(([key, groupRows]) => {
    const { opening, variant, piece } = groupRows[0];
    return {
      key,
      code: piece.code,
      supplierName: opening.series_manufacturer ?? opening.series_name,
      variant,
      roles: [...new Set(groupRows.map((row) => row.piece.role))],
      rows: groupRows.sort((first, second) => second.piece.length_mm - first.piece.length_mm),
    };
  });
  return [...groupBy(groups, (group) => group.supplierName).values()].flatMap((supplierGroups) =>
    [...groupBy(supplierGroups, getVariantKey).values()].flat(),
  );
}

function getVariantKey({ variant }: { variant: Variant | null }): string | null {
  return variant && getColorKey(variant);
}

function getGroupKey({ opening, variant, piece }: PieceRow): string {
  const supplier = opening.series_manufacturer ?? opening.series_id;
  return JSON.stringify([supplier, piece.code, getVariantKey({ variant })]).toLowerCase();
}

/** Returns, for example, "Sash, mullion". */
export function formatRoles(t: TFunction, roles: readonly ProfileRole[]): string {
  const names = roles.map((role) => t(`common.profileRole.${role}`));
  return names.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(', ');
}

/** A profile need not have a name. */
export function formatPieceName(
  t: TFunction,
  { name, role }: Pick<CutPiece, 'name' | 'role'>,
): string {
  return translatePieceName(t, name) || t(`common.profileRole.${role}`);
}
