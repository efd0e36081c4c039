import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { createTrackingReader } from '@/services/database/queryCache';
import {
  listProjectSummaries,
  type ProjectFilter,
  type ProjectSummary,
} from '@/services/database/repositories/projectSummaries';

/** `data` holds the pages loaded so far, and keeps the previous result while `filter` changes. */
export function useProjectSummaries(
  filter: ProjectFilter,
): UseInfiniteQueryResult<ProjectSummary[]> {
  const { store } = useSession();
  return useInfiniteQuery({
    queryKey: ['projectSummaries', filter],
    queryFn: (context) =>
      listProjectSummaries(createTrackingReader(store, context), filter, context.pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.projects),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
