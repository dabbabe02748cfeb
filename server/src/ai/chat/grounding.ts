import { COLOURS } from '@hemlore/contract';
import { GARMENT_TYPES } from '../garmentTypes.ts';
import { buildGarmentProfile } from '../stylist/garmentProfile.ts';
import { normalizeWords } from '../stylist/keywords.ts';
import type { Garment } from '../stylist/outfitRequest.ts';

const VERIFIABLE_KEYWORDS = [...COLOURS, ...GARMENT_TYPES].map(normalizeWords);

/** True when `text` names a colour or garment type that occurs in neither `pieces` nor `occasion`. */
export function hasUnsupportedTerm(text: string, pieces: Garment[], occasion: string): boolean {
  const pieceTerms = pieces
    .map(buildGarmentProfile)
    .flatMap(({ category, colours, words }) => [category, ...colours, words]);
  const supportedWords = normalizeWords([occasion, ...pieceTerms].join(' '));
  const textWords = normalizeWords(text);
  return VERIFIABLE_KEYWORDS.some((keyword) => textWords.includes(keyword) && !supportedWords.includes(keyword));
}
