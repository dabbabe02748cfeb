import { MAX_OUTFIT_PIECE_COUNT, MIN_OUTFIT_PIECE_COUNT } from '@hemlore/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { GridSkeleton } from '../../../components/GridSkeleton';
import { PiecePickerGrid } from '../../../components/PiecePickerGrid';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { useToast } from '../../../components/ui/ToastProvider';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { toggleItem } from '../../collections/toggleItem';
import { layout } from '../../styles/layout';
import type { ClosetPiece } from '../../sync/closetTypes';
import { usePieces } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';
import { filterPieces } from '../closet/pieceFilters';
import { isOutfitComplete } from './outfitRules';
import { OutfitSlots } from './OutfitSlots';

interface OutfitPiecePickerProps {
  title: string;
  pieces: readonly ClosetPiece[];
  onChange: (pieceIds: string[]) => void;
  onConfirm: () => void;
}

export function OutfitPiecePicker({ title, pieces, onChange, onConfirm }: OutfitPiecePickerProps) {
  const showToast = useToast();
  const today = useToday();
  const closetPieces = usePieces().pieces;
  const candidates = useMemo(() => filterPieces(closetPieces, {}, today), [closetPieces, today]);
  const selectedIds = pieces.map(({ id }) => id);

  function togglePiece(pieceId: string) {
    const pieceIds = toggleItem(selectedIds, pieceId);
    if (pieceIds.length <= MAX_OUTFIT_PIECE_COUNT) onChange(pieceIds);
    else showToast({ tone: 'error', message: `An outfit holds at most ${MAX_OUTFIT_PIECE_COUNT} pieces.` });
  }

  if (new Set([...candidates, ...pieces]).size < MIN_OUTFIT_PIECE_COUNT) {
    return (
      <ScrollScreen title={title} leading="close">
        <ClosetLoadState skeleton={<GridSkeleton />}>
          <StatusView
            icon="shirt-outline"
            title="Not enough pieces yet"
            message={ERROR_MESSAGES.not_enough_pieces}
            action={{ label: 'Add pieces', icon: 'add', onPress: () => router.push('/pieces/bulk-add') }}
          />
        </ClosetLoadState>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={`Choose ${MIN_OUTFIT_PIECE_COUNT}–${MAX_OUTFIT_PIECE_COUNT} pieces`}
        leading="close"
      />
      <View style={styles.grid}>
        <PiecePickerGrid
          pieces={candidates}
          selectedIds={selectedIds}
          isSingleChoice={false}
          emptyMessage={ERROR_MESSAGES.not_enough_pieces}
          onPiecePress={togglePiece}
        />
      </View>
      <ScreenFooter>
        <OutfitSlots pieces={pieces} onRemove={togglePiece} />
        <Button label="Next" size="large" disabled={!isOutfitComplete(pieces)} onPress={onConfirm} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { ...layout.column, flex: 1, paddingHorizontal: 0 } });
