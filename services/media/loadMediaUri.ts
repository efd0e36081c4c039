import { setUploadState } from '@/services/database/repositories/mediaFiles';
import type { Media } from '@/types/records';

import { getMediaPath, type MediaContext } from './mediaFiles';
import { runWithIdleTimeout } from './runWithIdleTimeout';

/** Downloads the file unless it is on the device. Returns null if it is not on the server either. */
export async function loadMediaUri(
  { api, store, deviceServices: { fileStore }, userId }: MediaContext,
  media: Media,
): Promise<string | null> {
  const path = getMediaPath(userId, media);
  const uri = await fileStore.getUri(path);
  if (uri || !media.object_key) return uri;

  const response = await runWithIdleTimeout((config) =>
    api.http.get<ArrayBuffer>(`/media/${media.object_key}`, {
      ...config,
      responseType: 'arraybuffer',
    }),
  );
  await fileStore.write(path, new Uint8Array(response.data));
  await store.transaction((tx) => setUploadState(tx, media.id, 'uploaded'));
  return fileStore.getUri(path);
}
