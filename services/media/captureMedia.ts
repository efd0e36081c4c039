import { FIELD_LIMITS } from '@/constants/fieldLimits';
import type { CapturedMedia } from '@/domain/media/mediaChanges';
import { getUploadStates } from '@/services/database/repositories/mediaFiles';
import type { JpegOptions } from '@/services/device/deviceServices';

import { getMediaPath, type MediaStorage } from './mediaFiles';

export const MAX_VOICE_NOTE_SECONDS = FIELD_LIMITS.MediaData.duration_s.maximum;

const PHOTO_JPEG_OPTIONS: JpegOptions = { maxEdgePixels: 1920, quality: 0.7 };

async function storeFile(
  { deviceServices, userId }: MediaStorage,
  sourceUri: string,
  fields: Pick<CapturedMedia, 'kind' | 'duration_s'>,
): Promise<CapturedMedia> {
  const media = { ...fields, id: deviceServices.createId(), created_at: new Date().toISOString() };
  await deviceServices.fileStore.moveIn(sourceUri, getMediaPath(userId, media));
  return media;
}

/** Compresses a camera or gallery image into the member's own storage. */
export async function storePhoto(storage: MediaStorage, sourceUri: string): Promise<CapturedMedia> {
  const { imageEncoder } = storage.deviceServices;
  const jpegUri = await imageEncoder.encodeJpegFile(sourceUri, PHOTO_JPEG_OPTIONS);
  return storeFile(storage, jpegUri, { kind: 'photo', duration_s: null });
}

export function storeVoiceNote(
  storage: MediaStorage,
  { uri, durationSeconds }: { uri: string; durationSeconds: number },
): Promise<CapturedMedia> {
  const duration_s = Math.min(Math.max(Math.round(durationSeconds), 1), MAX_VOICE_NOTE_SECONDS);
  return storeFile(storage, uri, { kind: 'voice', duration_s });
}

/** Deletes the files of `media`, except those that have been saved in the meantime. */
export async function deleteUnsavedFiles(
  { store, deviceServices, userId }: MediaStorage,
  media: readonly CapturedMedia[],
): Promise<void> {
  const uploadStates = await getUploadStates(
    store,
    media.map(({ id }) => id),
  );
  for (const item of media.filter(({ id }) => !uploadStates.has(id))) {
    await deviceServices.fileStore.deleteFile(getMediaPath(userId, item));
  }
}
