import type { ArchiveFilters } from '@hemlore/contract';
import { CATEGORY_OPTIONS, COLOUR_OPTIONS, createNoMatchesState, hasActiveFilters } from '../../../components/filters';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FilterChip } from '../../../components/ui/FilterChip';
import type { SelectOption } from '../../../components/ui/OptionsSheet';
import type { StatusViewProps } from '../../../components/ui/StatusView';
import { getErrorMessage } from '../../api/errorMessages';
import { useArchiveFacets } from './archiveQueries';

type FilterGroup = 'category' | 'colour' | 'decade' | 'tag';

interface ArchiveFilterProps {
  filters: ArchiveFilters;
  onFiltersChange: (filters: ArchiveFilters) => void;
}

/** The empty state of a filtered list, or `undefined` without filters. */
export function getFilteredEmptyState({ filters, onFiltersChange }: ArchiveFilterProps): StatusViewProps | undefined {
  if (!hasActiveFilters(filters)) return undefined;
  return createNoMatchesState('Nothing in the archive fits all of these filters yet.', () => onFiltersChange({}));
}

export function ArchiveFilterChips({
  filters,
  onFiltersChange,
  hasCounts,
}: ArchiveFilterProps & { hasCounts?: boolean }) {
  const { data: facets, error } = useArchiveFacets();
  const unavailableMessage = error ? getErrorMessage(error) : 'Loading…';
  const listValues = (group: FilterGroup) => facets?.[group].map(({ value }) => value) ?? [];
  const decadeOptions = listValues('decade')
    .sort()
    .reverse()
    .map((value) => ({ value, label: `${value}s` }));
  const tagOptions = listValues('tag').map((value) => ({ value, label: value }));

  function getChipProps(group: FilterGroup, options: SelectOption<string>[]) {
    // Facet counts cover the whole archive, so they would be wrong while another group narrows it.
    const counts = hasCounts && !hasActiveFilters({ ...filters, [group]: [] }) ? facets?.[group] : undefined;
    return {
      options: options.map((option) => ({
        ...option,
        count: counts && (counts.find(({ value }) => value === option.value)?.entryCount ?? 0),
      })),
      selectedValues: filters[group] ?? [],
      onChange: (values: string[]) => onFiltersChange({ ...filters, [group]: values }),
    };
  }

  return (
    <ChipRow>
      {hasActiveFilters(filters) && (
        <Chip label="Clear" aria-label="Clear all filters" icon="close" onPress={() => onFiltersChange({})} />
      )}
      <FilterChip label="Category" {...getChipProps('category', CATEGORY_OPTIONS)} />
      <FilterChip label="Colour" {...getChipProps('colour', COLOUR_OPTIONS)} />
      <FilterChip
        label="Decade"
        emptyMessage={facets ? 'No dated pieces yet.' : unavailableMessage}
        {...getChipProps('decade', decadeOptions)}
      />
      <FilterChip
        label="Tag"
        emptyMessage={facets ? 'No tagged pieces yet.' : unavailableMessage}
        {...getChipProps('tag', tagOptions)}
      />
    </ChipRow>
  );
}
