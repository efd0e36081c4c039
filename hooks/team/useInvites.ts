import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { type Invite, listInvites } from '@/services/api/teamApi';

const QUERY_KEY = ['invites'];

/** Invites are not synced. They are fetched again when someone joins and when the server is back. */
export function useInvites(): UseQueryResult<Invite[]> {
  const { api, store, sync } = useSession();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => listInvites(api.http) });
  const { refetch } = query;

  useEffect(() => sync.connection.subscribe(() => void refetch()), [sync, refetch]);
  useEffect(
    () =>
      store.database.subscribe((topics) => {
        if (topics.has('member')) void refetch();
      }),
    [store, refetch],
  );
  return query;
}

export function useRefreshInvites(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
