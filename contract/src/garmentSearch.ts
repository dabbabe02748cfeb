import type { GarmentFields } from './garment.ts';
import { tokenizeMakerName } from './maker.ts';
import { tokenizeQuery, tokenizeText } from './searchTokens.ts';
import { correctQuery } from './typoCorrection.ts';
import { parseYear } from './year.ts';

/** An archive entry or a piece. Only a piece in its owner's closet has `notes`. */
export type SearchableGarment = GarmentFields & { season?: string[]; notes?: string | null };

export function tokenizeGarment(garment: SearchableGarment): string[] {
  const { name, category, brand, designer, yearOrSeason, colours, tags, season = [], notes } = garment;
  const texts = [
    name,
    category,
    yearOrSeason,
    parseYear(yearOrSeason)?.toString(),
    notes,
    ...colours,
    ...tags,
    ...season,
  ];
  return [
    ...new Set([
      ...texts.flatMap((text) => (text ? tokenizeText(text) : [])),
      ...[brand, designer].flatMap((makerName) => (makerName ? tokenizeMakerName(makerName) : [])),
    ]),
  ];
}

const tokenCache = new WeakMap<SearchableGarment, string[]>();

function getCachedTokens(garment: SearchableGarment): string[] {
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
    const garmentTokens = getCachedTokens(garment);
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

  const correctedQuery = correctQuery(query, [...new Set(garments.flatMap(getCachedTokens))]);
  const correctedItems = filterGarments(garments, correctedQuery);
  return { items: correctedItems, correctedQuery: correctedItems.length > 0 ? correctedQuery : null };
}
