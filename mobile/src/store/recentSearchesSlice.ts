import { foldText } from '@hemlore/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCH_COUNT = 8;

const omitQuery = (queries: string[], query: string) => queries.filter((other) => foldText(other) !== foldText(query));

/** The user's latest queries, newest first. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: (): string[] => [],
  reducers: {
    searchRecorded: (queries, { payload }: PayloadAction<string>) =>
      [payload, ...omitQuery(queries, payload)].slice(0, MAX_RECENT_SEARCH_COUNT),
    searchRemoved: (queries, { payload }: PayloadAction<string>) => omitQuery(queries, payload),
    searchesCleared: () => [],
  },
});

export const { searchRecorded, searchRemoved, searchesCleared } = recentSearchesSlice.actions;
