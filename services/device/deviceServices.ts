/** Secrets, kept in the keychain or keystore, and plain preferences share this interface. */
export type KeyValueStore = {
  /** `key` may contain letters, digits, ".", "-" and "_". */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements that take no parameters, such as a migration. */
  execute(sql: string): Promise<void>;
  /** Runs one statement. Each row is an array in column order, as drizzle's proxy expects. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

export type SqlDatabases = {
  open(name: string): Promise<SqlConnection>;
  /** The database must exist and its connection must be closed. */
  delete(name: string): Promise<void>;
};

export type Unsubscribe = () => void;

export type Connectivity = {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` when the app enters the foreground or the background. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
};

/**
 * Pages are A4. Android reads the margin from the HTML's `@page` rule and iOS from `marginMm`, so
 * the two must agree. `fileName` includes the extension; characters illegal in it are replaced.
 */
export type DocumentOutput = {
  /** Resolves also when the user cancels the print dialog. */
  print(html: string, marginMm: number): Promise<void>;
  sharePdf(html: string, fileName: string, marginMm: number): Promise<void>;
  shareCsv(text: string, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
};

/** A file on disk as React Native's `FormData` takes it, or its content. */
export type FormFile = { uri: string; name: string; type: string } | Blob;

/** Storage that the system never clears. Every path is relative to its root. */
export type FileStore = {
  /** Moves a temporary file into the store, creating the parent directories of `path`. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  /** Writes atomically, creating the parent directories of `path`. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns a URI for displaying or playing the file, or null if it does not exist. */
  getUri(path: string): Promise<string | null>;
  getFormFile(path: string, contentType: string): Promise<FormFile>;
  listFileNames(directoryPath: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
};

export type Camera = {
  /** Prompts the user if the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
};

export type Gallery = {
  /** Opens the system picker, which needs no permission. Resolves to temporary file URIs. */
  pickPhotos(): Promise<string[]>;
};

export type JpegOptions = { maxEdgePixels: number; quality: number };

export type ImageEncoder = {
  /** Resolves to the URI of a new temporary file. A smaller image is not enlarged. */
  encodeJpegFile(sourceUri: string, options: JpegOptions): Promise<string>;
  encodeJpegDataUri(sourceUri: string, options: JpegOptions): Promise<string>;
};

export type AudioRecorder = {
  start(): Promise<void>;
  /** Resolves to the finished temporary file. */
  stop(): Promise<{ uri: string; durationSeconds: number }>;
};

export type PlaybackStatus = { positionSeconds: number; hasFinished: boolean };

export type AudioPlayback = { stop(): void };

export type Audio = {
  /** Prompts the user if the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** A hook, because expo-audio ties the native recorder to the lifetime of a component. */
  useRecorder(): AudioRecorder;
  startPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayback>;
};

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export type Haptics = { trigger(feedback: HapticFeedback): void };

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export type DeviceServices = {
  tokenStore: KeyValueStore;
  /** Settings that are needed before sign-in, such as the language. */
  preferences: KeyValueStore;
  sqlDatabases: SqlDatabases;
  connectivity: Connectivity;
  documentOutput: DocumentOutput;
  fileStore: FileStore;
  camera: Camera;
  gallery: Gallery;
  imageEncoder: ImageEncoder;
  audio: Audio;
  haptics: Haptics;
  openSystemSettings(): Promise<void>;
  /** Returns a random UUID. */
  createId(): string;
};
