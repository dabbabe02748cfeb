import { AUTOFILL_TIMEOUT_MS, pieceSuggestionSchema, type PieceSuggestion } from '@hemlore/contract';
import type { PhotoAnalysis } from '../../ai/visionProvider.ts';
import type { Database } from '../../database/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/apiError.ts';
import { getAccountRow } from '../account/repository.ts';
import { findEntry } from '../archive/repository.ts';
import { requireOwnPhoto } from '../media/service.ts';
import { runAiOperation } from '../../ai/aiOperation.ts';
import { findOrCreatePhotoAnalysis } from './photoAnalysis.ts';
import { listNearestEntries } from './matchRepository.ts';

/** Of the 409,060 pairs of training photos, two reach this cosine similarity. */
const NEAR_IDENTICAL_COSINE = 0.95;
const BRAND_CANDIDATE_COUNT = 10;

async function findArchiveBrand(database: Database, viewerId: string, analysis: PhotoAnalysis) {
  const options = { viewerId, candidateCount: BRAND_CANDIDATE_COUNT, includesOwnEntries: true };
  const [nearestEntry] = await listNearestEntries(database, analysis, options);
  if (!nearestEntry || nearestEntry.cosine < NEAR_IDENTICAL_COSINE) return null;
  return (await findEntry(database, viewerId, nearestEntry.id))?.brand ?? null;
}

export async function suggestPieceDetails(
  dependencies: Dependencies,
  userId: string,
  photoKey: string,
): Promise<PieceSuggestion> {
  const { pool, mediaStore, aiProvider } = dependencies;
  await requireOwnPhoto(pool, userId, photoKey);
  const { hasAiConsent } = await getAccountRow(pool, userId);
  const photo = requireFound(await mediaStore.read(photoKey, 'master'), 'photo');

  return runAiOperation(AUTOFILL_TIMEOUT_MS, async (signal) => {
    const analysis = requireFound(await findOrCreatePhotoAnalysis(dependencies, photoKey, { signal }), 'photo');
    const { description } = analysis;
    const suggestion = pieceSuggestionSchema.parse(
      await aiProvider.suggestPieceDetails({ photo, description, hasAiConsent, signal }),
    );
    return { ...suggestion, brand: suggestion.brand ?? (await findArchiveBrand(pool, userId, analysis)) };
  });
}
