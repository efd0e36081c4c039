import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { createTrackingReader } from '@/services/database/queryCache';
import type { RecordReader } from '@/services/database/recordReader';

/**
 * Runs `read`, and runs it again whenever a local write or a pull changes something that it read.
 * `queryKey` must include every value that `read` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: RecordReader) => Promise<Data>,
): UseQueryResult<Data> {
  const { store } = useSession();
  return useQuery({
    queryKey,
    queryFn: (context) => read(createTrackingReader(store, context)),
    staleTime: Infinity,
  });
}
