import { buildEntryAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { buildEntryColumns, type EntryRow } from '../archive/entryRows.ts';

export interface WishlistRow extends EntryRow {
  itemId: string;
  savedAt: string;
  cursorTime: string;
}

const LIST_WISHLIST_ROWS_STATEMENT = prepareStatement(`
  SELECT entry.*, item.id AS "itemId", item.created_at AS "savedAt",
    ${formatCursorTimestamp('item.created_at')} AS "cursorTime"
  FROM wishlist_items item, LATERAL (
    SELECT ${buildEntryColumns('$1')} FROM archive_entries entry
    WHERE entry.id = item.archive_entry_id AND ${buildEntryAccessCondition('entry', '$1')} OFFSET 0
  ) entry
  WHERE item.user_id = $1 AND (item.created_at, item.id) < ((SELECT $2::timestamptz), (SELECT $3::uuid))
  ORDER BY item.created_at DESC, item.id DESC LIMIT (SELECT $4::integer)`);

export function listWishlistRows(
  database: Database,
  userId: string,
  limit: number,
  [beforeTime, beforeId]: [string, string] = ['infinity', userId],
): Promise<WishlistRow[]> {
  return queryRows(database, LIST_WISHLIST_ROWS_STATEMENT, [userId, beforeTime, beforeId, limit + 1]);
}

// A trigger maintains save_count. Both writes lock the entry before the item, in the same order as entry deletion.

/** Returns `undefined` when the user may not see the entry. Locks the user's row first, as account deletion does. */
export function insertWishlistItem(
  database: Database,
  userId: string,
  entryId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    `WITH visible_entry AS (
       SELECT id FROM archive_entries entry
       WHERE id = $2 AND ${buildEntryAccessCondition('entry', '$1')}
         AND EXISTS (SELECT FROM users WHERE id = $1 FOR KEY SHARE)
       FOR NO KEY UPDATE
     ), inserted AS (
       INSERT INTO wishlist_items (user_id, archive_entry_id) SELECT $1, id FROM visible_entry ON CONFLICT DO NOTHING
     )
     SELECT id FROM visible_entry`,
    [userId, entryId],
  );
}

export async function deleteWishlistItem(database: Database, userId: string, entryId: string): Promise<void> {
  await database.query(
    `DELETE FROM wishlist_items
     WHERE user_id = $1 AND archive_entry_id = (SELECT id FROM archive_entries WHERE id = $2 FOR NO KEY UPDATE)`,
    [userId, entryId],
  );
}

export async function deleteAllWishlistItems(client: Database, userId: string): Promise<void> {
  await client.query('DELETE FROM wishlist_items WHERE user_id = $1', [userId]);
}
