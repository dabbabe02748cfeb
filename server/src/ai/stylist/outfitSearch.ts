import { type Category, MIN_OUTFIT_PIECE_COUNT } from '@hemlore/contract';
import type { GarmentType } from '../garmentTypes.ts';
import { mapInTimeSlices } from '../mapInTimeSlices.ts';
import { computeMean } from './garmentProfile.ts';
import { measureClash } from './harmony.ts';
import type { OutfitRequest } from './outfitRequest.ts';
import { getOutfitKey } from './outfitRules.ts';
import { BASE_CATEGORIES, type ScoredPiece, scorePieces, type StyleTarget } from './pieceScoring.ts';

/** Outfits that differ only outside these categories count as the same outfit. */
const CLOTHING_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'outerwear', 'shoes'];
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
const REPEATED_BASE_PENALTY = 0.25;
const SPECIAL_PURPOSE_SHOE_TYPES: GarmentType[] = ['slides', 'slippers', 'outdoor boots'];
/** An occasion up to this formality, such as a workout or a walk, rules out smarter shoes. */
const MAX_ACTIVEWEAR_FORMALITY = 0.3;
const MAX_FALLBACK_SHOE_SCORE_GAP = 0.2;

type Combination = ScoredPiece[];

interface SearchScope {
  anchor?: ScoredPiece;
  /** Multiplies `SHORTLIST_SIZES`. */
  shortlistScale: number;
}

function combineOptions(combinations: Combination[], options: Combination[]): Combination[] {
  return combinations.flatMap((combination) => options.map((option) => [...combination, ...option]));
}

function sumClashes(piece: ScoredPiece, others: Combination): number {
  return others.reduce((sum, other) => sum + measureClash(piece, other), 0);
}

function listOptions(
  pieces: ScoredPiece[],
  category: Category,
  { anchor, shortlistScale }: SearchScope,
): Combination[] {
  if (anchor?.category === category) return [[anchor]];
  return pieces
    .filter((piece) => piece.category === category)
    .slice(0, SHORTLIST_SIZES[category] * shortlistScale)
    .map((piece) => [piece]);
}

/** Lists, in order of preference: suitable dresses and top-and-bottom pairs, any of those, and single garments. */
function listBaseTiers(pieces: ScoredPiece[], suitablePieces: ScoredPiece[], scope: SearchScope): Combination[][] {
  const { anchor } = scope;
  const listCompleteBases = (candidates: ScoredPiece[]) => [
    ...listOptions(candidates, 'dress', scope),
    ...combineOptions(listOptions(candidates, 'top', scope), listOptions(candidates, 'bottom', scope)),
  ];
  const singleGarments = [...listOptions(pieces, 'top', scope), ...listOptions(pieces, 'bottom', scope)];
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
    const [best] = listOptions(suitablePieces, category, { shortlistScale: 1 })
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

/** Returns the suitable shoes or, since an outfit needs some, the everyday pairs with the highest scores. */
function selectShoes(pieces: ScoredPiece[], target: StyleTarget): ScoredPiece[] {
  const shoes = pieces.filter(({ category }) => category === 'shoes');
  if (shoes.some(({ isSuitable }) => isSuitable)) return shoes.filter(({ isSuitable }) => isSuitable);
  return shoes
    .filter(
      ({ garmentType, formality }) =>
        !SPECIAL_PURPOSE_SHOE_TYPES.some((type) => type === garmentType) &&
        (target.occasion.formality > MAX_ACTIVEWEAR_FORMALITY || formality < MAX_ACTIVEWEAR_FORMALITY),
    )
    .filter(({ score }, _index, [best]) => best && best.score - score <= MAX_FALLBACK_SHOE_SCORE_GAP);
}

function listCombinations(pieces: ScoredPiece[], target: StyleTarget, scope: SearchScope): Combination[] {
  const { anchor } = scope;
  const suitablePieces = pieces.filter(({ isSuitable }) => isSuitable);
  const shoeOptions = listOptions(selectShoes(pieces, target), 'shoes', scope);
  const layerOptions = listOptions(target.warmth >= MIN_LAYERING_WARMTH ? suitablePieces : [], 'outerwear', scope);
  for (const bases of listBaseTiers(pieces, suitablePieces, scope)) {
    const layeredBases = combineOptions(bases, anchor?.category === 'outerwear' ? layerOptions : [[], ...layerOptions]);
    const combinations = combineOptions(layeredBases, shoeOptions.length > 0 ? shoeOptions : [[]]).filter(
      (clothing) =>
        clothing.length >= MIN_OUTFIT_PIECE_COUNT ||
        finishOutfit(clothing, suitablePieces, anchor, []).length >= MIN_OUTFIT_PIECE_COUNT,
    );
    if (combinations.length > 0) return combinations;
  }
  return [];
}

/** Returns a predicate: whether one of `outfits` has the same pieces in `categories` as a given combination. */
function createOutfitMatcher(outfits: Combination[], categories: Category[]) {
  const getKey = (outfit: Combination) =>
    getOutfitKey(outfit.filter(({ category }) => categories.includes(category)).map(({ id }) => id));
  const keys = new Set(outfits.map(getKey));
  return (combination: Combination) => keys.size > 0 && keys.has(getKey(combination));
}

/** Finds up to `maxCount` high-scoring outfits that differ from each other and from `request.excludedOutfits`. */
export async function searchOutfits(
  request: OutfitRequest,
  target: StyleTarget,
  maxCount: number,
): Promise<ScoredPiece[][]> {
  const pieces = await scorePieces(request, target);
  const suitablePieces = pieces.filter(({ isSuitable }) => isSuitable);
  const anchor = pieces.find(({ id }) => id === request.anchorPieceId);
  const excludedOutfits = request.excludedOutfits.map((pieceIds) => pieces.filter(({ id }) => pieceIds.includes(id)));
  const isExcluded = createOutfitMatcher(excludedOutfits, CLOTHING_CATEGORIES);
  const hasRepeatedBase = createOutfitMatcher(excludedOutfits, BASE_CATEGORIES);

  /** Doubles the shortlists until enough combinations remain, or until that adds none. */
  function listNewCombinations(shortlistScale: number, previousCount: number): Combination[] {
    const combinations = listCombinations(pieces, target, { anchor, shortlistScale });
    const newCombinations = combinations.filter((clothing) => !isExcluded(clothing));
    return newCombinations.length >= maxCount || combinations.length === previousCount
      ? newCombinations
      : listNewCombinations(2 * shortlistScale, combinations.length);
  }

  const candidates = await mapInTimeSlices(listNewCombinations(1, 0), (clothing) => ({
    clothing,
    score: scoreCombination(clothing, target) - (hasRepeatedBase(clothing) ? REPEATED_BASE_PENALTY : 0),
  }));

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
