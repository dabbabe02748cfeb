import { ApiError, throwIfAborted } from '../api/apiError';
import type { LocalPhoto } from '../platform/platformServices';
import { getUserPaths } from '../store/userStorage';
import { listMutationPhotos } from './mutations';
import { createStoredPhotoUri, parseStoredPhotoUri } from './photoPaths';
import type { UserContext } from './syncContext';
import { createTaskQueue, ignoreError } from './tasks';

/** Keeps the photos that the server does not have yet outside the cache directory, which the system may clear. */
export function createPhotoStore({ platformServices, store, statePersistence, userId, signal }: UserContext) {
  const { fileStore, crashReporter } = platformServices;
  const { photoDirectory } = getUserPaths(userId);
  const taskQueue = createTaskQueue();

  function deleteUnreferencedFiles(listPaths: () => Promise<string[]>): Promise<void> {
    const deleteFiles = async () => {
      const paths = await listPaths();
      if (paths.length === 0) return;
      await statePersistence.flush().catch(ignoreError);
      // After the session has ended, the store no longer holds this user's references.
      if (signal.aborted) return;
      const isReferenced = statePersistence.createReferenceCheck();
      await Promise.all(paths.filter((path) => !isReferenced(path)).map((path) => fileStore.deletePath(path)));
    };
    return taskQueue.run(deleteFiles).catch(crashReporter.recordError);
  }

  /** Deletes those of `photos` that no persisted slice refers to. */
  function releasePhotos(photos: LocalPhoto[]): Promise<void> {
    return deleteUnreferencedFiles(async () => photos.flatMap(({ uri }) => parseStoredPhotoUri(uri) ?? []));
  }

  return {
    /** Copies the photo, unless it is stored already. The result stays valid across restarts and app updates. */
    storePhoto: ({ uri, mimeType, photoKey }: LocalPhoto): Promise<LocalPhoto> =>
      taskQueue.run(async () => {
        throwIfAborted(signal);
        if (parseStoredPhotoUri(uri)) return { uri, mimeType, photoKey };
        const path = `${photoDirectory}/${platformServices.createUuid()}.${mimeType.split('/').at(-1)}`;
        await fileStore.copyFile(uri, path).catch((cause: unknown) => {
          if (cause instanceof ApiError) throw cause;
          throw new ApiError('device_storage_failed', `copying a photo to ${path} failed`, { cause });
        });
        return { uri: createStoredPhotoUri(path), mimeType, photoKey };
      }),

    releasePhotos,

    /** Deletes the files that an interrupted save left, then each photo that leaves the queue. Call it first. */
    startCleanup(): void {
      void deleteUnreferencedFiles(async () =>
        (await fileStore.listFileNames(photoDirectory)).map((fileName) => `${photoDirectory}/${fileName}`),
      );
      let previousQueue = store.getState().queue;
      const unsubscribe = store.subscribe(() => {
        const { queue } = store.getState();
        if (queue === previousQueue) return;
        const queuedUris = new Set(listMutationPhotos(queue).map(({ uri }) => uri));
        void releasePhotos(listMutationPhotos(previousQueue).filter(({ uri }) => !queuedUris.has(uri)));
        previousQueue = queue;
      });
      signal.addEventListener('abort', unsubscribe);
    },

    waitUntilIdle: taskQueue.waitUntilIdle,
  };
}
export type PhotoStore = ReturnType<typeof createPhotoStore>;
