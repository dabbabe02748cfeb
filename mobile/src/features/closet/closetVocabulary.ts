import { weakMapMemoize } from '@reduxjs/toolkit';
import { countValues } from '../../collections/aggregates';
import { compareText } from '../../collections/comparators';
import type { ClosetPiece } from '../../sync/closetTypes';
import { getMakerKey } from './pieceFilters';

/** Returns the distinct values that `readValues` finds in `pieces`, most frequent first. */
function rankValues(pieces: readonly ClosetPiece[], readValues: (piece: ClosetPiece) => readonly string[]): string[] {
  return [...countValues(pieces, readValues)]
    .sort(([left, leftCount], [right, rightCount]) => rightCount - leftCount || compareText(left, right))
    .map(([value]) => value);
}

const hasCapitals = (name: string) => name !== name.toLowerCase();

/** Merges the spellings of each name into the best one, as the archive does: with capitals, then the most frequent. */
function rankMakerNames(pieces: readonly ClosetPiece[], fieldName: 'brand' | 'designer'): string[] {
  const spellingsByKey = new Map<string, string>();
  for (const name of rankValues(pieces, ({ [fieldName]: value }) => (value ? [value] : []))) {
    const key = getMakerKey(name);
    const spelling = spellingsByKey.get(key);
    if (spelling === undefined || (hasCapitals(name) && !hasCapitals(spelling))) spellingsByKey.set(key, name);
  }
  return [...spellingsByKey.values()];
}

/** The tags, brands and designers of `pieces`, most used first. */
export const getClosetVocabulary = weakMapMemoize((pieces: readonly ClosetPiece[]) => ({
  tags: rankValues(pieces, (piece) => piece.tags),
  brands: rankMakerNames(pieces, 'brand'),
  designers: rankMakerNames(pieces, 'designer'),
}));
