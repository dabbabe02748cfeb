import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ClosetPiece } from '../../sync/closetTypes';
import { countOccurrences, getMakerKey } from './pieceFilters';
import { compareText } from './pieceSorts';

/** Returns the distinct values, most frequent first. */
export function rankByFrequency(values: readonly string[]): string[] {
  return [...countOccurrences(values)]
    .sort(([left, leftCount], [right, rightCount]) => rightCount - leftCount || compareText(left, right))
    .map(([value]) => value);
}

/** Merges the spellings of each name into its most frequent one. */
function rankMakerNames(names: readonly string[]): string[] {
  const spellingsByKey = new Map(
    rankByFrequency(names)
      .reverse()
      .map((name) => [getMakerKey(name), name]),
  );
  return rankByFrequency(names.map((name) => spellingsByKey.get(getMakerKey(name)) ?? name));
}

/** The tags, brands and designers of `pieces`, most used first. */
export const getClosetVocabulary = weakMapMemoize((pieces: readonly ClosetPiece[]) => ({
  tags: rankByFrequency(pieces.flatMap((piece) => piece.tags)),
  brands: rankMakerNames(pieces.flatMap((piece) => piece.brand ?? [])),
  designers: rankMakerNames(pieces.flatMap((piece) => piece.designer ?? [])),
}));
