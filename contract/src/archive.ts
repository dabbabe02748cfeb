import { z } from 'zod';
import { archiveEntrySchema, createArchiveEntryBodySchema, updateArchiveEntryBodySchema } from './archiveEntry.ts';
import type { EndpointTable } from './endpoint.ts';
import { tagSchema } from './garment.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { createQueryListSchema, idParamsSchema } from './primitives.ts';
import { profileParamsSchema } from './profile.ts';
import { searchQueryTextSchema } from './searchQuery.ts';
import { CATEGORIES, COLOURS } from './vocabulary.ts';

/** Filters combine with OR inside a group and AND across groups. */
export const archiveFiltersSchema = z
  .object({
    brand: createQueryListSchema(z.string()),
    designer: createQueryListSchema(z.string()),
    category: createQueryListSchema(z.enum(CATEGORIES)),
    colour: createQueryListSchema(z.enum(COLOURS)),
    tag: createQueryListSchema(tagSchema),
    decade: createQueryListSchema(z.string().regex(/^\d{3}0$/, 'decade must be its first year, such as 1990')),
  })
  .partial();
export type ArchiveFilters = z.output<typeof archiveFiltersSchema>;

const archiveQuerySchema = pageQuerySchema
  .extend({
    ...archiveFiltersSchema.shape,
    q: searchQueryTextSchema,
    /** `year` is a maker's timeline: oldest first, undated last. */
    sort: z.enum(['newest', 'year']).default('newest'),
  })
  .refine(({ sort, brand, designer }) => sort !== 'year' || brand?.length === 1 || designer?.length === 1, {
    path: ['sort'],
    error: 'sort=year requires exactly one brand or designer',
  });
export type ArchiveQuery = z.output<typeof archiveQuerySchema>;

export const archivePageSchema = createPageSchema(archiveEntrySchema).extend({
  /** Set when `q` matched nothing and `items` are the results for this correction. */
  correctedQuery: z.string().nullable(),
});
export type ArchivePage = z.output<typeof archivePageSchema>;

const facetCountsSchema = z.array(z.object({ value: z.string(), entryCount: z.int() }));

export const archiveFacetsSchema = z.object({
  entryCount: z.int(),
  brandCount: z.int(),
  category: facetCountsSchema,
  colour: facetCountsSchema,
  decade: facetCountsSchema,
  /** The most used tags only. */
  tag: facetCountsSchema,
});
export type ArchiveFacets = z.output<typeof archiveFacetsSchema>;

export const archiveEndpoints = {
  listArchiveEntries: {
    method: 'GET',
    path: '/archive',
    summary: 'List, filter and search archive entries',
    query: archiveQuerySchema,
    response: archivePageSchema,
  },
  getArchiveFacets: {
    method: 'GET',
    path: '/archive/facets',
    summary: 'Count the archive’s entries in total and by filter value',
    response: archiveFacetsSchema,
  },
  createArchiveEntry: {
    method: 'POST',
    path: '/archive',
    summary: 'Publish an entry; a repeated `id` or `sourcePieceId` returns the existing entry',
    body: createArchiveEntryBodySchema,
    response: archiveEntrySchema,
    successStatus: 201,
  },
  getArchiveEntry: {
    method: 'GET',
    path: '/archive/:id',
    summary: 'Read an archive entry',
    params: idParamsSchema,
    response: archiveEntrySchema,
  },
  updateArchiveEntry: {
    method: 'PATCH',
    path: '/archive/:id',
    summary: 'Change fields of an entry that the caller contributed',
    params: idParamsSchema,
    body: updateArchiveEntryBodySchema,
    response: archiveEntrySchema,
  },
  deleteArchiveEntry: {
    method: 'DELETE',
    path: '/archive/:id',
    summary: 'Delete an entry that the caller contributed',
    params: idParamsSchema,
  },
  listProfileEntries: {
    method: 'GET',
    path: '/profiles/:handle/entries',
    summary: 'List the entries that a member contributed, newest first',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(archiveEntrySchema),
  },
} as const satisfies EndpointTable;
