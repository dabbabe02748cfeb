import { router } from 'expo-router';
import { createNoMatchesState } from '../../../components/filters';
import { StatusView } from '../../../components/ui/StatusView';
import { BulkAddButton } from '../bulkAdd/BulkAddButton';
import type { PieceFilters } from './pieceFilters';

interface ClosetEmptyStateProps {
  hasPieces: boolean;
  isFiltered: boolean;
  onFiltersChange: (filters: PieceFilters) => void;
}

export function ClosetEmptyState({ hasPieces, isFiltered, onFiltersChange }: ClosetEmptyStateProps) {
  if (!hasPieces) {
    return (
      <StatusView
        icon="shirt-outline"
        title="Add your first piece"
        message="Start with something you love wearing. All it needs is a photo, a name and a category."
        action={{ label: 'Add', icon: 'add', onPress: () => router.push('/pieces/new') }}
      >
        <BulkAddButton />
      </StatusView>
    );
  }
  return isFiltered ? (
    <StatusView
      {...createNoMatchesState('Nothing in your closet fits all of these filters.', () => onFiltersChange({}))}
    />
  ) : (
    <StatusView
      icon="archive-outline"
      title="Everything is retired"
      message="Retired pieces keep their history but stay out of this grid."
      action={{ label: 'Show retired pieces', onPress: () => onFiltersChange({ status: ['retired'] }) }}
    />
  );
}
