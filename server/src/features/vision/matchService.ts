import { MAX_MATCH_COUNT, MIN_SIMILARITY_SCORE, type ImageMatch, type MatchBody } from '@hemlore/contract';
import { mapInTimeSlices } from '../../ai/mapInTimeSlices.ts';
import { buildGarmentProfile } from '../../ai/stylist/garmentProfile.ts';
import { countCompatiblePieces } from '../../ai/stylist/harmony.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import { toArchiveEntry } from '../archive/entryRows.ts';
import { listEntriesByIds } from '../archive/repository.ts';
import { requireOwnPhoto } from '../media/service.ts';
import { pieceStore } from '../pieces/repository.ts';
import { listActivePieces } from '../stylist/repository.ts';
import { runAiOperation } from '../../ai/aiOperation.ts';
import { getDescriptionsByPhotoKey } from './analysisRepository.ts';
import { findOrCreatePhotoAnalysis } from './photoAnalysis.ts';
import { listNearestEntries, MATCH_CANDIDATE_COUNT } from './matchRepository.ts';

const ANALYSIS_TIMEOUT_MS = 15_000;
/** Above this cosine similarity, most pairs of training photos show the same garment type. */
const SAME_TYPE_COSINE = 0.45;

/** Maps `SAME_TYPE_COSINE` to `MIN_SIMILARITY_SCORE` and 1 to 1, linearly. */
function calibrateSimilarity(cosine: number): number {
  return Math.min(1 - ((1 - cosine) * (1 - MIN_SIMILARITY_SCORE)) / (1 - SAME_TYPE_COSINE), 1);
}

export async function findImageMatches(
  dependencies: Dependencies,
  viewerId: string,
  source: MatchBody,
): Promise<ImageMatch[]> {
  const { pool, config } = dependencies;
  const { photoKey } = await ('pieceId' in source
    ? pieceStore.requireRow(pool, viewerId, source.pieceId)
    : requireOwnPhoto(pool, viewerId, source.photoKey));
  const analysis = await runAiOperation(ANALYSIS_TIMEOUT_MS, (signal) =>
    findOrCreatePhotoAnalysis(dependencies, photoKey, { signal }),
  );

  const options = { viewerId, candidateCount: MATCH_CANDIDATE_COUNT, includesOwnEntries: false };
  const matches = (await listNearestEntries(pool, requireFound(analysis, 'photo'), options))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id, cosine }) => ({ id, similarityScore: calibrateSimilarity(cosine) }))
    .filter(({ similarityScore }) => similarityScore >= MIN_SIMILARITY_SCORE);
  if (matches.length === 0) return [];

  const entryIds = matches.map(({ id }) => id);
  const entryRows = await listEntriesByIds(pool, viewerId, entryIds);
  const photoKeys = entryRows.map((row) => row.photoKey);
  const descriptions = await getDescriptionsByPhotoKey(pool, photoKeys);
  const pieceProfiles = await mapInTimeSlices(await listActivePieces(pool, viewerId), buildGarmentProfile);

  const results = await mapInTimeSlices(matches, ({ id, similarityScore }) => {
    const row = entryRows.find((entryRow) => entryRow.id === id);
    if (!row) return undefined;
    const garment = { ...row, description: descriptions.get(row.photoKey) ?? null };
    const compatiblePieceCount = countCompatiblePieces(garment, pieceProfiles);
    return { entry: toArchiveEntry(row, config.publicUrl), similarityScore, compatiblePieceCount };
  });
  return results.filter((result) => result !== undefined);
}
