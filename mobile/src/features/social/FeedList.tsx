import { endpoints, type FeedItem } from '@hemlore/contract';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { Icon } from '../../../components/ui/Icon';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { DiscoverList } from './DiscoverList';
import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';
import { MemberMenu } from './MemberMenu';
import { useSetFollowing } from './useSetFollowing';

function EmptyFeedHeader() {
  return (
    <View style={styles.emptyHeader}>
      <Surface variant="recessed" style={styles.emptyMessage}>
        <Icon name="people" size={32} colour="accent" />
        <View style={layout.fill}>
          <Typography variant="heading" role="heading">
            Your feed starts here
          </Typography>
          <Typography variant="secondary" colour="textSubtle">
            Follow people to see the pieces and outfits they share.
          </Typography>
        </View>
      </Surface>
      <SectionHeading title="People to follow" />
    </View>
  );
}

export function FeedList() {
  const api = useApi();
  const setFollowing = useSetFollowing();
  // `item` outlives `isVisible`, because menu actions run after the menu has closed.
  const [menu, setMenu] = useState<{ item: FeedItem; isVisible: boolean }>();
  const query = usePagedQuery({
    queryKey: queryKeys.feed,
    fetchPage: ({ cursor, signal }) => api.request(endpoints.listFeedItems, { query: { cursor } }, { signal }),
  });
  const renderCard = useCallback(
    (item: FeedItem) => <FeedCard item={item} onOpenMenu={() => setMenu({ item, isVisible: true })} />,
    [],
  );

  if (query.firstPage?.items.length === 0)
    return <DiscoverList header={<EmptyFeedHeader />} onRefresh={query.refresh} />;

  return (
    <>
      <PagedList
        query={query}
        header={<View />}
        renderItem={renderCard}
        getItemType={(item) => `${item.type}:${item.pieces.length}`}
        gap={spacing.md}
        skeleton={<FeedSkeleton columnCount={3} />}
        empty={<EmptyFeedHeader />}
      />
      {menu && (
        <MemberMenu
          member={menu.item.owner}
          content={menu.item.pieces.length === 1 ? { targetType: 'piece', targetId: menu.item.id } : undefined}
          leadingActions={[
            {
              label: 'Unfollow',
              icon: 'person-remove-outline',
              onPress: () => setFollowing({ member: menu.item.owner, isFollowing: false }),
            },
          ]}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyHeader: { gap: spacing.lg, paddingTop: spacing.md },
  emptyMessage: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});
