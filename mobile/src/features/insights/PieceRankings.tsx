import { StyleSheet } from 'react-native';
import { PieceTile } from '../../../components/PieceTile';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useAccount } from '../../auth/useAccount';
import { formatDate } from '../../format/dates';
import { formatCount, formatPrice } from '../../format/numbers';
import { openPiece } from '../../navigation/openScreens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { openCloset } from '../closet/openCloset';
import { BarChart } from './BarChart';
import type { ClosetRankings } from './closetInsights';
import { InsightSection } from './InsightSection';

const NEVER_WORN_PREVIEW_COUNT = 10;

function PieceCarousel({ items }: { items: { piece: ClosetPiece; caption: string }[] }) {
  if (items.length === 0) return null;
  return (
    <ChipRow>
      {items.map(({ piece, caption }) => (
        <PieceTile
          key={piece.id}
          piece={piece}
          label={`${piece.name}, ${caption}`}
          caption={caption}
          style={styles.tile}
          onPress={() => openPiece(piece.id)}
        />
      ))}
    </ChipRow>
  );
}

export function PieceRankings({ rankings }: { rankings: ClosetRankings }) {
  const { mostWornPieces, neverWornPieces, lowestCostsPerWear } = rankings;
  const { currency } = useAccount();
  const hasWears = mostWornPieces.length > 0;
  const neverWornCount = neverWornPieces.length;

  return (
    <>
      <InsightSection
        title="Never worn"
        summary={
          neverWornCount > 0
            ? `${formatCount(neverWornCount, 'piece')} still to wear.`
            : 'You’ve worn everything you own.'
        }
        onShowAll={neverWornCount > 0 ? () => openCloset({ wear: ['never'] }) : undefined}
      >
        <PieceCarousel
          items={neverWornPieces
            .slice(0, NEVER_WORN_PREVIEW_COUNT)
            .map((piece) => ({ piece, caption: `Added ${formatDate(piece.createdAt)}` }))}
        />
      </InsightSection>
      <InsightSection
        title="Most worn"
        summary={hasWears ? 'The pieces you reach for.' : 'Your favourites appear here as you log wears.'}
        onShowAll={hasWears ? () => openCloset({}, 'mostWorn') : undefined}
      >
        <BarChart
          bars={mostWornPieces.map((piece) => ({
            id: piece.id,
            label: piece.name,
            value: piece.wearCount,
            valueLabel: formatCount(piece.wearCount, 'wear'),
            piece,
            onPress: () => openPiece(piece.id),
          }))}
        />
      </InsightSection>
      <InsightSection
        title="Best cost per wear"
        summary={
          lowestCostsPerWear.length > 0
            ? 'Price paid, divided by wears.'
            : 'Add a price under More details on a piece that you’ve worn.'
        }
      >
        <PieceCarousel
          items={lowestCostsPerWear.map(({ piece, costPerWear }) => ({
            piece,
            caption: `${formatPrice(costPerWear, currency)} per wear`,
          }))}
        />
      </InsightSection>
    </>
  );
}

const styles = StyleSheet.create({ tile: { width: 132 } });
