import { dequal } from 'dequal';

import { formatRecordKey } from '@/services/database/bulkSql';
import type { WriteContext } from '@/services/database/database';
import {
  hasSameContent,
  selectRowsByKey,
  toRecordRow,
  toSyncRecord,
  type RecordRow,
} from '@/services/database/recordRows';
import { writeRecordRows, type RowChange } from '@/services/database/writeRecordRows';
import type { SyncRecord } from '@/types/records';

import { retryResolvedReferences } from './failedRecords';
import { selectQueueEntries, updateQueueEntries } from './queueEntries';
import { raiseNotices } from './raiseNotices';

type ApplyOptions = {
  userId: string;
  /** Keys of the records that are the server's acknowledgement of this device's own edit. */
  appliedKeys?: ReadonlySet<string>;
};

function isLocalEditKept(previous: RecordRow | undefined, record: SyncRecord): boolean {
  return previous !== undefined && previous.is_local_edit && hasSameContent(previous, record);
}

/** Stores the server's versions. One whose record has a queued edit is kept beside that edit. */
export async function applyServerRecords(
  context: WriteContext,
  serverRecords: readonly SyncRecord[],
  { userId, appliedKeys }: ApplyOptions,
): Promise<void> {
  const queueEntries = await selectQueueEntries(context.db, serverRecords);
  const previousRows = await selectRowsByKey(context.db, serverRecords);

  const changes: RowChange[] = [];
  for (const record of serverRecords) {
    const key = formatRecordKey(record);
    const previous = previousRows.get(key);
    if (queueEntries.has(key)) {
      await updateQueueEntries(context, [record], { server_record: record });
    } else if (!previous || !dequal(toSyncRecord(previous), record)) {
      const isLocalEdit = appliedKeys?.has(key) || isLocalEditKept(previous, record);
      changes.push({ previous, next: toRecordRow(record, isLocalEdit) });
    }
  }

  await raiseNotices(context, changes, userId);
  await writeRecordRows(context, changes);
  await retryResolvedReferences(context, serverRecords);
}
