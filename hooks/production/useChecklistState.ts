import type { UseQueryResult } from '@tanstack/react-query';

import type { OpeningProgress } from '@/domain/production/openingProgress';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import {
  getCheckedUnitKeys,
  getOpeningProgress,
} from '@/services/database/repositories/production';

type ChecklistState = { progress: OpeningProgress; checkedUnitKeys: Set<string> };

export function useChecklistState(openingId: string): UseQueryResult<ChecklistState | null> {
  return useDatabaseQuery(['checklistState', openingId], async (reader) => {
    const progress = await getOpeningProgress(reader, openingId);
    return progress && { progress, checkedUnitKeys: await getCheckedUnitKeys(reader, [openingId]) };
  });
}
