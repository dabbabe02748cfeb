import type { PublicPiece } from '@hemlore/contract';
import { buildPieceAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow } from '../../database/queries.ts';
import { buildPhotoReference } from '../media/photoUrls.ts';

export type PublicPieceRow = Omit<PublicPiece, 'photoUrl' | 'thumbnailUrl'> & { photoKey: string };

/** The descriptive columns that the owner and other members both receive. */
export function buildSharedPieceColumns(alias: string): string {
  return `${alias}.name, ${alias}.category, ${alias}.brand, ${alias}.designer, ${alias}.year_or_season AS "yearOrSeason",
    ${alias}.colours, ${alias}.tags, ${alias}.season, ${alias}.photo_key AS "photoKey", ${alias}.thumbhash,
    ${alias}.is_hidden AS "isHidden"`;
}

export function buildPublicPieceColumns(alias: string): string {
  return `${alias}.id, ${alias}.owner_id AS "ownerId", ${buildSharedPieceColumns(alias)},
    ${alias}.created_at AS "createdAt"`;
}

/** Copies each public field by name, so other columns in `row` never reach another member. */
export function toPublicPiece(publicUrl: string, row: PublicPieceRow): PublicPiece {
  const { photoUrl, thumbnailUrl, thumbhash } = buildPhotoReference(publicUrl, row.photoKey, row.thumbhash);
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    category: row.category,
    brand: row.brand,
    designer: row.designer,
    yearOrSeason: row.yearOrSeason,
    colours: row.colours,
    tags: row.tags,
    season: row.season,
    photoUrl,
    thumbnailUrl,
    thumbhash,
    isHidden: row.isHidden,
    createdAt: row.createdAt,
  };
}

const FIND_VISIBLE_PIECE_STATEMENT = prepareStatement(
  `SELECT ${buildPublicPieceColumns('p')} FROM pieces p WHERE p.id = $2 AND ${buildPieceAccessCondition('p', '$1')}`,
);

export function findVisiblePieceRow(database: Database, viewerId: string, pieceId: string) {
  return queryOptionalRow<PublicPieceRow>(database, FIND_VISIBLE_PIECE_STATEMENT, [viewerId, pieceId]);
}
