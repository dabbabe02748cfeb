import { StatRow } from '../../../components/ui/StatRow';
import { useAccount } from '../../auth/useAccount';
import { formatShortPrice } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useToday } from '../../time/useClock';
import { getCostPerWear, listWearStats } from '../closet/wears';

export function WearStats({ piece }: { piece: ClosetPiece }) {
  const today = useToday();
  const { currency } = useAccount();
  const costPerWear = getCostPerWear(piece);
  return (
    <StatRow
      stats={[
        ...listWearStats(piece, today),
        { label: 'Per wear', value: costPerWear === null ? '–' : formatShortPrice(costPerWear, currency) },
      ]}
    />
  );
}
