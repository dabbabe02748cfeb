import { lruMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FilterChip } from '../../../components/ui/FilterChip';
import { SelectChip } from '../../../components/ui/SelectChip';
import type { ClosetPiece } from '../../sync/closetTypes';
import { FILTER_GROUP_LABELS, listFilterOptions, SORT_OPTIONS, type OptionGroup } from './filterOptions';
import { FILTER_GROUPS, listActiveGroups, type PieceFilters } from './pieceFilters';
import type { PieceSort } from './pieceSorts';

interface FilterProps {
  pieces: readonly ClosetPiece[];
  today: string;
  filters: PieceFilters;
  onFiltersChange: (filters: PieceFilters) => void;
}

interface ClosetFilterChipsProps extends FilterProps {
  sort: PieceSort;
  onSortChange: (sort: PieceSort) => void;
}

function OptionGroupChip({ group, pieces, today, filters, onFiltersChange }: FilterProps & { group: OptionGroup }) {
  // Counting reads every piece, so it runs only for a chip in use, after the grid has painted.
  const countedPieces = useDeferredValue(pieces);
  const countedFilters = useDeferredValue(filters);
  const getOptions = useMemo(
    () => lruMemoize(() => listFilterOptions(countedPieces, countedFilters, group, today)),
    [countedPieces, countedFilters, group, today],
  );
  return (
    <FilterChip
      label={FILTER_GROUP_LABELS[group]}
      options={getOptions}
      selectedValues={filters[group] ?? []}
      onChange={(values) => onFiltersChange({ ...filters, [group]: values })}
      emptyMessage={`None of these pieces has a ${group} yet. Edit a piece to add one.`}
    />
  );
}

function RotationChip({ filters, onFiltersChange }: FilterProps) {
  const isSelected = Boolean(filters.rotation?.length);
  return (
    <Chip
      role="checkbox"
      label={FILTER_GROUP_LABELS.rotation}
      isSelected={isSelected}
      onPress={() => onFiltersChange({ ...filters, rotation: isSelected ? [] : ['inRotation'] })}
    />
  );
}

/** The groups that are active on mount come first. The order is then fixed, so a chip never moves while in use. */
export function ClosetFilterChips({ sort, onSortChange, ...filterProps }: ClosetFilterChipsProps) {
  const [groups] = useState(() => [...new Set([...listActiveGroups(filterProps.filters), ...FILTER_GROUPS])]);
  return (
    <ChipRow>
      <SelectChip label="Sort" icon="swap-vertical" options={SORT_OPTIONS} value={sort} onChange={onSortChange} />
      {groups.map((group) =>
        group === 'rotation' ? (
          <RotationChip key={group} {...filterProps} />
        ) : (
          <OptionGroupChip key={group} group={group} {...filterProps} />
        ),
      )}
    </ChipRow>
  );
}
