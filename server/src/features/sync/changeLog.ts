import type { Visibility } from '@hemlore/contract';
import type pg from 'pg';
import { withTransaction, type Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow, queryRows } from '../../database/queries.ts';
import { createDeletedAccountError } from '../../http/apiError.ts';

export const TABLE_NAME_BY_RECORD_TYPE = { piece: 'pieces', outfit: 'outfits' } as const;
export type RecordType = keyof typeof TABLE_NAME_BY_RECORD_TYPE;

const MUTATION_ID_RETENTION = '90 days';

export interface LockedOwner {
  id: string;
  avatarKey: string | null;
  defaultVisibility: Visibility;
  visibilityResetAt: string | null;
  rotationOrderedAt: string | null;
}

const LOCK_OWNER_STATEMENT = prepareStatement(`
  SELECT id, avatar_key AS "avatarKey", default_visibility AS "defaultVisibility",
    visibility_reset_at AS "visibilityResetAt", rotation_ordered_at AS "rotationOrderedAt"
  FROM users WHERE id = $1 FOR NO KEY UPDATE`);

/**
 * Serializes the transactions that write one closet. Change sequences therefore commit in order, and a later
 * statement in the transaction sees every earlier write. It must be the first lock that the transaction takes.
 */
export async function lockOwner(client: Database, ownerId: string): Promise<LockedOwner> {
  const owner = await queryOptionalRow<LockedOwner>(client, LOCK_OWNER_STATEMENT, [ownerId]);
  if (!owner) throw createDeletedAccountError();
  return owner;
}

/** Runs `operation` in a transaction that holds `lockOwner`. */
export function withOwnerLock<Result>(
  pool: pg.Pool,
  ownerId: string,
  operation: (client: pg.PoolClient, owner: LockedOwner) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (client) => operation(client, await lockOwner(client, ownerId)));
}

/** Reserves `count` consecutive change sequences and returns the first. */
export async function allocateChangeSequences(client: Database, ownerId: string, count = 1): Promise<number> {
  const { lastSequence } = await queryRow<{ lastSequence: number }>(
    client,
    'UPDATE users SET change_sequence = change_sequence + $2 WHERE id = $1 RETURNING change_sequence AS "lastSequence"',
    [ownerId, count],
  );
  return lastSequence - count + 1;
}

/** Puts the records into the owner's next delta. */
export async function markRecordsChanged(
  client: Database,
  recordType: RecordType,
  ownerId: string,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  await client.query(
    `UPDATE ${TABLE_NAME_BY_RECORD_TYPE[recordType]} r SET change_sequence = $3::bigint + changed.ordinal - 1
     FROM unnest($2::uuid[]) WITH ORDINALITY changed (id, ordinal)
     WHERE r.id = changed.id AND r.owner_id = $1`,
    [ownerId, recordIds, await allocateChangeSequences(client, ownerId, recordIds.length)],
  );
}

export async function replaceWithTombstone(
  client: Database,
  recordType: RecordType,
  ownerId: string,
  recordId: string,
): Promise<void> {
  await client.query(`DELETE FROM ${TABLE_NAME_BY_RECORD_TYPE[recordType]} WHERE id = $1`, [recordId]);
  await client.query(
    'INSERT INTO tombstones (owner_id, record_type, record_id, change_sequence) VALUES ($1, $2, $3, $4)',
    [ownerId, recordType, recordId, await allocateChangeSequences(client, ownerId)],
  );
}

/** Returns those of `recordIds` that the owner has deleted. */
export async function listDeletedIds(
  database: Database,
  recordType: RecordType,
  ownerId: string,
  recordIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT record_id AS id FROM tombstones WHERE owner_id = $1 AND record_type = $2 AND record_id = ANY ($3)',
    [ownerId, recordType, recordIds],
  );
  return rows.map((row) => row.id);
}

/** Records `mutationId` in the current transaction. Returns `false` when it was applied before. */
export async function claimMutation(client: Database, ownerId: string, mutationId?: string): Promise<boolean> {
  if (mutationId === undefined) return true;
  const { rowCount } = await client.query(
    'INSERT INTO applied_mutations (owner_id, mutation_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownerId, mutationId],
  );
  return rowCount === 1;
}

export async function deleteExpiredMutationIds(database: Database): Promise<void> {
  await database.query('DELETE FROM applied_mutations WHERE applied_at < now() - $1::interval', [
    MUTATION_ID_RETENTION,
  ]);
}
