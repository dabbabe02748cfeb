import { endpoints, type ProfileFacet, type ProfilePieceFilters } from '@hemlore/contract';
import { useQuery } from '@tanstack/react-query';
import { CATEGORY_OPTIONS, COLOUR_OPTIONS, SEASON_OPTIONS } from '../../../components/filters';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FilterChip } from '../../../components/ui/FilterChip';
import type { SelectOption } from '../../../components/ui/OptionsSheet';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';

interface ProfileFilterChipsProps {
  handle: string;
  filters: ProfilePieceFilters;
  onFiltersChange: (filters: ProfilePieceFilters) => void;
}

export function ProfileFilterChips({ handle, filters, onFiltersChange }: ProfileFilterChipsProps) {
  const api = useApi();
  const { data, error } = useQuery({
    queryKey: [...queryKeys.profile(handle), 'facets'],
    queryFn: ({ signal }) => api.request(endpoints.listProfileFacets, { params: { handle } }, { signal }),
  });
  const facets = data?.items ?? [];
  const tagOptions = facets.filter(({ field }) => field === 'tag').map(({ value }) => ({ value, label: value }));
  const unavailableMessage = error ? getErrorMessage(error) : 'Loading…';

  /** Offers those of `allOptions` that at least one public piece has. */
  function getChipProps(field: ProfileFacet['field'], allOptions: SelectOption[]) {
    const options = allOptions.flatMap((option) => {
      const count = facets.find((facet) => facet.field === field && facet.value === option.value)?.pieceCount;
      return count ? [{ ...option, count }] : [];
    });
    return {
      options,
      selectedValues: filters[field] ?? [],
      onChange: (selectedValues: string[]) => onFiltersChange({ ...filters, [field]: selectedValues }),
      emptyMessage: data ? `None of these pieces has a ${field}.` : unavailableMessage,
    };
  }

  return (
    <ChipRow>
      <FilterChip label="Category" {...getChipProps('category', CATEGORY_OPTIONS)} />
      <FilterChip label="Colour" {...getChipProps('colour', COLOUR_OPTIONS)} />
      <FilterChip label="Tag" {...getChipProps('tag', tagOptions)} />
      <FilterChip label="Season" {...getChipProps('season', SEASON_OPTIONS)} />
    </ChipRow>
  );
}
