import type { PlatformServices } from '../platform/platformServices';
import { createShardedStorage } from './shardedStorage';

/** Every storage key and directory that holds data of one user. */
export function getUserPaths(userId: string) {
  const rootDirectory = `users/${userId}`;
  return {
    rootDirectory,
    stateKey: `${rootDirectory}/state`,
    closetKey: `${rootDirectory}/closet`,
    photoDirectory: `${rootDirectory}/photos`,
    thumbnailDirectory: `${rootDirectory}/thumbnails`,
  };
}

/** Erases the copies of server data and keeps unsent changes. */
export async function eraseCachedData(platformServices: PlatformServices, userId: string): Promise<void> {
  const paths = getUserPaths(userId);
  await Promise.all([
    createShardedStorage(platformServices.storage).removeItem(paths.closetKey),
    platformServices.fileStore.deletePath(paths.thumbnailDirectory),
    platformServices.clearCaches(),
  ]);
}

/** Removes the state first: at the next start, tokens without a state identify an interrupted erase. */
export async function eraseUserData(platformServices: PlatformServices, userId: string): Promise<void> {
  const paths = getUserPaths(userId);
  await createShardedStorage(platformServices.storage).removeItem(paths.stateKey);
  await platformServices.fileStore.deletePath(paths.rootDirectory);
  await eraseCachedData(platformServices, userId);
}
