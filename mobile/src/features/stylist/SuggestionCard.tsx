import { MIN_OUTFIT_PIECE_COUNT, selectStylistSource, type StylistBody, type SuggestedOutfit } from '@hemlore/contract';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { ActionMenu } from '../../../components/ui/ActionMenu';
import { Button } from '../../../components/ui/Button';
import { Surface } from '../../../components/ui/Surface';
import { useToast } from '../../../components/ui/ToastProvider';
import { Typography } from '../../../components/ui/Typography';
import { CATEGORY_LABELS } from '../../format/labels';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { layout } from '../../styles/layout';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions, useOutfit, usePieces } from '../../sync/useCloset';
import { PiecePickerSheet } from '../closet/PiecePickerSheet';

/** `id` becomes the outfit's id when it is saved, so that a repeated save creates one outfit. */
export type OutfitSuggestion = SuggestedOutfit & { id: string };

export function SuggestionCard({ suggestion, request }: { suggestion: OutfitSuggestion; request: StylistBody }) {
  const { pieces: closetPieces, piecesById } = usePieces();
  const { createOutfit } = useClosetActions();
  const { createUuid } = usePlatformServices();
  const showToast = useToast();
  const [outfit, setOutfit] = useState(suggestion);
  const [openSheet, setOpenSheet] = useState<'outgoingPiece' | 'replacement'>();
  const [outgoingPiece, setOutgoingPiece] = useState<ClosetPiece>();
  const isSaved = useOutfit(outfit.id) !== undefined;
  const pieces = useMemo(() => outfit.pieceIds.flatMap((id) => piecesById.get(id) ?? []), [outfit, piecesById]);
  const replacements = useMemo(
    () =>
      selectStylistSource(closetPieces, request).filter(
        ({ id, category }) => category === outgoingPiece?.category && !outfit.pieceIds.includes(id),
      ),
    [closetPieces, request, outgoingPiece, outfit],
  );

  function startSwap(pieceId: string) {
    setOutgoingPiece(piecesById.get(pieceId));
    setOpenSheet('replacement');
  }

  function swapPiece([replacementId = '']: string[]) {
    const replacement = piecesById.get(replacementId);
    if (!replacement) return;
    // The generated name and rationale describe the original pieces.
    setOutfit({
      id: createUuid(),
      name: 'My own take',
      pieceIds: outfit.pieceIds.map((id) => (id === outgoingPiece?.id ? replacement.id : id)),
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
    showToast({ message: 'Saved to your outfits.' });
  }

  if (pieces.length < MIN_OUTFIT_PIECE_COUNT) return null;
  return (
    <Surface role="article" aria-label={outfit.name} style={layout.stack}>
      <OutfitCollage pieces={pieces} onPiecePress={startSwap} />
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
        <Button
          label="Swap a piece"
          variant="recessed"
          onPress={() => setOpenSheet('outgoingPiece')}
          style={{ flexGrow: 1 }}
        />
      </View>
      <ActionMenu
        title="Swap which piece?"
        isVisible={openSheet === 'outgoingPiece'}
        onClose={() => setOpenSheet(undefined)}
        actions={pieces.map(({ id, name, category }) => ({
          label: name,
          description: CATEGORY_LABELS[category],
          icon: 'swap-horizontal',
          onPress: () => startSwap(id),
        }))}
      />
      <PiecePickerSheet
        isSingleChoice
        title="Swap it for"
        isVisible={openSheet === 'replacement'}
        onClose={() => setOpenSheet(undefined)}
        pieces={replacements}
        emptyMessage="You have no other piece in this category to swap in."
        onConfirm={swapPiece}
      />
    </Surface>
  );
}
