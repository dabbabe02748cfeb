import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosetRecordStatusScreen } from '../../../components/ClosetRecordStatusScreen';
import { OutfitCollage } from '../../../components/OutfitCollage';
import { SyncFailureNotice } from '../../../components/sync/SyncFailureNotice';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatRow } from '../../../components/ui/StatRow';
import { Typography } from '../../../components/ui/Typography';
import { useRunAction } from '../../../components/ui/useRunAction';
import { joinDetails } from '../../format/labels';
import { goBack } from '../../navigation/goBack';
import { openPiece } from '../../navigation/openScreens';
import { spacing } from '../../styles/tokens';
import type { ClosetOutfit, ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions, useOutfit } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';
import { listWearStats } from '../closet/wears';
import { OutfitMenu } from './OutfitMenu';
import { OutfitPieceList } from './OutfitPieceList';
import { isOutfitComplete, summarizeOutfitWears } from './outfitRules';
import { OutfitVisibility } from './OutfitVisibility';
import { useOutfitPieces } from './useOutfitPieces';
import { useOutfitWear } from './useOutfitWear';

function WearButton({ pieces }: { pieces: ClosetPiece[] }) {
  const { isWornToday, toggleWear } = useOutfitWear(pieces);
  return isWornToday ? (
    <Button
      label="Worn today"
      aria-label="Worn today, press to unmark"
      icon="checkmark-done"
      variant="tonal"
      size="large"
      onPress={toggleWear}
    />
  ) : (
    <Button label="Wear today" icon="checkmark-circle" size="large" onPress={toggleWear} />
  );
}

function OutfitDetails({ outfit }: { outfit: ClosetOutfit }) {
  const { updateOutfit } = useClosetActions();
  const today = useToday();
  const runAction = useRunAction();
  const pieces = useOutfitPieces(outfit.pieceIds);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isComplete = isOutfitComplete(pieces);
  const overline = joinDetails(outfit.occasion, outfit.mood);
  const openBuilder = () => router.push(`/outfits/${outfit.id}/edit`);

  return (
    <ScrollScreen
      title="Outfit"
      actions={
        <>
          <IconButton icon="create-outline" label="Edit outfit" onPress={openBuilder} />
          <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsMenuVisible(true)} />
        </>
      }
      footer={
        isComplete ? (
          <WearButton pieces={pieces} />
        ) : (
          <Button label="Add a piece" icon="add" size="large" onPress={openBuilder} />
        )
      }
    >
      <SyncFailureNotice recordId={outfit.id} />
      {!isComplete && (
        <Notice tone="warning" message="Needs another piece. Until it has two, only you can see this outfit." />
      )}
      <OutfitCollage pieces={pieces} onPiecePress={openPiece} />
      <View style={styles.summary}>
        {overline !== '' && (
          <Typography variant="overline" colour="accent">
            {overline}
          </Typography>
        )}
        <Typography role="heading" aria-level={2} variant="title">
          {outfit.name}
        </Typography>
        {outfit.rationale !== '' && <Typography colour="textSubtle">{outfit.rationale}</Typography>}
      </View>
      {isComplete && <StatRow stats={listWearStats(summarizeOutfitWears(pieces), today)} />}
      <OutfitVisibility
        visibility={outfit.visibility}
        pieces={pieces}
        onChange={(visibility) => runAction(() => updateOutfit(outfit.id, { visibility }))}
      />
      <OutfitPieceList outfit={outfit} pieces={pieces} />
      <OutfitMenu
        outfit={outfit}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeletionConfirmed={goBack}
      />
    </ScrollScreen>
  );
}

export function OutfitDetailScreen({ outfitId }: { outfitId: string }) {
  const outfit = useOutfit(outfitId);
  return outfit ? <OutfitDetails outfit={outfit} /> : <ClosetRecordStatusScreen recordType="outfit" />;
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
