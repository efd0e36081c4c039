import { isNull } from 'drizzle-orm';

import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { pushRecords } from '@/services/api/syncApi';
import { formatRecordKey } from '@/services/database/bulkSql';
import type { Sql } from '@/services/database/database';
import { selectRowsByKey, toSyncRecord } from '@/services/database/recordRows';
import { syncQueue } from '@/services/database/schema';
import { MAX_PUSH_BYTE_COUNT } from '@/services/database/syncQueue';
import type { SyncRecord } from '@/types/records';

import { applyPushResults, type PushOutcome } from './applyPushResults';
import type { SyncContext } from './syncContext';

const MAX_BATCH_SIZE = FIELD_LIMITS.PushRequest.records.maxItems;
const SLOW_LINK_BYTES_PER_SECOND = 10_000;

type Batch = { records: SyncRecord[]; byteCount: number };

async function selectBatch(db: Sql, batchSize: number): Promise<Batch> {
  const entries = await db
    .select({ type: syncQueue.type, id: syncQueue.id, byte_count: syncQueue.byte_count })
    .from(syncQueue)
    .where(isNull(syncQueue.error_code))
    .orderBy(syncQueue.push_order)
    .limit(batchSize);

  const keys = [];
  let byteCount = 0;
  for (const entry of entries) {
    if (byteCount + entry.byte_count > MAX_PUSH_BYTE_COUNT) break;
    byteCount += entry.byte_count;
    keys.push(entry);
  }
  const rows = await selectRowsByKey(db, keys);
  const orderedRows = keys.flatMap((key) => rows.get(formatRecordKey(key)) ?? []);
  return { records: orderedRows.map(toSyncRecord), byteCount };
}

/** A batch of one cannot be halved, so a large record gets the time that a slow link needs. */
function getTimeoutMs({ records, byteCount }: Batch): number {
  if (records.length > 1) return REQUEST_TIMEOUT_MS;
  return Math.max(REQUEST_TIMEOUT_MS, Math.ceil(byteCount / SLOW_LINK_BYTES_PER_SECOND) * 1000);
}

function isBodyRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && hasErrorCode(error, 'payload_too_large', 'invalid_request');
}

async function sendBatch({ http }: SyncContext, batch: Batch): Promise<PushOutcome[]> {
  try {
    const results = await pushRecords(http, batch.records, getTimeoutMs(batch));
    return batch.records.map((sent, index) => {
      const result = results[index];
      if (!result) throw new Error(`The push response has no result at index ${index}.`);
      return { ...result, sent };
    });
  } catch (error) {
    if (batch.records.length > 1 || !isBodyRefused(error)) throw error;
    const recordError = { code: 'invalid_record', message: error.message } as const;
    return batch.records.map((sent) => ({
      sent,
      status: 'rejected',
      record: null,
      error: recordError,
    }));
  }
}

/** Returns a function that pushes until no record is pending, and remembers its batch size. */
export function createQueuePusher(context: SyncContext): () => Promise<void> {
  const { database, userId } = context;
  let batchSize: number = MAX_BATCH_SIZE;

  return async function pushQueue() {
    for (;;) {
      const batch = await database.read((db) => selectBatch(db, batchSize));
      if (batch.records.length === 0) break;
      try {
        const outcomes = await sendBatch(context, batch);
        await database.write((writeContext) => applyPushResults(writeContext, outcomes, userId));
      } catch (error) {
        if (hasErrorCode(error, 'timeout') || isBodyRefused(error)) {
          batchSize = Math.ceil(batch.records.length / 2);
        }
        // A refused body is split at once, until the record that causes it is alone.
        if (!isBodyRefused(error)) throw error;
      }
    }
    batchSize = MAX_BATCH_SIZE;
  };
}
