import { useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getStoredSyncStatus, type SyncStatus } from '@/services/sync/syncStatus';

/** Returns undefined until the status has been read from the database. */
export function useSyncStatus(): SyncStatus | undefined {
  const { sync } = useSession();
  const connection = useSyncExternalStore(sync.connection.subscribe, sync.connection.get);
  const { data } = useDatabaseQuery(['syncStatus'], getStoredSyncStatus);
  return data && { ...data, connection };
}
