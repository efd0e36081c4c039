import type { RecordReader } from '@/services/database/recordReader';
import { getSetting } from '@/services/database/repositories/settings';
import type { Settings } from '@/services/database/settingRows';

import { getSyncBacklog, type SyncBacklog } from './syncBacklog';
import type { ConnectionState } from './syncEngine';

type StoredSyncStatus = SyncBacklog & { firstPullProgress: Settings['first_pull_progress'] };

export type SyncStatus = StoredSyncStatus & { connection: ConnectionState };

export type SyncState = 'failed' | 'offline' | 'pending' | 'downloading' | 'synced';

export async function getStoredSyncStatus(reader: RecordReader): Promise<StoredSyncStatus> {
  const backlog = await getSyncBacklog(reader);
  return { ...backlog, firstPullProgress: await getSetting(reader, 'first_pull_progress') };
}

/** Returns the state that most needs the user's attention. */
export function getSyncState(status: SyncStatus): SyncState {
  if (status.failedCount > 0) return 'failed';
  if (status.connection !== 'online') return 'offline';
  if (status.pendingCount > 0) return 'pending';
  return status.firstPullProgress ? 'downloading' : 'synced';
}
