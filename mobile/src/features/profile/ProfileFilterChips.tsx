import {
  CATEGORIES,
  COLOURS,
  endpoints,
  SEASONS,
  type ProfileFacet,
  type ProfilePieceFilters,
} from '@hemlore/contract';
import { useQuery } from '@tanstack/react-query';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FilterChip } from '../../../components/ui/FilterChip';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { CATEGORY_LABELS, COLOUR_LABELS, SEASON_LABELS } from '../../format/labels';
import { queryKeys } from '../../query/queryKeys';

interface ProfileFilterChipsProps {
  handle: string;
  filters: ProfilePieceFilters;
  onChange: (filters: ProfilePieceFilters) => void;
}

export function ProfileFilterChips({ handle, filters, onChange }: ProfileFilterChipsProps) {
  const api = useApi();
  const { data, error } = useQuery({
    queryKey: [...queryKeys.profile(handle), 'facets'],
    queryFn: ({ signal }) => api.request(endpoints.listProfileFacets, { params: { handle } }, { signal }),
  });
  const facets = data?.items ?? [];
  const tags = facets.filter((facet) => facet.field === 'tag').map((facet) => facet.value);
  const unavailableMessage = error ? getErrorMessage(error) : 'Loading…';

  /** Offers those of `values` that at least one public piece has. */
  function createChipProps<Value extends string>(
    field: ProfileFacet['field'],
    values: readonly Value[],
    describeValue: (value: Value) => { label: string },
  ) {
    const options = values.flatMap((value) => {
      const count = facets.find((facet) => facet.field === field && facet.value === value)?.pieceCount;
      return count ? [{ value, count, ...describeValue(value) }] : [];
    });
    return {
      options,
      selectedValues: filters[field] ?? [],
      onChange: (selectedValues: string[]) => onChange({ ...filters, [field]: selectedValues }),
      emptyMessage: data ? `None of these pieces has a ${field}.` : unavailableMessage,
    };
  }

  return (
    <ChipRow>
      <FilterChip
        label="Category"
        {...createChipProps('category', CATEGORIES, (category) => ({ label: CATEGORY_LABELS[category] }))}
      />
      <FilterChip
        label="Colour"
        {...createChipProps('colour', COLOURS, (colour) => ({ label: COLOUR_LABELS[colour], colour }))}
      />
      <FilterChip label="Tag" {...createChipProps('tag', tags, (tag) => ({ label: tag }))} />
      <FilterChip
        label="Season"
        {...createChipProps('season', SEASONS, (season) => ({ label: SEASON_LABELS[season] }))}
      />
    </ChipRow>
  );
}
