import type { UseQueryResult } from '@tanstack/react-query';

import type { OpeningProgress } from '@/domain/production/openingProgress';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getProjectProgress } from '@/services/database/repositories/production';

/** The progress of each opening in the project, by opening id. */
export function useProjectProgress(
  projectId: string,
): UseQueryResult<Record<string, OpeningProgress>> {
  return useDatabaseQuery(['projectProgress', projectId], (reader) =>
    getProjectProgress(reader, projectId),
  );
}
