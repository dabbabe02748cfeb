import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ClosetPiece } from '../../sync/closetTypes';
import { getLocalDate } from '../../sync/localDate';

/** Both dates are local `YYYY-MM-DD` text, which sorts chronologically. */
export function subtractDays(date: string, dayCount: number): string {
  return getLocalDate(subDays(parseISO(date), dayCount));
}

/** Returns `null` without a price or before the first wear. */
export function getCostPerWear(piece: Pick<ClosetPiece, 'purchasePrice' | 'wearCount'>): number | null {
  return piece.purchasePrice === null || piece.wearCount === 0 ? null : piece.purchasePrice / piece.wearCount;
}
