import type { GarmentFields } from './garment.ts';
import { tokenizeMakerName } from './maker.ts';
import { tokenizeQuery, tokenizeText } from './searchTokens.ts';
import { correctQuery } from './typoCorrection.ts';
import { parseYear } from './year.ts';

/** An archive entry or a piece. Only a piece in its owner's closet has `notes`. */
export type SearchableGarment = GarmentFields & { season?: string[]; notes?: string | null };

const MAX_MEMOIZED_TEXT_COUNT = 2000;

/** Most garments repeat the labels and makers of others. */
function memoizeTokenizer(tokenize: (text: string) => string[]): (text: string) => string[] {
  const tokensByText = new Map<string, string[]>();
  return (text) => {
    if (tokensByText.size >= MAX_MEMOIZED_TEXT_COUNT) tokensByText.clear();
    const tokens = tokensByText.get(text) ?? tokenize(text);
    tokensByText.set(text, tokens);
    return tokens;
  };
}

const getLabelTokens = memoizeTokenizer(tokenizeText);
const getMakerTokens = memoizeTokenizer(tokenizeMakerName);

export function tokenizeGarment(garment: SearchableGarment): string[] {
  const { name, category, brand, designer, yearOrSeason, colours, tags, season = [], notes } = garment;
  const tokens = tokenizeText(name);
  if (notes) tokens.push(...tokenizeText(notes));
  for (const label of [category, yearOrSeason, parseYear(yearOrSeason)?.toString(), ...colours, ...tags, ...season]) {
    if (label) tokens.push(...getLabelTokens(label));
  }
  for (const makerName of [brand, designer]) {
    if (makerName) tokens.push(...getMakerTokens(makerName));
  }
  return [...new Set(tokens)];
}

const tokenCache = new WeakMap<SearchableGarment, string[]>();

/** Tokenizes each `garment` object once. */
export function getGarmentTokens(garment: SearchableGarment): string[] {
  const tokens = tokenCache.get(garment) ?? tokenizeGarment(garment);
  tokenCache.set(garment, tokens);
  return tokens;
}

/** Returns the garments that match `query`, in their given order. A blank query matches all of them. */
export function filterGarments<Garment extends SearchableGarment>(
  garments: readonly Garment[],
  query: string,
): Garment[] {
  if (query.trim() === '') return [...garments];
  const tokenLists = tokenizeQuery(query);
  return garments.filter((garment) => {
    const garmentTokens = getGarmentTokens(garment);
    return tokenLists.some((prefixes) =>
      prefixes.every((prefix) => garmentTokens.some((token) => token.startsWith(prefix))),
    );
  });
}

/** Applies `filterGarments`; without a match, retries with typos corrected from the garments' own words. */
export function searchGarments<Garment extends SearchableGarment>(
  garments: readonly Garment[],
  query: string,
): { items: Garment[]; correctedQuery: string | null } {
  const items = filterGarments(garments, query);
  if (items.length > 0 || tokenizeQuery(query).length === 0) return { items, correctedQuery: null };

  const correctedQuery = correctQuery(query, [...new Set(garments.flatMap(getGarmentTokens))]);
  const correctedItems = filterGarments(garments, correctedQuery);
  return { items: correctedItems, correctedQuery: correctedItems.length > 0 ? correctedQuery : null };
}
