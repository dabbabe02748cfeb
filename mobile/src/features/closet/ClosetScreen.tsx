import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { hasActiveFilters } from '../../../components/filters';
import { GridSkeleton } from '../../../components/GridSkeleton';
import { RecyclingList } from '../../../components/RecyclingList';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Screen } from '../../../components/ui/Screen';
import { openPiece } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { GUTTER, spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { usePieces } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';
import { ClosetEmptyState } from './ClosetEmptyState';
import { ClosetFilterChips } from './ClosetFilterChips';
import { ClosetHeader } from './ClosetHeader';
import { ClosetPieceCard } from './ClosetPieceCard';
import { ClosetShortcuts } from './ClosetShortcuts';
import { filterPieces } from './pieceFilters';
import { sortPieces } from './pieceSorts';
import { ResultSummary } from './ResultSummary';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeader } from './selection/SelectionHeader';
import { usePieceSelection } from './selection/usePieceSelection';
import { useClosetQuery } from './useClosetQuery';

export function ClosetScreen({ queryParameter }: { queryParameter?: string }) {
  const today = useToday();
  const { pieces: latestPieces, refresh } = usePieces();
  // An edit updates the grid in the background. The first pieces are not deferred, or the empty state would flash.
  const deferredPieces = useDeferredValue(latestPieces);
  const pieces = deferredPieces.length > 0 ? deferredPieces : latestPieces;
  const { filters, sort, requestId, setFilters, setSort } = useClosetQuery(queryParameter);
  const isFiltered = hasActiveFilters(filters);

  const pieceCount = useMemo(() => filterPieces(pieces, {}, today).length, [pieces, today]);
  const sortedPieces = useMemo(() => sortPieces(pieces, sort), [pieces, sort]);
  const visiblePieces = useMemo(() => filterPieces(sortedPieces, filters, today), [sortedPieces, filters, today]);

  const gridRef = useRef<FlashListRef<ClosetPiece>>(null);
  useEffect(() => {
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [requestId]);

  const selection = usePieceSelection(visiblePieces);
  const { isSelecting, selectedIds, togglePiece } = selection;
  const renderCard = useCallback(
    (piece: ClosetPiece) => (
      <ClosetPieceCard
        piece={piece}
        isSelected={selectedIds?.has(piece.id)}
        onPress={selectedIds ? togglePiece : openPiece}
        onLongPress={togglePiece}
      />
    ),
    [selectedIds, togglePiece],
  );

  const gridHeader = (
    <View style={layout.stack}>
      <ClosetShortcuts />
      <ClosetFilterChips
        key={requestId}
        pieces={pieces}
        today={today}
        filters={filters}
        onFiltersChange={setFilters}
        sort={sort}
        onSortChange={setSort}
      />
      <ResultSummary
        resultCount={visiblePieces.length}
        isFiltered={isFiltered}
        isSelecting={isSelecting}
        onClearFilters={() => setFilters({})}
        onStartSelection={selection.selectNone}
      />
    </View>
  );

  return (
    <Screen>
      {isSelecting ? <SelectionHeader selection={selection} /> : <ClosetHeader pieceCount={pieceCount} />}
      <SyncBanner style={styles.syncBanner} />
      <RecyclingList
        variant="grid"
        ref={gridRef}
        items={visiblePieces}
        renderItem={renderCard}
        header={pieces.length > 0 ? gridHeader : undefined}
        empty={
          <ClosetLoadState skeleton={<GridSkeleton />}>
            <ClosetEmptyState hasPieces={pieces.length > 0} isFiltered={isFiltered} onFiltersChange={setFilters} />
          </ClosetLoadState>
        }
        onRefresh={refresh}
      />
      {isSelecting && <SelectionBar pieces={selection.selectedPieces} onDeleted={selection.endSelection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ syncBanner: { marginHorizontal: GUTTER, marginBottom: spacing.sm } });
