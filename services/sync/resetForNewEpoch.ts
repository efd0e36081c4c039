import { sql } from 'drizzle-orm';

import type { RecordKey } from '@/services/database/bulkSql';
import type { Sql, WriteContext } from '@/services/database/database';
import { OFFICIAL_CATALOG_ID, toSyncRecord, type RecordRow } from '@/services/database/recordRows';
import { records, syncQueue } from '@/services/database/schema';
import { DEFAULT_SETTINGS, writeSetting } from '@/services/database/settingRows';
import { enqueueRecords } from '@/services/database/syncQueue';
import { eraseRecordRows } from '@/services/database/writeRecordRows';

const ROWS_PER_PAGE = 500;

async function selectRowsAfter(db: Sql, key: RecordKey | undefined): Promise<RecordRow[]> {
  const rows = await db
    .select()
    .from(records)
    .where(key && sql`(${records.type}, ${records.id}) > (${key.type}, ${key.id})`)
    .orderBy(records.type, records.id)
    .limit(ROWS_PER_PAGE);
  return rows as RecordRow[];
}

/**
 * The server's database was restored from a backup. Requeues what this device edited, drops the
 * other synced rows and rewinds the cursor, so that the next pull fetches everything.
 */
export async function resetForNewEpoch(context: WriteContext): Promise<void> {
  await context.db.update(syncQueue).set({ server_record: null });

  let rows = await selectRowsAfter(context.db, undefined);
  while (rows.length > 0) {
    const syncedRows = rows.filter((row) => row.parent_id !== OFFICIAL_CATALOG_ID);
    const editedRows = syncedRows.filter((row) => row.is_local_edit);
    const pulledRows = syncedRows.filter((row) => !row.is_local_edit);
    await enqueueRecords(context, editedRows.map(toSyncRecord));
    await eraseRecordRows(context, pulledRows);
    rows = await selectRowsAfter(context.db, rows.at(-1));
  }

  await writeSetting(context, 'pull_cursor', null);
  await writeSetting(context, 'first_pull_progress', DEFAULT_SETTINGS.first_pull_progress);
}
