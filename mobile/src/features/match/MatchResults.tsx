import type { ImageMatch } from '@hemlore/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GridSkeleton } from '../../../components/GridSkeleton';
import { RecyclingList } from '../../../components/RecyclingList';
import { OfflineNotice } from '../../../components/ui/OfflineStatus';
import { QueryStatus } from '../../../components/ui/QueryStatus';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { StatusView } from '../../../components/ui/StatusView';
import { hasErrorCode } from '../../api/apiError';
import { formatCount, formatNumber } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { useIsOnline } from '../../sync/useIsOnline';
import { EntryCard } from '../archive/EntryCard';
import { MatchFailure } from './MatchFailure';
import { useImageMatches, type MatchSource } from './useImageMatches';

const getMatchKey = ({ entry }: ImageMatch) => entry.id;

function renderMatchCard({ entry, similarityScore, compatiblePieceCount }: ImageMatch) {
  const pieceCount = compatiblePieceCount > 0 ? formatNumber(compatiblePieceCount) : 'none';
  return (
    <EntryCard
      entry={entry}
      badgeLabel={`${Math.round(similarityScore * 100)}% match`}
      footnote={`Goes with ${pieceCount} of yours`}
    />
  );
}

function EmptyResults({ source, query }: { source: MatchSource; query: ReturnType<typeof useImageMatches> }) {
  const isOnline = useIsOnline();
  const retryMatch = () => query.refetch();
  if (query.data) {
    return (
      <StatusView
        icon="scan-outline"
        title="One of a kind"
        message="No close matches yet — the archive grows every day."
        action={{ label: 'Browse the archive', onPress: () => router.dismissTo('/archive') }}
      />
    );
  }
  if (isOnline && 'piece' in source && source.piece.photoKey === null) {
    return (
      <StatusView
        icon="cloud-upload-outline"
        title="Waiting for the photo"
        message="Matches appear here once this piece has synced."
      />
    );
  }
  if (isOnline && hasErrorCode(query.error, 'ai_unavailable')) return <MatchFailure onRetry={retryMatch} />;
  return <QueryStatus error={query.error} onRetry={retryMatch} skeleton={<GridSkeleton />} />;
}

export function MatchResults({ source, header }: { source: MatchSource; header: ReactNode }) {
  const query = useImageMatches(source);
  const isOnline = useIsOnline();
  const matches = query.data?.items ?? [];
  return (
    <RecyclingList
      variant="grid"
      items={matches}
      keyExtractor={getMatchKey}
      renderItem={renderMatchCard}
      header={
        <View style={layout.stack}>
          {header}
          {!isOnline && query.data && <OfflineNotice />}
          {matches.length > 0 && (
            <SectionHeading title={`${formatCount(matches.length, 'match', 'matches')} in the archive`} />
          )}
        </View>
      }
      empty={<EmptyResults source={source} query={query} />}
      onRefresh={query.isEnabled ? () => query.refetch() : undefined}
    />
  );
}
