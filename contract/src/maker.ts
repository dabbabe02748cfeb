import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { photoReferenceSchema } from './media.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { searchQueryTextSchema } from './searchQuery.ts';
import { compactText, tokenizeText } from './searchTokens.ts';
import { normalizeText } from './text.ts';

/** A maker is a brand or a designer; the archive indexes both in the same way. */
export const MAKER_KINDS = ['brand', 'designer'] as const;
export type MakerKind = (typeof MAKER_KINDS)[number];

const MAX_MAKER_KEY_LENGTH = 120;

/** Maps every spelling of a name ("A.P.C.", "apc") to one key. A name made of symbols is keyed by its code points. */
export function createMakerKey(name: string): string {
  const key =
    compactText(name) ||
    Array.from(normalizeText(name), (symbol) => `0x${symbol.codePointAt(0)?.toString(16)}`).join('');
  return Array.from(key.normalize('NFC')).slice(0, MAX_MAKER_KEY_LENGTH).join('');
}

/** Adds the whole name as one token, so that "offwhite" finds "Off White". */
export function tokenizeMakerName(name: string): string[] {
  const tokens = tokenizeText(name);
  return tokens.length === 0 ? [] : [...new Set([...tokens, compactText(name)])];
}

const makerSummarySchema = z.object({
  kind: z.enum(MAKER_KINDS),
  key: z.string(),
  /** The best spelling among the maker's entries. */
  name: z.string(),
  entryCount: z.int(),
});
export type MakerSummary = z.output<typeof makerSummarySchema>;

export const makerSchema = makerSummarySchema.extend({
  firstYear: z.int().nullable(),
  lastYear: z.int().nullable(),
  cover: photoReferenceSchema,
});
export type Maker = z.output<typeof makerSchema>;

/** `relatedMakers` holds a brand's designers, or a designer's brands, with the count of their shared entries. */
export const makerDetailSchema = makerSchema.extend({ relatedMakers: z.array(makerSummarySchema) });
export type MakerDetail = z.output<typeof makerDetailSchema>;

const makerListQuerySchema = pageQuerySchema.extend({
  /** Orders matches by entry count; without it the order is A–Z. */
  q: searchQueryTextSchema,
  /** Starts the A–Z list at this letter. */
  fromLetter: z
    .string()
    .toLowerCase()
    .regex(/^[a-z]$/, 'fromLetter must be one letter from a to z')
    .optional(),
});
export type MakerListQuery = z.output<typeof makerListQuerySchema>;

const makerListEndpoint = {
  method: 'GET',
  query: makerListQuerySchema,
  response: createPageSchema(makerSchema),
} as const;
const makerDetailEndpoint = {
  method: 'GET',
  params: z.object({ name: z.string() }),
  response: makerDetailSchema,
} as const;

export const makerEndpoints = {
  listBrands: { ...makerListEndpoint, path: '/brands', summary: 'List or search the brands in the archive' },
  listDesigners: { ...makerListEndpoint, path: '/designers', summary: 'List or search the designers in the archive' },
  getBrand: { ...makerDetailEndpoint, path: '/brands/:name', summary: 'Read a brand by its key or any spelling' },
  getDesigner: { ...makerDetailEndpoint, path: '/designers/:name', summary: 'Read a designer by key or any spelling' },
} as const satisfies EndpointTable;
