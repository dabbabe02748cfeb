/** The subdirectory of the cache directory in which expo-image-picker stores photos. */
export const PICKER_DIRECTORY_NAME = 'ImagePicker';

/** A photo file on this device. */
export interface LocalPhoto {
  uri: string;
  mimeType: string;
  /** The key that `POST /media` returned, if the photo has been uploaded. */
  photoKey?: string;
}

/** Holds one secret value in the platform's secure storage. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Durable files, addressed by relative path because the absolute path changes when iOS updates the app. */
export interface FileStore {
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns `null` for a missing file. A synchronous result lets an image appear in its first render. */
  getUri(path: string): string | null | Promise<string | null>;
  /** Returns no names for a missing directory. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` whenever connectivity may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Neither method throws. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** The device capabilities that an entry point passes to the app. */
export interface PlatformServices {
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  fileStore: FileStore;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  createUuid(): string;
  /** Builds a multipart body whose only part, `fieldName`, is the photo's file. */
  createPhotoForm(fieldName: string, photo: LocalPhoto): Promise<FormData>;
  /** Downloads a file and lets the user save or send it. */
  shareDownload(download: FileDownload): Promise<void>;
  /** Erases cached images, picked photos and downloads. */
  clearCaches(): Promise<void>;
}
