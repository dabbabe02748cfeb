import {
  MIN_OUTFIT_PIECE_COUNT,
  selectStylistSource,
  STYLIST_TIMEOUT_MS,
  type StylistBody,
  type SuggestedOutfit,
} from '@hemlore/contract';
import type { OutfitProvider, OutfitRequest } from '../../ai/stylist/outfitRequest.ts';
import { enforceOutfitRules } from '../../ai/stylist/outfitRules.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import { getAccountRow } from '../account/repository.ts';
import { runAiOperation } from '../../ai/aiOperation.ts';
import { formatLocalDate } from './localDay.ts';
import { reserveRequest } from './quota.ts';
import { completeRequest, listActivePieces } from './repository.ts';
import { getSeason } from './seasons.ts';

async function generateValidOutfits(
  provider: OutfitProvider,
  request: Omit<OutfitRequest, 'signal'>,
): Promise<SuggestedOutfit[]> {
  const candidates = await runAiOperation(STYLIST_TIMEOUT_MS, (signal) =>
    provider.generateOutfits({ ...request, signal }),
  );
  const outfits = enforceOutfitRules(candidates, request);
  if (candidates.length > 0 && outfits.length === 0) {
    throw new ApiError(
      'ai_unavailable',
      `none of the ${candidates.length} generated outfits satisfies the outfit rules`,
    );
  }
  return outfits;
}

export async function suggestOutfits(
  { pool, aiProvider }: Dependencies,
  userId: string,
  body: StylistBody,
): Promise<SuggestedOutfit[]> {
  const { occasion, mood = null, anchorPieceId, excludedOutfits = [] } = body;
  const { timeZone, hasAiConsent } = await getAccountRow(pool, userId);
  const localDate = formatLocalDate(Date.now(), timeZone);
  const pieces = selectStylistSource(await listActivePieces(pool, userId, localDate), body);
  if (anchorPieceId && !pieces.some(({ id }) => id === anchorPieceId)) {
    throw new ApiError('not_found', `anchorPieceId ${anchorPieceId} is not one of the caller's active pieces`);
  }
  if (pieces.length < MIN_OUTFIT_PIECE_COUNT) {
    throw new ApiError(
      'not_enough_pieces',
      `source size ${pieces.length} is below MIN_OUTFIT_PIECE_COUNT (${MIN_OUTFIT_PIECE_COUNT})`,
    );
  }

  const requestId = await reserveRequest(pool, { userId, timeZone, occasion, mood, sourceCount: pieces.length });
  let outfits: SuggestedOutfit[] = [];
  try {
    outfits = await generateValidOutfits(aiProvider, {
      pieces,
      occasion,
      mood,
      season: getSeason(localDate, timeZone),
      anchorPieceId,
      excludedOutfits,
      hasAiConsent,
    });
    return outfits;
  } finally {
    await completeRequest(pool, requestId, outfits.length);
  }
}
