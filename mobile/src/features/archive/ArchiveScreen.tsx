import type { ArchiveEntry, ArchiveFilters, Maker } from '@hemlore/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { IconButton } from '../../../components/ui/IconButton';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchFieldButton } from '../../../components/ui/SearchField';
import type { StatusViewProps } from '../../../components/ui/StatusView';
import { TabStrip } from '../../../components/ui/TabStrip';
import { formatCount } from '../../format/numbers';
import { queryKeys } from '../../query/queryKeys';
import { useRefetchOnFocus } from '../../query/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { SEARCH_SCOPE_DETAILS } from '../search/searchScopes';
import { ArchiveFilterChips, getFilteredEmptyState } from './ArchiveFilterChips';
import { useArchiveEntries, useArchiveFacets } from './archiveQueries';
import { EntryCard } from './EntryCard';
import { LetterChips } from './LetterChips';
import { MakerIndexRow } from './MakerIndexRow';
import type { GroupedItem } from './markGroupStarts';
import { useMakerIndex } from './useMakerIndex';

const SECTIONS = [
  { value: 'latest', label: 'Latest' },
  { value: 'brand', label: 'Brands' },
  { value: 'designer', label: 'Designers' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];
type ArchiveRow = ArchiveEntry | GroupedItem<Maker>;

const renderRow = (row: ArchiveRow) => ('id' in row ? <EntryCard entry={row} /> : <MakerIndexRow {...row} />);
const getRowKey = (row: ArchiveRow) => ('id' in row ? row.id : row.item.key);
const getRowType = (row: ArchiveRow) => ('id' in row ? 'entry' : 'maker');

/** All sections share one list, so its header stays mounted and the chosen tab keeps the focus. */
export function ArchiveScreen() {
  const [section, setSection] = useState<Section>('latest');
  const [filters, setFilters] = useState<ArchiveFilters>({});
  const [fromLetter, setFromLetter] = useState<string>();
  const queryClient = useQueryClient();
  const isLatest = section === 'latest';
  const entries = useArchiveEntries(filters);
  // Beside the latest entries, this loads the brand index in advance.
  const makerIndex = useMakerIndex(isLatest ? 'brand' : section, fromLetter);
  const query = isLatest ? entries : makerIndex.query;
  const { data: facets, refetch: refetchFacets } = useArchiveFacets();
  useRefetchOnFocus(queryKeys.archive);
  const filterProps = { filters, onFiltersChange: setFilters };
  const contributeAction = {
    label: 'Contribute a piece',
    icon: 'add',
    onPress: () => router.push('/entries/new'),
  } as const;

  const emptyState: StatusViewProps = {
    icon: 'library-outline',
    title: section === 'designer' ? 'No designers yet' : 'The archive starts with you',
    message:
      section === 'designer'
        ? 'Credit the designer of a piece and they get a page here.'
        : 'Add a piece worth remembering, and everyone can find it by brand and designer.',
    action: contributeAction,
  };
  const letterEmptyState: StatusViewProps = {
    icon: 'text-outline',
    title: `Nothing from ${fromLetter} onwards`,
    action: { label: 'Show all', onPress: () => setFromLetter(undefined) },
  };
  const indexEmptyState = fromLetter ? letterEmptyState : emptyState;

  function openSection(nextSection: Section) {
    setSection(nextSection);
    setFromLetter(undefined);
    if (nextSection !== 'brand') return;
    // The prefetched index keeps its query key when it opens, so nothing else repeats a failed or stale request.
    const queryKey = queryKeys.makers('brand', {});
    void queryClient.refetchQueries({ queryKey, exact: true, stale: true }, { cancelRefetch: false });
  }

  const header = (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchFieldButton
            placeholder={SEARCH_SCOPE_DETAILS.archive.placeholder}
            onPress={() => router.push('/search?scope=archive')}
          />
        </View>
        <IconButton icon="scan-outline" label="Image match" onPress={() => router.push('/match')} />
      </View>
      <TabStrip tabs={SECTIONS} value={section} onChange={openSection} />
      {isLatest && facets?.entryCount !== 0 && <ArchiveFilterChips {...filterProps} hasCounts />}
      {!isLatest && makerIndex.hasLetterChips && (
        <LetterChips key={section} value={fromLetter} onChange={setFromLetter} />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Archive"
        subtitle={
          facets?.entryCount
            ? `${formatCount(facets.entryCount, 'piece')} from ${formatCount(facets.brandCount, 'brand')}`
            : 'Built by the community'
        }
        leading="none"
        isWide
        actions={
          <>
            <IconButton icon="heart-outline" label="Wishlist" onPress={() => router.push('/wishlist')} />
            <IconButton {...contributeAction} label="Contribute entry" variant="primary" />
          </>
        }
      />
      <PagedList<ArchiveRow>
        sectionKey={section}
        variant="grid"
        columnCount={isLatest ? undefined : 1}
        query={query}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        header={header}
        skeleton={isLatest ? undefined : <ListSkeleton />}
        empty={isLatest ? (getFilteredEmptyState(filterProps) ?? emptyState) : indexEmptyState}
        onRefresh={() => Promise.all([query.refresh(), refetchFacets()])}
      />
    </Screen>
  );
}
