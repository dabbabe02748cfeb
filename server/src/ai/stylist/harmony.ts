import type { Colour } from '@hemlore/contract';
import type { GarmentType } from '../garmentTypes.ts';
import { buildGarmentProfile, type GarmentProfile } from './garmentProfile.ts';
import { hasKeyword, parseKeywords } from './keywords.ts';
import type { Garment } from './outfitRequest.ts';
import { areCategoriesWearable } from './outfitRules.ts';

const NEUTRAL_COLOURS: Colour[] = ['black', 'white', 'grey', 'beige', 'brown', 'navy', 'silver'];
const DENIM_KEYWORDS = parseKeywords('denim,jeans,chambray');

/** Each pair of accent colours that harmonize is listed under one of the two. */
const HARMONIOUS_ACCENTS: Partial<Record<Colour, Colour[]>> = {
  gold: ['red', 'green', 'purple', 'pink', 'blue'],
  blue: ['yellow', 'orange', 'pink', 'green'],
  pink: ['green', 'purple'],
};

const SKIRT_KEYWORDS = parseKeywords('skirt');
const LACE_UP_KEYWORDS = parseKeywords('dress shoes,lace-up');

/** Each pair of types that are not worn together is listed under one of the two. */
const INCOMPATIBLE_TYPES: Partial<Record<GarmentType, GarmentType[]>> = {
  belt: ['joggers', 'leggings', 'sports shorts', 'evening dress'],
  socks: ['sandals', 'slides', 'heels', 'flats'],
  cardigan: ['jumper', 'hoodie', 'sweatshirt', 'jumper dress'],
};
const SHIRT_ONLY_TYPES: GarmentType[] = ['tie', 'waistcoat'];

const MAX_COMPATIBLE_CLASH = 0.12;

/** Returns the main colour of `garment` unless it is neutral. Blue denim counts as neutral. */
export function getAccentColour({ colours: [mainColour], words }: GarmentProfile): Colour | undefined {
  if (!mainColour || NEUTRAL_COLOURS.includes(mainColour)) return undefined;
  return mainColour === 'blue' && hasKeyword(words, DENIM_KEYWORDS) ? undefined : mainColour;
}

function measureColourClash(first: GarmentProfile, second: GarmentProfile): number {
  const firstAccent = getAccentColour(first);
  const secondAccent = getAccentColour(second);
  if (!firstAccent || !secondAccent) return 0;
  if (first.colours.includes(secondAccent) || second.colours.includes(firstAccent)) return 0.06;
  const isHarmonious =
    HARMONIOUS_ACCENTS[firstAccent]?.includes(secondAccent) || HARMONIOUS_ACCENTS[secondAccent]?.includes(firstAccent);
  return isHarmonious ? 0.08 : 0.4;
}

function hasSkirt({ category, words }: GarmentProfile): boolean {
  return category === 'dress' || hasKeyword(words, SKIRT_KEYWORDS);
}

/** Applies the rules of the first garment only. */
function measureShapeClash({ category, garmentType, words }: GarmentProfile, other: GarmentProfile): number {
  if (category === 'shoes') return hasSkirt(other) && hasKeyword(words, LACE_UP_KEYWORDS) ? 0.15 : 0;
  if (!garmentType) return 0;
  const isIncompatible = SHIRT_ONLY_TYPES.includes(garmentType)
    ? hasSkirt(other) || (other.category === 'top' && other.garmentType !== 'shirt')
    : INCOMPATIBLE_TYPES[garmentType]?.some((type) => type === other.garmentType);
  return isIncompatible ? 1.5 : 0;
}

/** Measures how badly two garments combine in colour, shape, pattern, formality and warmth; 0 is no clash. */
export function measureClash(first: GarmentProfile, second: GarmentProfile): number {
  return (
    measureColourClash(first, second) +
    measureShapeClash(first, second) +
    measureShapeClash(second, first) +
    (first.isPatterned && second.isPatterned ? 0.4 : 0) +
    Math.max(0, Math.abs(first.formality - second.formality) - 0.3) +
    Math.max(0, Math.abs(first.warmth - second.warmth) - 0.45)
  );
}

/** Counts the `pieces`, from `buildGarmentProfile`, that can share an outfit with `garment` without a clash. */
export function countCompatiblePieces(garment: Garment, pieces: readonly GarmentProfile[]): number {
  const profile = buildGarmentProfile(garment);
  return pieces.filter(
    (piece) =>
      piece.category !== profile.category &&
      areCategoriesWearable([piece.category, profile.category]) &&
      measureClash(piece, profile) <= MAX_COMPATIBLE_CLASH,
  ).length;
}
