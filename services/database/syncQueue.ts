import type { RecordType, SyncRecord } from '@/types/records';

import { formatRecordKey, getExcludedValue, selectRowValues, writeInChunks } from './bulkSql';
import type { WriteContext } from './database';
import { syncQueue } from './schema';
import { RecordTooLargeError } from './storeErrors';

/** The server's 10 MB limit, less an allowance for the JSON around the records. */
export const MAX_PUSH_BYTE_COUNT = 9_990_000;

const PUSH_ORDER: Record<RecordType, number> = {
  company: 0,
  member: 0,
  client: 0,
  series: 0,
  project: 1,
  variant: 2,
  opening: 3,
  media: 4,
  survey_signature: 4,
  piece_check: 4,
  opening_stage: 4,
  bar_plan: 4,
  offcut: 4,
};

function buildQueueRow(record: SyncRecord): typeof syncQueue.$inferInsert {
  const byte_count = new TextEncoder().encode(JSON.stringify(record)).length;
  if (byte_count > MAX_PUSH_BYTE_COUNT) {
    throw new RecordTooLargeError(
      `${formatRecordKey(record)} has ${byte_count} bytes; the limit is ${MAX_PUSH_BYTE_COUNT}.`,
    );
  }
  return { type: record.type, id: record.id, push_order: PUSH_ORDER[record.type], byte_count };
}

/** Marks records as pending, including those that had failed. */
export async function enqueueRecords(
  { db, changedTopics }: WriteContext,
  editedRecords: readonly SyncRecord[],
): Promise<void> {
  await writeInChunks(editedRecords.map(buildQueueRow), (chunk) => {
    changedTopics.add('sync_queue').add('pending_records');
    return db
      .insert(syncQueue)
      .select(selectRowValues(syncQueue, chunk))
      .onConflictDoUpdate({
        target: [syncQueue.type, syncQueue.id],
        set: { byte_count: getExcludedValue(syncQueue.byte_count), error_code: null },
      });
  });
}
