import type { QueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal';

import { createApiClient, type ApiClient, type Credentials } from '@/services/api/apiClient';
import type { Database } from '@/services/database/database';
import { createQueryClient, refreshQueries } from '@/services/database/queryCache';
import { createRecordStore, type RecordStore } from '@/services/database/recordStore';
import type { DeviceServices } from '@/services/device/deviceServices';
import { reconcileMediaFiles } from '@/services/media/reconcileMediaFiles';
import { transferMedia } from '@/services/media/transferMedia';
import { startSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';

import { saveCredentials } from './storedCredentials';

export type SignedInMember = Credentials['member'];

export type Session = {
  member: SignedInMember;
  store: RecordStore;
  api: ApiClient;
  sync: SyncEngine;
  queryClient: QueryClient;
};

export type SessionHandle = {
  session: Session;
  /** Stops all network activity, and resolves to the latest credentials. */
  close: () => Promise<Credentials>;
};

type SessionOptions = {
  deviceServices: DeviceServices;
  apiUrl: string;
  database: Database;
  credentials: Credentials;
  onMemberChange: (member: SignedInMember) => void;
  onExpired: () => void;
};

/** Connects one member's database, API client and sync engine. Waits for no network request. */
export function openSession(options: SessionOptions): SessionHandle {
  const { deviceServices, apiUrl, database, onMemberChange, onExpired } = options;
  let { credentials } = options;
  let isClosed = false;
  const userId = credentials.member.user_id;

  async function updateCredentials(next: Credentials): Promise<void> {
    if (isClosed || dequal(next, credentials)) return;
    credentials = next;
    onMemberChange(next.member);
    await saveCredentials(deviceServices.tokenStore, next);
  }

  async function adoptPulledMember(): Promise<void> {
    const pulledMember = await store.get('member', userId);
    if (!pulledMember) return;
    const { id, ...fields } = pulledMember;
    await updateCredentials({ ...credentials, member: { ...credentials.member, ...fields } });
  }

  const store = createRecordStore(database, () => credentials.member);
  const queryClient = createQueryClient();
  const unsubscribe = database.subscribe((topics) => {
    void refreshQueries(queryClient, topics);
    if (topics.has(`member:${userId}`)) void adoptPulledMember();
  });
  const api = createApiClient({
    apiUrl,
    getCredentials: () => credentials,
    onRefreshed: updateCredentials,
    onExpired,
  });
  const sync = startSyncEngine({
    store,
    api,
    connectivity: deviceServices.connectivity,
    userId,
    transferMedia: () => transferMedia({ store, deviceServices, userId, api }),
  });
  reconcileMediaFiles({ store, deviceServices, userId }).catch(console.error);

  return {
    session: { member: credentials.member, store, api, sync, queryClient },
    async close() {
      isClosed = true;
      unsubscribe();
      api.close();
      await sync.stop();
      return credentials;
    },
  };
}
