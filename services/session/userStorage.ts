import { openDatabase, type Database } from '@/services/database/database';
import type { DeviceServices } from '@/services/device/deviceServices';
import { getMediaDirectory } from '@/services/media/mediaFiles';

type UserStorage = {
  open: (userId: string) => Promise<Database>;
  /** Deletes the user's database and media files. */
  erase: (userId: string) => Promise<void>;
};

function getDatabaseName(userId: string): string {
  return `mitreline-${userId}.db`;
}

/**
 * Each user has a database of their own. It stays open after sign-out, because screens save their
 * drafts as they unmount.
 */
export function createUserStorage({ sqlDatabases, fileStore }: DeviceServices): UserStorage {
  const databases = new Map<string, Database>();
  return {
    async open(userId) {
      const database =
        databases.get(userId) ??
        (await openDatabase(await sqlDatabases.open(getDatabaseName(userId))));
      databases.set(userId, database);
      return database;
    },
    async erase(userId) {
      await databases.get(userId)?.close();
      databases.delete(userId);
      await sqlDatabases.delete(getDatabaseName(userId));
      await fileStore.deleteDirectory(getMediaDirectory(userId));
    },
  };
}
