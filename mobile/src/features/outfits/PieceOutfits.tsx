import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { Button, type ButtonAction } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Typography } from '../../../components/ui/Typography';
import { joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import { openOutfit } from '../../navigation/openScreens';
import type { ClosetOutfit, ClosetPiece } from '../../sync/closetTypes';
import { useOutfits } from '../../sync/useCloset';
import { isOutfitComplete } from './outfitRules';
import { useOutfitPieces } from './useOutfitPieces';

const INITIAL_ROW_COUNT = 3;

function OutfitRow({ outfit }: { outfit: ClosetOutfit }) {
  const pieces = useOutfitPieces(outfit.pieceIds);
  return (
    <ListRow
      leading={
        <View aria-hidden style={styles.collage}>
          <OutfitCollage pieces={pieces} />
        </View>
      }
      title={outfit.name}
      subtitle={
        isOutfitComplete(pieces)
          ? joinDetails(formatCount(pieces.length, 'piece'), outfit.occasion)
          : 'Needs another piece'
      }
      onPress={() => openOutfit(outfit.id)}
    />
  );
}

/** The section of Piece Detail that lists the outfits containing `piece`. */
export function PieceOutfits({ piece }: { piece: ClosetPiece }) {
  const outfits = useOutfits().outfits.filter(({ pieceIds }) => pieceIds.includes(piece.id));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const buildAction: ButtonAction = {
    label: 'New outfit',
    icon: 'add',
    onPress: () => router.push(`/outfits/new?pieceId=${piece.id}`),
  };
  return (
    <View>
      <SectionHeading title="Outfits" action={piece.lifecycleStatus === 'retired' ? undefined : buildAction} />
      {outfits.length === 0 && (
        <Typography variant="secondary" colour="textSubtle">
          This piece isn’t in an outfit yet.
        </Typography>
      )}
      {outfits.slice(0, rowCount).map((outfit) => (
        <OutfitRow key={outfit.id} outfit={outfit} />
      ))}
      {outfits.length > rowCount && (
        <Button label={`Show all ${outfits.length} outfits`} variant="text" onPress={() => setRowCount(Infinity)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ collage: { width: 112 } });
