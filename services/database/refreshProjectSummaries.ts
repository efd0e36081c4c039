import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { getProjectStatus, type StageCounts } from '@/domain/production/projectStatus';
import { getLatestTimestamp } from '@/utils/getLatestTimestamp';
import { groupBy } from '@/utils/groupBy';
import { normalizeSearchText } from '@/utils/normalizeSearchText';
import { sumBy } from '@/utils/sumBy';

import { formatRecordKey, isOneOf, writeInChunks, type RecordKey } from './bulkSql';
import type { Sql, WriteContext } from './database';
import { selectLiveRows, selectRowsByKey, type RecordRow } from './recordRows';
import { openingSummaries, projectSummaries, records } from './schema';

// Sorts before every printable character, so "Ann" and her projects precede "Ann Lee".
const SORT_KEY_SEPARATOR = '\t';
const SORT_KEY_NUMBER_WIDTH = 10;

type StageTotal = Awaited<ReturnType<typeof selectStageTotals>>[number];

function selectStageTotals(db: Sql, projectIds: ReadonlySet<string>) {
  return db
    .select({
      project_id: openingSummaries.project_id,
      stage: openingSummaries.stage,
      opening_count: count(),
      checked_count: sql<number>`sum(${openingSummaries.checked_count})`,
      last_edited_at: sql<string>`max(${openingSummaries.last_edited_at})`,
    })
    .from(openingSummaries)
    .where(isOneOf(openingSummaries.project_id, projectIds))
    .groupBy(openingSummaries.project_id, openingSummaries.stage);
}

async function selectPlannedProjectIds(db: Sql, projectIds: ReadonlySet<string>) {
  const isLivePlan = and(eq(records.type, 'bar_plan'), isNull(records.deleted_at));
  const rows = await db
    .select({ project_id: records.parent_id })
    .from(records)
    .where(and(isLivePlan, isOneOf(records.parent_id, projectIds)));
  return new Set(rows.map((row) => row.project_id));
}

function getClientKey(project: RecordRow<'project'>): RecordKey {
  return { type: 'client', id: project.data.client_id };
}

/** Pads numbers, so that "Flat 2" sorts before "Flat 10". */
function toSortText(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_NUMBER_WIDTH, '0'),
  );
}

function buildSummary(
  project: RecordRow<'project'>,
  client_name: string,
  totals: readonly StageTotal[],
  hasBarPlan: boolean,
): typeof projectSummaries.$inferInsert {
  const { client_id, name, site_address } = project.data;
  const stageCounts: StageCounts = { to_cut: 0, cut: 0, assembling: 0, done: 0 };
  for (const total of totals) stageCounts[total.stage] = total.opening_count;
  const hasCheckedPiece = totals.some((total) => total.checked_count > 0);
  const sortParts = [toSortText(client_name), client_id, toSortText(name), project.id];
  return {
    project_id: project.id,
    name,
    site_address,
    client_id,
    client_name,
    status: getProjectStatus({ stageCounts, hasCheckedPiece, hasBarPlan }),
    opening_count: sumBy(totals, (total) => total.opening_count),
    stage_counts: stageCounts,
    last_edited_at: getLatestTimestamp([
      project.updated_at,
      ...totals.map((total) => total.last_edited_at),
    ]),
    sort_key: sortParts.join(SORT_KEY_SEPARATOR),
    search_text: normalizeSearchText(`${client_name} ${name} ${site_address}`),
  };
}

export async function refreshProjectSummaries(
  { db, changedTopics }: WriteContext,
  projectIds: ReadonlySet<string>,
): Promise<void> {
  if (projectIds.size === 0) return;
  const projects = await selectLiveRows(db, 'project', isOneOf(records.id, projectIds));
  const clients = await selectRowsByKey(db, projects.map(getClientKey));
  const totals = groupBy(await selectStageTotals(db, projectIds), (total) => total.project_id);
  const plannedProjectIds = await selectPlannedProjectIds(db, projectIds);

  const summaries = projects.flatMap((project) => {
    const client = clients.get(formatRecordKey(getClientKey(project)));
    if (client?.deleted_at) return [];
    // During a pull, the client can arrive a page after its project.
    const clientName = client?.type === 'client' ? client.data.name : '';
    const hasBarPlan = plannedProjectIds.has(project.id);
    return buildSummary(project, clientName, totals.get(project.id) ?? [], hasBarPlan);
  });

  await db.delete(projectSummaries).where(isOneOf(projectSummaries.project_id, projectIds));
  await writeInChunks(summaries, (chunk) => db.insert(projectSummaries).values(chunk));
  changedTopics.add('project_summaries');
  for (const projectId of projectIds) changedTopics.add(`project_summaries:${projectId}`);
}
