import { ApiError } from '../api/apiError';
import { getUserPaths } from '../store/userStorage';
import { getThumbnailFileName, getThumbnailPath } from './photoPaths';
import { getCachedPieces } from './recordSet';
import type { UserContext } from './syncContext';

/** Leaves connections free for the screen: Android allows five per host. */
const DOWNLOAD_CONCURRENCY = 3;

/** Returns a function that makes the stored thumbnails match the cached pieces, so that all of them show offline. */
export function createThumbnailSync({ platformServices, queryClient, api, userId, signal }: UserContext) {
  const { fileStore } = platformServices;
  const { thumbnailDirectory } = getUserPaths(userId);
  let storedFileNames: Set<string> | undefined;

  async function downloadThumbnails(photoKeys: string[], fileNames: Set<string>): Promise<void> {
    for (let photoKey = photoKeys.pop(); photoKey; photoKey = photoKeys.pop()) {
      try {
        await fileStore.writeFile(getThumbnailPath(userId, photoKey), await api.downloadThumbnail(photoKey, signal));
        fileNames.add(getThumbnailFileName(photoKey));
      } catch (error) {
        // A 404 means that the photo was replaced or deleted after the last pull.
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      }
    }
  }

  return async function syncThumbnails(): Promise<void> {
    const fileNames = (storedFileNames ??= new Set(await fileStore.listFileNames(thumbnailDirectory)));
    const pieces = getCachedPieces(queryClient)?.buckets.flat();
    if (!pieces) return;

    const unusedFileNames = new Set(fileNames);
    const missingPhotoKeys = new Set<string>();
    for (const { photoKey } of pieces) {
      const fileName = getThumbnailFileName(photoKey);
      if (!unusedFileNames.delete(fileName) && !fileNames.has(fileName)) missingPhotoKeys.add(photoKey);
    }
    for (const fileName of unusedFileNames) {
      await fileStore.deletePath(`${thumbnailDirectory}/${fileName}`);
      fileNames.delete(fileName);
    }

    const photoKeys = [...missingPhotoKeys];
    const workers = Array.from({ length: DOWNLOAD_CONCURRENCY }, () => downloadThumbnails(photoKeys, fileNames));
    // Sign-out waits for this function, so no worker may still be writing when it rejects.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  };
}
