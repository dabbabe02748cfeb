import { CATEGORY_OPTIONS, COLOUR_OPTIONS, createOptions, SEASON_OPTIONS } from '../../../components/filters';
import type { SelectOption } from '../../../components/ui/OptionsSheet';
import { LIFECYCLE_STATUS_LABELS, VISIBILITY_LABELS } from '../../format/labels';
import type { ClosetPiece } from '../../sync/closetTypes';
import { getClosetVocabulary } from './closetVocabulary';
import { countFilterValues, getMakerKey, type FilterGroup, type PieceFilters, type WearPeriod } from './pieceFilters';
import type { PieceSort } from './pieceSorts';

/** The groups whose chip opens a sheet of options. */
export type OptionGroup = Exclude<FilterGroup, 'rotation'>;

export const SORT_OPTIONS = createOptions<PieceSort>({
  newest: 'Newest',
  mostWorn: 'Most worn',
  leastWorn: 'Least worn',
  lastWorn: 'Last worn',
});

export const FILTER_GROUP_LABELS: Record<FilterGroup, string> = {
  category: 'Category',
  colour: 'Colour',
  tag: 'Tag',
  season: 'Season',
  rotation: 'In rotation',
  brand: 'Brand',
  wear: 'Worn',
  visibility: 'Visibility',
  status: 'Status',
};

const FIXED_OPTIONS: Record<Exclude<OptionGroup, 'tag' | 'brand'>, SelectOption<string>[]> = {
  category: CATEGORY_OPTIONS,
  colour: COLOUR_OPTIONS,
  season: SEASON_OPTIONS,
  wear: createOptions<WearPeriod>({
    last30Days: 'Worn in the last 30 days',
    last90Days: 'Worn in the last 90 days',
    over90Days: 'Last worn over 90 days ago',
    never: 'Never worn',
  }),
  visibility: createOptions(VISIBILITY_LABELS),
  status: createOptions(LIFECYCLE_STATUS_LABELS),
};

/** Fixed groups list every value. Tags and brands list those that match or are selected, by descending count. */
export function listFilterOptions(
  pieces: readonly ClosetPiece[],
  filters: PieceFilters,
  group: OptionGroup,
  today: string,
): SelectOption<string>[] {
  const counts = countFilterValues(pieces, filters, group, today);
  const getCount = (value: string) => counts.get(value) ?? 0;
  if (group !== 'tag' && group !== 'brand') {
    return FIXED_OPTIONS[group].map((option) => ({ ...option, count: getCount(option.value) }));
  }

  const { tags, brands } = getClosetVocabulary(pieces);
  const labels = new Map(
    group === 'tag' ? tags.map((tag) => [tag, tag]) : brands.map((brand) => [getMakerKey(brand), brand]),
  );
  const selectedValues = filters[group] ?? [];
  return [...new Set([...labels.keys(), ...selectedValues])]
    .filter((value) => counts.has(value) || selectedValues.includes(value))
    .map((value) => ({ value, label: labels.get(value) ?? value, count: getCount(value) }))
    .sort((left, right) => right.count - left.count);
}
