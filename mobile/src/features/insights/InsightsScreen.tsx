import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { Deferred } from '../../../components/ui/Deferred';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StatRow } from '../../../components/ui/StatRow';
import { StatusView } from '../../../components/ui/StatusView';
import { useAccount } from '../../auth/useAccount';
import { formatShortPrice } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { usePieces } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';
import { CategoryChart } from './CategoryChart';
import { computeInsights, computeRankings, type ClosetInsights } from './closetInsights';
import { PaletteChart } from './PaletteChart';
import { PieceRankings } from './PieceRankings';
import { WearChart } from './WearChart';

function RankingCharts() {
  const { pieces } = usePieces();
  const today = useToday();
  const rankings = computeRankings(pieces, today);
  return (
    <>
      <CategoryChart rankings={rankings} />
      <PieceRankings rankings={rankings} />
    </>
  );
}

function InsightCharts({ insights }: { insights: ClosetInsights }) {
  const { currency } = useAccount();
  const { pieceCount, wearCount, totalPrice } = insights;
  return (
    <>
      <StatRow
        stats={[
          { label: pieceCount === 1 ? 'Piece' : 'Pieces', value: pieceCount },
          { label: wearCount === 1 ? 'Wear' : 'Wears', value: wearCount },
          ...(totalPrice === null ? [] : [{ label: 'Spent', value: formatShortPrice(totalPrice, currency) }]),
        ]}
      />
      <PaletteChart insights={insights} />
      <WearChart insights={insights} />
      <Deferred>
        <RankingCharts />
      </Deferred>
    </>
  );
}

export function InsightsScreen() {
  const { pieces, refresh } = usePieces();
  const today = useToday();
  const insights = useMemo(() => computeInsights(pieces, today), [pieces, today]);
  const skeleton = (
    <View style={layout.stack}>
      <Skeleton height={60} />
      <Skeleton height={320} />
      <Skeleton height={180} />
    </View>
  );

  return (
    <ScrollScreen
      title="Insights"
      subtitle={insights.pieceCount < pieces.length ? 'Retired pieces aren’t counted' : undefined}
      onRefresh={refresh}
    >
      <ClosetLoadState skeleton={skeleton}>
        {insights.pieceCount > 0 ? (
          <InsightCharts insights={insights} />
        ) : (
          <StatusView
            icon="stats-chart-outline"
            title="Nothing to chart yet"
            message="Add a few pieces to see your colours, your favourites and what you never wear."
            action={{ label: 'Add pieces', icon: 'add', onPress: () => router.push('/pieces/bulk-add') }}
          />
        )}
      </ClosetLoadState>
    </ScrollScreen>
  );
}
