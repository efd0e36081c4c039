import { buildKeyConditions, formatRecordKey, type RecordKey } from '@/services/database/bulkSql';
import type { Sql, WriteContext } from '@/services/database/database';
import { syncQueue } from '@/services/database/schema';

type QueueEntry = typeof syncQueue.$inferSelect;

/** Selects queue entries into a map keyed by formatRecordKey. */
export async function selectQueueEntries(
  db: Sql,
  keys: readonly RecordKey[],
): Promise<Map<string, QueueEntry>> {
  const entriesByKey = new Map<string, QueueEntry>();
  for (const condition of buildKeyConditions(syncQueue, keys)) {
    const entries = await db.select().from(syncQueue).where(condition);
    for (const entry of entries) entriesByKey.set(formatRecordKey(entry), entry);
  }
  return entriesByKey;
}

export async function updateQueueEntries(
  { db, changedTopics }: WriteContext,
  keys: readonly RecordKey[],
  values: Partial<Pick<QueueEntry, 'error_code' | 'server_record'>>,
): Promise<void> {
  for (const condition of buildKeyConditions(syncQueue, keys)) {
    await db.update(syncQueue).set(values).where(condition);
    changedTopics.add('sync_queue');
    if (values.error_code === null) changedTopics.add('pending_records');
  }
}

export async function deleteQueueEntries(
  { db, changedTopics }: WriteContext,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const condition of buildKeyConditions(syncQueue, keys)) {
    await db.delete(syncQueue).where(condition);
    changedTopics.add('sync_queue');
  }
}
