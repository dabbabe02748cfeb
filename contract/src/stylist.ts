import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  MAX_DAILY_STYLIST_REQUEST_COUNT,
  MAX_OCCASION_LENGTH,
  MAX_OUTFIT_PIECE_COUNT,
  MAX_SUGGESTED_OUTFIT_COUNT,
} from './limits.ts';
import { outfitFieldsSchema } from './outfit.ts';
import type { Piece } from './piece.ts';
import { idSchema } from './primitives.ts';
import { createRequiredTextSchema } from './text.ts';

export const OCCASION_PRESETS = [
  'Everyday',
  'Work',
  'Weekend',
  'Date night',
  'Party',
  'Wedding guest',
  'Gallery opening',
  'Job interview',
  'Beach day',
  'Travel',
  'Country walk',
  'Workout',
] as const;
export type OccasionPreset = (typeof OCCASION_PRESETS)[number];

export const MOOD_PRESETS = ['Polished', 'Relaxed', 'Bold', 'Minimal', 'Romantic', 'Cosy', 'Edgy'] as const;
export type MoodPreset = (typeof MOOD_PRESETS)[number];

export const STYLIST_SOURCES = ['closet', 'rotation'] as const;
export type StylistSource = (typeof STYLIST_SOURCES)[number];

export const MAX_EXCLUDED_OUTFIT_COUNT = MAX_DAILY_STYLIST_REQUEST_COUNT * MAX_SUGGESTED_OUTFIT_COUNT;

export const stylistBodySchema = z.object({
  occasion: createRequiredTextSchema(MAX_OCCASION_LENGTH, 'Choose an occasion or describe one.'),
  mood: outfitFieldsSchema.shape.mood.optional(),
  source: z.enum(STYLIST_SOURCES),
  anchorPieceId: idSchema.optional(),
  /** The piece ids of each outfit that must not be suggested again. */
  excludedOutfits: z.array(z.array(idSchema).max(MAX_OUTFIT_PIECE_COUNT)).max(MAX_EXCLUDED_OUTFIT_COUNT).optional(),
});
export type StylistBody = z.output<typeof stylistBodySchema>;

export const suggestedOutfitSchema = outfitFieldsSchema.pick({ name: true, pieceIds: true, rationale: true });
export type SuggestedOutfit = z.output<typeof suggestedOutfitSchema>;

/** Selects the pieces that the stylist may use. An active anchor piece joins the source even outside the rotation. */
export function selectStylistSource<SourcePiece extends Pick<Piece, 'id' | 'inRotation' | 'lifecycleStatus'>>(
  pieces: readonly SourcePiece[],
  { source, anchorPieceId }: Pick<StylistBody, 'source' | 'anchorPieceId'>,
): SourcePiece[] {
  return pieces.filter(
    (piece) =>
      piece.lifecycleStatus === 'active' && (source === 'closet' || piece.inRotation || piece.id === anchorPieceId),
  );
}

export const stylistEndpoints = {
  getStylistStatus: {
    method: 'GET',
    path: '/ai/stylist',
    summary: 'Read the caller’s remaining stylist requests and whether a chat model is configured',
    response: z.object({ remainingRequestCount: z.int(), hasChatModel: z.boolean() }),
  },
  suggestOutfits: {
    method: 'POST',
    path: '/ai/stylist',
    summary: 'Suggest outfits from the caller’s pieces; a request that yields none is not counted',
    body: stylistBodySchema,
    response: z.object({ outfits: z.array(suggestedOutfitSchema), remainingRequestCount: z.int() }),
  },
} as const satisfies EndpointTable;
