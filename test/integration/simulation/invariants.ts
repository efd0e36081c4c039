import { formatRecordKey } from '@/services/database/bulkSql';
import { hasSameContent, toSyncRecord } from '@/services/database/recordRows';
import { openingSummaries, projectSummaries, records } from '@/services/database/schema';
import { listNotices } from '@/services/sync/notices';
import type { TestDevice } from '@/test/testDevice';
import type { SyncRecord } from '@/types/records';

import type { SimulatedDevice } from './simulatedDevice';

const MAX_NOTICE_COUNT = 10_000;

export function indexRecords(syncRecords: SyncRecord[]): Record<string, SyncRecord> {
  return Object.fromEntries(syncRecords.map((record) => [formatRecordKey(record), record]));
}

/** Tombstones included, official series excluded. */
export async function readDeviceRecords({ store }: TestDevice) {
  const rows = await store.query([], (db) => db.select().from(records));
  return indexRecords(rows.filter((row) => row.data.source !== 'official').map(toSyncRecord));
}

export function readSummaries({ store }: TestDevice) {
  return store.query([], async (db) => ({
    openings: await db.select().from(openingSummaries).orderBy(openingSummaries.opening_id),
    projects: await db.select().from(projectSummaries).orderBy(projectSummaries.project_id),
  }));
}

function isSameVersion(first: SyncRecord | null | undefined, second: SyncRecord): boolean {
  return (
    !!first && formatRecordKey(first) === formatRecordKey(second) && hasSameContent(first, second)
  );
}

/** Lists the stored openings that equal no version that a device wrote. */
export function listMixedOpenings(serverRecords: SyncRecord[], devices: SimulatedDevice[]) {
  const edits = devices.flatMap((device) => device.edits);
  return serverRecords.filter(
    (record) =>
      record.type === 'opening' && !edits.some(({ after }) => isSameVersion(after, record)),
  );
}

/** Lists the edits that are neither stored, edited again by their author, nor held by a notice. */
export async function listLostEdits(
  serverRecords: SyncRecord[],
  { device, edits }: SimulatedDevice,
) {
  const storedByKey = indexRecords(serverRecords);
  const notices = await listNotices(device.store, MAX_NOTICE_COUNT);

  return edits.filter(({ after }, index) => {
    const stored = storedByKey[formatRecordKey(after)];
    if (!stored || stored.updated_at < after.updated_at) return true;
    if (after.type === 'piece_check' || after.type === 'opening_stage') return false;
    return !(
      isSameVersion(stored, after) ||
      edits.slice(index + 1).some(({ before }) => isSameVersion(before, after)) ||
      notices.some(
        (notice) => notice.kind === 'replaced' && isSameVersion(notice.previous_record, after),
      )
    );
  });
}
