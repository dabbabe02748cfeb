import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { ToastProvider } from '../../components/ui/ToastProvider';
import { PhotoErrorNotice } from '../../src/features/photoPicker/PhotoErrorNotice';
import { PhotoSourceButtons } from '../../src/features/photoPicker/PhotoSourceButtons';
import { preparePhoto } from '../../src/features/photoPicker/preparePhoto';
import { selectPhotos } from '../../src/features/photoPicker/selectPhotos';
import { usePhotoPicker } from '../../src/features/photoPicker/usePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));
// Storage that refuses the photo request must not block the picker.
jest.mock('../../src/store/hooks', () => ({
  useAppDispatch: () => jest.fn(),
  useDurableDispatch: () => () => Promise.reject(new Error('storage refused the write')),
}));

/** Minimal complete containers, as Latin-1 text. */
const CONTENT_BY_NAME = {
  jpeg: '\xff\xd8\xff\xda\0\x02data\xff\xd9',
  png: '\x89PNG\r\n\x1a\n\0\0\0\0IEND\xae\x42\x60\x82',
  heic: '\0\0\0\x0cftypheic\0\0\0\x08meta\0\0\0\x0cmdatdata',
  truncated: '\xff\xd8\xff\xda\0\x02data',
  text: 'not a photo',
  empty: '',
};

const picker = jest.mocked(ImagePicker);
const getPickedFile = (name) => new File(Paths.cache, name);
const createAsset = (name, overrides = {}) => ({ uri: getPickedFile(name).uri, width: 300, height: 400, ...overrides });
const createResult = (name) => ({ canceled: false, assets: [createAsset(name)] });

/** Follows the native contexts: `resize` accumulates and derives the missing side from the decoded aspect ratio. */
function mockDecodedImage(size) {
  const release = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///${size.width}x${size.height}.${format}` });
  const context = {
    release,
    renderAsync: async () => ({ ...size, release, saveAsync }),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  for (const [name, content] of Object.entries(CONTENT_BY_NAME)) {
    getPickedFile(name).write(Uint8Array.from(content, (character) => character.charCodeAt(0)));
  }
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  picker.launchImageLibraryAsync.mockResolvedValue(createResult('jpeg'));
});

afterEach(() => {
  jest.clearAllMocks();
});

describe('selecting', () => {
  function PickerHarness({ onPhoto }) {
    const { pickPhoto, error } = usePhotoPicker(onPhoto);
    return (
      <ToastProvider>
        <PhotoSourceButtons onSelect={pickPhoto} />
        <PhotoErrorNotice error={error} />
      </ToastProvider>
    );
  }

  test('a denied camera is explained, links to Settings and leaves the library available', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    const onPhoto = jest.fn();
    render(<PickerHarness onPhoto={onPhoto} />);

    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    await screen.findByText(/needs the camera/);
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    fireEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
    await waitFor(() =>
      expect(onPhoto).toHaveBeenCalledWith({ uri: getPickedFile('jpeg').uri, mimeType: 'image/jpeg' }),
    );
    expect(screen.queryByText(/needs the camera/)).toBeNull();
  });

  test('denied photo access is explained with a link to Settings', async () => {
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    render(<PickerHarness onPhoto={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
    await screen.findByText(/needs access to your photos/);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'camera_denied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'camera_failed'],
  ])('the native rejection %s becomes %s', async (nativeCode, code) => {
    picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error('rejected'), { code: nativeCode }));
    await expect(selectPhotos('camera')).rejects.toMatchObject({ code });
  });

  test('a multiple selection requests unmodified originals, and cancelling selects nothing', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await selectPhotos('library', 200)).toEqual([]);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 200, quality: 1 }),
    );
  });

  test('a photo that is slow to prepare does not replace a later one', async () => {
    const firstContent = await getPickedFile('png').arrayBuffer();
    let resolveFirstRead;
    jest
      .spyOn(File.prototype, 'arrayBuffer')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRead = resolve)));
    picker.launchImageLibraryAsync.mockResolvedValueOnce(createResult('png'));
    const onPhoto = jest.fn();
    const { result } = renderHook(() => usePhotoPicker(onPhoto));

    await act(async () => {
      const firstPick = result.current.pickPhoto('library');
      await result.current.pickPhoto('library');
      resolveFirstRead(firstContent);
      await firstPick;
    });
    expect(onPhoto.mock.calls).toEqual([[{ uri: getPickedFile('jpeg').uri, mimeType: 'image/jpeg' }]]);
  });
});

describe('preparing', () => {
  test.each([
    ['text', {}, 'photo_format_unsupported'],
    ['empty', {}, 'photo_empty'],
    ['missing', {}, 'library_failed'],
    ['truncated', {}, 'photo_corrupt'],
    ['jpeg', { fileSize: 10_000_001 }, 'photo_too_large'],
    ['jpeg', { width: -1, height: -1 }, 'photo_corrupt'],
  ])('%s %j is refused with %s', async (name, overrides, code) => {
    await expect(preparePhoto(createAsset(name, overrides))).rejects.toMatchObject({ code });
  });

  test.each([
    ['jpeg', { width: 4032, height: 3024 }, { uri: 'file:///1600x1200.jpeg', mimeType: 'image/jpeg' }],
    ['heic', { width: 3024, height: 4032 }, { uri: 'file:///1200x1600.jpeg', mimeType: 'image/jpeg' }],
    ['png', { width: 2000, height: 2000 }, { uri: 'file:///1600x1600.png', mimeType: 'image/png' }],
  ])('a large %s is resized and its bitmaps are released', async (name, size, expectedPhoto) => {
    const { release } = mockDecodedImage(size);
    expect(await preparePhoto(createAsset(name, size))).toEqual(expectedPhoto);
    expect(release).toHaveBeenCalledTimes(2);
  });

  test('the long side is limited even when the picker reports swapped dimensions', async () => {
    mockDecodedImage({ width: 3024, height: 4032 });
    const photo = await preparePhoto(createAsset('heic', { width: 4032, height: 3024 }));
    expect(photo.uri).toBe('file:///1200x1600.jpeg');
  });

  test('a HEIC that the platform cannot decode is passed on unchanged', async () => {
    const photo = await preparePhoto(createAsset('heic', { width: 0, height: 0 }));
    expect(photo).toEqual({ uri: getPickedFile('heic').uri, mimeType: 'image/heic' });
  });
});
