import {
  type Category,
  MAX_SUGGESTED_OUTFIT_COUNT,
  type SuggestedOutfit,
  suggestedOutfitSchema,
} from '@hemlore/contract';
import type { OutfitRequest } from './outfitRequest.ts';

const SINGLE_PIECE_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'shoes'];

/** At most one each of top, bottom, dress and shoes, and no dress together with a top or bottom. */
export function areCategoriesWearable(categories: (Category | undefined)[]): boolean {
  const hasDuplicate = SINGLE_PIECE_CATEGORIES.some(
    (category) => categories.indexOf(category) !== categories.lastIndexOf(category),
  );
  const hasDressConflict =
    categories.includes('dress') && (categories.includes('top') || categories.includes('bottom'));
  return !hasDuplicate && !hasDressConflict;
}

export function getOutfitKey(pieceIds: string[]): string {
  return pieceIds.toSorted().join();
}

/** Drops piece ids outside the source, then discards each outfit that is invalid, repeated or missing the anchor. */
export function enforceOutfitRules(
  outfits: SuggestedOutfit[],
  { pieces, anchorPieceId, excludedOutfits }: Pick<OutfitRequest, 'pieces' | 'anchorPieceId' | 'excludedOutfits'>,
): SuggestedOutfit[] {
  const categoriesById = new Map(pieces.map(({ id, category }) => [id, category]));
  const usedKeys = new Set(excludedOutfits.map(getOutfitKey));
  const validOutfits: SuggestedOutfit[] = [];

  for (const candidate of outfits) {
    const { data: outfit } = suggestedOutfitSchema.safeParse({
      ...candidate,
      pieceIds: candidate.pieceIds.filter((id) => categoriesById.has(id)),
    });
    if (!outfit || usedKeys.has(getOutfitKey(outfit.pieceIds))) continue;
    if (anchorPieceId && !outfit.pieceIds.includes(anchorPieceId)) continue;
    if (!areCategoriesWearable(outfit.pieceIds.map((id) => categoriesById.get(id)))) continue;
    usedKeys.add(getOutfitKey(outfit.pieceIds));
    validOutfits.push(outfit);
  }
  return validOutfits.slice(0, MAX_SUGGESTED_OUTFIT_COUNT);
}
