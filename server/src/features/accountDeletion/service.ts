import type pg from 'pg';
import { withTransaction } from '../../database/pool.ts';
import { detachUserFromArchive } from '../archive/accountDeletion.ts';
import { releasePhotos } from '../media/service.ts';
import { removeUserFollows } from '../social/followService.ts';
import { enqueueProviderRevocations } from '../socialSignIn/revocation.ts';
import { deleteUser, detachUploadedPhotos, lockUserForDeletion } from './repository.ts';

export function deleteAccount(pool: pg.Pool, userId: string, options: { shouldDeleteEntries: boolean }): Promise<void> {
  return withTransaction(pool, async (client) => {
    // The first three calls follow the lock order of all writers: user rows by id, then the archive lock.
    await removeUserFollows(client, userId);
    await lockUserForDeletion(client, userId);
    await detachUserFromArchive(client, userId, options);
    await enqueueProviderRevocations(client, userId);
    const photoKeys = await detachUploadedPhotos(client, userId);
    await deleteUser(client, userId);
    await releasePhotos(client, photoKeys);
  });
}
