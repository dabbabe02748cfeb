import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import { enqueueJob } from '../../jobs/queue.ts';
import type { EncodedPhoto } from './photoEncoding.ts';
import { deleteUnreferencedPhotos, insertPhoto, lockOwnPhoto, type StoredPhoto } from './repository.ts';

type StorageDependencies = Pick<Dependencies, 'pool' | 'mediaStore'>;

const ORPHAN_CHECK_DELAY_SECONDS = 24 * 60 * 60;

function createPhotoNotFoundError(): ApiError {
  return new ApiError('photo_not_found', 'photoKey does not name a photo uploaded by the caller');
}

/**
 * Writes the files and then the row, so no row refers to a missing file. A job, queued while `encodedPhoto` is
 * pending, removes the files if the row never commits.
 */
export async function storePhoto(
  { pool, mediaStore }: StorageDependencies,
  uploaderId: string | null,
  encodedPhoto: EncodedPhoto | Promise<EncodedPhoto>,
): Promise<StoredPhoto> {
  const photoKey = randomUUID();
  const [{ thumbhash, ...files }] = await Promise.all([
    encodedPhoto,
    enqueueJob(pool, 'deletePhotoFiles', { photoKeys: [photoKey] }, { delaySeconds: ORPHAN_CHECK_DELAY_SECONDS }),
  ]);
  await mediaStore.write(photoKey, files);
  await insertPhoto(pool, uploaderId, { photoKey, thumbhash });
  return { photoKey, thumbhash };
}

/** Only its uploader may attach a photo. */
export async function requireOwnPhoto(database: Database, userId: string, photoKey: string): Promise<StoredPhoto> {
  const photo = await lockOwnPhoto(database, userId, photoKey);
  if (!photo) throw createPhotoNotFoundError();
  return photo;
}

/** Copies a photo of `userId` to a new key that has no uploader. Must not be called inside a transaction. */
export async function copyPhoto(
  dependencies: StorageDependencies,
  userId: string,
  photoKey: string,
): Promise<StoredPhoto> {
  const { pool, mediaStore } = dependencies;
  const { thumbhash } = await requireOwnPhoto(pool, userId, photoKey);
  const [master, thumbnail] = await Promise.all([
    mediaStore.read(photoKey, 'master'),
    mediaStore.read(photoKey, 'thumbnail'),
  ]);
  if (!master || !thumbnail) throw createPhotoNotFoundError();
  return storePhoto(dependencies, null, { master, thumbnail, thumbhash });
}

/** Deletes those of `photoKeys` that nothing refers to, and queues their files' deletion in the same transaction. */
export async function releasePhotos(client: Database, photoKeys: string[]): Promise<void> {
  const deletedKeys = await deleteUnreferencedPhotos(client, photoKeys);
  if (deletedKeys.length > 0) await enqueueJob(client, 'deletePhotoFiles', { photoKeys: deletedKeys });
}
