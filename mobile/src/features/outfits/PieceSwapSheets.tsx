import { View } from 'react-native';
import { PiecePickerSheet } from '../../../components/PiecePickerSheet';
import { Sheet } from '../../../components/ui/Sheet';
import { OutfitPieceRow } from './OutfitPieceRow';
import type { PieceSwap } from './usePieceSwap';

interface PieceSwapSheetsProps {
  swap: PieceSwap;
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
