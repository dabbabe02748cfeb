import { useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/ui/Sheet';
import type { ClosetPiece } from '../../sync/closetTypes';
import { PiecePickerSheet } from '../closet/PiecePickerSheet';
import { OutfitPieceRow } from './OutfitPieceRow';

interface SwapState {
  openSheet?: 'outgoingPiece' | 'replacement';
  outgoingPiece?: ClosetPiece;
  replacements?: ClosetPiece[];
}

interface PieceSwapOptions {
  pieces: readonly ClosetPiece[];
  listReplacements: (outgoingPiece: ClosetPiece) => ClosetPiece[];
  onSwap: (outgoingPiece: ClosetPiece, replacement: ClosetPiece) => unknown;
}

/** The state of `PieceSwapSheets`. */
export function usePieceSwap({ pieces, listReplacements, onSwap }: PieceSwapOptions) {
  const [state, setState] = useState<SwapState>({});

  /** Without `pieceId`, it first asks which piece to replace. */
  function startSwap(pieceId?: string) {
    const outgoingPiece = pieces.find(({ id }) => id === pieceId);
    setState(
      outgoingPiece
        ? { openSheet: 'replacement', outgoingPiece, replacements: listReplacements(outgoingPiece) }
        : { openSheet: 'outgoingPiece' },
    );
  }

  function completeSwap([replacementId]: string[]) {
    const replacement = state.replacements?.find(({ id }) => id === replacementId);
    if (state.outgoingPiece && replacement) onSwap(state.outgoingPiece, replacement);
  }

  return {
    ...state,
    pieces,
    startSwap,
    completeSwap,
    selectOutgoingPiece: (outgoingPiece: ClosetPiece) => setState({ outgoingPiece }),
    closeSheet: () => setState((current) => ({ ...current, openSheet: undefined })),
  };
}

interface PieceSwapSheetsProps {
  swap: ReturnType<typeof usePieceSwap>;
  emptyMessage: string;
}

export function PieceSwapSheets({ swap, emptyMessage }: PieceSwapSheetsProps) {
  return (
    <>
      <Sheet
        title="Swap which piece?"
        isVisible={swap.openSheet === 'outgoingPiece'}
        onClose={swap.closeSheet}
        // iOS cannot present the second sheet until the first has closed.
        onClosed={() => swap.outgoingPiece && swap.startSwap(swap.outgoingPiece.id)}
      >
        <View>
          {swap.pieces.map((piece) => (
            <OutfitPieceRow key={piece.id} piece={piece} onPress={() => swap.selectOutgoingPiece(piece)} />
          ))}
        </View>
      </Sheet>
      <PiecePickerSheet
        isSingleChoice
        title="Swap it for"
        isVisible={swap.openSheet === 'replacement'}
        onClose={swap.closeSheet}
        pieces={swap.replacements ?? []}
        emptyMessage={emptyMessage}
        onConfirm={swap.completeSwap}
      />
    </>
  );
}
