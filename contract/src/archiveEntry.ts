import { z } from 'zod';
import { garmentFieldsSchema } from './garment.ts';
import { MAX_BRAND_LENGTH } from './limits.ts';
import { photoKeySchema, photoReferenceSchema } from './media.ts';
import { memberSummarySchema } from './member.ts';
import { idSchema } from './primitives.ts';
import { createRequiredTextSchema } from './text.ts';

export const archiveEntryFieldsSchema = garmentFieldsSchema.extend({
  brand: createRequiredTextSchema(MAX_BRAND_LENGTH, 'The archive needs a brand.'),
});
export type ArchiveEntryFields = z.output<typeof archiveEntryFieldsSchema>;

export const archiveEntrySchema = archiveEntryFieldsSchema.extend({
  ...photoReferenceSchema.shape,
  id: z.uuid(),
  /** The entry's position in the order of contribution, shown as its catalogue number. */
  sequenceNumber: z.int(),
  /** Both contributor fields are `null` after the contributor deletes their account. */
  contributorId: z.uuid().nullable(),
  contributor: memberSummarySchema.nullable(),
  /** `null` for every caller except the contributor. */
  sourcePieceId: z.uuid().nullable(),
  /** The year parsed from `yearOrSeason`. */
  year: z.int().nullable(),
  status: z.enum(['live', 'hidden']),
  /** The server stores embeddings by photo, so this equals the entry's photo key. */
  embeddingId: z.uuid(),
  saveCount: z.int(),
  /** True when the entry is on the caller's wishlist. */
  isSaved: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type ArchiveEntry = z.output<typeof archiveEntrySchema>;

export const createArchiveEntryBodySchema = archiveEntryFieldsSchema.partial().extend({
  ...archiveEntryFieldsSchema.pick({ name: true, category: true, brand: true }).shape,
  id: idSchema,
  photoKey: photoKeySchema,
  sourcePieceId: idSchema.optional(),
});
export type CreateArchiveEntryBody = z.output<typeof createArchiveEntryBodySchema>;

export const updateArchiveEntryBodySchema = archiveEntryFieldsSchema.extend({ photoKey: photoKeySchema }).partial();
export type UpdateArchiveEntryBody = z.output<typeof updateArchiveEntryBodySchema>;
