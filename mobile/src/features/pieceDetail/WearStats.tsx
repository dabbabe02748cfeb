import { StatRow } from '../../../components/ui/StatRow';
import { useAccount } from '../../auth/useAccount';
import { formatRelativeDay } from '../../format/dates';
import { capitalizeText } from '../../format/labels';
import { formatShortPrice } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';
import { getCostPerWear } from '../closet/wears';

export function WearStats({ piece }: { piece: ClosetPiece }) {
  const { currency } = useAccount();
  const costPerWear = getCostPerWear(piece);
  const lastWorn = piece.lastWornAt ? formatRelativeDay(piece.lastWornAt) : 'never';
  return (
    <StatRow
      stats={[
        { label: piece.wearCount === 1 ? 'Wear' : 'Wears', value: piece.wearCount },
        { label: 'Last worn', value: capitalizeText(lastWorn) },
        { label: 'Per wear', value: costPerWear === null ? '–' : formatShortPrice(costPerWear, currency) },
      ]}
    />
  );
}
