import type { Profile, ProfilePieceFilters } from '@hemlore/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createNoMatchesState, hasActiveFilters } from '../../../components/filters';
import { useGridColumnCount } from '../../../components/gridLayout';
import { GridSkeleton } from '../../../components/GridSkeleton';
import { PagedList } from '../../../components/PagedList';
import { PieceCard } from '../../../components/PieceCard';
import { QueryView } from '../../../components/ui/QueryView';
import { TabStrip } from '../../../components/ui/TabStrip';
import { CATEGORY_LABELS } from '../../format/labels';
import { openPublicPiece } from '../../navigation/openScreens';
import { queryKeys } from '../../query/queryKeys';
import { useRefetchOnFocus } from '../../query/useRefetchOnFocus';
import { useRefreshOnNotFound } from '../../query/useRefreshOnNotFound';
import { layout } from '../../styles/layout';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { EntryCard } from '../archive/EntryCard';
import { PublicOutfitCard } from '../social/PublicOutfitCard';
import { ProfileEmptyState } from './ProfileEmptyState';
import { ProfileFilterChips } from './ProfileFilterChips';
import { ProfileSummary, ProfileSummarySkeleton } from './ProfileSummary';
import { useProfile } from './useProfile';
import { useProfileContent, type ProfileItem, type ProfileTab } from './useProfileContent';

const TABS: { value: ProfileTab; label: string }[] = [
  { value: 'pieces', label: 'Closet' },
  { value: 'outfits', label: 'Outfits' },
  { value: 'entries', label: 'Archive' },
];

const isHiddenEntry = (item: ProfileItem) => 'contributor' in item && item.status === 'hidden';

function ProfileItemCard({ handle, item }: { handle: string; item: ProfileItem }) {
  const openPiece = useCallback((pieceId: string) => openPublicPiece(handle, pieceId), [handle]);
  if ('contributor' in item) return <EntryCard entry={item} />;
  if ('pieces' in item) return <PublicOutfitCard ownerHandle={handle} outfit={item} />;
  return (
    <PieceCard
      id={item.id}
      title={item.name}
      subtitle={item.brand ?? CATEGORY_LABELS[item.category]}
      photoUrl={item.thumbnailUrl}
      thumbhash={item.thumbhash}
      onPress={openPiece}
    />
  );
}

interface ProfileViewProps {
  handle: string;
  /** `preview` shows the user's own profile as a visitor receives it. */
  mode: 'owner' | 'visitor' | 'preview';
  /** Shown while the profile is loading or cannot be fetched. */
  fallbackProfile?: Profile;
  renderActions: (profile: Profile) => ReactNode;
}

export function ProfileView({ handle, mode, fallbackProfile, renderActions }: ProfileViewProps) {
  const [tab, setTab] = useState<ProfileTab>('pieces');
  const [filters, setFilters] = useState<ProfilePieceFilters>({});
  const queryClient = useQueryClient();
  const columnCount = useGridColumnCount();
  const { data = fallbackProfile, error, refetch } = useProfile(handle);
  const contentQuery = useProfileContent(handle, tab, filters);
  const renderCard = useCallback((item: ProfileItem) => <ProfileItemCard handle={handle} item={item} />, [handle]);
  const queryKey = useMemo(() => queryKeys.profile(handle), [handle]);
  useRefetchOnFocus(queryKey);
  useRefreshOnNotFound(error);

  const isFiltered = tab === 'pieces' && hasActiveFilters(filters);
  const items = mode === 'preview' ? contentQuery.items.filter((item) => !isHiddenEntry(item)) : contentQuery.items;

  return (
    <QueryView
      query={{ data, error, refetch }}
      skeleton={
        <View style={[layout.gutter, layout.stack]}>
          <View style={styles.header}>
            <ProfileSummarySkeleton />
          </View>
          <GridSkeleton />
        </View>
      }
      notFound={{
        icon: 'person-outline',
        title: 'This profile isn’t available',
        message: 'The handle may have changed, or the profile may have been removed.',
      }}
    >
      {(profile) => (
        <PagedList
          sectionKey={tab}
          variant="grid"
          columnCount={tab === 'outfits' ? columnCount - 1 : undefined}
          query={{ ...contentQuery, items }}
          onRefresh={() => queryClient.invalidateQueries({ queryKey })}
          renderItem={renderCard}
          header={
            <View style={styles.header}>
              <ProfileSummary profile={profile} />
              {renderActions(profile)}
              <TabStrip tabs={TABS} value={tab} onChange={setTab} />
              {tab === 'pieces' && (profile.publicPieceCount > 1 || isFiltered) && (
                <ProfileFilterChips handle={handle} filters={filters} onFiltersChange={setFilters} />
              )}
            </View>
          }
          empty={
            isFiltered ? (
              createNoMatchesState('Nothing in this closet fits all of these filters.', () => setFilters({}))
            ) : (
              <ProfileEmptyState tab={tab} isOwnerView={mode === 'owner'} />
            )
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.md },
});
