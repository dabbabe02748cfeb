import type { Database } from '../../database/pool.ts';
import { releasePhotos } from '../media/service.ts';
import { deleteContributedEntries } from './repository.ts';

/**
 * Removes a user's wishlist, and deletes their entries or leaves them without a contributor.
 * Call it in the account-deletion transaction, after locking the user's row.
 */
export async function detachUserFromArchive(
  transaction: Database,
  userId: string,
  { shouldDeleteEntries }: { shouldDeleteEntries: boolean },
): Promise<void> {
  if (shouldDeleteEntries) {
    const deletedEntries = await deleteContributedEntries(transaction, userId, null);
    await releasePhotos(
      transaction,
      deletedEntries.map((entry) => entry.photoKey),
    );
  }
  // A hidden member's entries stay hidden. This statement also takes the archive lock, which
  // serializes the multi-row save_count updates of concurrent account deletions.
  await transaction.query(
    `UPDATE archive_entries
     SET contributor_id = NULL, source_piece_id = NULL, is_hidden = NOT is_listed, is_contributor_hidden = false
     WHERE contributor_id = $1`,
    [userId],
  );
  await transaction.query('DELETE FROM wishlist_items WHERE user_id = $1', [userId]);
}
