import { and, count, eq, exists, inArray, isNotNull, isNull, notExists } from 'drizzle-orm';

import type { Sql } from '@/services/database/database';
import type { RecordReader } from '@/services/database/recordReader';
import { mediaFiles, records, syncNotices, syncQueue } from '@/services/database/schema';
import type { RecordType } from '@/types/records';
import { sumBy } from '@/utils/sumBy';

export type SyncBacklog = {
  /** Queued records, with pending uploads counted under `media`. */
  pendingByType: { type: RecordType; count: number }[];
  pendingCount: number;
  failedCount: number;
  noticeCount: number;
};

/** Leaves out a file whose record is still queued, so that a new photo counts once. */
async function selectPendingUploadCount(db: Sql): Promise<number> {
  const liveRecord = db
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.type, 'media'),
        eq(records.id, mediaFiles.media_id),
        isNull(records.deleted_at),
      ),
    );
  const queueEntry = db
    .select({ id: syncQueue.id })
    .from(syncQueue)
    .where(and(eq(syncQueue.type, 'media'), eq(syncQueue.id, mediaFiles.media_id)));
  const isNotUploaded = inArray(mediaFiles.upload_state, ['local', 'uploading', 'failed']);
  return db.$count(mediaFiles, and(isNotUploaded, exists(liveRecord), notExists(queueEntry)));
}

export function countPendingUploads(reader: RecordReader): Promise<number> {
  return reader.query(['media_files', 'media', 'sync_queue'], selectPendingUploadCount);
}

async function selectBacklog(db: Sql): Promise<SyncBacklog> {
  const queued = await db
    .select({ type: syncQueue.type, count: count() })
    .from(syncQueue)
    .where(isNull(syncQueue.error_code))
    .groupBy(syncQueue.push_order, syncQueue.type);
  const queuedMediaCount = queued.find(({ type }) => type === 'media')?.count ?? 0;
  const mediaCount = queuedMediaCount + (await selectPendingUploadCount(db));
  const pendingByType = queued.filter(({ type }) => type !== 'media');
  if (mediaCount > 0) pendingByType.push({ type: 'media', count: mediaCount });

  return {
    pendingByType,
    pendingCount: sumBy(pendingByType, (entry) => entry.count),
    failedCount: await db.$count(syncQueue, isNotNull(syncQueue.error_code)),
    noticeCount: await db.$count(syncNotices),
  };
}

/** Counts the work that the server does not have yet, and the open notices. */
export function getSyncBacklog(reader: RecordReader): Promise<SyncBacklog> {
  return reader.query(['media_files', 'media', 'sync_queue', 'sync_notices'], selectBacklog);
}
