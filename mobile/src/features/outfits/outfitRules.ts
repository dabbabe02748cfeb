import { MIN_OUTFIT_PIECE_COUNT, summarizeWears } from '@hemlore/contract';
import type { ClosetOutfit, ClosetPiece, OutfitChanges } from '../../sync/closetTypes';
import { VISIBILITY_RESTRICTIONS } from '../closet/visibilityRestrictions';

export function isOutfitComplete(pieces: readonly ClosetPiece[]): boolean {
  return pieces.length >= MIN_OUTFIT_PIECE_COUNT;
}

/** An outfit counts as worn on each date on which all of its pieces were worn. */
export function summarizeOutfitWears(pieces: readonly ClosetPiece[]) {
  const dates = isOutfitComplete(pieces) ? (pieces[0]?.wearDates ?? []) : [];
  return summarizeWears(dates.filter((date) => pieces.every(({ wearDates }) => wearDates.includes(date))));
}

/** Returns the first reason that other members cannot see a public outfit of `pieces`, with the pieces that cause it. */
export function findVisibilityRestriction(pieces: readonly ClosetPiece[]) {
  const restrictions = VISIBILITY_RESTRICTIONS.map(({ reason, appliesTo }) => ({
    reason,
    pieces: pieces.filter(appliesTo),
  }));
  return restrictions.find((restriction) => restriction.pieces.length > 0);
}

export function replacePieceId(pieceIds: readonly string[], outgoingId: string, replacementId: string): string[] {
  return pieceIds.map((id) => (id === outgoingId ? replacementId : id));
}

/** The stylist's rationale describes the original pieces, so removing one of them clears it. */
export function clearStaleRationale(outfit: ClosetOutfit, changes: OutfitChanges): OutfitChanges {
  const { pieceIds = outfit.pieceIds } = changes;
  const isStale = outfit.rationale !== '' && outfit.pieceIds.some((id) => !pieceIds.includes(id));
  return isStale ? { ...changes, rationale: '' } : changes;
}

/** Lists the pieces that are neither retired nor in `pieceIds`, starting with the category of `outgoingPiece`. */
export function listReplacementPieces(
  closetPieces: readonly ClosetPiece[],
  pieceIds: readonly string[],
  outgoingPiece: ClosetPiece,
): ClosetPiece[] {
  const candidates = closetPieces.filter(
    ({ id, lifecycleStatus }) => lifecycleStatus !== 'retired' && !pieceIds.includes(id),
  );
  return [...new Set([...candidates.filter(({ category }) => category === outgoingPiece.category), ...candidates])];
}

export function createDefaultOutfitName(outfits: readonly Pick<ClosetOutfit, 'name'>[]): string {
  const names = new Set(outfits.map(({ name }) => name));
  let ordinal = outfits.length + 1;
  while (names.has(`Outfit ${ordinal}`)) ordinal += 1;
  return `Outfit ${ordinal}`;
}
