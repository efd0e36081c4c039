import { randomUUID } from 'node:crypto';

import type {
  Audio,
  Connectivity,
  DeviceServices,
  DocumentOutput,
  ImageEncoder,
  KeyValueStore,
  PlaybackStatus,
} from '@/services/device/deviceServices';

import { buildM4aBytes, createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeSqlDatabases } from './fakeSqlDatabases';

function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function createFakeConnectivity() {
  const onlineListeners = new Set<(isOnline: boolean) => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  let isCurrentlyOnline = true;

  const connectivity: Connectivity = {
    onOnlineChange(listener) {
      onlineListeners.add(listener);
      listener(isCurrentlyOnline);
      return () => onlineListeners.delete(listener);
    },
    onForegroundChange(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };

  return {
    ...connectivity,
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      onlineListeners.forEach((listener) => listener(isOnline));
    },
    setForeground(isForeground: boolean) {
      foregroundListeners.forEach((listener) => listener(isForeground));
    },
  };
}

function createFakeDocumentOutput() {
  const outputs: { action: keyof DocumentOutput; content: string; fileName?: string }[] = [];
  const documentOutput: DocumentOutput = {
    print: async (content) => void outputs.push({ action: 'print', content }),
    sharePdf: async (content, fileName) =>
      void outputs.push({ action: 'sharePdf', content, fileName }),
    shareCsv: async (content, fileName) =>
      void outputs.push({ action: 'shareCsv', content, fileName }),
    shareText: async (content) => void outputs.push({ action: 'shareText', content }),
  };
  return { ...documentOutput, outputs };
}

/** Copies the bytes unchanged. */
function createFakeImageEncoder(fileStore: FakeFileStore): ImageEncoder {
  return {
    encodeJpegFile: async (uri) => fileStore.createTemporaryFile(fileStore.readUri(uri)),
    encodeJpegDataUri: async (uri) =>
      `data:image/jpeg;base64,${Buffer.from(fileStore.readUri(uri)).toString('base64')}`,
  };
}

function createFakeAudio(fileStore: FakeFileStore) {
  const playbacks: { uri: string; isStopped: boolean; emit(status: PlaybackStatus): void }[] = [];
  let startedAtMs = 0;
  const recorder = {
    async start() {
      startedAtMs = Date.now();
    },
    stop: async () => ({
      uri: fileStore.createTemporaryFile(buildM4aBytes()),
      durationSeconds: (Date.now() - startedAtMs) / 1000,
    }),
  };

  const audio: Audio = {
    requestPermission: async () => true,
    useRecorder: () => recorder,
    async startPlayback(uri, emit) {
      const playback = { uri, isStopped: false, emit };
      playbacks.push(playback);
      return { stop: () => void (playback.isStopped = true) };
    },
  };
  return { ...audio, recorder, playbacks };
}

/** One simulated device, online and with every permission. Change the rest with `jest.spyOn`. */
export function createFakeDeviceServices() {
  const fileStore = createFakeFileStore();
  return {
    tokenStore: createFakeKeyValueStore(),
    preferences: createFakeKeyValueStore(),
    sqlDatabases: createFakeSqlDatabases(),
    connectivity: createFakeConnectivity(),
    documentOutput: createFakeDocumentOutput(),
    fileStore,
    camera: { requestPermission: async (): Promise<boolean> => true },
    gallery: { pickPhotos: async (): Promise<string[]> => [] },
    imageEncoder: createFakeImageEncoder(fileStore),
    audio: createFakeAudio(fileStore),
    haptics: { trigger: () => {} },
    openSystemSettings: async () => {},
    createId: (): string => randomUUID(),
  } satisfies DeviceServices;
}
