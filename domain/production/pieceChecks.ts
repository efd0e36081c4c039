import { v5 as createUuidV5 } from 'uuid';

import type { CutPiece, PieceCheck } from '@/types/records';

/** One physical piece: a cut piece with a qty of 4 has the unit indexes 0 to 3. */
export type PieceUnit = Pick<PieceCheck, 'opening_id' | 'cut_piece_id' | 'unit_index'>;

type UnitReference = Pick<PieceUnit, 'cut_piece_id' | 'unit_index'>;
type CalculatedOpening = { id: string; cut_pieces: readonly CutPiece[] };

/** Every device derives the same id, so two checks of one unit are one record. */
export function getPieceCheckId(unit: UnitReference): string {
  return createUuidV5(String(unit.unit_index), unit.cut_piece_id);
}

/** Identifies a unit in an in-memory set, without the cost of hashing. */
export function getUnitKey(unit: UnitReference): string {
  return `${unit.cut_piece_id}:${unit.unit_index}`;
}

export function listPieceUnits(opening: CalculatedOpening): PieceUnit[] {
  return opening.cut_pieces.flatMap((piece) =>
    Array.from({ length: piece.qty }, (_, unit_index) => ({
      opening_id: opening.id,
      cut_piece_id: piece.id,
      unit_index,
    })),
  );
}

/** Keeps the checks that are set and that belong to the opening's current calculation. */
export function filterCurrentChecks<Check extends UnitReference & { checked: boolean }>(
  opening: Pick<CalculatedOpening, 'cut_pieces'>,
  checks: readonly Check[],
): Check[] {
  const qtyByPieceId = new Map(opening.cut_pieces.map((piece) => [piece.id, piece.qty]));
  return checks.filter(
    (check) => check.checked && check.unit_index < (qtyByPieceId.get(check.cut_piece_id) ?? 0),
  );
}
