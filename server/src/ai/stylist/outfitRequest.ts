import type { Piece, Season, SuggestedOutfit } from '@hemlore/contract';
import type { PhotoDescription } from '../visionProvider.ts';

/** The facts about a garment that styling depends on. */
export interface Garment extends Pick<Piece, 'name' | 'category' | 'colours' | 'tags'> {
  season?: Season[];
  /** `null` until the vision model has analysed the photo. */
  description: PhotoDescription | null;
}

export interface SourcePiece extends Garment, Pick<Piece, 'id' | 'inRotation' | 'lifecycleStatus'> {
  /** `null` when no wear is recorded. */
  daysSinceWorn: number | null;
}

export interface OutfitRequest {
  pieces: SourcePiece[];
  occasion: string;
  mood: string | null;
  /** The current season in the caller's time zone. */
  season: Season;
  anchorPieceId: string | undefined;
  excludedOutfits: string[][];
  /** True when the caller has agreed to send closet data to the operator's chat model. */
  hasAiConsent: boolean;
  signal: AbortSignal;
}

export interface OutfitProvider {
  /** The result is untrusted: the stylist service enforces the outfit rules on it. */
  generateOutfits(request: OutfitRequest): Promise<SuggestedOutfit[]>;
}
