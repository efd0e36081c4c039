import { canWrite } from '@/domain/permissions/canWrite';
import type { Role, SyncRecord } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import { formatRecordKey, type RecordKey } from './bulkSql';
import type { WriteContext } from './database';
import {
  hasSameContent,
  OFFICIAL_CATALOG_ID,
  selectRowsByKey,
  toRecordRow,
  toSyncRecord,
  type RecordRow,
} from './recordRows';
import { selectSetting } from './settingRows';
import { WriteForbiddenError } from './storeErrors';
import { enqueueRecords } from './syncQueue';
import { writeRecordRows, type RowChange } from './writeRecordRows';

/** Without `data`, the edit deletes or restores the record and keeps its content. */
export type LocalEdit = RecordKey & { data?: SyncRecord['data']; isDeleted: boolean };

export type Author = { user_id: string; role: Role };

function getNextTimestamp(serverNowMs: number, previous: RecordRow | undefined): string {
  const earliestMs = previous ? Date.parse(previous.updated_at) + 1 : 0;
  return new Date(Math.max(serverNowMs, earliestMs)).toISOString();
}

/** Applies one record's edits in order. Returns undefined if there is no record to edit. */
function buildNextRow(
  previous: RecordRow | undefined,
  edits: readonly LocalEdit[],
  updated_at: string,
  updated_by: string,
): RecordRow | undefined {
  return edits.reduce((row, { type, id, data = row?.data, isDeleted }) => {
    if (!data) return undefined;
    const deleted_at = isDeleted ? updated_at : null;
    return toRecordRow({ type, id, updated_at, updated_by, deleted_at, data } as SyncRecord, true);
  }, previous);
}

function assertWritable(role: Role, { previous, next }: RowChange): void {
  const isOfficial = [previous?.parent_id, next.parent_id].includes(OFFICIAL_CATALOG_ID);
  if (isOfficial || !canWrite(role, next.type)) {
    throw new WriteForbiddenError(`Role ${role} may not write ${formatRecordKey(next)}.`);
  }
}

/**
 * Writes the edited records with their queue rows. An edit that changes nothing is dropped, so
 * that saving an untouched form cannot overwrite a colleague's newer version.
 */
export async function applyLocalEdits(
  context: WriteContext,
  edits: readonly LocalEdit[],
  author: Author,
): Promise<void> {
  if (edits.length === 0) return;
  const serverNowMs = Date.now() + (await selectSetting(context.db, 'clock_offset_ms'));
  const previousRows = await selectRowsByKey(context.db, edits);

  const changes = [...groupBy(edits, formatRecordKey)].flatMap(([key, recordEdits]) => {
    const previous = previousRows.get(key);
    const updatedAt = getNextTimestamp(serverNowMs, previous);
    const next = buildNextRow(previous, recordEdits, updatedAt, author.user_id);
    return !next || (previous && hasSameContent(previous, next)) ? [] : { previous, next };
  });
  for (const change of changes) assertWritable(author.role, change);

  const editedRecords = changes.map((change) => toSyncRecord(change.next));
  await enqueueRecords(context, editedRecords);
  await writeRecordRows(context, changes);
}
