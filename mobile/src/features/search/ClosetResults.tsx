import { searchGarments } from '@hemlore/contract';
import { useMemo } from 'react';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { GridSkeleton } from '../../../components/GridSkeleton';
import { RecyclingList } from '../../../components/RecyclingList';
import { StatusView } from '../../../components/ui/StatusView';
import { openPiece } from '../../navigation/openScreens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { usePieces } from '../../sync/useCloset';
import { ClosetPieceCard } from '../closet/ClosetPieceCard';
import { CorrectionNote } from './CorrectionNote';
import { getNoResultsState } from './searchScopes';
import { useScrollReset } from './useScrollReset';

const renderPieceCard = (piece: ClosetPiece) => <ClosetPieceCard piece={piece} onPress={openPiece} />;

/** Searches the closet on the device, which also covers unsynced pieces and works offline. */
export function ClosetResults({ query }: { query: string }) {
  const { pieces, refresh } = usePieces();
  const { items, correctedQuery } = useMemo(() => searchGarments(pieces, query), [pieces, query]);
  return (
    <RecyclingList
      variant="grid"
      ref={useScrollReset<ClosetPiece>(query)}
      items={items}
      renderItem={renderPieceCard}
      header={correctedQuery && <CorrectionNote correctedQuery={correctedQuery} />}
      empty={
        <ClosetLoadState skeleton={<GridSkeleton />}>
          <StatusView {...getNoResultsState(query)} />
        </ClosetLoadState>
      }
      onRefresh={refresh}
    />
  );
}
