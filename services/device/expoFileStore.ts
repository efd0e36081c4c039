import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './deviceServices';

// iOS moves the document directory on an app update, so URIs are resolved on every use.
function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const expoFileStore: FileStore = {
  moveIn: (sourceUri, path) => moveIntoStore(new File(sourceUri), path),

  async write(path, bytes) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
    temporaryFile.create();
    temporaryFile.write(bytes);
    await moveIntoStore(temporaryFile, path);
  },

  async getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  async getFormFile(path, contentType) {
    const { uri, name } = resolveFile(path);
    return { uri, name, type: contentType };
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};
