import type { Database } from '../../database/pool.ts';

export async function deleteExpiredCredentials(database: Database): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
}
