import type { ArchiveEntry, ArchiveFilters } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { ArchiveFilterChips, getFilteredEmptyState } from '../archive/ArchiveFilterChips';
import { renderEntryCard } from '../archive/EntryCard';
import { MakerRow } from '../archive/MakerRow';
import { CorrectionNote } from './CorrectionNote';
import { getNoResultsState } from './searchScopes';
import { useScrollReset } from './useScrollReset';
import { useSearchResults } from './useSearchResults';

/** Keeps the first entries on screen below the makers. */
const MAX_MAKER_ROW_COUNT = 4;

export function ArchiveResults({ query }: { query: string }) {
  const [filters, setFilters] = useState<ArchiveFilters>({});
  const results = useSearchResults({ ...filters, scope: 'archive', q: query });
  const { brands = [], designers = [], correctedQuery } = results.firstPage ?? {};
  const brandRowCount = Math.max(MAX_MAKER_ROW_COUNT / 2, MAX_MAKER_ROW_COUNT - designers.length);
  const makers = [...brands.slice(0, brandRowCount), ...designers].slice(0, MAX_MAKER_ROW_COUNT);
  const filterProps = { filters, onFiltersChange: setFilters };
  const filteredEmptyState = getFilteredEmptyState(filterProps);

  return (
    <PagedList
      ref={useScrollReset<ArchiveEntry>(query)}
      variant="grid"
      query={results}
      renderItem={renderEntryCard}
      header={
        <>
          <CorrectionNote correctedQuery={correctedQuery} />
          {makers.length > 0 && (
            <View>
              {makers.map((maker) => (
                <MakerRow key={`${maker.kind}:${maker.key}`} maker={maker} isSearchResult />
              ))}
            </View>
          )}
          {(results.items.length > 0 || filteredEmptyState) && <ArchiveFilterChips {...filterProps} />}
        </>
      }
      empty={filteredEmptyState ?? getNoResultsState(query)}
    />
  );
}
