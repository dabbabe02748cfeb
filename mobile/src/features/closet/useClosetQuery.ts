import { useState } from 'react';
import { z } from 'zod';
import { FILTER_GROUPS, type PieceFilters } from './pieceFilters';
import { PIECE_SORTS, type PieceSort } from './pieceSorts';

const closetQuerySchema = z.object({
  filters: z.partialRecord(z.enum(FILTER_GROUPS), z.array(z.string())),
  sort: z.enum(PIECE_SORTS),
  /** Distinguishes two navigations that request equal filters. */
  requestId: z.number(),
});
export type ClosetQuery = z.infer<typeof closetQuerySchema>;

const DEFAULT_QUERY: ClosetQuery = { filters: {}, sort: 'newest', requestId: 0 };

function parseClosetQuery(queryParameter: string): ClosetQuery | undefined {
  try {
    return closetQuerySchema.parse(JSON.parse(queryParameter));
  } catch {
    return undefined;
  }
}

/** Holds the grid's filters and sort. Each new valid `queryParameter` (see `openCloset`) replaces them. */
export function useClosetQuery(queryParameter: string | undefined) {
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const [appliedParameter, setAppliedParameter] = useState<string>();
  if (queryParameter && queryParameter !== appliedParameter) {
    setAppliedParameter(queryParameter);
    setQuery(parseClosetQuery(queryParameter) ?? query);
  }

  return {
    ...query,
    setFilters: (filters: PieceFilters) => setQuery((current) => ({ ...current, filters })),
    setSort: (sort: PieceSort) => setQuery((current) => ({ ...current, sort })),
  };
}
