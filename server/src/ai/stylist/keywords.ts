import { foldText } from '@hemlore/contract';

/** Folds case and accents, drops plural endings and surrounds each word with spaces, for whole-word `includes` tests. */
export function normalizeWords(text: string): string {
  return ` ${foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `.replace(/(?<!s)s(?= )/g, '');
}

/** Parses a comma-separated list of phrases. */
export function parseKeywords(list: string): string[] {
  return list.split(',').map(normalizeWords);
}

/** `words` is a result of `normalizeWords`, and `keywords` a result of `parseKeywords`. */
export function hasKeyword(words: string, keywords: readonly string[] = []): boolean {
  return keywords.some((keyword) => words.includes(keyword));
}
