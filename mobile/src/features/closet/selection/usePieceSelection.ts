import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { toggleItem } from '../../../collections/toggleItem';
import type { ClosetPiece } from '../../../sync/closetTypes';

/** Multi-select state. Only `visiblePieces` count as selected, so an action never reaches a piece that a filter hides. */
export function usePieceSelection(visiblePieces: readonly ClosetPiece[]) {
  const [pieceIds, setPieceIds] = useState<string[] | null>(null);
  const selectedIds = useMemo(() => pieceIds && new Set(pieceIds), [pieceIds]);
  const isSelecting = selectedIds !== null;
  const selectedPieces = selectedIds ? visiblePieces.filter(({ id }) => selectedIds.has(id)) : [];
  const togglePiece = useCallback((id: string) => setPieceIds((current) => toggleItem(current ?? [], id)), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setPieceIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    isSelecting,
    selectedIds,
    selectedPieces,
    isEverythingSelected: selectedPieces.length > 0 && selectedPieces.length === visiblePieces.length,
    togglePiece,
    selectNone: () => setPieceIds([]),
    selectAll: () => setPieceIds(visiblePieces.map(({ id }) => id)),
    endSelection: () => setPieceIds(null),
  };
}

export type PieceSelection = ReturnType<typeof usePieceSelection>;
