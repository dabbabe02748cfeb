import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { garmentFieldsSchema } from './garment.ts';
import { MAX_NOTES_LENGTH, MAX_ROTATION_SIZE, MAX_SIZE_LENGTH } from './limits.ts';
import { photoKeySchema, photoReferenceSchema } from './media.ts';
import { createDeltaSchema, deltaQuerySchema } from './paging.ts';
import { priceSchema } from './price.ts';
import { idParamsSchema, idSchema, localDateSchema, timestampSchema } from './primitives.ts';
import { createNullableTextSchema, normalizeMultilineText } from './text.ts';
import { LIFECYCLE_STATUSES, SEASONS, VISIBILITIES } from './vocabulary.ts';

/** The fields of a piece that its owner edits. Conflicts resolve per field. */
export const pieceFieldsSchema = garmentFieldsSchema.extend({
  photoKey: photoKeySchema,
  season: z
    .array(z.enum(SEASONS, 'Choose a season from the list.'))
    .overwrite((seasons) => SEASONS.filter((season) => seasons.includes(season))),
  size: createNullableTextSchema(MAX_SIZE_LENGTH),
  visibility: z.enum(VISIBILITIES),
  inRotation: z.boolean(),
  notes: createNullableTextSchema(MAX_NOTES_LENGTH, normalizeMultilineText),
  purchasePrice: priceSchema,
  lifecycleStatus: z.enum(LIFECYCLE_STATUSES),
});
export type PieceFields = z.output<typeof pieceFieldsSchema>;

/** A piece as its owner receives it. */
export const pieceSchema = pieceFieldsSchema.extend({
  ...photoReferenceSchema.shape,
  id: z.uuid(),
  ownerId: z.uuid(),
  purchasePrice: z.number().nullable(),
  rotationOrder: z.int().nullable(),
  wearCount: z.int(),
  lastWornAt: z.iso.date().nullable(),
  /** Local dates in ascending order. */
  wearDates: z.array(z.iso.date()),
  archiveEntryId: z.uuid().nullable(),
  /** True while a moderator hides the piece from other members. */
  isHidden: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Piece = z.output<typeof pieceSchema>;

/** A piece as other members receive it. */
export const publicPieceSchema = garmentFieldsSchema.extend({
  ...photoReferenceSchema.shape,
  ...pieceSchema.pick({ id: true, ownerId: true, season: true, isHidden: true, createdAt: true }).shape,
});
export type PublicPiece = z.output<typeof publicPieceSchema>;

/** An omitted `visibility` takes the owner's default. */
const createPieceBodySchema = pieceFieldsSchema.partial().extend({
  ...pieceFieldsSchema.pick({ name: true, category: true, photoKey: true }).shape,
  id: idSchema,
  updatedAt: timestampSchema,
});
export type CreatePieceBody = z.output<typeof createPieceBodySchema>;

const updatePieceBodySchema = pieceFieldsSchema
  .partial()
  .extend({ updatedAt: timestampSchema, mutationId: idSchema.optional() });
export type UpdatePieceBody = z.output<typeof updatePieceBodySchema>;

const reorderRotationBodySchema = z.object({
  pieceIds: z.array(idSchema).max(MAX_ROTATION_SIZE),
  updatedAt: timestampSchema,
  mutationId: idSchema.optional(),
});
export type ReorderRotationBody = z.output<typeof reorderRotationBodySchema>;

const wearParamsSchema = idParamsSchema.extend({ date: localDateSchema });

export const pieceEndpoints = {
  listPieceChanges: {
    method: 'GET',
    path: '/pieces',
    summary: 'List the caller’s pieces that changed after `cursor`',
    query: deltaQuerySchema,
    response: createDeltaSchema(pieceSchema),
  },
  createPiece: {
    method: 'POST',
    path: '/pieces',
    summary: 'Create a piece; a repeated `id` returns the existing piece',
    body: createPieceBodySchema,
    response: pieceSchema,
    successStatus: 201,
  },
  getPiece: {
    method: 'GET',
    path: '/pieces/:id',
    summary: 'Read a piece; only its owner receives the private fields',
    params: idParamsSchema,
    response: z.union([pieceSchema, publicPieceSchema]),
  },
  updatePiece: {
    method: 'PATCH',
    path: '/pieces/:id',
    summary: 'Change fields of a piece; the latest `updatedAt` wins per field',
    params: idParamsSchema,
    body: updatePieceBodySchema,
    response: pieceSchema,
  },
  deletePiece: { method: 'DELETE', path: '/pieces/:id', summary: 'Delete a piece', params: idParamsSchema },
  addWear: {
    method: 'PUT',
    path: '/pieces/:id/wears/:date',
    summary: 'Record a wear on a local date',
    params: wearParamsSchema,
    response: pieceSchema,
  },
  removeWear: {
    method: 'DELETE',
    path: '/pieces/:id/wears/:date',
    summary: 'Remove the wear on a local date',
    params: wearParamsSchema,
    response: pieceSchema,
  },
  reorderRotation: {
    method: 'PUT',
    path: '/rotation',
    summary: 'Set the order of the rotation without changing its membership',
    body: reorderRotationBodySchema,
  },
} as const satisfies EndpointTable;
