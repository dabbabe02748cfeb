import type pg from 'pg';
import { withTransaction } from '../../database/pool.ts';
import { detachUserFromArchive } from '../archive/service.ts';
import { releasePhotos } from '../media/service.ts';
import { insertHiddenEntryReports } from '../moderation/repository.ts';
import { removeUserFollows } from '../social/service.ts';
import { enqueueProviderRevocations } from '../socialSignIn/jobs.ts';
import { deleteOneTimeCodes, deleteUser, detachUploadedPhotos, lockUserForDeletion } from './repository.ts';

export function deleteAccount(pool: pg.Pool, userId: string, options: { shouldDeleteEntries: boolean }): Promise<void> {
  return withTransaction(pool, async (client) => {
    // Every writer locks in this order: one-time codes, user rows by id, the archive lock, entry rows.
    await deleteOneTimeCodes(client, userId);
    await removeUserFollows(client, userId);
    await lockUserForDeletion(client, userId);
    await insertHiddenEntryReports(client, userId);
    await detachUserFromArchive(client, userId, options);
    await enqueueProviderRevocations(client, userId);
    const photoKeys = await detachUploadedPhotos(client, userId);
    await deleteUser(client, userId);
    await releasePhotos(client, photoKeys);
  });
}
