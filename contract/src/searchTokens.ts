import { MAX_SEARCH_PREFIX_LENGTH, MAX_SEARCH_TOKEN_COUNT } from './limits.ts';
import { countCharacters } from './text.ts';

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Symbols that NFKD would expand to letters or a space, and apostrophes that Unicode classifies as letters. */
const LETTERLIKE_PUNCTUATION_PATTERN = /[™℠´ʻʼ]/g;
const ACCENT_PATTERN = /[\u0300-\u036F]|[\uFE00-\uFE0F]/g;
const SEGMENT_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Thai, kana, Han and Hangul, in which a space does not precede every word. */
const UNSPACED_SCRIPT_PATTERN = /[\u0E01-\u0E30\u3041-\u3096\u30A1-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;

/** Removes case, accents and width variants. */
export function foldText(text: string): string {
  return text
    .replace(LETTERLIKE_PUNCTUATION_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** Folds `text` and keeps only its letters and digits. */
export function compactText(text: string): string {
  return foldText(text).match(SEGMENT_PATTERN)?.join('') ?? '';
}

const isInitial = (segment: string) => countCharacters(segment) === 1;

/** Splits `text` into words, and each word into segments at punctuation. Spaced initials ("H & M") form one word. */
function splitWords(text: string): string[][] {
  const words: string[][] = [];
  for (const word of foldText(text).split(/\s+/)) {
    const segments = word.match(SEGMENT_PATTERN);
    if (!segments) continue;
    const previousSegments = words[words.length - 1];
    if (previousSegments?.every(isInitial) && segments.every(isInitial)) previousSegments.push(...segments);
    else words.push([...segments]);
  }
  return words;
}

function listSuffixes(segment: string): string[] {
  return Array.from(segment).map((_, index, characters) =>
    characters.slice(index, index + MAX_SEARCH_PREFIX_LENGTH).join(''),
  );
}

/** Lists the tokens under which `text` is found: joined and split forms of each word, and suffixes of CJK segments. */
export function tokenizeText(text: string): string[] {
  const tokens = splitWords(text).flatMap((segments) => [
    segments.join(''),
    ...segments.flatMap((segment) => (UNSPACED_SCRIPT_PATTERN.test(segment) ? listSuffixes(segment) : segment)),
  ]);
  return [...new Set(tokens)];
}

function limitQueryTokens(tokens: string[]): string[] {
  const significantTokens = tokens.filter((token, index) => token !== 'and' || index === tokens.length - 1);
  return [...new Set(significantTokens)].slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/**
 * Returns up to two token lists: punctuated words joined ("offwhite"), then split ("off", "white"). A record matches
 * when every token of one list is a prefix of one of its tokens. A query without letters or digits yields no list.
 */
export function tokenizeQuery(query: string): string[][] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const joinedTokens = words.map((segments) => segments.join(''));
  // Initials stay joined: as separate prefixes, "a", "p" and "c" would match most records.
  const splitTokens = words.flatMap((segments) => (segments.some(isInitial) ? segments.join('') : segments));
  return (splitTokens.length > joinedTokens.length ? [joinedTokens, splitTokens] : [joinedTokens]).map(
    limitQueryTokens,
  );
}

export function truncateToken(token: string): string {
  return Array.from(token).slice(0, MAX_SEARCH_PREFIX_LENGTH).join('');
}

/** Lists the distinct prefixes of `tokens`, from 1 to MAX_SEARCH_PREFIX_LENGTH characters. */
export function listTokenPrefixes(tokens: string[]): string[] {
  const prefixes = tokens.flatMap((token) =>
    Array.from(truncateToken(token)).map((_, index, characters) => characters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)];
}
