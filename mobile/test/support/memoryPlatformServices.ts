import { randomUUID } from 'node:crypto';
import type { PlatformServices } from '../../src/platform/platformServices';

/** Android's limit for one AsyncStorage value. */
const MAX_VALUE_BYTES = 2_000_000;

/** The contents of a device, which outlive the app's process. */
export function createDeviceMemory() {
  return {
    token: null as string | null,
    values: new Map<string, string>(),
    /** By path relative to `documentDirectory`. */
    documentFiles: new Map<string, Uint8Array<ArrayBuffer>>(),
    /** By absolute URI. */
    cacheFiles: new Map<string, Uint8Array<ArrayBuffer>>(),
    documentDirectory: 'file:///documents/',
    reportedErrors: [] as unknown[],
  };
}

/** `beforeWrite` runs before each change to `memory`, and makes that change fail by throwing. */
export function createMemoryPlatformServices(memory = createDeviceMemory(), beforeWrite = () => {}): PlatformServices {
  async function write(change: () => unknown): Promise<void> {
    beforeWrite();
    change();
  }

  function setValue(key: string, value: string): void {
    const bytes = Buffer.from(value);
    if (bytes.length > MAX_VALUE_BYTES) throw new Error(`value of ${bytes.length} bytes exceeds MAX_VALUE_BYTES`);
    // As in native storage, the conversion to UTF-8 destroys a lone surrogate.
    memory.values.set(key, bytes.toString());
  }

  function readFile(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = memory.cacheFiles.get(uri) ?? memory.documentFiles.get(uri.replace(memory.documentDirectory, ''));
    if (!bytes) throw new Error(`${uri} does not exist`);
    return bytes;
  }

  const listPaths = (path: string) =>
    [...memory.documentFiles.keys()].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));

  return {
    tokenStore: {
      read: async () => memory.token,
      write: (value) => write(() => (memory.token = value)),
      clear: () => write(() => (memory.token = null)),
    },
    storage: {
      getItem: async (key) => memory.values.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, memory.values.get(key) ?? null]),
      getAllKeys: async () => [...memory.values.keys()],
      setItem: (key, value) => write(() => setValue(key, value)),
      // Like iOS, this writes several keys without a transaction.
      async multiSet(entries) {
        for (const [key, value] of entries) await write(() => setValue(key, value));
      },
      multiRemove: (keys) => write(() => keys.forEach((key) => memory.values.delete(key))),
    },
    fileStore: {
      copyFile: (sourceUri, path) => write(() => memory.documentFiles.set(path, readFile(sourceUri))),
      writeFile: (path, bytes) => write(() => memory.documentFiles.set(path, bytes)),
      getUri: (path) => (memory.documentFiles.has(path) ? memory.documentDirectory + path : null),
      listFileNames: async (directoryPath) => listPaths(directoryPath).map((path) => path.replace(/.*\//, '')),
      deletePath: (path) => write(() => listPaths(path).forEach((filePath) => memory.documentFiles.delete(filePath))),
    },
    networkMonitor: { subscribe: () => () => {} },
    crashReporter: { setUserId() {}, recordError: (error) => void memory.reportedErrors.push(error) },
    createUuid: () => randomUUID(),
    async createPhotoForm(fieldName, { uri, mimeType }) {
      const form = new FormData();
      form.append(fieldName, new Blob([readFile(uri)], { type: mimeType }), fieldName);
      return form;
    },
    async shareDownload() {},
    clearCaches: () => write(() => memory.cacheFiles.clear()),
  };
}
