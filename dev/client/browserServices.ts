import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type {
  CrashReporter,
  FileDownload,
  LocalPhoto,
  PlatformServices,
} from '../../mobile/src/platform/platformServices';
import { createBrowserFileStore, fetchBlob } from './browserFileStore';

const TOKEN_KEY = 'session';

/** `crypto.randomUUID` is missing on a plain HTTP origin, such as the development server's LAN address. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

function subscribeToNetwork(listener: () => void): () => void {
  const controller = new AbortController();
  for (const type of ['online', 'offline']) window.addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}

async function createPhotoForm(fieldName: string, photo: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  form.append(fieldName, await fetchBlob(photo.uri), fieldName);
  return form;
}

async function saveDownload({ url, headers, fileName }: FileDownload): Promise<void> {
  const href = URL.createObjectURL(await fetchBlob(url, headers));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Replaces the native modules in a browser. */
export function createBrowserServices(crashReporter: CrashReporter): PlatformServices {
  const store = createStore('hemlore-storage', 'values');
  const getItem = async (key: string) => (await get<string>(key, store)) ?? null;

  return {
    tokenStore: {
      read: () => getItem(TOKEN_KEY),
      write: (value) => set(TOKEN_KEY, value, store),
      clear: () => del(TOKEN_KEY, store),
    },
    storage: {
      getItem,
      setItem: (key, value) => set(key, value, store),
      async multiGet(itemKeys) {
        const values = await getMany<string>(itemKeys, store);
        return itemKeys.map((key, index) => [key, values[index] ?? null]);
      },
      multiSet: (entries) => setMany(entries, store),
      multiRemove: (itemKeys) => delMany(itemKeys, store),
      getAllKeys: () => keys<string>(store),
    },
    fileStore: createBrowserFileStore(),
    networkMonitor: { subscribe: subscribeToNetwork },
    crashReporter,
    createUuid,
    createPhotoForm,
    shareDownload: saveDownload,
    // A page cannot clear the HTTP cache, and the browser revalidates each cached photo with the server.
    async clearCaches() {},
  };
}
