import { ApiError } from '@/services/api/apiError';
import {
  listDownloadableMedia,
  listUploadableMedia,
} from '@/services/database/repositories/mediaFiles';

import { loadMediaUri } from './loadMediaUri';
import type { MediaContext } from './mediaFiles';
import { uploadMedia } from './uploadMedia';

/** Bounds the storage and data used. Other projects' media is downloaded when it is opened. */
const PREFETCHED_PROJECT_COUNT = 100;

/** One file missing on the server must not block the downloads after it. */
function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

/** Tries each waiting upload once, and caches other devices' media. Rejects if a download fails. */
export async function transferMedia(context: MediaContext): Promise<void> {
  const attemptedIds = new Set<string>();

  async function uploadWaitingMedia(): Promise<void> {
    const waitingMedia = await listUploadableMedia(context.store);
    for (const media of waitingMedia.filter(({ id }) => !attemptedIds.has(id))) {
      attemptedIds.add(media.id);
      await uploadMedia(context, media);
    }
  }

  await uploadWaitingMedia();
  for (const media of await listDownloadableMedia(context.store, PREFETCHED_PROJECT_COUNT)) {
    await loadMediaUri(context, media).catch(ignoreNotFound);
    // A file that exists only on this device never waits for a long backlog of downloads.
    await uploadWaitingMedia();
  }
}
