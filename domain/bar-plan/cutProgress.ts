import type { BarView, PieceView } from './planViews';

/** The getUnitKey of each checked piece. */
export type CheckedKeys = ReadonlySet<string>;

export function listCutPieces({ pieces }: BarView, checkedKeys: CheckedKeys): PieceView[] {
  return pieces.filter(({ key }) => checkedKeys.has(key));
}

export function isBarStarted({ pieces }: BarView, checkedKeys: CheckedKeys): boolean {
  return pieces.some(({ key }) => checkedKeys.has(key));
}

export function isBarFinished({ pieces }: BarView, checkedKeys: CheckedKeys): boolean {
  return pieces.every(({ key }) => checkedKeys.has(key));
}
