import { and, desc, eq, inArray, isNotNull, isNull, lt, ne, or, sql } from 'drizzle-orm';

import { isOneOf } from '@/services/database/bulkSql';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import {
  drafts,
  mediaFiles,
  openingSummaries,
  projectSummaries,
  records,
  syncQueue,
} from '@/services/database/schema';
import type { Media } from '@/types/records';

export type UploadState = typeof mediaFiles.$inferSelect.upload_state;

const isRecordOfFile = and(eq(records.type, 'media'), eq(records.id, mediaFiles.media_id));
const objectKey = sql`json_extract(${records.data}, '$.object_key')`;

export async function getUploadStates(
  reader: RecordReader,
  mediaIds: readonly string[],
): Promise<Map<string, UploadState>> {
  const rows = await reader.query(
    mediaIds.map((id) => `media_files:${id}` as const),
    (db) => db.select().from(mediaFiles).where(isOneOf(mediaFiles.media_id, mediaIds)),
  );
  return new Map(rows.map((row) => [row.media_id, row.upload_state]));
}

export async function setUploadState(
  tx: RecordTransaction,
  media_id: string,
  upload_state: UploadState,
): Promise<void> {
  await tx.execute(['media_files', `media_files:${media_id}`], (db) =>
    db
      .insert(mediaFiles)
      .values({ media_id, upload_state })
      .onConflictDoUpdate({ target: mediaFiles.media_id, set: { upload_state } }),
  );
}

/** Lists the media that is not uploaded and whose record the server has already accepted. */
export async function listUploadableMedia(reader: RecordReader): Promise<Media[]> {
  const rows = await reader.query(['media_files', 'sync_queue'], (db) =>
    db
      .select({ id: mediaFiles.media_id })
      .from(mediaFiles)
      .leftJoin(syncQueue, and(eq(syncQueue.type, 'media'), eq(syncQueue.id, mediaFiles.media_id)))
      .where(
        and(
          inArray(mediaFiles.upload_state, ['local', 'uploading', 'failed']),
          isNull(syncQueue.id),
        ),
      ),
  );
  return reader.getMany(
    'media',
    rows.map(({ id }) => id),
  );
}

/** Lists the uploaded media that this device lacks, in the latest unfinished projects. */
export async function listDownloadableMedia(
  reader: RecordReader,
  projectCount: number,
): Promise<Media[]> {
  const rows = await reader.query(['media', 'media_files', 'project_summaries'], (db) => {
    const projectIds = db
      .select({ id: projectSummaries.project_id })
      .from(projectSummaries)
      .where(ne(projectSummaries.status, 'done'))
      .orderBy(desc(projectSummaries.last_edited_at))
      .limit(projectCount);
    const openingIds = db
      .select({ id: openingSummaries.opening_id })
      .from(openingSummaries)
      .where(inArray(openingSummaries.project_id, projectIds));
    return db
      .select({ id: records.id })
      .from(records)
      .leftJoin(mediaFiles, eq(mediaFiles.media_id, records.id))
      .where(
        and(
          eq(records.type, 'media'),
          inArray(records.parent_id, openingIds),
          isNull(mediaFiles.media_id),
          isNotNull(objectKey),
        ),
      );
  });
  return reader.getMany(
    'media',
    rows.map(({ id }) => id),
  );
}

/** Marks for upload the files that the server no longer has, as after a backup restore. */
export async function requeueLostUploads(tx: RecordTransaction): Promise<void> {
  const rows = await tx.query([], (db) =>
    db
      .select({ id: mediaFiles.media_id })
      .from(mediaFiles)
      .innerJoin(records, isRecordOfFile)
      .where(and(eq(mediaFiles.upload_state, 'uploaded'), isNull(objectKey))),
  );
  for (const { id } of rows) await setUploadState(tx, id, 'local');
}

/**
 * Forgets the files of deleted media. A file that was never uploaded is the only copy, so it is
 * kept, in case the deletion is reverted, unless that deletion precedes `retentionStart`.
 */
export async function forgetDeletedMediaFiles(
  tx: RecordTransaction,
  retentionStart: Date,
): Promise<void> {
  await tx.execute(['media_files'], (db) => {
    const expiredIds = db
      .select({ id: mediaFiles.media_id })
      .from(mediaFiles)
      .innerJoin(records, isRecordOfFile)
      .where(
        and(
          isNotNull(records.deleted_at),
          or(
            eq(mediaFiles.upload_state, 'uploaded'),
            lt(records.deleted_at, retentionStart.toISOString()),
          ),
        ),
      );
    return db.delete(mediaFiles).where(inArray(mediaFiles.media_id, expiredIds));
  });
}

/** Returns those of `mediaIds` that are neither saved nor named by a draft. */
export async function filterUnreferencedMediaIds(
  reader: RecordReader,
  mediaIds: readonly string[],
): Promise<string[]> {
  const uploadStates = await getUploadStates(reader, mediaIds);
  const draftRows = await reader.query(['drafts'], (db) => db.select().from(drafts));
  const draftText = JSON.stringify(draftRows);
  return mediaIds.filter((id) => !uploadStates.has(id) && !draftText.includes(id));
}
