import type { Credentials } from '@/services/api/apiClient';
import type { RecordTransaction } from '@/services/database/recordStore';
import { startDevice } from '@/test/testDevice';
import type { RecordType, SyncRecord } from '@/types/records';

import { deviceEnvironment, type DeviceEnvironment } from './deviceEnvironment';

/** One local edit: the version that the device showed, and the version that it wrote. */
export type Edit = { before: SyncRecord | null; after: SyncRecord };

export async function startSimulatedDevice(
  apiUrl: string,
  credentials: Credentials,
  clockOffsetMs: number,
) {
  const environment: DeviceEnvironment = { clockOffsetMs, faults: [] };
  const run = <Result>(action: () => Result) => deviceEnvironment.run(environment, action);
  const device = await run(() => startDevice(apiUrl, credentials));
  const edits: Edit[] = [];

  async function editRecord(type: RecordType, id: string, write: (tx: RecordTransaction) => void) {
    await device.store.transaction(async (tx) => {
      const before = await tx.getRecord(type, id);
      write(tx);
      const after = await tx.getRecord(type, id);
      if (after.updated_at !== before?.updated_at) edits.push({ before, after });
    });
  }

  return { device, environment, edits, run, editRecord };
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;
