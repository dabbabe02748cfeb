import type { PhotoAnalysis } from '../../ai/visionProvider.ts';
import { computeDotProduct, decodeVector, encodeSignBits } from '../../ai/vectors.ts';
import { buildEntryAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { queryRows } from '../../database/queries.ts';

export const MATCH_CANDIDATE_COUNT = 500;
/** Bounds the sort, so that it fits in the default work_mem. Excluded entries count towards it. */
const MAX_SCANNED_CANDIDATE_COUNT = 10_000;

// `OFFSET 0` keeps the lateral subquery a nested loop, which preserves the order and stops at the outer limit.
const LIST_CANDIDATES_STATEMENT = `
  SELECT candidate.* FROM (
    SELECT photo_key, bit_count(sign_bits # $3::bit varying) AS distance FROM entry_sign_bits
    WHERE model_id = $2 ORDER BY distance LIMIT ${MAX_SCANNED_CANDIDATE_COUNT}
  ) nearest, LATERAL (
    SELECT entry.id, analysis.embedding FROM archive_entries entry JOIN photo_analyses analysis USING (photo_key)
    WHERE photo_key = nearest.photo_key AND entry.is_listed AND ${buildEntryAccessCondition('entry', '$1')}
      AND ($4 OR entry.contributor_id IS DISTINCT FROM $1)
    OFFSET 0
  ) candidate
  ORDER BY nearest.distance LIMIT $5`;

interface RetrievalOptions {
  viewerId: string;
  candidateCount: number;
  includesOwnEntries: boolean;
}

/** Selects listed entries that the viewer may see by Hamming distance, then ranks them by exact cosine similarity. */
export async function listNearestEntries(
  database: Database,
  { modelId, embedding }: Pick<PhotoAnalysis, 'modelId' | 'embedding'>,
  { viewerId, candidateCount, includesOwnEntries }: RetrievalOptions,
): Promise<{ id: string; cosine: number }[]> {
  const values = [viewerId, modelId, encodeSignBits(embedding), includesOwnEntries, candidateCount];
  const candidates = await queryRows<{ id: string; embedding: Buffer }>(database, LIST_CANDIDATES_STATEMENT, values);
  return candidates
    .map((candidate) => ({ id: candidate.id, cosine: computeDotProduct(embedding, decodeVector(candidate.embedding)) }))
    .sort((left, right) => right.cosine - left.cosine);
}
