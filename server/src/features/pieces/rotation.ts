import { clampTimestamp, MAX_ROTATION_SIZE, orderRotation, type ReorderRotationBody } from '@hemlore/contract';
import type pg from 'pg';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';
import { ApiError } from '../../http/apiError.ts';
import { claimMutation, markRecordsChanged, withOwnerLock } from '../sync/changeLog.ts';

function listRotation(database: Database, ownerId: string) {
  return queryRows<{ id: string; rotationOrder: number }>(
    database,
    `SELECT id, rotation_order AS "rotationOrder" FROM pieces
     WHERE owner_id = $1 AND rotation_order IS NOT NULL ORDER BY rotation_order`,
    [ownerId],
  );
}

/** Returns the order value after the last piece. The caller holds `lockOwner`, which makes the count exact. */
export async function reserveRotationOrder(client: Database, ownerId: string): Promise<number> {
  const rotation = await listRotation(client, ownerId);
  if (rotation.length >= MAX_ROTATION_SIZE) {
    const message = `rotation size ${rotation.length + 1} exceeds MAX_ROTATION_SIZE (${MAX_ROTATION_SIZE})`;
    throw new ApiError('rotation_full', message);
  }
  return (rotation.at(-1)?.rotationOrder ?? -1) + 1;
}

export function reorderRotation(pool: pg.Pool, ownerId: string, body: ReorderRotationBody): Promise<void> {
  return withOwnerLock(pool, ownerId, async (client, { rotationOrderedAt }) => {
    const writtenAt = clampTimestamp(body.updatedAt, Date.now());
    if (rotationOrderedAt !== null && writtenAt < rotationOrderedAt) return;
    if (!(await claimMutation(client, ownerId, body.mutationId))) return;

    const currentIds = (await listRotation(client, ownerId)).map((piece) => piece.id);
    const movedPieces = await queryRows<{ id: string }>(
      client,
      `UPDATE pieces p SET rotation_order = ordered.ordinal - 1
       FROM unnest($1::uuid[]) WITH ORDINALITY ordered (id, ordinal)
       WHERE p.id = ordered.id AND p.rotation_order <> ordered.ordinal - 1
       RETURNING p.id`,
      [orderRotation(currentIds, body.pieceIds)],
    );
    const movedIds = movedPieces.map((piece) => piece.id);
    await markRecordsChanged(client, 'piece', ownerId, movedIds);
    await client.query('UPDATE users SET rotation_ordered_at = $2 WHERE id = $1', [ownerId, writtenAt]);
  });
}
