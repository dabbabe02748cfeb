import { z } from 'zod';
import { archiveFiltersSchema, archivePageSchema } from './archive.ts';
import type { EndpointTable } from './endpoint.ts';
import { makerSchema } from './maker.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { pieceSchema } from './piece.ts';
import { memberListItemSchema } from './profile.ts';
import { searchQueryTextSchema } from './searchQuery.ts';

export const SEARCH_SCOPES = ['closet', 'archive', 'people'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

/** The filters apply to the archive scope only. */
const searchQuerySchema = pageQuerySchema.extend({
  ...archiveFiltersSchema.shape,
  scope: z.enum(SEARCH_SCOPES),
  q: searchQueryTextSchema,
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const searchResultsSchema = z.discriminatedUnion('scope', [
  createPageSchema(pieceSchema).extend({ scope: z.literal('closet'), correctedQuery: z.string().nullable() }),
  /** Only the first page has `brands` and `designers`. */
  archivePageSchema.extend({
    scope: z.literal('archive'),
    brands: z.array(makerSchema),
    designers: z.array(makerSchema),
  }),
  createPageSchema(memberListItemSchema).extend({ scope: z.literal('people') }),
]);
export type SearchResults<Scope extends SearchScope = SearchScope> = Extract<
  z.output<typeof searchResultsSchema>,
  { scope: Scope }
>;

export const searchEndpoints = {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Search the caller’s closet, the archive or members; a `q` without letters or digits matches nothing',
    query: searchQuerySchema,
    response: searchResultsSchema,
  },
} as const satisfies EndpointTable;
