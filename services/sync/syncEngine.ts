import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import type { RecordStore } from '@/services/database/recordStore';
import type { Connectivity, Unsubscribe } from '@/services/device/deviceServices';
import { createObservable, type Observable } from '@/utils/createObservable';

import { connectLiveUpdates } from './liveUpdates';
import { createRecordSync } from './recordSync';
import { countPendingUploads } from './syncBacklog';
import { createTaskRunner } from './taskRunner';

// A signal is lost when a socket dies without closing, as on a change of mobile cell.
const POLL_INTERVAL_MS = 60_000;

/** `unreachable`: the device has a network, but the last run failed. */
export type ConnectionState = 'online' | 'offline' | 'unreachable';

type SyncEngineOptions = {
  store: RecordStore;
  api: ApiClient;
  connectivity: Connectivity;
  userId: string;
  transferMedia: () => Promise<void>;
};

export type SyncEngine = {
  connection: Observable<ConnectionState>;
  /** Resolves, never rejects, when records and media have been attempted. */
  syncNow: () => Promise<void>;
  stop: () => Promise<void>;
};

export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, api, connectivity, userId, transferMedia } = options;
  const { database } = store;
  const syncRecords = createRecordSync({ database, http: api.http, userId });
  const connection = createObservable<ConnectionState>('online');
  const isOffline = (): boolean => connection.get() === 'offline';
  let isForeground = true;
  let wasOnline: boolean | undefined;
  let stopWatchingServer: Unsubscribe | undefined;
  let mediaRun = Promise.resolve();

  // Media has its own runner, so that a long upload never delays a record.
  const mediaRunner = createTaskRunner(async () => {
    if (isOffline()) return;
    await transferMedia();
    const pendingCount = await countPendingUploads(store);
    if (pendingCount > 0) throw new Error(`${pendingCount} media files are not uploaded.`);
  });

  const recordRunner = createTaskRunner(async () => {
    if (isOffline()) return;
    try {
      await syncRecords();
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      if (!isOffline()) connection.set('unreachable');
      throw error;
    }
    if (!isOffline()) connection.set('online');
    mediaRun = mediaRunner.requestRun();
  });

  function watchServer(): Unsubscribe {
    const disconnect = connectLiveUpdates(api, recordRunner.requestRun);
    const pollTimer = setInterval(recordRunner.requestRun, POLL_INTERVAL_MS);
    return () => {
      disconnect();
      clearInterval(pollTimer);
    };
  }

  function handleDeviceChange(): void {
    stopWatchingServer?.();
    stopWatchingServer = isForeground && !isOffline() ? watchServer() : undefined;
    void recordRunner.requestRun();
  }

  const subscriptions = [
    database.subscribe((topics) => {
      if (topics.has('pending_records')) void recordRunner.requestRun();
    }),
    connectivity.onForegroundChange((isInForeground) => {
      isForeground = isInForeground;
      handleDeviceChange();
    }),
    // The first call reports the current state, and so starts the first run.
    connectivity.onOnlineChange((isOnline) => {
      // Android also reports changes of signal strength, which must not reopen the socket.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      connection.set(isOnline ? 'online' : 'offline');
      handleDeviceChange();
    }),
  ];

  return {
    connection,
    async syncNow() {
      await recordRunner.requestRun();
      await mediaRun;
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      stopWatchingServer?.();
      await Promise.all([recordRunner.stop(), mediaRunner.stop()]);
    },
  };
}
