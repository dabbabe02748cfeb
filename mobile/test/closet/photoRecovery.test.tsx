import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Button, Platform } from 'react-native';
import { useDataClient } from '../../src/sync/useDataClient';
import { ACCOUNT, RECORD_ID } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
  launchCameraAsync: () => mockLaunchPicker(),
  launchImageLibraryAsync: () => mockLaunchPicker(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: () => ({ release() {}, renderAsync: async () => ({ width: 300, height: 400, release() {} }) }),
  },
}));

const FAILURE_MESSAGE = 'Hemlore closed while you were adding a photo. Please try again.';
const mockLaunchPicker = jest.fn(() => new Promise(() => {}));
const getPendingResult = jest.mocked(ImagePicker.getPendingResultAsync);
const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
const modifiedAtByUri = new Map<string, number>();

// The file system mock has a logical clock.
jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function (this: File) {
  return modifiedAtByUri.get(this.uri) ?? null;
});

beforeEach(() => {
  mockLaunchPicker.mockClear();
  getPendingResult.mockReset().mockResolvedValue(null);
  if (pickerDirectory.exists) pickerDirectory.delete();
  pickerDirectory.create();
});

const createJpeg = (name: string) => Uint8Array.from(Buffer.from(`\xff\xd8\xff\xda\0\x02${name}\xff\xd9`, 'latin1'));

/** Opens the camera or picker by pressing `buttonNames` on the screen at `url`, and ends the app behind it. */
async function interruptPicker(url: string, ...buttonNames: string[]) {
  const memory = await renderApp({ url });
  for (const name of buttonNames) fireEvent.press(await screen.findByRole(/^(button|menuitem)$/, { name }));
  await waitFor(() => expect(mockLaunchPicker).toHaveBeenCalled());
  await screen.unmountAsync();

  return {
    restartApp: (options = {}) => renderApp({ memory, ...options }),
    readStoredState: () => [...memory.values.values()].join(''),
    listStoredPhotos: () =>
      [...memory.documentFiles].filter(([path]) => path.includes('/photos/')).map(([, bytes]) => bytes),
    writePickerFile(name: string, { bytes = createJpeg(name), modifiedAt = Date.now() } = {}) {
      const file = new File(pickerDirectory, `${name}.jpg`);
      file.write(bytes);
      memory.cacheFiles.set(file.uri, bytes);
      modifiedAtByUri.set(file.uri, modifiedAt);
      return { uri: file.uri, width: 300, height: 400 };
    },
  };
}

if (Platform.OS === 'android') {
  describe('after Android ends the app behind the camera or picker', () => {
    test('a pending result becomes drafts', async () => {
      const device = await interruptPicker('/pieces/bulk-add', 'Choose from library');
      const assets = ['first', 'second'].map((name) => device.writePickerFile(name));
      getPendingResult.mockResolvedValueOnce({ canceled: false, assets });
      await device.restartApp();

      await screen.findByText('Hemlore restarted. We kept 2 photos in your drafts.');
      fireEvent.press(screen.getByRole('button', { name: 'View' }));
      expect(await screen.findByText('2 drafts')).toBeOnTheScreen();
      expect(device.listStoredPhotos()).toEqual([createJpeg('first'), createJpeg('second')]);
    });

    test('a capture without a pending result becomes the only draft, and its request is cleared', async () => {
      const earlierTime = Date.now();
      const device = await interruptPicker('/pieces/new', 'Take photo');
      device.writePickerFile('avatar', { modifiedAt: earlierTime });
      device.writePickerFile('capture');
      await device.restartApp();

      await screen.findByText('Hemlore restarted. We kept 1 photo in your drafts.');
      expect(device.listStoredPhotos()).toEqual([createJpeg('capture')]);
      expect(device.readStoredState()).toContain('"photoRequest":null');
    });

    test.each([
      ['empty', { bytes: new Uint8Array() }],
      ['truncated', { bytes: createJpeg('capture').slice(0, -2) }],
      ['dated before a clock change', { modifiedAt: Date.now() + 3_600_000 }],
    ])('a file that is %s does not become a draft', async (_description, options) => {
      const device = await interruptPicker('/pieces/new', 'Take photo');
      device.writePickerFile('capture', options);
      await device.restartApp();

      await screen.findByText(FAILURE_MESSAGE);
      expect(device.listStoredPhotos()).toEqual([]);
    });

    test.each([
      ['/settings/profile', ['Add a photo', 'Take photo']],
      ['/match', ['Take photo']],
      ['/entries/new', ['Take photo']],
      [`/pieces/${RECORD_ID}/edit`, ['Change photo', 'Take photo']],
    ])('a photo for %s does not become a draft', async (url, buttonNames) => {
      const device = await interruptPicker(url, ...buttonNames);
      getPendingResult.mockResolvedValueOnce({ canceled: false, assets: [device.writePickerFile('capture')] });
      await device.restartApp();

      await screen.findByText(FAILURE_MESSAGE);
      expect(device.listStoredPhotos()).toEqual([]);
    });

    test('the pending result of an earlier request does not become a draft', async () => {
      const assets: ImagePicker.ImagePickerAsset[] = [];
      getPendingResult.mockResolvedValueOnce({ canceled: false, assets });
      const device = await interruptPicker('/pieces/new', 'Choose from library');
      assets.push(device.writePickerFile('avatar'));
      await device.restartApp();

      await screen.findByText(FAILURE_MESSAGE);
      expect(device.listStoredPhotos()).toEqual([]);
    });

    test('neither another account nor a later sign-in receives the photo', async () => {
      const device = await interruptPicker('/pieces/new', 'Take photo');
      getPendingResult.mockClear().mockResolvedValue({ canceled: false, assets: [device.writePickerFile('capture')] });
      function SwitchAccountScreen() {
        const { session } = useDataClient();
        const signIn = () => session.signIn({ accessToken: 'access', refreshToken: 'refresh', user: ACCOUNT });
        return <Button title="Switch account" onPress={signIn} />;
      }
      await device.restartApp({
        account: { ...ACCOUNT, id: RECORD_ID },
        url: '/switch-account',
        extraRoutes: { './switch-account.tsx': SwitchAccountScreen },
      });
      expect(device.readStoredState()).toContain('newPiece');
      fireEvent.press(screen.getByRole('button', { name: /switch account/i }));

      await waitFor(() => expect(device.readStoredState()).not.toContain('newPiece'));
      expect(getPendingResult).not.toHaveBeenCalled();
      expect(device.listStoredPhotos()).toEqual([]);
    });
  });
} else {
  test('iOS neither stores nor recovers a photo request', async () => {
    const device = await interruptPicker('/pieces/new', 'Take photo');
    expect(device.readStoredState()).toContain('"photoRequest":null');
    await device.restartApp();
    expect(getPendingResult).not.toHaveBeenCalled();
  });
}
