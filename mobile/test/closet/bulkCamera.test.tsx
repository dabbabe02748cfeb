import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { renderApp } from '../support/renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));

const CAPTURE = { uri: new File(Paths.cache, 'capture.jpg').uri, width: 300, height: 400 };
const JPEG_BYTES = Uint8Array.from(Buffer.from('\xff\xd8\xff\xda\0\x02data\xff\xd9', 'latin1'));

test('bulk add stores each capture and reopens the camera until the user cancels', async () => {
  const launchCamera = jest.mocked(ImagePicker.launchCameraAsync);
  launchCamera
    .mockResolvedValueOnce({ canceled: false, assets: [CAPTURE] })
    .mockResolvedValueOnce({ canceled: false, assets: [CAPTURE] })
    .mockResolvedValue({ canceled: true, assets: null });
  new File(CAPTURE.uri).write(JPEG_BYTES);
  const memory = await renderApp({ url: '/pieces/bulk-add' });
  memory.cacheFiles.set(CAPTURE.uri, JPEG_BYTES);

  fireEvent.press(await screen.findByRole('button', { name: 'Take photos' }));

  await waitFor(() => expect(launchCamera).toHaveBeenCalledTimes(3));
  expect(await screen.findByText('2 drafts')).toBeOnTheScreen();
  expect([...memory.documentFiles.keys()].filter((path) => path.includes('/photos/'))).toHaveLength(2);
});
