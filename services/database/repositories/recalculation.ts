import { isCalculationOutdated, recalculateOpening } from '@/domain/cut-list/calculateOpening';
import {
  previewRecalculation,
  type RecalculationPreview,
} from '@/domain/cut-list/previewRecalculation';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordStore } from '@/services/database/recordStore';
import type { Opening, Series } from '@/types/records';

import { getProjectProgress } from './production';

/** Without `openingId` it covers the project. Openings whose series is deleted are left out. */
export async function listRecalculationPreviews(
  reader: RecordReader,
  projectId: string,
  openingId?: string,
): Promise<RecalculationPreview[]> {
  const openings = openingId
    ? await reader.getMany('opening', [openingId])
    : await reader.listChildren('opening', projectId);
  openings.sort((first, second) => first.created_at.localeCompare(second.created_at));
  const progress = await getProjectProgress(reader, projectId);
  const outdated = await listOutdatedOpenings(reader, openings);
  return outdated.map(({ opening, series }) =>
    previewRecalculation(opening, series, progress[opening.id]?.checked_count ?? 0),
  );
}

export function recalculateOpenings(
  store: RecordStore,
  openingIds: readonly string[],
  createId: () => string,
): Promise<void> {
  return store.transaction(async (tx) => {
    const outdated = await listOutdatedOpenings(tx, await tx.getMany('opening', openingIds));
    for (const { opening, series } of outdated) {
      tx.save('opening', recalculateOpening(opening, series, createId));
    }
  });
}

async function listOutdatedOpenings(
  reader: RecordReader,
  openings: Opening[],
): Promise<{ opening: Opening; series: Series }[]> {
  const seriesIds = [...new Set(openings.map((opening) => opening.series_id))];
  const seriesList = await reader.getMany('series', seriesIds);
  return openings.flatMap((opening) => {
    const series = seriesList.find((candidate) => isCalculationOutdated(opening, candidate));
    return series ? [{ opening, series }] : [];
  });
}
