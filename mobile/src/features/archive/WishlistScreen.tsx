import { endpoints } from '@hemlore/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { renderEntryCard } from './EntryCard';

export function WishlistScreen() {
  const api = useApi();
  const wishlist = usePagedQuery({
    queryKey: queryKeys.wishlist,
    fetchPage: ({ cursor, signal }) => api.request(endpoints.listWishlistItems, { query: { cursor } }, { signal }),
  });
  const items = useMemo(
    () => wishlist.items.map(({ entry }) => entry).filter(({ isSaved }) => isSaved),
    [wishlist.items],
  );

  return (
    <Screen>
      <ScreenHeader title="Wishlist" subtitle="Only you can see it" isWide />
      <PagedList
        variant="grid"
        query={{ ...wishlist, items }}
        renderItem={renderEntryCard}
        empty={{
          icon: 'heart-outline',
          title: 'Nothing saved yet',
          message: 'Tap the heart on any archive piece to keep it here as inspiration.',
          action: { label: 'Browse the archive', onPress: () => router.dismissTo('/archive') },
        }}
      />
    </Screen>
  );
}
