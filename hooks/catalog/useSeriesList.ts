import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listSeries } from '@/services/database/repositories/series';
import type { Series } from '@/types/records';

/** Company series, then manufacturers' series, then templates, each by name. */
export function useSeriesList(): UseQueryResult<Series[]> {
  return useDatabaseQuery(['seriesList'], listSeries);
}
