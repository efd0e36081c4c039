import type { UseQueryResult } from '@tanstack/react-query';

import type { Survey } from '@/domain/survey/survey';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getSurvey } from '@/services/database/repositories/survey';

export function useSurvey(projectId: string): UseQueryResult<Survey | null> {
  return useDatabaseQuery(['survey', projectId], (reader) => getSurvey(reader, projectId));
}
