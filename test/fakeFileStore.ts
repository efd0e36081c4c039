import type { FileStore } from '@/services/device/deviceServices';

type Bytes = Uint8Array<ArrayBuffer>;

const STORE_URI_PREFIX = 'file:///document/';

/** An in-memory file system: `files` is the store, by path, and `temporaryFiles` the cache, by URI. */
export function createFakeFileStore() {
  const files = new Map<string, Bytes>();
  const temporaryFiles = new Map<string, Bytes>();
  let temporaryFileCount = 0;

  function readUri(uri: string): Bytes {
    const bytes = temporaryFiles.get(uri) ?? files.get(uri.replace(STORE_URI_PREFIX, ''));
    if (!bytes) throw new Error(`No file at URI "${uri}".`);
    return bytes;
  }

  function createTemporaryFile(bytes: Bytes): string {
    temporaryFileCount += 1;
    const uri = `file:///cache/${temporaryFileCount}`;
    temporaryFiles.set(uri, bytes);
    return uri;
  }

  function listPaths(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const fileStore: FileStore = {
    async moveIn(sourceUri, path) {
      files.set(path, readUri(sourceUri));
      temporaryFiles.delete(sourceUri);
    },
    write: async (path, bytes) => void files.set(path, bytes),
    getUri: async (path) => (files.has(path) ? STORE_URI_PREFIX + path : null),
    getFormFile: async (path, type) => new Blob([readUri(STORE_URI_PREFIX + path)], { type }),
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => files.delete(path)),
  };

  return { ...fileStore, files, temporaryFiles, readUri, createTemporaryFile };
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;

/** Bytes that start like a JPEG and differ by `label`. */
export function buildJpegBytes(label: string): Bytes {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(label)]);
}

/** Bytes that start like an M4A file. */
export function buildM4aBytes(): Bytes {
  return Uint8Array.from([0, 0, 0, 0x18, ...Buffer.from('ftypM4A ')]);
}
