import type { Outfit, outfitFieldsSchema, Piece, pieceFieldsSchema } from '@hemlore/contract';
import type { z } from 'zod';
import type { LocalPhoto } from '../platform/platformServices';

export type SyncState = 'pending' | 'synced' | 'failed';

/** A piece with this device's queued changes applied. */
export interface ClosetPiece extends Omit<Piece, 'photoKey'> {
  /** `null` until the photo has been uploaded. */
  photoKey: string | null;
  syncState: SyncState;
  isContributionQueued: boolean;
}

/** An outfit with this device's queued changes applied. */
export interface ClosetOutfit extends Outfit {
  syncState: SyncState;
}

export interface PieceChanges extends Partial<Omit<z.input<typeof pieceFieldsSchema>, 'photoKey'>> {
  photo?: LocalPhoto;
  /** Also contributes the piece to the archive, unless it has an entry already. */
  shouldContribute?: boolean;
}

export type NewPiece = PieceChanges & Required<Pick<PieceChanges, 'name' | 'category' | 'photo'>> & { id?: string };

export type OutfitChanges = Partial<z.input<typeof outfitFieldsSchema>>;

export type NewOutfit = OutfitChanges & Required<Pick<OutfitChanges, 'name' | 'pieceIds'>> & { id?: string };
