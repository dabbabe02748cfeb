import { applyLifecycleRule, summarizeWears, tokenizeGarment, type Piece, type PieceFields } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import type { ColumnValues } from '../../database/rowWrites.ts';
import { buildPhotoReference } from '../media/photoUrls.ts';
import { requireOwnPhoto } from '../media/service.ts';
import { createRecordStore } from '../sync/recordStore.ts';
import { buildSharedPieceColumns } from './publicPiece.ts';
import { reserveRotationOrder } from './rotationRepository.ts';

export type PieceRow = Omit<Piece, 'photoUrl' | 'thumbnailUrl' | 'wearCount' | 'lastWornAt'>;

async function buildColumnValues(
  client: Database,
  ownerId: string,
  fields: PieceFields,
  currentRow?: PieceRow,
): Promise<ColumnValues> {
  const photo =
    fields.photoKey === currentRow?.photoKey ? currentRow : await requireOwnPhoto(client, ownerId, fields.photoKey);
  const rotationOrder = applyLifecycleRule(fields).inRotation
    ? (currentRow?.rotationOrder ?? (await reserveRotationOrder(client, ownerId)))
    : null;
  return {
    name: fields.name,
    category: fields.category,
    brand: fields.brand,
    designer: fields.designer,
    year_or_season: fields.yearOrSeason,
    colours: fields.colours,
    tags: fields.tags,
    season: fields.season,
    size: fields.size,
    notes: fields.notes,
    purchase_price: fields.purchasePrice,
    lifecycle_status: fields.lifecycleStatus,
    visibility: fields.visibility,
    photo_key: photo.photoKey,
    thumbhash: photo.thumbhash,
    rotation_order: rotationOrder,
    search_text: ` ${tokenizeGarment(fields).join(' ')}`,
  };
}

export const pieceStore = createRecordStore<PieceFields, PieceRow>({
  recordType: 'piece',
  columns: `${buildSharedPieceColumns('r')}, r.size, r.notes, r.purchase_price AS "purchasePrice",
    r.lifecycle_status AS "lifecycleStatus", r.visibility,
    r.rotation_order IS NOT NULL AS "inRotation", r.rotation_order AS "rotationOrder",
    to_json(ARRAY(SELECT worn_on FROM wears WHERE piece_id = r.id)) AS "wearDates",
    (SELECT e.id FROM archive_entries e WHERE e.source_piece_id = r.id) AS "archiveEntryId"`,
  buildColumnValues,
});

/** One object literal is several times faster than extending the result of `toPublicPiece`. */
export function toPiece(publicUrl: string, row: PieceRow): Piece {
  const { photoUrl, thumbnailUrl, thumbhash } = buildPhotoReference(publicUrl, row.photoKey, row.thumbhash);
  const { wearDates, wearCount, lastWornAt } = summarizeWears(row.wearDates);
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
    size: row.size,
    notes: row.notes,
    purchasePrice: row.purchasePrice,
    lifecycleStatus: row.lifecycleStatus,
    visibility: row.visibility,
    isHidden: row.isHidden,
    inRotation: row.inRotation,
    rotationOrder: row.rotationOrder,
    archiveEntryId: row.archiveEntryId,
    photoKey: row.photoKey,
    photoUrl,
    thumbnailUrl,
    thumbhash,
    wearDates,
    wearCount,
    lastWornAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

/** Returns `false` when the wear already exists. */
export async function insertWear(client: Database, pieceId: string, date: string): Promise<boolean> {
  const statement = 'INSERT INTO wears (piece_id, worn_on) VALUES ($1, $2) ON CONFLICT DO NOTHING';
  return (await client.query(statement, [pieceId, date])).rowCount === 1;
}

/** Returns `false` when the wear does not exist. */
export async function deleteWear(client: Database, pieceId: string, date: string): Promise<boolean> {
  const statement = 'DELETE FROM wears WHERE piece_id = $1 AND worn_on = $2';
  return (await client.query(statement, [pieceId, date])).rowCount === 1;
}
