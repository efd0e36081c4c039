import { and, eq } from 'drizzle-orm';

import { filterCurrentChecks } from '@/domain/production/pieceChecks';
import { writeInChunks } from '@/services/database/bulkSql';
import type { Sql, WriteContext } from '@/services/database/database';
import {
  selectLiveRows,
  toEntity,
  toSyncRecord,
  type RecordRow,
} from '@/services/database/recordRows';
import { records, syncNotices } from '@/services/database/schema';
import type { RowChange } from '@/services/database/writeRecordRows';

type NoticeKind = typeof syncNotices.$inferSelect.kind;

function isLocalEditReplaced(previous: RecordRow, next: RecordRow): boolean {
  const isProgress = next.type === 'piece_check' || next.type === 'opening_stage';
  return previous.is_local_edit && !next.is_local_edit && !isProgress;
}

async function areOwnChecksReset(
  db: Sql,
  previous: RecordRow,
  next: RecordRow,
  userId: string,
): Promise<boolean> {
  if (previous.type !== 'opening' || next.type !== 'opening') return false;
  if (next.is_local_edit || previous.data.calculation_id === next.data.calculation_id) return false;
  const isOwnCheck = and(eq(records.parent_id, previous.id), eq(records.updated_by, userId));
  const checks = await selectLiveRows(db, 'piece_check', isOwnCheck);
  return filterCurrentChecks(previous.data, checks.map(toEntity)).length > 0;
}

/** Adds a notice for each change that replaces this device's edit or resets the user's checks. */
export async function raiseNotices(
  { db, changedTopics }: WriteContext,
  changes: readonly RowChange[],
  userId: string,
): Promise<void> {
  const notices: (typeof syncNotices.$inferInsert)[] = [];
  for (const { previous, next } of changes) {
    if (!previous) continue;
    const addNotice = (kind: NoticeKind): number =>
      notices.push({
        kind,
        previous_record: toSyncRecord(previous),
        current_record: toSyncRecord(next),
      });
    if (isLocalEditReplaced(previous, next)) addNotice('replaced');
    if (await areOwnChecksReset(db, previous, next, userId)) addNotice('remeasured');
  }
  await writeInChunks(notices, (chunk) => db.insert(syncNotices).values(chunk));
  if (notices.length > 0) changedTopics.add('sync_notices');
}
