import { and, eq } from 'drizzle-orm';

import type { RecordType } from '@/types/records';

import { isOneOf } from './bulkSql';
import type { WriteContext } from './database';
import type { RecordRow } from './recordRows';
import { refreshOpeningSummaries } from './refreshOpeningSummaries';
import { refreshProjectSummaries } from './refreshProjectSummaries';
import { records } from './schema';

/**
 * Recalculates the summaries that `changedRows` affect. A summary depends only on the stored
 * rows, so the order in which parents and children arrive does not matter.
 */
export async function refreshSummaries(
  context: WriteContext,
  changedRows: readonly RecordRow[],
): Promise<void> {
  const collect = (column: 'id' | 'parent_id', ...types: RecordType[]): string[] =>
    changedRows.filter((row) => types.includes(row.type)).flatMap((row) => row[column] ?? []);

  const openingIds = new Set([
    ...collect('id', 'opening'),
    ...collect('parent_id', 'piece_check', 'opening_stage'),
  ]);
  const projectIds = new Set([
    ...collect('id', 'project'),
    ...collect('parent_id', 'opening', 'bar_plan'),
    ...(await refreshOpeningSummaries(context, openingIds)),
    ...(await listProjectIdsOfClients(context, collect('id', 'client'))),
  ]);
  for (const projectId of projectIds) context.changedTopics.add(`opening_summaries:${projectId}`);
  await refreshProjectSummaries(context, projectIds);
}

async function listProjectIdsOfClients(
  { db }: WriteContext,
  clientIds: readonly string[],
): Promise<string[]> {
  if (clientIds.length === 0) return [];
  const rows = await db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.type, 'project'), isOneOf(records.parent_id, clientIds)));
  return rows.map((row) => row.id);
}
