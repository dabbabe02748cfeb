import type { ArchiveFilters } from '@hemlore/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { IconButton } from '../../../components/ui/IconButton';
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
import { renderEntryCard } from './EntryCard';
import { MakerIndex } from './MakerIndex';

const SECTIONS = [
  { value: 'latest', label: 'Latest' },
  { value: 'brand', label: 'Brands' },
  { value: 'designer', label: 'Designers' },
] as const;

export function ArchiveScreen() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('latest');
  const [filters, setFilters] = useState<ArchiveFilters>({});
  const entries = useArchiveEntries(filters);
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
  const navigation = (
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
      <TabStrip tabs={SECTIONS} value={section} onChange={setSection} />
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
      {section === 'latest' ? (
        <PagedList
          variant="grid"
          query={entries}
          renderItem={renderEntryCard}
          header={
            <>
              {navigation}
              {facets?.entryCount !== 0 && <ArchiveFilterChips {...filterProps} hasCounts />}
            </>
          }
          empty={getFilteredEmptyState(filterProps) ?? emptyState}
          onRefresh={() => Promise.all([entries.refresh(), refetchFacets()])}
        />
      ) : (
        <MakerIndex key={section} kind={section} header={navigation} empty={emptyState} />
      )}
    </Screen>
  );
}
