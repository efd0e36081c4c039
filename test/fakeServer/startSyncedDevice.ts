import { startDevice } from '@/test/testDevice';
import type { Role, SyncRecord } from '@/types/records';

import { FAKE_API_URL, startFakeServer } from './fakeServer';

/** A fake server, a device that has synced with it, and a colleague to attribute edits to. */
export async function startSyncedDevice(role: Role = 'admin') {
  const server = startFakeServer();
  const colleague = server.accounts.saveMember({ display_name: 'Sam Reed' }).member;
  const device = await startDevice(FAKE_API_URL, server.accounts.saveMember({ role }));
  server.requests.length = 0;

  /** The records of each push so far. */
  const listPushes = () =>
    server.requests
      .filter((request) => request.route === 'POST /sync/push')
      .map((request) => (request.body as { records: SyncRecord[] }).records);

  return { server, device, listPushes, byColleague: { updated_by: colleague.user_id } };
}
