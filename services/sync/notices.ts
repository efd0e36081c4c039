import { desc, eq, lte, type SQL } from 'drizzle-orm';

import type { RecordReader } from '@/services/database/recordReader';
import { toEntity } from '@/services/database/recordRows';
import type { RecordStore, RecordTransaction } from '@/services/database/recordStore';
import { syncNotices } from '@/services/database/schema';
import type { RecordOf } from '@/types/records';

export type SyncNotice = typeof syncNotices.$inferSelect;

/** Returns the latest notices, newest first. */
export function listNotices(reader: RecordReader, limit: number): Promise<SyncNotice[]> {
  return reader.query(['sync_notices'], (db) =>
    db.select().from(syncNotices).orderBy(desc(syncNotices.id)).limit(limit),
  );
}

/** Returns the notices that the user has not been prompted about, and marks them as announced. */
export function takeUnannouncedNotices(store: RecordStore): Promise<SyncNotice[]> {
  return store.database.write(({ db }) =>
    db
      .update(syncNotices)
      .set({ is_announced: true })
      .where(eq(syncNotices.is_announced, false))
      .returning(),
  );
}

async function deleteNotices(tx: RecordTransaction, condition: SQL): Promise<void> {
  await tx.execute(['sync_notices'], (db) => db.delete(syncNotices).where(condition));
}

export function dismissNotice(store: RecordStore, noticeId: number): Promise<void> {
  return store.transaction((tx) => deleteNotices(tx, eq(syncNotices.id, noticeId)));
}

/** Keeps any notice that arrived after the newest one that the user saw. */
export function dismissNoticesUpTo(store: RecordStore, newestNoticeId: number): Promise<void> {
  return store.transaction((tx) => deleteNotices(tx, lte(syncNotices.id, newestNoticeId)));
}

/** Takes a new version number, so that openings calculated meanwhile offer Recalculate. */
async function restoreSeries(tx: RecordTransaction, record: RecordOf<'series'>): Promise<void> {
  const current = await tx.getRecord('series', record.id);
  const version = Math.max(record.data.version, current?.data.version ?? 0) + 1;
  tx.save('series', { ...toEntity(record), version });
}

/** Saves the replaced version again as a new edit, with its calculation_id and piece ids. */
export function restoreReplacedVersion(store: RecordStore, notice: SyncNotice): Promise<void> {
  const record = notice.previous_record;
  return store.transaction(async (tx) => {
    if (record.deleted_at) tx.remove(record.type, record.id);
    else if (record.type === 'series') await restoreSeries(tx, record);
    else tx.save(record.type, { ...record.data, id: record.id });
    await deleteNotices(tx, eq(syncNotices.id, notice.id));
  });
}
