import type { FileStore } from '@/services/device/deviceServices';

// Files are entries of the Cache API, keyed by path, so they survive a reload.
const CACHE_NAME = 'file-store';
const objectUrls = new Map<string, string>();

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  return response?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
}

async function listFileNames(directoryPath: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const prefix = `/${directoryPath}/`;
  return (await cache.keys())
    .map((request) => new URL(request.url).pathname)
    .filter((pathname) => pathname.startsWith(prefix))
    .map((pathname) => pathname.slice(prefix.length));
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${path}`);
  objectUrls.delete(path);
}

export const browserFileStore: FileStore = {
  moveIn: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),

  write: (path, bytes) => writeBlob(path, new Blob([bytes])),

  async getUri(path) {
    const blob = await readBlob(path);
    if (blob && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path) ?? null;
  },

  async getFormFile(path, contentType) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`No file at path "${path}".`);
    // A browser records WebM, whatever the file's extension.
    return new Blob([blob], { type: blob.type || contentType });
  },

  listFileNames,

  deleteFile,

  async deleteDirectory(directoryPath) {
    const fileNames = await listFileNames(directoryPath);
    await Promise.all(fileNames.map((fileName) => deleteFile(`${directoryPath}/${fileName}`)));
  },
};
