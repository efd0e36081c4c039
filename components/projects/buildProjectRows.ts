import type { ProjectSummary } from '@/services/database/repositories/projectSummaries';
import { groupBy } from '@/utils/groupBy';

export type ProjectRow = {
  key: string;
  /** Set on a client's first row. `projectCount` is null while the next page may add to it. */
  heading: { clientName: string; projectCount: number | null } | null;
  projects: ProjectSummary[];
};

/** Splits projects that are ordered by client into grid rows. Each client starts a new row. */
export function buildProjectRows(
  projects: readonly ProjectSummary[],
  columnCount: number,
  hasNextPage: boolean,
): ProjectRow[] {
  const incompleteClientId = hasNextPage ? projects.at(-1)?.client_id : null;
  const rows: ProjectRow[] = [];
  for (const [clientId, clientProjects] of groupBy(projects, (project) => project.client_id)) {
    const projectCount = clientId === incompleteClientId ? null : clientProjects.length;
    clientProjects.forEach((project, index) => {
      if (index % columnCount !== 0) return;
      rows.push({
        key: project.project_id,
        heading: index === 0 ? { clientName: project.client_name, projectCount } : null,
        projects: clientProjects.slice(index, index + columnCount),
      });
    });
  }
  return rows;
}
