import { eq, isNotNull } from 'drizzle-orm';

import { formatRecordKey, type RecordKey } from '@/services/database/bulkSql';
import type { WriteContext } from '@/services/database/database';
import type { RecordReader } from '@/services/database/recordReader';
import { selectRowsByKey, toRecordRow, toSyncRecord } from '@/services/database/recordRows';
import type { RecordStore } from '@/services/database/recordStore';
import { syncQueue } from '@/services/database/schema';
import { eraseRecordRows, writeRecordRows } from '@/services/database/writeRecordRows';
import type { Schemas, SyncRecord } from '@/types/records';

import { deleteQueueEntries, selectQueueEntries, updateQueueEntries } from './queueEntries';

export type FailedRecord = {
  record: SyncRecord;
  errorCode: Schemas['RecordError']['code'];
  /** If false, Discard erases the record. */
  hasServerVersion: boolean;
};

export function listFailedKeys(reader: RecordReader): Promise<RecordKey[]> {
  return reader.query(['sync_queue'], (db) =>
    db
      .select({ type: syncQueue.type, id: syncQueue.id })
      .from(syncQueue)
      .where(isNotNull(syncQueue.error_code)),
  );
}

/** Lists parents first, since their rejection is often the cause of the others. */
export function listFailedRecords(reader: RecordReader, limit: number): Promise<FailedRecord[]> {
  return reader.query(['sync_queue'], async (db) => {
    const entries = await db
      .select()
      .from(syncQueue)
      .where(isNotNull(syncQueue.error_code))
      .orderBy(syncQueue.push_order)
      .limit(limit);
    const rows = await selectRowsByKey(db, entries);
    return entries.flatMap(({ error_code, server_record, ...key }) => {
      const row = rows.get(formatRecordKey(key));
      if (!row || !error_code) return [];
      return {
        record: toSyncRecord(row),
        errorCode: error_code,
        hasServerVersion: !!server_record,
      };
    });
  });
}

export function retryFailedRecords(store: RecordStore, keys: readonly RecordKey[]): Promise<void> {
  return store.database.write((context) => updateQueueEntries(context, keys, { error_code: null }));
}

/** Returns each failed record to the server's latest version, or erases it if there is none. */
export function discardFailedRecords(
  store: RecordStore,
  keys: readonly RecordKey[],
): Promise<void> {
  return store.database.write(async (context) => {
    const rows = await selectRowsByKey(context.db, keys);
    for (const entry of (await selectQueueEntries(context.db, keys)).values()) {
      const previous = rows.get(formatRecordKey(entry));
      if (!previous || entry.error_code === null) continue;
      await deleteQueueEntries(context, [entry]);
      if (entry.server_record) {
        const isOwnEdit = entry.server_record.updated_by === previous.updated_by;
        const next = toRecordRow(entry.server_record, isOwnEdit);
        await writeRecordRows(context, [{ previous, next }]);
      } else {
        await eraseRecordRows(context, [previous]);
      }
    }
  });
}

/**
 * Retries the records that were rejected for a missing reference, if `serverRecords` include one
 * that they reference. After a backup restore, a parent may be pushed again by another device.
 */
export async function retryResolvedReferences(
  context: WriteContext,
  serverRecords: readonly SyncRecord[],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const failedKeys = await context.db
    .select({ type: syncQueue.type, id: syncQueue.id })
    .from(syncQueue)
    .where(eq(syncQueue.error_code, 'invalid_reference'));
  const failedRows = await selectRowsByKey(context.db, failedKeys);
  const serverIds = new Set<unknown>(serverRecords.map((record) => record.id));
  const resolvedRows = [...failedRows.values()].filter((row) =>
    Object.values(row.data).some((value) => serverIds.has(value)),
  );
  await updateQueueEntries(context, resolvedRows, { error_code: null });
}
