import { z } from 'zod';
import { archiveEntrySchema } from './archiveEntry.ts';
import type { EndpointTable } from './endpoint.ts';
import { photoKeySchema } from './media.ts';
import { pieceFieldsSchema } from './piece.ts';
import { idSchema } from './primitives.ts';

/** A field without a suggestion is `null` or empty. */
export const pieceSuggestionSchema = pieceFieldsSchema
  .pick({ colours: true, tags: true, season: true, brand: true })
  .extend({ name: pieceFieldsSchema.shape.name.nullable(), category: pieceFieldsSchema.shape.category.nullable() });
export type PieceSuggestion = z.output<typeof pieceSuggestionSchema>;

const matchBodySchema = z.xor(
  [z.object({ pieceId: idSchema }), z.object({ photoKey: photoKeySchema })],
  'the body must contain exactly one of pieceId and photoKey',
);
export type MatchBody = z.output<typeof matchBodySchema>;

const imageMatchSchema = z.object({
  entry: archiveEntrySchema,
  /** Between `MIN_SIMILARITY_SCORE` and 1. */
  similarityScore: z.number(),
  /** The number of the caller's pieces that the stylist would pair with the entry. */
  compatiblePieceCount: z.int(),
});
export type ImageMatch = z.output<typeof imageMatchSchema>;

const aiStatusSchema = z.object({
  state: z.enum(['ready', 'loading', 'unavailable']),
  /** In [0, 1]; present in the `loading` state. */
  progress: z.number().optional(),
  /** The number of the caller's piece and archive entry photos that the current model has not analysed. */
  pendingPhotoCount: z.int(),
});

export const visionEndpoints = {
  getAiStatus: {
    method: 'GET',
    path: '/ai/status',
    summary: 'Read the state of the vision model',
    response: aiStatusSchema,
  },
  suggestPieceDetails: {
    method: 'POST',
    path: '/ai/autofill',
    summary: 'Suggest piece details for one of the caller’s photos',
    body: z.object({ photoKey: photoKeySchema }),
    response: pieceSuggestionSchema,
  },
  findImageMatches: {
    method: 'POST',
    path: '/ai/match',
    summary: 'List the archive entries most similar to a piece or photo, excluding those that the caller owns',
    body: matchBodySchema,
    response: z.object({ items: z.array(imageMatchSchema) }),
  },
} as const satisfies EndpointTable;
