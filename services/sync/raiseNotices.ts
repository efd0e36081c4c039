import { writeInChunks } from '@/services/database/bulkSql';
import type { WriteContext } from '@/services/database/database';
import { toSyncRecord, type RecordRow } from '@/services/database/recordRows';
import { syncNotices } from '@/services/database/schema';
import type { RowChange } from '@/services/database/writeRecordRows';

import { findCutPieceNoticeKind } from './findCutPieceNoticeKind';
import type { SyncNotice } from './notices';

function isLocalEditReplaced(previous: RecordRow, next: RecordRow): boolean {
  const isProgress = next.type === 'piece_check' || next.type === 'opening_stage';
  return previous.is_local_edit && !isProgress;
}

/** Adds a notice for each change that replaces this device's edit or affects the user's checks. */
export async function raiseNotices(
  { db, changedTopics }: WriteContext,
  changes: readonly RowChange[],
  userId: string,
): Promise<void> {
  const notices: (typeof syncNotices.$inferInsert)[] = [];
  for (const { previous, next } of changes) {
    if (!previous || next.is_local_edit) continue;
    const addNotice = (kind: SyncNotice['kind']): number =>
      notices.push({
        kind,
        previous_record: toSyncRecord(previous),
        current_record: toSyncRecord(next),
      });
    if (isLocalEditReplaced(previous, next)) addNotice('replaced');
    const cutPieceKind = await findCutPieceNoticeKind(db, previous, next, userId);
    if (cutPieceKind) addNotice(cutPieceKind);
  }
  await writeInChunks(notices, (chunk) => db.insert(syncNotices).values(chunk));
  if (notices.length > 0) changedTopics.add('sync_notices');
}
