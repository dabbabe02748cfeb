import { MIN_OUTFIT_PIECE_COUNT, selectStylistSource, type StylistBody, type SuggestedOutfit } from '@hemlore/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { Button } from '../../../components/ui/Button';
import { Surface } from '../../../components/ui/Surface';
import { useToast } from '../../../components/ui/ToastProvider';
import { Typography } from '../../../components/ui/Typography';
import { openOutfit } from '../../navigation/openScreens';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { layout } from '../../styles/layout';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions, useOutfit, usePieces } from '../../sync/useCloset';
import { replacePieceId } from '../outfits/outfitRules';
import { PieceSwapSheets } from '../outfits/PieceSwapSheets';
import { useOutfitPieces } from '../outfits/useOutfitPieces';
import { usePieceSwap } from '../outfits/usePieceSwap';

/** `id` becomes the outfit's id when it is saved, so that a repeated save creates one outfit. */
export type OutfitSuggestion = SuggestedOutfit & { id: string };

export function SuggestionCard({ suggestion, request }: { suggestion: OutfitSuggestion; request: StylistBody }) {
  const closetPieces = usePieces().pieces;
  const { createOutfit } = useClosetActions();
  const { createUuid } = usePlatformServices();
  const showToast = useToast();
  const [outfit, setOutfit] = useState(suggestion);
  const isSaved = useOutfit(outfit.id) !== undefined;
  const pieces = useOutfitPieces(outfit.pieceIds);
  const swap = usePieceSwap({ pieces, listReplacements, onSwap: swapPiece });

  function listReplacements(outgoingPiece: ClosetPiece) {
    return selectStylistSource(closetPieces, request).filter(
      ({ id, category }) => category === outgoingPiece.category && !outfit.pieceIds.includes(id),
    );
  }

  function swapPiece(outgoingPiece: ClosetPiece, replacement: ClosetPiece) {
    // The generated name and rationale describe the original pieces.
    setOutfit({
      id: createUuid(),
      name: 'My own take',
      pieceIds: replacePieceId(outfit.pieceIds, outgoingPiece.id, replacement.id),
      rationale: `Restyled with “${replacement.name}”.`,
    });
  }

  async function saveOutfit() {
    await createOutfit({
      ...outfit,
      pieceIds: pieces.map(({ id }) => id),
      occasion: request.occasion,
      mood: request.mood,
    });
    showToast({
      message: 'Saved to your outfits.',
      action: { label: 'View', onPress: () => openOutfit(outfit.id) },
    });
  }

  if (pieces.length < MIN_OUTFIT_PIECE_COUNT) return null;
  return (
    <Surface role="article" aria-label={outfit.name} style={layout.stack}>
      <OutfitCollage pieces={pieces} onPiecePress={swap.startSwap} />
      <View>
        <Typography role="heading" variant="heading">
          {outfit.name}
        </Typography>
        <Typography variant="secondary" colour="textSubtle">
          {outfit.rationale}
        </Typography>
      </View>
      <View style={layout.wrap}>
        <Button
          label={isSaved ? 'Saved' : 'Save outfit'}
          icon={isSaved ? 'checkmark' : 'bookmark'}
          variant={isSaved ? 'tonal' : 'primary'}
          disabled={isSaved}
          onPress={saveOutfit}
          style={{ flexGrow: 1 }}
        />
        <Button label="Swap a piece" variant="recessed" onPress={() => swap.startSwap()} style={{ flexGrow: 1 }} />
      </View>
      <PieceSwapSheets swap={swap} emptyMessage="You have no other piece in this category to swap in." />
    </Surface>
  );
}
