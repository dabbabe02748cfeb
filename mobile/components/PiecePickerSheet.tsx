import { useState } from 'react';
import { View } from 'react-native';
import { toggleItem } from '../src/collections/toggleItem';
import { formatCount } from '../src/format/numbers';
import { layout } from '../src/styles/layout';
import type { ClosetPiece } from '../src/sync/closetTypes';
import { PiecePickerGrid } from './PiecePickerGrid';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';
import { Sheet, type SheetVisibilityProps } from './ui/Sheet';

interface PiecePickerSheetProps extends SheetVisibilityProps {
  title: string;
  pieces: readonly ClosetPiece[];
  /** Receives the ids in the order of selection. */
  onConfirm: (pieceIds: string[]) => void;
  maxCount?: number;
  /** Confirms on the first tap. */
  isSingleChoice?: boolean;
  confirmLabel?: string;
  limitMessage?: string;
  emptyMessage?: string;
}

export function PiecePickerSheet({
  pieces,
  onConfirm,
  maxCount = Infinity,
  isSingleChoice = false,
  confirmLabel = 'Choose',
  limitMessage,
  emptyMessage = 'Add pieces to your closet first.',
  ...sheetProps
}: PiecePickerSheetProps) {
  const [draft, setDraft] = useState<{ pieceIds: readonly string[]; isOverLimit: boolean } | null>(null);
  const selectedIds = draft?.pieceIds ?? [];

  function confirmSelection(pieceIds: readonly string[]) {
    // The sheet still receives taps during its closing animation.
    if (!sheetProps.isVisible) return;
    onConfirm([...pieceIds]);
    sheetProps.onClose();
  }

  function togglePiece(id: string) {
    const pieceIds = toggleItem(selectedIds, id);
    const isOverLimit = pieceIds.length > Math.max(maxCount, selectedIds.length);
    setDraft({ pieceIds: isOverLimit ? selectedIds : pieceIds, isOverLimit });
  }

  const footer = (
    <View style={layout.stack}>
      {draft?.isOverLimit && (
        <Notice tone="error" message={limitMessage ?? `Choose at most ${formatCount(maxCount, 'piece')}.`} />
      )}
      <Button
        label={selectedIds.length > 0 ? `${confirmLabel} (${selectedIds.length})` : confirmLabel}
        size="large"
        disabled={selectedIds.length === 0}
        onPress={() => confirmSelection(selectedIds)}
      />
    </View>
  );

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      onClosed={() => setDraft(null)}
      footer={isSingleChoice || pieces.length === 0 ? undefined : footer}
    >
      <PiecePickerGrid
        pieces={pieces}
        selectedIds={selectedIds}
        isSingleChoice={isSingleChoice}
        emptyMessage={emptyMessage}
        onPiecePress={isSingleChoice ? (id) => confirmSelection([id]) : togglePiece}
      />
    </Sheet>
  );
}
