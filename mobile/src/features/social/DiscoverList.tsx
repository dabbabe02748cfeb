import { DISCOVER_PREVIEW_COUNT, endpoints, type DiscoverItem } from '@hemlore/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { useApi } from '../../api/useApi';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { spacing } from '../../styles/tokens';
import { FeedSkeleton } from './FeedSkeleton';
import { MemberRow } from './MemberRow';
import { PiecePreviewRow } from './PiecePreviewRow';

function renderDiscoverCard(member: DiscoverItem) {
  const subtitle = joinDetails(`@${member.handle}`, formatCount(member.followerCount, 'follower'));
  return (
    <View role="article">
      <MemberRow member={member} subtitle={subtitle} />
      <PiecePreviewRow
        ownerHandle={member.handle}
        pieces={member.pieces}
        totalCount={member.publicPieceCount}
        columnCount={DISCOVER_PREVIEW_COUNT}
      />
    </View>
  );
}

interface DiscoverListProps {
  /** The empty default adds one row gap above the first card. */
  header?: ReactElement;
  /** Runs on pull to refresh, in addition to refetching the list. */
  onRefresh?: () => Promise<unknown>;
}

export function DiscoverList({ header, onRefresh }: DiscoverListProps) {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: queryKeys.discover,
    fetchPage: ({ cursor, signal }) => api.request(endpoints.listDiscoverItems, { query: { cursor } }, { signal }),
  });

  return (
    <PagedList
      query={query}
      onRefresh={() => Promise.all([query.refresh(), onRefresh?.()])}
      header={header ?? <View />}
      renderItem={renderDiscoverCard}
      gap={spacing.md}
      skeleton={<FeedSkeleton columnCount={DISCOVER_PREVIEW_COUNT} />}
      empty={{
        icon: 'compass-outline',
        title: 'No closets to discover yet',
        message: 'Members appear here once they make a piece public.',
        action: { label: 'Open my closet', onPress: () => router.navigate('/') },
      }}
    />
  );
}
