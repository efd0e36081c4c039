import { hasErrorCode } from '@/services/api/apiError';
import { setUploadState, type UploadState } from '@/services/database/repositories/mediaFiles';
import type { Media } from '@/types/records';

import { getMediaPath, MEDIA_FORMATS, type MediaContext } from './mediaFiles';
import { runWithIdleTimeout } from './runWithIdleTimeout';

async function postFile(
  { api, deviceServices, userId }: MediaContext,
  media: Media,
): Promise<void> {
  const file = await deviceServices.fileStore.getFormFile(
    getMediaPath(userId, media),
    MEDIA_FORMATS[media.kind].contentType,
  );
  const form = new FormData();
  form.append('media_id', media.id);
  form.append('opening_id', media.opening_id);
  form.append('kind', media.kind);
  if (media.duration_s !== null) form.append('duration_s', String(media.duration_s));
  // The DOM types do not know React Native's { uri, name, type } part.
  form.append('file', file as Blob);
  await runWithIdleTimeout((config) => api.http.postForm('/media', form, config));
}

/** Records the outcome as the file's upload state, from which a later run retries. */
export async function uploadMedia(context: MediaContext, media: Media): Promise<void> {
  const saveState = (state: UploadState) =>
    context.store.transaction((tx) => setUploadState(tx, media.id, state));

  await saveState('uploading');
  try {
    await postFile(context, media);
    await saveState('uploaded');
  } catch (error) {
    await saveState(hasErrorCode(error, 'network', 'timeout') ? 'local' : 'failed');
  }
}
