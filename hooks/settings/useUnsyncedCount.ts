import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

/** Counts the records and media files that exist only on this device. */
export function useUnsyncedCount(): number {
  const status = useSyncStatus();
  return status ? status.pendingCount + status.failedCount : 0;
}
