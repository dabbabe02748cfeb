import type { FileStore } from '../platform/platformServices';
import { getUserPaths } from '../store/userStorage';

/** The rest of such a URI is a relative path in the `FileStore`. */
const STORED_PHOTO_SCHEME = 'stored-photo:';

export function createStoredPhotoUri(path: string): string {
  return STORED_PHOTO_SCHEME + path;
}

export function parseStoredPhotoUri(uri: string): string | undefined {
  return uri.startsWith(STORED_PHOTO_SCHEME) ? uri.slice(STORED_PHOTO_SCHEME.length) : undefined;
}

/** Returns a URI that the platform can read, or `null` if `uri` names a stored photo that does not exist. */
export function resolveLocalUri(fileStore: FileStore, uri: string): ReturnType<FileStore['getUri']> {
  const path = parseStoredPhotoUri(uri);
  return path === undefined ? uri : fileStore.getUri(path);
}

export function getThumbnailFileName(photoKey: string): string {
  return `${photoKey}.webp`;
}

export function getThumbnailPath(userId: string, photoKey: string): string {
  return `${getUserPaths(userId).thumbnailDirectory}/${getThumbnailFileName(photoKey)}`;
}
