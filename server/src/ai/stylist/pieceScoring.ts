import type { Category } from '@hemlore/contract';
import { mapInTimeSlices } from '../mapInTimeSlices.ts';
import { buildGarmentProfile, type GarmentProfile, SEASON_WARMTH } from './garmentProfile.ts';
import { hasKeyword, normalizeWords, parseKeywords } from './keywords.ts';
import { findMoodStyle, type MoodStyle } from './moods.ts';
import type { OccasionStyle } from './occasions.ts';
import type { OutfitRequest } from './outfitRequest.ts';

export interface StyleTarget {
  occasion: OccasionStyle;
  mood: MoodStyle | undefined;
  formality: number;
  warmth: number;
}

export interface ScoredPiece extends GarmentProfile {
  id: string;
  daysSinceWorn: number | null;
  score: number;
  /** False when the piece is wrong for the occasion or the weather, whatever it is worn with. */
  isSuitable: boolean;
}

const WEATHER_KEYWORDS = [
  { keywords: parseKeywords('winter,cold,snow,snowy,freezing,ski,skiing'), warmth: SEASON_WARMTH.winter },
  { keywords: parseKeywords('summer,hot,heatwave,tropical'), warmth: SEASON_WARMTH.summer },
  { keywords: parseKeywords('autumn,fall,rain,rainy,chilly,windy'), warmth: SEASON_WARMTH.autumn },
  { keywords: parseKeywords('spring,mild'), warmth: SEASON_WARMTH.spring },
  { keywords: parseKeywords('beach,pool'), warmth: 0.05 },
];

const DRESS_CODE_KEYWORDS = [
  { keywords: parseKeywords('smart casual,business casual'), maxFormality: 0.62 },
  { keywords: parseKeywords('casual,informal,relaxed,low key'), maxFormality: 0.5 },
];

export const BASE_CATEGORIES: Category[] = ['top', 'bottom', 'dress'];
const INDOOR_WARMTH = 0.45;
const MAX_EXCESS_ACCESSORY_WARMTH = 0.35;
const MAX_SUITABLE_MISMATCH = 0.75;
const FULL_RECENCY_SCORE_DAYS = 30;
const REPEAT_PENALTY = 0.12;

export function buildStyleTarget(request: OutfitRequest, occasion: OccasionStyle): StyleTarget {
  const mood = findMoodStyle(request.mood);
  const words = normalizeWords(request.occasion);
  const statedWarmth = WEATHER_KEYWORDS.find(({ keywords }) => hasKeyword(words, keywords))?.warmth;
  const dressCode = DRESS_CODE_KEYWORDS.find(({ keywords }) => hasKeyword(words, keywords));
  const formality = Math.min(occasion.formality, dressCode?.maxFormality ?? 1) + (mood?.formalityOffset ?? 0);
  return {
    occasion: dressCode ? { ...occasion, isDressy: false } : occasion,
    mood,
    formality: Math.min(0.95, Math.max(0, formality)),
    warmth: statedWarmth ?? occasion.warmth ?? Math.min(SEASON_WARMTH[request.season], occasion.maxWarmth ?? 1),
  };
}

function assessPiece(piece: GarmentProfile, target: StyleTarget): { mismatch: number; isSuitable: boolean } {
  const { occasion, formality } = target;
  const isWornIndoors = occasion.isDressy && piece.category !== 'outerwear';
  const warmth = isWornIndoors ? Math.min(target.warmth, INDOOR_WARMTH) : target.warmth;
  const formalityMismatch = 2.4 * Math.max(0, Math.abs(piece.formality - formality) - 0.08);
  // A piece that is too light can be layered, so it is tolerated more than one that is too warm.
  const warmthMismatch =
    piece.warmth > warmth
      ? 1.8 * Math.max(0, piece.warmth - warmth - 0.15)
      : 1.5 * Math.max(0, warmth - piece.warmth - 0.2);
  const isAvoided =
    hasKeyword(piece.words, occasion.avoidedKeywords) ||
    (piece.category === 'accessory' && piece.warmth - target.warmth > MAX_EXCESS_ACCESSORY_WARMTH) ||
    (piece.category === 'dress' && piece.colours.length > 0 && piece.colours[0] === occasion.avoidedDressColour);
  const mismatch = Math.hypot(formalityMismatch, warmthMismatch);
  // The two mismatches of a top, bottom or dress do not add up, which would leave a small closet with one outfit.
  const limitingMismatch = BASE_CATEGORIES.includes(piece.category)
    ? Math.max(formalityMismatch, warmthMismatch)
    : mismatch;
  return {
    mismatch: mismatch + Number(isAvoided),
    isSuitable: !isAvoided && limitingMismatch <= MAX_SUITABLE_MISMATCH,
  };
}

function scorePreferences(
  { category, words, colours: [mainColour], isPatterned }: GarmentProfile,
  { occasion, mood }: StyleTarget,
): number {
  const hasColour = (colours: readonly string[] = []) => mainColour !== undefined && colours.includes(mainColour);
  return (
    0.2 * Number(hasKeyword(words, occasion.preferredKeywords)) +
    0.1 * Number(occasion.isDressy === true && category === 'dress') +
    0.5 * Number(hasColour(occasion.preferredColours)) +
    0.22 * Number(hasKeyword(words, mood?.preferredKeywords)) +
    0.25 * Number(hasColour(mood?.preferredColours)) +
    (isPatterned ? (mood?.patternScore ?? 0) : 0)
  );
}

/** Scores each piece of `request` on its own, and sorts them by descending score. */
export async function scorePieces(request: OutfitRequest, target: StyleTarget): Promise<ScoredPiece[]> {
  const pieces = await mapInTimeSlices(request.pieces, (piece) => {
    const { id, daysSinceWorn } = piece;
    const profile = buildGarmentProfile(piece);
    const { mismatch, isSuitable } = assessPiece(profile, target);
    const recencyScore = 0.15 * Math.min(1, (daysSinceWorn ?? Infinity) / FULL_RECENCY_SCORE_DAYS);
    const repeatCount = request.excludedOutfits.filter((pieceIds) => pieceIds.includes(id)).length;
    const score = scorePreferences(profile, target) + recencyScore - mismatch - REPEAT_PENALTY * Math.sqrt(repeatCount);
    return Object.assign(profile, { id, daysSinceWorn, score, isSuitable });
  });
  return pieces.sort((first, second) => second.score - first.score);
}
