import { foldText } from './searchTokens.ts';

const MIN_YEAR = 1500;
/** Collections are shown before the year that they are named after. */
const MAX_YEARS_AHEAD = 2;

const SEASON_SOURCE =
  '(?:[afh][./ -]?w|s[./ -]?s|a[./ -]?[hi]|p[./ -]?[ef]|spring|summer|autumn|fall|winter|resort|cruise|couture|holiday)';
const FOUR_DIGIT_YEAR_PATTERN = /(?:^|\D)(\d{4})(?!\d)/g;
/** Two digits count as a year only in these forms: "AW97", "97AW", "'97", "90s", and "97" or "97/98" alone. */
const TWO_DIGIT_YEAR_PATTERNS = [
  new RegExp(`\\b(?:pre)?${SEASON_SOURCE}\\W*(\\d{2})(?!\\d)`),
  new RegExp(`\\b(\\d{2})(?:[/–-]\\d{2})?\\W*${SEASON_SOURCE}\\b`),
  /['‘’](\d{2})(?!\d)/,
  /\b(\d0)['’]?s\b/,
  /^(\d{2})(?:[/–-]\d{2})?$/,
];

/** Returns the first year named in a "year or season" text, or `null`. A two-digit year takes the latest possible century. */
export function parseYear(yearOrSeason: string | null, currentYear = new Date().getFullYear()): number | null {
  if (!yearOrSeason) return null;
  const text = foldText(yearOrSeason).trim();
  const maxYear = currentYear + MAX_YEARS_AHEAD;

  const fullYear = Array.from(text.matchAll(FOUR_DIGIT_YEAR_PATTERN), (match) => Number(match[1])).find(
    (year) => year >= MIN_YEAR && year <= maxYear,
  );
  if (fullYear !== undefined) return fullYear;

  const shortYear = TWO_DIGIT_YEAR_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return shortYear === undefined ? null : maxYear - ((maxYear - Number(shortYear)) % 100);
}
