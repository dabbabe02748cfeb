import { formatRelativeDay } from '../../format/dates';
import { capitalizeText } from '../../format/labels';
import type { ClosetPiece } from '../../sync/closetTypes';

/** Returns `null` without a price or before the first wear. */
export function getCostPerWear(piece: Pick<ClosetPiece, 'purchasePrice' | 'wearCount'>): number | null {
  return piece.purchasePrice === null || piece.wearCount === 0 ? null : piece.purchasePrice / piece.wearCount;
}

export function listWearStats({ wearCount, lastWornAt }: Pick<ClosetPiece, 'wearCount' | 'lastWornAt'>, today: string) {
  return [
    { label: wearCount === 1 ? 'Wear' : 'Wears', value: wearCount },
    { label: 'Last worn', value: lastWornAt ? capitalizeText(formatRelativeDay(lastWornAt, today)) : 'Never' },
  ];
}
