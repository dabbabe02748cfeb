import { archiveEntryFieldsSchema, pieceFieldsSchema, type Visibility } from '@hemlore/contract';
import { z } from 'zod';
import type { ClosetPiece } from '../../sync/closetTypes';
import { createGarmentFormValues, garmentFormSchema } from './garmentFormValues';

export const pieceFormSchema = pieceFieldsSchema
  .omit({ photoKey: true })
  .extend({ photo: garmentFormSchema.shape.photo, shouldContribute: z.boolean() });

export const contributedPieceFormSchema = pieceFormSchema.extend({
  brand: pieceFormSchema.shape.brand.transform((brand) => brand ?? '').pipe(archiveEntryFieldsSchema.shape.brand),
});

export type PieceFormValues = z.input<typeof pieceFormSchema>;
export type PieceFormOutput = z.output<typeof pieceFormSchema>;

/** The initial values for editing `piece`, or those of an empty form. */
export function createPieceFormValues(piece: ClosetPiece | undefined, defaultVisibility: Visibility) {
  return {
    ...createGarmentFormValues(piece),
    season: piece?.season ?? [],
    size: piece?.size ?? '',
    visibility: piece?.visibility ?? defaultVisibility,
    inRotation: piece?.inRotation ?? false,
    notes: piece?.notes ?? '',
    purchasePrice: piece?.purchasePrice?.toFixed(2) ?? '',
    lifecycleStatus: piece?.lifecycleStatus ?? 'active',
    shouldContribute: false,
  };
}
