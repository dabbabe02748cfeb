import { ApiError } from '../api/apiError';
import { getUserPaths } from '../store/userStorage';
import { getThumbnailFileName, getThumbnailPath } from './photoPaths';
import type { UserContext } from './syncContext';

/** Leaves connections free for the screen: Android allows five per host. */
const DOWNLOAD_CONCURRENCY = 3;

/** Keeps a thumbnail of each of the user's pieces on the device, so that the whole closet shows offline. */
export function createThumbnailStore({ platformServices, closetView, api, userId, signal }: UserContext) {
  const { fileStore } = platformServices;
  const { thumbnailDirectory } = getUserPaths(userId);
  const downloadsByPhotoKey = new Map<string, Promise<void>>();
  const storedFileNames = new Set<string>();
  const failedPhotoKeys = new Set<string>();
  let hasListedFiles = false;

  async function downloadThumbnail(photoKey: string): Promise<void> {
    try {
      await fileStore.writeFile(getThumbnailPath(userId, photoKey), await api.downloadThumbnail(photoKey, signal));
      storedFileNames.add(getThumbnailFileName(photoKey));
    } catch (error) {
      failedPhotoKeys.add(photoKey);
      // A 404 means that the photo has been replaced or deleted meanwhile.
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    } finally {
      downloadsByPhotoKey.delete(photoKey);
    }
  }

  async function storeThumbnail(photoKey: string): Promise<void> {
    if (storedFileNames.has(getThumbnailFileName(photoKey))) return;
    if (!downloadsByPhotoKey.has(photoKey)) downloadsByPhotoKey.set(photoKey, downloadThumbnail(photoKey));
    await downloadsByPhotoKey.get(photoKey);
  }

  /** Deletes the thumbnails that no piece uses and downloads the missing ones, newest piece first. */
  async function syncThumbnails(): Promise<void> {
    if (!hasListedFiles) {
      for (const fileName of await fileStore.listFileNames(thumbnailDirectory)) storedFileNames.add(fileName);
      hasListedFiles = true;
    }

    const unusedFileNames = new Set(storedFileNames);
    const missingPhotoKeys: string[] = [];
    for (const { photoKey } of closetView.getCloset().pieces.items) {
      if (photoKey && !unusedFileNames.delete(getThumbnailFileName(photoKey))) missingPhotoKeys.push(photoKey);
    }
    for (const fileName of unusedFileNames) {
      await fileStore.deletePath(`${thumbnailDirectory}/${fileName}`);
      storedFileNames.delete(fileName);
    }

    // A failure stops its worker, so a download that keeps failing must not come first.
    missingPhotoKeys.sort((first, second) => Number(failedPhotoKeys.has(first)) - Number(failedPhotoKeys.has(second)));
    const workers = Array.from({ length: DOWNLOAD_CONCURRENCY }, async () => {
      for (let key = missingPhotoKeys.shift(); key; key = missingPhotoKeys.shift()) await storeThumbnail(key);
    });
    // Sign-out waits for this function, so no worker may still be writing when it rejects.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  return { storeThumbnail, syncThumbnails };
}
export type ThumbnailStore = ReturnType<typeof createThumbnailStore>;
