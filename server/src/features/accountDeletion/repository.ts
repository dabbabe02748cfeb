import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';

export async function deleteOneTimeCodes(client: Database, userId: string): Promise<void> {
  await client.query('DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)', [userId]);
  await client.query('DELETE FROM exchange_codes WHERE user_id = $1', [userId]);
}

/** `FOR UPDATE` also blocks foreign key checks, so no other transaction can add a row that refers to the user. */
export async function lockUserForDeletion(client: Database, userId: string): Promise<void> {
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

/** Clears `uploader_id` on the user's photos, and returns their keys. */
export async function detachUploadedPhotos(client: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    client,
    'UPDATE photos SET uploader_id = NULL WHERE uploader_id = $1 RETURNING key',
    [userId],
  );
  return rows.map((row) => row.key);
}

/** Deletes the user, and the rows that identify them without a foreign key. Every other table cascades. */
export async function deleteUser(client: Database, userId: string): Promise<void> {
  await client.query(`DELETE FROM moderation_actions WHERE target_type = 'profile' AND target_id = $1`, [userId]);
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}
