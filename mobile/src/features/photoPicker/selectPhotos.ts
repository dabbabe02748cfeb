import * as ImagePicker from 'expo-image-picker';
import { PhotoError } from './photoError';
import type { PhotoRequest } from './photoRequestSlice';

export type PhotoSource = PhotoRequest['source'];
export type SelectedPhoto = Pick<
  ImagePicker.ImagePickerAsset,
  'uri' | 'width' | 'height' | 'file' | 'fileName' | 'fileSize'
>;

/** At quality 1, iOS encodes a detailed 12-megapixel capture to more than `MAX_PHOTO_BYTES`. */
const CAMERA_QUALITY = 0.9;

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PhotoError('camera_denied', `camera permission status is ${status}`);
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: CAMERA_QUALITY });
}

/** The system pickers share only the selected photos and need no permission, so this never prompts for one. */
async function launchLibrary(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  if (status === 'denied') throw new PhotoError('library_denied', 'media library permission status is denied');
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    // Quality 1 copies each original without decoding it, which keeps its byte count, format and transparency.
    quality: 1,
    allowsMultipleSelection: maxCount > 1,
    orderedSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** Android 9 and lower also request storage access inside `launchCameraAsync`, and reject with this code. */
function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

/** Resolves to an empty list when the user cancels, and rejects with a `PhotoError`. Browsers ignore `maxCount` above 1. */
export async function selectPhotos(source: PhotoSource, maxCount = 1): Promise<SelectedPhoto[]> {
  try {
    const result = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
    return result.assets ?? [];
  } catch (error) {
    if (error instanceof PhotoError) throw error;
    const reason = isPermissionRejection(error) ? 'denied' : 'failed';
    throw new PhotoError(`${source}_${reason}`, `image picker rejected for source ${source}`, { cause: error });
  }
}
