import { MAX_ROTATION_SIZE } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';
import { ApiError } from '../../http/apiError.ts';

export function listRotation(database: Database, ownerId: string) {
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

/** Stores the order of `pieceIds` with the time of the write, and returns the ids of the pieces that moved. */
export async function updateRotationOrder(
  client: Database,
  ownerId: string,
  pieceIds: string[],
  writtenAt: string,
): Promise<string[]> {
  await client.query('UPDATE users SET rotation_ordered_at = $2 WHERE id = $1', [ownerId, writtenAt]);
  const movedPieces = await queryRows<{ id: string }>(
    client,
    `UPDATE pieces p SET rotation_order = ordered.ordinal - 1
     FROM unnest($1::uuid[]) WITH ORDINALITY ordered (id, ordinal)
     WHERE p.id = ordered.id AND p.rotation_order <> ordered.ordinal - 1
     RETURNING p.id`,
    [pieceIds],
  );
  return movedPieces.map((piece) => piece.id);
}
