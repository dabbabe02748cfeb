import { foldText } from '@hemlore/contract';

/** "Shorts", "flats", "heels" and "races" keep their ending, because the singular has another meaning. */
const PLURAL_ENDING_PATTERN = /(?<!s| short| flat| heel| race)s(?= )/g;

/** Folds case and accents, drops plural endings and surrounds each word with spaces, for whole-word `includes` tests. */
export function normalizeWords(text: string): string {
  const words = foldText(text).replace(/[^\p{L}\p{N}]+/gu, ' ');
  // "Lace-up" becomes one word, so that it does not match the fabric.
  return ` ${words.trim()} `.replace(PLURAL_ENDING_PATTERN, '').replaceAll(' lace up', ' laceup');
}

/** Parses a comma-separated list of phrases. */
export function parseKeywords(list: string): string[] {
  return list.split(',').map(normalizeWords);
}

/** `words` is a result of `normalizeWords`, and `keywords` a result of `parseKeywords`. */
export function hasKeyword(words: string, keywords: readonly string[] = []): boolean {
  return keywords.some((keyword) => words.includes(keyword));
}
