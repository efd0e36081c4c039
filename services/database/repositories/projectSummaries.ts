import { and, eq, gt, sql } from 'drizzle-orm';

import type { ProjectStatus } from '@/domain/production/projectStatus';
import type { RecordReader } from '@/services/database/recordReader';
import { projectSummaries } from '@/services/database/schema';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

const PAGE_SIZE = 40;

export type ProjectSummary = typeof projectSummaries.$inferSelect;
export type ProjectFilter = { search: string; status: ProjectStatus | null };
type ProjectPage = { projects: ProjectSummary[]; nextCursor: string | null };

/**
 * Returns the page after `cursor`, ordered by client and then by name. Each word of `search` must
 * occur in the client's name, the project's name or the site address.
 */
export async function listProjectSummaries(
  reader: RecordReader,
  { search, status }: ProjectFilter,
  cursor = '',
): Promise<ProjectPage> {
  const words = normalizeSearchText(search).split(' ').filter(Boolean);
  const condition = and(
    gt(projectSummaries.sort_key, cursor),
    status ? eq(projectSummaries.status, status) : undefined,
    ...words.map((word) => sql`instr(${projectSummaries.search_text}, ${word}) > 0`),
  );
  const projects = await reader.query(['project_summaries'], (db) =>
    db
      .select()
      .from(projectSummaries)
      .where(condition)
      .orderBy(projectSummaries.sort_key)
      .limit(PAGE_SIZE),
  );
  return { projects, nextCursor: projects[PAGE_SIZE - 1]?.sort_key ?? null };
}

/** Returns null for a project that is deleted or unknown. */
export async function getProjectSummary(
  reader: RecordReader,
  projectId: string,
): Promise<ProjectSummary | null> {
  const [summary] = await reader.query([`project_summaries:${projectId}`], (db) =>
    db.select().from(projectSummaries).where(eq(projectSummaries.project_id, projectId)),
  );
  return summary ?? null;
}
