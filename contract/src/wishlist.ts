import { z } from 'zod';
import { archiveEntrySchema } from './archiveEntry.ts';
import type { EndpointTable } from './endpoint.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { idSchema } from './primitives.ts';

const wishlistItemSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  archiveEntryId: z.uuid(),
  createdAt: z.iso.datetime(),
  entry: archiveEntrySchema,
});

const wishlistParamsSchema = z.object({ archiveEntryId: idSchema });

export const wishlistEndpoints = {
  listWishlistItems: {
    method: 'GET',
    path: '/wishlist',
    summary: 'List the caller’s saved entries, most recently saved first',
    query: pageQuerySchema,
    response: createPageSchema(wishlistItemSchema),
  },
  addWishlistItem: {
    method: 'PUT',
    path: '/wishlist/:archiveEntryId',
    summary: 'Save an entry; a repeated request changes nothing',
    params: wishlistParamsSchema,
  },
  removeWishlistItem: {
    method: 'DELETE',
    path: '/wishlist/:archiveEntryId',
    summary: 'Remove a saved entry; a repeated request changes nothing',
    params: wishlistParamsSchema,
  },
} as const satisfies EndpointTable;
