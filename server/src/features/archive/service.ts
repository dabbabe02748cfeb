import { applyFieldChanges, type CreateArchiveEntryBody, type UpdateArchiveEntryBody } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError, requireFound } from '../../http/apiError.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { copyPhoto, releasePhotos } from '../media/service.ts';
import { pieceStore } from '../pieces/repository.ts';
import { markRecordsChanged, withOwnerLock } from '../sync/changeLog.ts';
import { enqueuePhotoAnalysis } from '../vision/jobs.ts';
import { deleteAllWishlistItems } from '../wishlist/repository.ts';
import type { EntryRow } from './entryRows.ts';
import { upsertMakers } from './makerRepository.ts';
import {
  deleteContributedEntries,
  detachContributedEntries,
  findContributedEntry,
  findEntry,
  findEntryContent,
  hasEntryTombstone,
  insertEntry,
  insertEntryTombstone,
  updateEntryContent,
} from './repository.ts';

const CONTRIBUTION_RATE_LIMIT: RateLimit = { name: 'contribution', maxCount: 2000, windowSeconds: 60 * 60 };
const ENTRY_FIELD_DEFAULTS = { designer: null, yearOrSeason: null, colours: [], tags: [] };

/** Returns the entry that an earlier request created for this id or piece. Throws if that entry was deleted. */
async function findReplayedEntry(database: Database, contributorId: string, body: CreateArchiveEntryBody) {
  const entry = await findContributedEntry(database, contributorId, body);
  // `body.id` resolved to another entry, so replaying it after that entry's deletion must not publish either.
  if (entry && entry.id !== body.id) await insertEntryTombstone(database, body.id);
  if (!entry && (await hasEntryTombstone(database, body.id))) {
    throw new ApiError('entry_deleted', `archive entry ${body.id} was deleted`);
  }
  return entry;
}

/** A small request writes a whole photo to disk, so each copy counts against `CONTRIBUTION_RATE_LIMIT`. */
async function copyEntryPhoto(dependencies: Dependencies, contributorId: string, photoKey: string) {
  await dependencies.rateLimiter.consume(CONTRIBUTION_RATE_LIMIT, contributorId);
  return copyPhoto(dependencies, contributorId, photoKey);
}

export async function createEntry(
  dependencies: Dependencies,
  contributorId: string,
  body: CreateArchiveEntryBody,
): Promise<EntryRow> {
  const { pool } = dependencies;
  // A replay must succeed even if `photoKey` has been released since, so this check precedes the copy.
  const replayedEntry = await findReplayedEntry(pool, contributorId, body);
  if (replayedEntry) return replayedEntry;
  if (body.sourcePieceId) await pieceStore.requireRow(pool, contributorId, body.sourcePieceId);
  const photo = await copyEntryPhoto(dependencies, contributorId, body.photoKey);

  return withOwnerLock(pool, contributorId, async (client) => {
    const concurrentEntry = await findReplayedEntry(client, contributorId, body);
    if (concurrentEntry) return concurrentEntry;
    if (body.sourcePieceId) {
      await pieceStore.requireRow(client, contributorId, body.sourcePieceId);
      await markRecordsChanged(client, 'piece', contributorId, [body.sourcePieceId]);
    }
    const entry = { ...ENTRY_FIELD_DEFAULTS, ...body, ...photo };
    await upsertMakers(client, entry);
    if (!(await insertEntry(client, contributorId, entry)))
      throw createFieldError('id', 'id must be a newly generated UUID');
    await enqueuePhotoAnalysis(client, photo.photoKey);
    return requireFound(await findEntry(client, contributorId, entry.id), 'archive entry');
  });
}

export async function updateEntry(
  dependencies: Dependencies,
  contributorId: string,
  id: string,
  { photoKey, ...fieldChanges }: UpdateArchiveEntryBody,
): Promise<EntryRow> {
  if (photoKey) requireFound(await findEntryContent(dependencies.pool, contributorId, id), 'archive entry');
  const photo = photoKey === undefined ? undefined : await copyEntryPhoto(dependencies, contributorId, photoKey);

  return withOwnerLock(dependencies.pool, contributorId, async (client) => {
    const previousContent = requireFound(await findEntryContent(client, contributorId, id), 'archive entry');
    const content = applyFieldChanges(previousContent, { ...fieldChanges, ...photo });
    await upsertMakers(client, content);
    await updateEntryContent(client, id, content);
    if (photo) {
      await releasePhotos(client, [previousContent.photoKey]);
      await enqueuePhotoAnalysis(client, photo.photoKey);
    }
    return requireFound(await findEntry(client, contributorId, id), 'archive entry');
  });
}

export function deleteEntry({ pool }: Dependencies, contributorId: string, id: string): Promise<void> {
  return withOwnerLock(pool, contributorId, async (client) => {
    const [deletedEntry] = await deleteContributedEntries(client, contributorId, id);
    const { photoKey, sourcePieceId } = requireFound(deletedEntry, 'archive entry');
    if (sourcePieceId) await markRecordsChanged(client, 'piece', contributorId, [sourcePieceId]);
    await releasePhotos(client, [photoKey]);
  });
}

/**
 * Removes a user's wishlist, and deletes their entries or leaves them without a contributor.
 * Call it in the account-deletion transaction, after locking the user's row.
 */
export async function detachUserFromArchive(
  client: Database,
  userId: string,
  { shouldDeleteEntries }: { shouldDeleteEntries: boolean },
): Promise<void> {
  if (shouldDeleteEntries) {
    const photoKeys = (await deleteContributedEntries(client, userId, null)).map((entry) => entry.photoKey);
    await releasePhotos(client, photoKeys);
  }
  // This also takes the archive lock, which serializes the save_count updates of concurrent account deletions.
  await detachContributedEntries(client, userId);
  await deleteAllWishlistItems(client, userId);
}
