import type { PublicOutfit } from '@hemlore/contract';
import { buildOutfitAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow } from '../../database/queries.ts';
import { buildPublicPieceColumns, toPublicPiece, type PublicPieceRow } from '../pieces/publicPiece.ts';

type SharedOutfitFields = Omit<PublicOutfit, 'pieces'>;
export type PublicOutfitRow = SharedOutfitFields & { pieces: PublicPieceRow[] };

/** Selects every piece of the outfit, so the query must apply `buildOutfitAccessCondition`. */
export function buildPublicOutfitColumns(alias: string): string {
  return `${alias}.id, ${alias}.owner_id AS "ownerId", ${alias}.name, ${alias}.piece_ids AS "pieceIds",
    ${alias}.occasion, ${alias}.mood, ${alias}.created_at AS "createdAt",
    (SELECT coalesce(json_agg(outfit_item ORDER BY array_position(${alias}.piece_ids, outfit_item.id)), '[]')
     FROM (SELECT ${buildPublicPieceColumns('outfit_piece')}
           FROM pieces outfit_piece WHERE outfit_piece.id = ANY (${alias}.piece_ids)) outfit_item) AS pieces`;
}

/** Copies the fields that the owner and other members both receive. */
export function pickSharedOutfitFields(row: SharedOutfitFields): SharedOutfitFields {
  const { id, ownerId, name, pieceIds, occasion, mood, createdAt } = row;
  return { id, ownerId, name, pieceIds, occasion, mood, createdAt };
}

export function toPublicOutfit(publicUrl: string, row: PublicOutfitRow): PublicOutfit {
  const pieces = row.pieces.map((pieceRow) => {
    // json_agg writes a timestamp with an offset and microseconds.
    const createdAt = new Date(pieceRow.createdAt).toISOString();
    return Object.assign(toPublicPiece(publicUrl, pieceRow), { createdAt });
  });
  return { ...pickSharedOutfitFields(row), pieces };
}

const FIND_VISIBLE_OUTFIT_STATEMENT = prepareStatement(
  `SELECT ${buildPublicOutfitColumns('o')} FROM outfits o WHERE o.id = $2 AND ${buildOutfitAccessCondition('o', '$1')}`,
);

export function findVisibleOutfitRow(database: Database, viewerId: string, outfitId: string) {
  return queryOptionalRow<PublicOutfitRow>(database, FIND_VISIBLE_OUTFIT_STATEMENT, [viewerId, outfitId]);
}
