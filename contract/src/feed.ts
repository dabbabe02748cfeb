import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { memberSummarySchema } from './member.ts';
import { publicOutfitSchema } from './outfit.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { publicPieceSchema } from './piece.ts';
import { memberListItemSchema } from './profile.ts';

/** The fields of a public piece that a thumbnail link needs. */
const piecePreviewSchema = publicPieceSchema.pick({
  id: true,
  name: true,
  category: true,
  brand: true,
  thumbnailUrl: true,
  thumbhash: true,
});
export type PiecePreview = z.output<typeof piecePreviewSchema>;

const feedItemBaseSchema = z.object({
  id: z.uuid(),
  owner: memberSummarySchema,
  publishedAt: z.iso.datetime(),
  pieces: z.array(piecePreviewSchema),
});

export const feedItemSchema = z.discriminatedUnion('type', [
  /** A batch of `pieceCount` pieces. `pieces` holds the newest three, and `id` is that of the oldest. */
  feedItemBaseSchema.extend({ type: z.literal('pieces'), pieceCount: z.int() }),
  feedItemBaseSchema.extend({
    type: z.literal('outfit'),
    ...publicOutfitSchema.pick({ name: true, occasion: true, mood: true }).shape,
  }),
]);
export type FeedItem = z.output<typeof feedItemSchema>;

export const discoverItemSchema = memberListItemSchema.extend({
  publicPieceCount: z.int(),
  /** The member's newest public pieces. */
  pieces: z.array(piecePreviewSchema),
});
export type DiscoverItem = z.output<typeof discoverItemSchema>;

export const feedEndpoints = {
  listFeedItems: {
    method: 'GET',
    path: '/feed',
    summary: 'List batches of public pieces and public outfits from followed members, newest first',
    query: pageQuerySchema,
    response: createPageSchema(feedItemSchema),
  },
  listDiscoverItems: {
    method: 'GET',
    path: '/discover',
    summary: 'List other members who have a public piece, most followed first',
    query: pageQuerySchema,
    response: createPageSchema(discoverItemSchema),
  },
} as const satisfies EndpointTable;
