import { tokenizeQuery } from './searchTokens.ts';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_INCOMPLETE_WORD_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 7;

/** Short tokens and tokens with digits have too many valid neighbours to correct. */
export function isCorrectableToken(token: string): boolean {
  return token.length >= MIN_CORRECTABLE_LENGTH && !/\d/.test(token);
}

/** Counts insertions, deletions, substitutions and adjacent transpositions; any result above `maxDistance` is a lower bound. */
function computeEditDistance(source: string, target: string, maxDistance: number): number {
  if (source === target) return 0;
  if (maxDistance === 0 || Math.abs(source.length - target.length) > maxDistance) return maxDistance + 1;
  let index = 0;
  while (source[index] === target[index]) index += 1;
  const computeRemainder = (sourceOffset: number, targetOffset: number) =>
    computeEditDistance(source.slice(index + sourceOffset), target.slice(index + targetOffset), maxDistance - 1);
  const isTransposition = source[index] === target[index + 1] && source[index + 1] === target[index];
  const replacedLength = isTransposition ? 2 : 1;
  return 1 + Math.min(computeRemainder(1, 0), computeRemainder(0, 1), computeRemainder(replacedLength, replacedLength));
}

/** True when `token` is one edit away from the beginning of `word`, as it is while the user still types. */
function isMisspeltPrefix(token: string, word: string): boolean {
  return (
    token.length >= MIN_INCOMPLETE_WORD_LENGTH &&
    [token.length, token.length + 1].some((length) => computeEditDistance(token, word.slice(0, length), 1) <= 1)
  );
}

/** Returns the `words` of which `token` is a plausible misspelling, closest first. Ties keep the order of `words`. */
export function rankCorrections(token: string, words: string[]): string[] {
  if (!isCorrectableToken(token)) return [];
  const maxDistances = token.length >= MIN_TWO_EDIT_LENGTH ? [1, 2] : [1];
  const closeWords = maxDistances.flatMap((maxDistance) =>
    words.filter((word) => computeEditDistance(token, word, maxDistance) <= maxDistance),
  );
  return [...new Set([...closeWords, ...words.filter((word) => isMisspeltPrefix(token, word))])];
}

/** Replaces each token of `query` that is not a prefix of one of `words` by its closest correction, if it has one. */
export function correctQuery(query: string, words: string[]): string {
  const [tokens = []] = tokenizeQuery(query);
  const isKnownToken = (token: string) => words.some((word) => word.startsWith(token));
  return tokens.map((token) => (isKnownToken(token) ? token : (rankCorrections(token, words)[0] ?? token))).join(' ');
}
