import type { CutPiece, Opening } from '@/types/records';

type Pieces = Pick<Opening, 'cut_pieces'>;

/** `before` is null for an added piece, and `after` for a removed one. */
export type PieceChange = {
  code: string;
  name: string;
  before: CutPiece | null;
  after: CutPiece | null;
};

/** Pairs two calculations' pieces, and lists those that differ in length, quantity or angle. */
export function listChangedLengths(before: Pieces, after: Pieces): PieceChange[] {
  const unpaired = new Set(after.cut_pieces);
  const pairs = new Map<CutPiece, CutPiece>();

  function pairPieces(isMatch: (first: CutPiece, second: CutPiece) => boolean): void {
    for (const piece of before.cut_pieces.filter((candidate) => !pairs.has(candidate))) {
      const match = [...unpaired].find((candidate) => isMatch(piece, candidate));
      if (!match) continue;
      pairs.set(piece, match);
      unpaired.delete(match);
    }
  }
  pairPieces((first, second) => isSamePart(first, second) && isSameCut(first, second));
  pairPieces((first, second) => isSamePart(first, second) && first.length_mm === second.length_mm);
  pairPieces(isSamePart);

  const changes = before.cut_pieces.flatMap((piece): PieceChange[] => {
    const match = pairs.get(piece) ?? null;
    if (match && isSameCut(piece, match)) return [];
    return [{ code: piece.code, name: piece.name, before: piece, after: match }];
  });
  const additions = Array.from(unpaired, (piece) => ({
    code: piece.code,
    name: piece.name,
    before: null,
    after: piece,
  }));
  return [...changes, ...additions];
}

/** The name matches pieces across series, whose profile ids differ. */
function isSamePart(first: CutPiece, second: CutPiece): boolean {
  if (first.code !== second.code) return false;
  return first.profile_id === second.profile_id || first.name === second.name;
}

function isSameCut(first: CutPiece, second: CutPiece): boolean {
  return (
    first.length_mm === second.length_mm &&
    first.qty === second.qty &&
    first.angle_deg === second.angle_deg &&
    first.end_angle_deg === second.end_angle_deg
  );
}
