import type pg from 'pg';
import { z } from 'zod';
import { withTransaction } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/queue.ts';
import { listMissingPhotoKeys, listUnreferencedPhotoKeys } from './repository.ts';
import { releasePhotos } from './service.ts';

const UNATTACHED_PHOTO_RETENTION_DAYS = 7;
const BATCH_SIZE = 1000;
const BACKUP_RETRY_DELAY_SECONDS = 10 * 60;

const deletionPayloadSchema = z.object({ photoKeys: z.array(z.guid()) });

/** Deletes the files of each key in `payload.photoKeys` that has no photos row. */
export async function deletePhotoFiles({ pool, mediaStore }: Dependencies, payload: unknown): Promise<void> {
  const { photoKeys } = deletionPayloadSchema.parse(payload);
  if (await mediaStore.isBackupRunning()) {
    return enqueueJob(pool, 'deletePhotoFiles', { photoKeys }, { delaySeconds: BACKUP_RETRY_DELAY_SECONDS });
  }
  for (const photoKey of await listMissingPhotoKeys(pool, photoKeys)) await mediaStore.delete(photoKey);
}

export async function deleteUnattachedPhotos(pool: pg.Pool): Promise<void> {
  for (;;) {
    const photoKeys = await listUnreferencedPhotoKeys(pool, UNATTACHED_PHOTO_RETENTION_DAYS, BATCH_SIZE);
    if (photoKeys.length === 0) return;
    await withTransaction(pool, (client) => releasePhotos(client, photoKeys));
  }
}
