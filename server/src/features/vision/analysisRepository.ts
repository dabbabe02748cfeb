import type { PhotoAnalysis, PhotoDescription } from '../../ai/visionProvider.ts';
import { decodeVector, encodeSignBits, encodeVector } from '../../ai/vectors.ts';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow, queryRow, queryRows } from '../../database/queries.ts';

/** The tables whose photos are analysed in the background, in backfill order. */
export const ANALYSED_TABLES = ['archive_entries', 'pieces'] as const;
type AnalysedTable = (typeof ANALYSED_TABLES)[number];

const UNANALYSED_CONDITION = `NOT EXISTS (
  SELECT FROM photo_analyses analysis WHERE analysis.photo_key = record.photo_key AND analysis.model_id = $1)`;

export async function findPhotoAnalysis(
  database: Database,
  photoKey: string,
  modelId: string,
): Promise<PhotoAnalysis | undefined> {
  const row = await queryOptionalRow<{ embedding: Buffer; description: PhotoDescription }>(
    database,
    'SELECT embedding, description FROM photo_analyses WHERE photo_key = $1 AND model_id = $2',
    [photoKey, modelId],
  );
  return row && { modelId, embedding: decodeVector(row.embedding), description: row.description };
}

/** Stores nothing if the photo was deleted during inference. */
export async function upsertPhotoAnalysis(database: Database, photoKey: string, analysis: PhotoAnalysis) {
  const { modelId, embedding, description } = analysis;
  await database.query(
    `WITH analysis AS (
       INSERT INTO photo_analyses (photo_key, model_id, embedding, description)
       SELECT key, $2, $3, $4 FROM photos WHERE key = $1 FOR KEY SHARE
       ON CONFLICT (photo_key) DO UPDATE
       SET model_id = excluded.model_id, embedding = excluded.embedding, description = excluded.description
       RETURNING photo_key, model_id)
     INSERT INTO entry_sign_bits (photo_key, model_id, sign_bits)
     SELECT photo_key, model_id, $5 FROM analysis WHERE EXISTS (SELECT FROM archive_entries WHERE photo_key = $1)
     ON CONFLICT (photo_key) DO UPDATE SET model_id = excluded.model_id, sign_bits = excluded.sign_bits`,
    [photoKey, modelId, encodeVector(embedding), description, encodeSignBits(embedding)],
  );
}

export async function getDescriptionsByPhotoKey(database: Database, photoKeys: string[]) {
  const rows = await queryRows<{ photoKey: string; description: PhotoDescription }>(
    database,
    'SELECT photo_key AS "photoKey", description FROM photo_analyses WHERE photo_key = ANY ($1)',
    [photoKeys],
  );
  return new Map(rows.map(({ photoKey, description }) => [photoKey, description]));
}

export async function listUnanalysedPhotoKeys(
  database: Database,
  modelId: string,
  { table, afterKey, limit }: { table: AnalysedTable; afterKey: string; limit: number },
): Promise<string[]> {
  const rows = await queryRows<{ photoKey: string }>(
    database,
    `SELECT photo_key AS "photoKey" FROM ${table} record
     WHERE photo_key > $2 AND ${UNANALYSED_CONDITION} ORDER BY photo_key LIMIT $3`,
    [modelId, afterKey, limit],
  );
  return rows.map(({ photoKey }) => photoKey);
}

/** With a `modelId` of `null`, every photo counts. */
export async function countUnanalysedPhotos(database: Database, modelId: string | null, userId: string) {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM (
       SELECT photo_key FROM pieces WHERE owner_id = $2
       UNION SELECT photo_key FROM archive_entries WHERE contributor_id = $2
     ) record WHERE ${UNANALYSED_CONDITION}`,
    [modelId, userId],
  );
  return count;
}
