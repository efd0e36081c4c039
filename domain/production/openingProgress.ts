import type { Opening, OpeningStage, PieceCheck } from '@/types/records';
import { sumBy } from '@/utils/sumBy';

import { filterCurrentChecks } from './pieceChecks';

export const STAGES = ['to_cut', 'cut', 'assembling', 'done'] as const;

export type Stage = (typeof STAGES)[number];

/** The counts are of physical pieces. */
export type OpeningProgress = { stage: Stage; piece_count: number; checked_count: number };

/** `stageRecords` may include those of earlier calculations, which are ignored. */
export function calculateOpeningProgress(
  opening: Pick<Opening, 'calculation_id' | 'cut_pieces'>,
  checks: readonly PieceCheck[],
  stageRecords: readonly OpeningStage[],
): OpeningProgress {
  const piece_count = sumBy(opening.cut_pieces, (piece) => piece.qty);
  const checked_count = filterCurrentChecks(opening, checks).length;
  if (piece_count === 0 || checked_count < piece_count) {
    return { stage: 'to_cut', piece_count, checked_count };
  }
  const stageRecord = stageRecords.find((record) => record.id === opening.calculation_id);
  return { stage: stageRecord?.stage ?? 'cut', piece_count, checked_count };
}
