import { beforeEach, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import * as crashlytics from '@react-native-firebase/crashlytics';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';
import { createCrashlyticsReporter } from '../src/platform/crashlyticsReporter';
import { createNativeServices } from '../src/platform/nativeServices';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Only the native module is replaced, so SecureStore's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

// jest-expo's in-memory file system does not cover the legacy functions.
jest.mock('expo-file-system/legacy', () => {
  const fileSystem = require('expo-file-system');
  return {
    readDirectoryAsync: async (uri) => new fileSystem.Directory(uri).list().map(({ name }) => name),
    async deleteAsync(uri, { idempotent }) {
      const { exists, isDirectory } = fileSystem.Paths.info(uri);
      if (exists || !idempotent) new fileSystem[isDirectory ? 'Directory' : 'File'](uri).delete();
    },
  };
});

const API_URL = 'https://api.hemlore.test';
const createServices = () => createNativeServices(API_URL, createCrashlyticsReporter());

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('photo content');
  return file;
}

beforeEach(() => void jest.clearAllMocks());

test('the file store copies, replaces, lists and deletes files under the document directory', async () => {
  const { fileStore } = createServices();
  const pickedFile = createCacheFile('ImagePicker/picked.jpg');
  expect(await fileStore.listFileNames('users/ana/photos')).toEqual([]);

  await fileStore.copyFile(pickedFile.uri, 'users/ana/photos/coat.jpeg');
  pickedFile.delete();
  expect(await new File(fileStore.getUri('users/ana/photos/coat.jpeg')).text()).toBe('photo content');
  await expect(fileStore.copyFile(pickedFile.uri, 'users/ana/x')).rejects.toMatchObject({ code: 'photo_missing' });

  for (const byte of [1, 2]) await fileStore.writeFile('users/ana/thumbnails/coat.webp', Uint8Array.of(byte));
  expect(await fileStore.listFileNames('users/ana/thumbnails')).toEqual(['coat.webp']);
  expect([...(await new File(Paths.document, 'users/ana/thumbnails/coat.webp').bytes())]).toEqual([2]);

  await fileStore.deletePath('users/ana');
  await fileStore.deletePath('users/ana');
  expect(fileStore.getUri('users/ana/photos/coat.jpeg')).toBeNull();
});

test('an upload reaches the native networking module as one file part with the bearer token', async () => {
  // axios detects its environment when it loads.
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  const { createApiClient } = require('../src/api/apiClient');
  const { createHttpTransport } = require('../src/api/httpTransport');
  const services = createServices();
  const transport = createHttpTransport({ baseUrl: API_URL, clock: { getDeviceTime: Date.now }, onSettled() {} });
  const tokens = { getTokens: () => ({}), getHeaders: () => ({ Authorization: 'Bearer token' }) };
  await services.fileStore.copyFile(createCacheFile('ImagePicker/picked.jpg').uri, 'photos/coat.jpeg');

  const nativeArguments = await new Promise((resolve, reject) => {
    NativeModules.Networking.sendRequest.mockImplementationOnce((...values) => resolve(values));
    const photo = { uri: 'stored-photo:photos/coat.jpeg', mimeType: 'image/jpeg' };
    createApiClient(transport, tokens, services).uploadPhoto(photo).catch(reject);
  });

  // iOS takes one object. Android takes (method, url, requestId, header pairs, data).
  const [firstArgument, url, , headerPairs, data] = nativeArguments;
  const request = headerPairs ? { url, headers: Object.fromEntries(headerPairs), data } : firstArgument;
  expect(request).toMatchObject({ url: `${API_URL}/media`, headers: { authorization: 'Bearer token' } });
  // The native module adds the multipart type with its boundary.
  expect(request.headers).not.toHaveProperty('content-type');
  expect(request.data.formData).toMatchObject([
    { fieldName: 'photo', name: 'photo', type: 'image/jpeg', uri: `${Paths.document.uri}photos/coat.jpeg` },
  ]);
});

test('tokens are kept in SecureStore and not in AsyncStorage', async () => {
  const { tokenStore, storage } = createServices();
  await tokenStore.write('secret');
  expect([await tokenStore.read(), await SecureStore.getItemAsync('session')]).toEqual(['secret', 'secret']);
  expect(await storage.getAllKeys()).toEqual([]);
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('NetInfo probes the API’s /health, and is configured before it has a subscriber', async () => {
  const { networkMonitor } = createServices();
  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityUrl).toBe(`${API_URL}/health`);
  expect(await configuration.reachabilityTest({ ok: true, status: 200 })).toBe(true);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();

  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  expect(NetInfo.addEventListener).toHaveBeenCalledWith(listener);
});

test('a download carries its headers, can be repeated, and is erased with the other caches', async () => {
  const services = createServices();
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  const headers = { Authorization: 'Bearer token' };
  const download = { url: `${API_URL}/account/export`, headers, fileName: 'closet.zip', mimeType: 'application/zip' };
  await services.shareDownload(download);
  await services.shareDownload(download);
  expect(downloadFile).toHaveBeenLastCalledWith(download.url, expect.any(File), { headers });

  const files = ['ImageManipulator/resized.jpg', 'picked.jpg', 'ExponentAsset-1.ttf', 'Crashlytics/report.json'].map(
    createCacheFile,
  );
  files.push(new File(jest.mocked(shareAsync).mock.calls[1][0]));
  expect(files.every(({ exists }) => exists)).toBe(true);
  await services.clearCaches();
  expect(files.filter(({ exists }) => exists).map(({ name }) => name)).toEqual(['ExponentAsset-1.ttf', 'report.json']);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('Crashlytics receives errors and the user id, and its absence is silent', () => {
  const reporter = createCrashlyticsReporter();
  reporter.setUserId('user-id');
  reporter.setUserId(null);
  reporter.recordError({ email: 'ana@hemlore.test' });
  expect(jest.mocked(crashlytics.setUserId).mock.calls.map(([, id]) => id)).toEqual(['user-id', '']);
  expect(jest.mocked(crashlytics.recordError).mock.calls[0][1].message).toBe('a value of type object was thrown');

  jest.mocked(crashlytics.getCrashlytics).mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  expect(() => reporter.recordError(new Error('failure'))).not.toThrow();
});
