import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { Opening } from '@/types/records';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { type OpeningProgress, type Stage, STAGES } from './openingProgress';

export type BoardItem = { opening: Opening; progress: OpeningProgress };

export type StageGroup = { stage: Stage; items: BoardItem[] };

/** Returns every stage, with those of its openings whose reference or room matches `search`. */
export function groupOpeningsByStage(
  openings: readonly Opening[],
  progressById: Record<string, OpeningProgress>,
  search: string,
): StageGroup[] {
  const words = normalizeSearchText(search).split(' ').filter(Boolean);
  const items = openings.flatMap((opening) => {
    const progress = progressById[opening.id];
    const isMatch = words.every((word) =>
      normalizeSearchText(formatOpeningTitle(opening)).includes(word),
    );
    return progress && isMatch ? [{ opening, progress }] : [];
  });
  return STAGES.map((stage) => ({
    stage,
    items: items.filter(({ progress }) => progress.stage === stage),
  }));
}
