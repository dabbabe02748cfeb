import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  MAX_MOOD_LENGTH,
  MAX_OCCASION_LENGTH,
  MAX_OUTFIT_NAME_LENGTH,
  MAX_OUTFIT_PIECE_COUNT,
  MAX_RATIONALE_LENGTH,
  MIN_OUTFIT_PIECE_COUNT,
} from './limits.ts';
import { createDeltaSchema, deltaQuerySchema } from './paging.ts';
import { publicPieceSchema } from './piece.ts';
import { idParamsSchema, idSchema, timestampSchema } from './primitives.ts';
import { createNullableTextSchema, createRequiredTextSchema, createTextSchema } from './text.ts';
import { VISIBILITIES } from './vocabulary.ts';

const PIECE_COUNT_MESSAGE = `Choose ${MIN_OUTFIT_PIECE_COUNT}–${MAX_OUTFIT_PIECE_COUNT} pieces.`;

/** The fields of an outfit that its owner edits. Conflicts resolve per field. */
export const outfitFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_OUTFIT_NAME_LENGTH, 'Enter a name.'),
  pieceIds: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .min(MIN_OUTFIT_PIECE_COUNT, PIECE_COUNT_MESSAGE)
    .max(MAX_OUTFIT_PIECE_COUNT, PIECE_COUNT_MESSAGE),
  occasion: createTextSchema(MAX_OCCASION_LENGTH),
  mood: createNullableTextSchema(MAX_MOOD_LENGTH),
  rationale: createTextSchema(MAX_RATIONALE_LENGTH),
  visibility: z.enum(VISIBILITIES),
});
export type OutfitFields = z.output<typeof outfitFieldsSchema>;

/** An outfit as its owner receives it. Deleting pieces can leave `pieceIds` below the minimum count. */
export const outfitSchema = outfitFieldsSchema.extend({
  id: z.uuid(),
  ownerId: z.uuid(),
  pieceIds: z.array(z.uuid()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Outfit = z.output<typeof outfitSchema>;

/** An outfit as other members receive it. `rationale` is omitted because it can quote wear data. */
export const publicOutfitSchema = outfitSchema
  .omit({ rationale: true, visibility: true, updatedAt: true })
  .extend({ pieces: z.array(publicPieceSchema) });
export type PublicOutfit = z.output<typeof publicOutfitSchema>;

const createOutfitBodySchema = outfitFieldsSchema.partial().extend({
  ...outfitFieldsSchema.pick({ name: true, pieceIds: true }).shape,
  id: idSchema,
  updatedAt: timestampSchema,
});
export type CreateOutfitBody = z.output<typeof createOutfitBodySchema>;

const updateOutfitBodySchema = outfitFieldsSchema
  .partial()
  .extend({ updatedAt: timestampSchema, mutationId: idSchema.optional() });

export const outfitEndpoints = {
  listOutfitChanges: {
    method: 'GET',
    path: '/outfits',
    summary: 'List the caller’s outfits that changed after `cursor`',
    query: deltaQuerySchema,
    response: createDeltaSchema(outfitSchema),
  },
  createOutfit: {
    method: 'POST',
    path: '/outfits',
    summary: 'Create an outfit; a repeated `id` returns the existing outfit',
    body: createOutfitBodySchema,
    response: outfitSchema,
    successStatus: 201,
  },
  getOutfit: {
    method: 'GET',
    path: '/outfits/:id',
    summary: 'Read an outfit',
    params: idParamsSchema,
    response: z.union([outfitSchema, publicOutfitSchema]),
  },
  updateOutfit: {
    method: 'PATCH',
    path: '/outfits/:id',
    summary: 'Change fields of an outfit; the latest `updatedAt` wins per field',
    params: idParamsSchema,
    body: updateOutfitBodySchema,
    response: outfitSchema,
  },
  deleteOutfit: { method: 'DELETE', path: '/outfits/:id', summary: 'Delete an outfit', params: idParamsSchema },
} as const satisfies EndpointTable;
