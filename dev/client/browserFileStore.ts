import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from '../../mobile/src/platform/platformServices';

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`download failed with status ${response.status}`);
  return response.blob();
}

/** Keeps files as blobs in IndexedDB, keyed by path, and exposes them as object URLs. */
export function createBrowserFileStore(): FileStore {
  const store = createStore('hemlore-files', 'files');
  const objectUrlsByPath = new Map<string, string>();

  async function listPaths(directoryPath: string): Promise<string[]> {
    const range = IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
    const paths = await store('readonly', (objectStore) => promisifyRequest(objectStore.getAllKeys(range)));
    return paths.map(String);
  }

  async function loadObjectUrl(path: string): Promise<string | null> {
    const blob = await get<Blob>(path, store);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  return {
    copyFile: async (sourceUri, path) => set(path, await fetchBlob(sourceUri), store),
    writeFile: (path, bytes) => set(path, new Blob([bytes]), store),
    getUri: (path) => objectUrlsByPath.get(path) ?? loadObjectUrl(path),
    listFileNames: async (directoryPath) =>
      (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),

    async deletePath(path) {
      const paths = [path, ...(await listPaths(path))];
      await delMany(paths, store);
      // The URLs are not revoked, because an image may still be loading from one.
      for (const deletedPath of paths) objectUrlsByPath.delete(deletedPath);
    },
  };
}
