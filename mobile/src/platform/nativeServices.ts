import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { documentFileStore } from './documentFileStore';
import { createNetInfoMonitor } from './netInfoMonitor';
import {
  PICKER_DIRECTORY_NAME,
  type CrashReporter,
  type FileDownload,
  type LocalPhoto,
  type PlatformServices,
  type TokenStore,
} from './platformServices';

const TOKEN_KEY = 'session';
/** Tokens can be refreshed while the screen is locked, and are never restored onto another device. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** The last two are where expo-image-picker and expo-image-manipulator write their results. */
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, PICKER_DIRECTORY_NAME, 'ImageManipulator'];
/** expo-asset keeps the app's fonts in the cache directory, and iOS reads a registered font from its file on demand. */
const ASSET_FILE_PREFIX = 'ExponentAsset-';

const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  write: (value) => SecureStore.setItemAsync(TOKEN_KEY, value, TOKEN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest reads the part's content from `file.uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

async function createPhotoForm(fieldName: string, { uri, mimeType }: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  // Android refuses a part without `type`, and the server reads a part without `name` as text.
  form.append(fieldName, { uri, name: fieldName, type: mimeType });
  return form;
}

async function shareDownload({ url, headers, fileName, mimeType }: FileDownload): Promise<void> {
  // The previous download is deleted now and not after sharing, when the receiving app may still be reading it.
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  await deleteAsync(directory.uri, { idempotent: true });
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
  await shareAsync(file.uri, { mimeType });
}

async function clearCaches(): Promise<void> {
  // On iOS, expo-image-picker can also write to the root of the cache directory.
  const entries = Paths.cache
    .list()
    .filter((entry) =>
      entry instanceof File ? !entry.name.startsWith(ASSET_FILE_PREFIX) : CACHE_DIRECTORY_NAMES.includes(entry.name),
    );
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    ...entries.map(({ uri }) => deleteAsync(uri, { idempotent: true })),
  ]);
}

export function createNativeServices(apiUrl: string, crashReporter: CrashReporter): PlatformServices {
  return {
    tokenStore: secureTokenStore,
    storage: AsyncStorage,
    fileStore: documentFileStore,
    networkMonitor: createNetInfoMonitor(apiUrl),
    crashReporter,
    createUuid: randomUUID,
    createPhotoForm,
    shareDownload,
    clearCaches,
  };
}
