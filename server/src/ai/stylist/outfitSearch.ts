import { type Category, MIN_OUTFIT_PIECE_COUNT } from '@hemlore/contract';
import { computeMean } from './garmentProfile.ts';
import { measureClash } from './harmony.ts';
import type { OutfitRequest } from './outfitRequest.ts';
import { getOutfitKey } from './outfitRules.ts';
import { type ScoredPiece, scorePieces, type StyleTarget } from './pieceScoring.ts';

/** Outfits that differ only outside these categories count as the same outfit. */
const CLOTHING_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'outerwear', 'shoes'];
const BASE_CATEGORIES: Category[] = ['top', 'bottom', 'dress'];
const SHORTLIST_SIZES: Record<Category, number> = {
  top: 12,
  bottom: 12,
  dress: 12,
  outerwear: 5,
  shoes: 6,
  bag: 6,
  accessory: 8,
  other: 0,
};
const MIN_LAYERING_WARMTH = 0.3;
export const MIN_COLD_WARMTH = 0.55;
const MIN_FINISHING_SCORE = -0.15;

type Combination = ScoredPiece[];

function combineOptions(combinations: Combination[], options: Combination[]): Combination[] {
  return combinations.flatMap((combination) => options.map((option) => [...combination, ...option]));
}

function sumClashes(piece: ScoredPiece, others: Combination): number {
  return others.reduce((sum, other) => sum + measureClash(piece, other), 0);
}

function listOptions(pieces: ScoredPiece[], category: Category, anchor: ScoredPiece | undefined): Combination[] {
  if (anchor?.category === category) return [[anchor]];
  return pieces
    .filter((piece) => piece.category === category)
    .slice(0, SHORTLIST_SIZES[category])
    .map((piece) => [piece]);
}

/** Lists, in order of preference: suitable dresses and top-and-bottom pairs, any of those, and single garments. */
function listBaseTiers(
  pieces: ScoredPiece[],
  suitablePieces: ScoredPiece[],
  anchor: ScoredPiece | undefined,
): Combination[][] {
  const listCompleteBases = (candidates: ScoredPiece[]) => [
    ...listOptions(candidates, 'dress', anchor),
    ...combineOptions(listOptions(candidates, 'top', anchor), listOptions(candidates, 'bottom', anchor)),
  ];
  const singleGarments = [...listOptions(pieces, 'top', anchor), ...listOptions(pieces, 'bottom', anchor)];
  const respectsAnchor = (base: Combination) =>
    !anchor || !BASE_CATEGORIES.includes(anchor.category) || base.includes(anchor);
  const tiers = [listCompleteBases(suitablePieces), listCompleteBases(pieces), singleGarments];
  return tiers.map((bases) => bases.filter(respectsAnchor));
}

function scoreCombination(pieces: Combination, target: StyleTarget): number {
  // A dress stands for a top and a bottom, so it has the weight of both.
  const scores = pieces.flatMap(({ category, score }) => (category === 'dress' ? [score, score] : [score]));
  const clash = pieces.reduce((sum, piece, index) => sum + sumClashes(piece, pieces.slice(0, index)), 0);
  const lacksLayer = target.warmth >= MIN_COLD_WARMTH && !pieces.some(({ category }) => category === 'outerwear');
  return computeMean(scores) - 0.7 * clash - (lacksLayer ? 0.25 : 0);
}

function measureOverlap(pieces: Combination, selectedPieces: ScoredPiece[]): number {
  return selectedPieces.reduce((sum, piece) => {
    if (!pieces.includes(piece)) return sum;
    if (piece.category === 'dress') return sum + 0.6;
    return sum + (BASE_CATEGORIES.includes(piece.category) ? 0.3 : 0.06);
  }, 0);
}

/** Adds the anchor if it is not clothing, and a bag and an accessory where they improve the outfit. */
function finishOutfit(
  clothing: Combination,
  suitablePieces: ScoredPiece[],
  anchor: ScoredPiece | undefined,
  selectedPieces: ScoredPiece[],
): Combination {
  const outfit = anchor && !clothing.includes(anchor) ? [...clothing, anchor] : [...clothing];
  for (const category of ['bag', 'accessory'] as const) {
    if (anchor?.category === category) continue;
    const [best] = listOptions(suitablePieces, category, undefined)
      .flat()
      .map((piece) => ({
        piece,
        score: piece.score - sumClashes(piece, outfit) - 2 * measureOverlap([piece], selectedPieces),
      }))
      .sort((first, second) => second.score - first.score);
    if (best && (best.score >= MIN_FINISHING_SCORE || outfit.length < MIN_OUTFIT_PIECE_COUNT)) outfit.push(best.piece);
  }
  return outfit;
}

/** Finds up to `maxCount` high-scoring outfits that differ from each other and from `request.excludedOutfits`. */
export function searchOutfits(request: OutfitRequest, target: StyleTarget, maxCount: number): ScoredPiece[][] {
  const pieces = scorePieces(request, target);
  const suitablePieces = pieces.filter(({ isSuitable }) => isSuitable);
  const anchor = pieces.find(({ id }) => id === request.anchorPieceId);

  const shoeOptions = listOptions(suitablePieces, 'shoes', anchor);
  const layerOptions = listOptions(target.warmth >= MIN_LAYERING_WARMTH ? suitablePieces : [], 'outerwear', anchor);
  const expandBases = (bases: Combination[]) => {
    const layeredBases = combineOptions(bases, anchor?.category === 'outerwear' ? layerOptions : [[], ...layerOptions]);
    return combineOptions(layeredBases, shoeOptions.length > 0 ? shoeOptions : [[]]).filter(
      (clothing) =>
        clothing.length >= MIN_OUTFIT_PIECE_COUNT ||
        finishOutfit(clothing, suitablePieces, anchor, []).length >= MIN_OUTFIT_PIECE_COUNT,
    );
  };
  const combinations =
    listBaseTiers(pieces, suitablePieces, anchor)
      .map(expandBases)
      .find((tier) => tier.length > 0) ?? [];

  const clothingIds = new Set(
    pieces.filter(({ category }) => CLOTHING_CATEGORIES.includes(category)).map(({ id }) => id),
  );
  const excludedKeys = new Set(
    request.excludedOutfits.map((pieceIds) => getOutfitKey(pieceIds.filter((id) => clothingIds.has(id)))),
  );
  const candidates = combinations
    .filter((clothing) => !excludedKeys.has(getOutfitKey(clothing.map(({ id }) => id))))
    .map((clothing) => ({ clothing, score: scoreCombination(clothing, target) }));

  const outfits: Combination[] = [];
  while (outfits.length < maxCount) {
    const best = candidates.sort((first, second) => second.score - first.score).shift();
    if (!best) break;
    const outfit = finishOutfit(best.clothing, suitablePieces, anchor, outfits.flat());
    outfits.push(outfit);
    for (const candidate of candidates) candidate.score -= measureOverlap(candidate.clothing, outfit);
  }
  return outfits;
}
