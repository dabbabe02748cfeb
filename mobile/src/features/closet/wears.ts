import type { ClosetPiece } from '../../sync/closetTypes';

/** Returns `null` without a price or before the first wear. */
export function getCostPerWear(piece: Pick<ClosetPiece, 'purchasePrice' | 'wearCount'>): number | null {
  return piece.purchasePrice === null || piece.wearCount === 0 ? null : piece.purchasePrice / piece.wearCount;
}
