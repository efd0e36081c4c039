import { type MediaChanges, type MediaKind, toMedia } from '@/domain/media/mediaChanges';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import type { Media } from '@/types/records';

import { getUploadStates, setUploadState, type UploadState } from './mediaFiles';

/** `upload_state` is null while the file is not on this device. */
export type Attachment = Media & { upload_state: UploadState | null };

export type MediaCount = Record<MediaKind, number>;

/** Lists the media of the openings in the order of capture. */
export async function listAttachments(
  reader: RecordReader,
  openingIds: string | readonly string[],
): Promise<Attachment[]> {
  const media = await reader.listChildren('media', openingIds);
  const uploadStates = await getUploadStates(
    reader,
    media.map(({ id }) => id),
  );
  return media
    .map((item) => ({ ...item, upload_state: uploadStates.get(item.id) ?? null }))
    .sort((first, second) => Date.parse(first.created_at) - Date.parse(second.created_at));
}

/** An opening with no media has no entry. */
export async function countMediaByOpening(
  reader: RecordReader,
  openingIds: readonly string[],
): Promise<Record<string, MediaCount>> {
  const counts: Record<string, MediaCount> = {};
  for (const { opening_id, kind } of await reader.listChildren('media', openingIds)) {
    counts[opening_id] ??= { photo: 0, voice: 0 };
    counts[opening_id][kind] += 1;
  }
  return counts;
}

export async function saveMediaChanges(
  tx: RecordTransaction,
  openingId: string,
  { added, removedIds }: MediaChanges,
): Promise<void> {
  for (const id of removedIds) tx.remove('media', id);
  for (const captured of added) {
    tx.save('media', toMedia(captured, openingId));
    await setUploadState(tx, captured.id, 'local');
  }
}
