import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { tagSchema } from './garment.ts';
import { handleSchema, memberSummarySchema } from './member.ts';
import { publicOutfitSchema } from './outfit.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { publicPieceSchema } from './piece.ts';
import { createQueryListSchema } from './primitives.ts';
import { CATEGORIES, COLOURS, SEASONS } from './vocabulary.ts';

/** A member in a list that offers a Follow button. */
export const memberListItemSchema = memberSummarySchema.extend({
  followerCount: z.int(),
  /** True when the caller follows this member. */
  isFollowing: z.boolean(),
});
export type MemberListItem = z.output<typeof memberListItemSchema>;

export const profileSchema = memberListItemSchema.extend({
  bio: z.string(),
  followingCount: z.int(),
  publicPieceCount: z.int(),
  /** True when this member follows the caller. */
  isFollower: z.boolean(),
  /** Only the member and moderators receive a hidden profile. */
  isHidden: z.boolean(),
});
export type Profile = z.output<typeof profileSchema>;

/** Values combine with OR inside a field and with AND across fields. */
const profilePieceFiltersSchema = z
  .object({
    category: createQueryListSchema(z.enum(CATEGORIES)),
    colour: createQueryListSchema(z.enum(COLOURS)),
    season: createQueryListSchema(z.enum(SEASONS)),
    tag: createQueryListSchema(tagSchema),
  })
  .partial();
export type ProfilePieceFilters = z.output<typeof profilePieceFiltersSchema>;

const profileFacetSchema = z.object({
  field: profilePieceFiltersSchema.keyof(),
  value: z.string(),
  pieceCount: z.int(),
});
export type ProfileFacet = z.output<typeof profileFacetSchema>;

export const profileParamsSchema = z.object({ handle: handleSchema });

export const profileEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/profiles/:handle',
    summary: 'Read a member’s profile',
    params: profileParamsSchema,
    response: profileSchema,
  },
  listProfilePieces: {
    method: 'GET',
    path: '/profiles/:handle/pieces',
    summary: 'List a member’s public pieces, newest first',
    params: profileParamsSchema,
    query: pageQuerySchema.extend(profilePieceFiltersSchema.shape),
    response: createPageSchema(publicPieceSchema),
  },
  listProfileFacets: {
    method: 'GET',
    path: '/profiles/:handle/facets',
    summary: 'Count a member’s public pieces by category, colour, season and tag',
    params: profileParamsSchema,
    response: z.object({ items: z.array(profileFacetSchema) }),
  },
  listProfileOutfits: {
    method: 'GET',
    path: '/profiles/:handle/outfits',
    summary: 'List a member’s public outfits, newest first',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(publicOutfitSchema),
  },
  listFollowers: {
    method: 'GET',
    path: '/profiles/:handle/followers',
    summary: 'List the members who follow a member, newest first',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberListItemSchema),
  },
  listFollowing: {
    method: 'GET',
    path: '/profiles/:handle/following',
    summary: 'List the members whom a member follows, newest first',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberListItemSchema),
  },
} as const satisfies EndpointTable;
