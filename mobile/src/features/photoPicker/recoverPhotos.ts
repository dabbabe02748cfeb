import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';
import { PICKER_DIRECTORY_NAME } from '../../platform/platformServices';
import { ignoreError } from '../../sync/tasks';
import type { PhotoRequest } from './photoRequestSlice';
import type { SelectedPhoto } from './selectPhotos';

/** The picker creates an empty file for the camera to fill. A later file is the picker's copy, which can be partial. */
function findCapture(startedAt: number): string | undefined {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => ({ file, modifiedAt: file.lastModified ?? 0 }))
    .filter(({ file, modifiedAt }) => modifiedAt > startedAt && modifiedAt <= Date.now() && file.size > 0)
    .sort((first, second) => first.modifiedAt - second.modifiedAt)[0]?.file.uri;
}

/** Like the picker, reports no dimensions for a file that cannot be decoded. */
async function measurePhoto(uri: string): Promise<SelectedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().catch(ignoreError);
  const photo = { uri, width: image?.width ?? 0, height: image?.height ?? 0 };
  image?.release();
  context.release();
  return photo;
}

/**
 * Returns the photos of an interrupted `request` on Android. Expo saves a launch only in `Activity.onDestroy`, which a
 * killed process never runs, so a capture can exist without a pending result.
 */
export async function recoverPhotos({ source, startedAt }: PhotoRequest): Promise<SelectedPhoto[]> {
  const result = await getPendingResultAsync().catch(ignoreError);
  if (result && 'assets' in result) return result.assets ?? [];
  const uri = source === 'camera' ? findCapture(startedAt) : undefined;
  return uri ? [await measurePhoto(uri)] : [];
}
