import { calculateOpeningProgress } from '@/domain/production/openingProgress';
import { getLatestTimestamp } from '@/utils/getLatestTimestamp';
import { groupBy } from '@/utils/groupBy';

import { isOneOf, writeInChunks } from './bulkSql';
import type { WriteContext } from './database';
import { selectLiveRows, toEntity, type RecordRow } from './recordRows';
import { openingSummaries, records } from './schema';

function buildSummary(
  opening: RecordRow<'opening'>,
  checks: RecordRow<'piece_check'>[] = [],
  stages: RecordRow<'opening_stage'>[] = [],
): typeof openingSummaries.$inferInsert {
  return {
    opening_id: opening.id,
    project_id: opening.data.project_id,
    ...calculateOpeningProgress(opening.data, checks.map(toEntity), stages.map(toEntity)),
    last_edited_at: getLatestTimestamp(
      [opening, ...checks, ...stages].map((row) => row.updated_at),
    ),
  };
}

/** Returns the ids of the projects that contain the refreshed openings. */
export async function refreshOpeningSummaries(
  { db }: WriteContext,
  openingIds: ReadonlySet<string>,
): Promise<string[]> {
  if (openingIds.size === 0) return [];
  const isChild = isOneOf(records.parent_id, openingIds);
  const openings = await selectLiveRows(db, 'opening', isOneOf(records.id, openingIds));
  const checks = groupBy(await selectLiveRows(db, 'piece_check', isChild), (row) => row.parent_id);
  const stages = groupBy(
    await selectLiveRows(db, 'opening_stage', isChild),
    (row) => row.parent_id,
  );
  const summaries = openings.map((opening) =>
    buildSummary(opening, checks.get(opening.id), stages.get(opening.id)),
  );

  await db.delete(openingSummaries).where(isOneOf(openingSummaries.opening_id, openingIds));
  await writeInChunks(summaries, (chunk) => db.insert(openingSummaries).values(chunk));
  return summaries.map((summary) => summary.project_id);
}
