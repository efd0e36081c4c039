import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { Series } from '@/types/records';

export function useSeries(seriesId: string): UseQueryResult<Series | null> {
  return useDatabaseQuery(['seriesById', seriesId], (reader) => reader.get('series', seriesId));
}
