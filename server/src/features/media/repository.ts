import { buildPhotoAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRows } from '../../database/queries.ts';

export interface StoredPhoto {
  photoKey: string;
  thumbhash: string;
}

const UNREFERENCED_CONDITION = `
  NOT EXISTS (SELECT FROM pieces WHERE photo_key = photos.key)
  AND NOT EXISTS (SELECT FROM archive_entries WHERE photo_key = photos.key)
  AND NOT EXISTS (SELECT FROM users WHERE avatar_key = photos.key)`;

const CHECK_ACCESS_STATEMENT = prepareStatement(
  `SELECT FROM photos ph WHERE ph.key = $2 AND ${buildPhotoAccessCondition('ph', '$1')}`,
);

async function queryPhotoKeys(database: Database, statement: string, values: unknown[]): Promise<string[]> {
  return (await queryRows<{ key: string }>(database, statement, values)).map((row) => row.key);
}

export async function canReadPhoto(database: Database, viewerId: string, photoKey: string): Promise<boolean> {
  return (await queryRows(database, CHECK_ACCESS_STATEMENT, [viewerId, photoKey])).length > 0;
}

export async function insertPhoto(database: Database, uploaderId: string | null, photo: StoredPhoto): Promise<void> {
  await database.query('INSERT INTO photos (key, uploader_id, thumbhash) VALUES ($1, $2, $3)', [
    photo.photoKey,
    uploaderId,
    photo.thumbhash,
  ]);
}

/** The lock stops `deleteUnreferencedPhotos` from removing the row before the transaction refers to it. */
export function lockOwnPhoto(database: Database, uploaderId: string, photoKey: string) {
  return queryOptionalRow<StoredPhoto>(
    database,
    'SELECT key AS "photoKey", thumbhash FROM photos WHERE key = $2 AND uploader_id = $1 FOR KEY SHARE',
    [uploaderId, photoKey],
  );
}

/** Locks first and checks in a second statement, whose snapshot includes references committed during the wait. */
export async function deleteUnreferencedPhotos(client: Database, photoKeys: string[]): Promise<string[]> {
  await client.query('SELECT FROM photos WHERE key = ANY ($1) ORDER BY key FOR UPDATE', [photoKeys]);
  return queryPhotoKeys(client, `DELETE FROM photos WHERE key = ANY ($1) AND ${UNREFERENCED_CONDITION} RETURNING key`, [
    photoKeys,
  ]);
}

export function listUnreferencedPhotoKeys(database: Database, minAgeDays: number, limit: number): Promise<string[]> {
  return queryPhotoKeys(
    database,
    `SELECT key FROM photos
     WHERE created_at < now() - make_interval(days => $1) AND ${UNREFERENCED_CONDITION} LIMIT $2`,
    [minAgeDays, limit],
  );
}

/** Returns those of `photoKeys` that have no photos row. */
export function listMissingPhotoKeys(database: Database, photoKeys: string[]): Promise<string[]> {
  return queryPhotoKeys(
    database,
    `SELECT candidate.key FROM unnest($1::uuid[]) candidate (key)
     WHERE NOT EXISTS (SELECT FROM photos WHERE photos.key = candidate.key)`,
    [photoKeys],
  );
}
