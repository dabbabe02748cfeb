import type { Outfit, OutfitFields } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';
import { createFieldError } from '../../http/apiError.ts';
import { listDeletedIds, markRecordsChanged } from '../sync/changeLog.ts';
import { createRecordStore } from '../sync/recordStore.ts';
import { pickSharedOutfitFields } from './publicOutfit.ts';

/** Drops the ids of deleted pieces, which an offline device can still send, and rejects any other unknown id. */
async function resolvePieceIds(client: Database, ownerId: string, pieceIds: string[]): Promise<string[]> {
  const deletedIds = await listDeletedIds(client, 'piece', ownerId, pieceIds);
  const remainingIds = pieceIds.filter((id) => !deletedIds.includes(id));
  const ownRows = await queryRows(client, 'SELECT FROM pieces WHERE owner_id = $1 AND id = ANY ($2)', [
    ownerId,
    remainingIds,
  ]);
  if (ownRows.length < remainingIds.length) throw createFieldError('pieceIds', 'Choose pieces from your closet.');
  return remainingIds;
}

export const outfitStore = createRecordStore<OutfitFields, Outfit>({
  recordType: 'outfit',
  columns: 'r.name, r.piece_ids AS "pieceIds", r.occasion, r.mood, r.rationale, r.visibility',
  buildColumnValues: async (client, ownerId, { name, pieceIds, occasion, mood, rationale, visibility }) => ({
    name,
    piece_ids: await resolvePieceIds(client, ownerId, pieceIds),
    occasion,
    mood,
    rationale,
    visibility,
  }),
});

export function toOutfit(row: Outfit): Outfit {
  const { rationale, visibility, updatedAt } = row;
  return { ...pickSharedOutfitFields(row), rationale, visibility, updatedAt };
}

export async function removePieceFromOutfits(client: Database, ownerId: string, pieceId: string): Promise<void> {
  const outfits = await queryRows<{ id: string }>(
    client,
    'UPDATE outfits SET piece_ids = array_remove(piece_ids, $2) WHERE owner_id = $1 AND $2 = ANY (piece_ids) RETURNING id',
    [ownerId, pieceId],
  );
  const outfitIds = outfits.map((outfit) => outfit.id);
  await markRecordsChanged(client, 'outfit', ownerId, outfitIds);
}
