import { compactText } from '@hemlore/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';

const MAX_SUGGESTION_COUNT = 8;

const getCompactText = weakMapMemoize(compactText);

/** Returns the `values` that contain `typedText`, ignoring case, accents and punctuation; prefix matches come first. */
export function matchSuggestions(values: readonly string[], typedText: string): string[] {
  const query = compactText(typedText);
  const matches = values.filter((value) => value !== typedText && getCompactText(value).includes(query));
  const prefixMatches = matches.filter((value) => getCompactText(value).startsWith(query));
  return [...new Set([...prefixMatches, ...matches])].slice(0, MAX_SUGGESTION_COUNT);
}
