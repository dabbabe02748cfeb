import { useState } from 'react';
import type { ClosetPiece } from '../../sync/closetTypes';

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

export type PieceSwap = ReturnType<typeof usePieceSwap>;
