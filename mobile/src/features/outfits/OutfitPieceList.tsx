import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useRunAction } from '../../../components/ui/useRunAction';
import { openPiece } from '../../navigation/openScreens';
import type { ClosetOutfit, ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions, usePieces } from '../../sync/useCloset';
import { OutfitPieceRow } from './OutfitPieceRow';
import { clearStaleRationale, isOutfitComplete, listReplacementPieces, replacePieceId } from './outfitRules';
import { PieceSwapSheets } from './PieceSwapSheets';
import { usePieceSwap } from './usePieceSwap';

export function OutfitPieceList({ outfit, pieces }: { outfit: ClosetOutfit; pieces: ClosetPiece[] }) {
  const { id, pieceIds, rationale } = outfit;
  const closetPieces = usePieces().pieces;
  const { updateOutfit } = useClosetActions();
  const runAction = useRunAction();
  const swap = usePieceSwap({
    pieces,
    listReplacements: (outgoingPiece) => listReplacementPieces(closetPieces, pieceIds, outgoingPiece),
    onSwap(outgoingPiece, replacement) {
      const changes = clearStaleRationale(outfit, {
        pieceIds: replacePieceId(pieceIds, outgoingPiece.id, replacement.id),
      });
      return runAction(() => updateOutfit(id, changes), {
        message: `Swapped in “${replacement.name}”.`,
        undo: () => updateOutfit(id, { pieceIds, rationale }),
      });
    },
  });
  if (pieces.length === 0) return null;

  return (
    <View>
      <SectionHeading title="Pieces" />
      {pieces.map((piece) => (
        <OutfitPieceRow
          key={piece.id}
          piece={piece}
          onPress={() => openPiece(piece.id)}
          trailing={
            isOutfitComplete(pieces) && (
              <IconButton
                icon="swap-horizontal"
                label={`Swap ${piece.name}`}
                onPress={() => swap.startSwap(piece.id)}
              />
            )
          }
        />
      ))}
      <PieceSwapSheets swap={swap} emptyMessage="You have no other piece to swap in." />
    </View>
  );
}
