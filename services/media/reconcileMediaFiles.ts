import { subDays } from 'date-fns/subDays';

import {
  filterUnreferencedMediaIds,
  forgetDeletedMediaFiles,
  requeueLostUploads,
} from '@/services/database/repositories/mediaFiles';

import { getMediaDirectory, type MediaStorage } from './mediaFiles';

const DELETED_FILE_RETENTION_DAYS = 30;

/**
 * Deletes the files that nothing references and requeues those that the server has lost. Run it
 * only when a session opens: later, a file just captured may not be in a draft yet.
 */
export async function reconcileMediaFiles({
  store,
  deviceServices: { fileStore },
  userId,
}: MediaStorage): Promise<void> {
  const directory = getMediaDirectory(userId);
  const fileNames = await fileStore.listFileNames(directory);
  const fileNamesById = new Map(fileNames.map((name) => [name.replace(/\.\w+$/, ''), name]));

  const unreferencedIds = await store.transaction(async (tx) => {
    await forgetDeletedMediaFiles(tx, subDays(new Date(), DELETED_FILE_RETENTION_DAYS));
    await requeueLostUploads(tx);
    return filterUnreferencedMediaIds(tx, [...fileNamesById.keys()]);
  });
  for (const id of unreferencedIds) {
    await fileStore.deleteFile(`${directory}/${fileNamesById.get(id)}`);
  }
}
