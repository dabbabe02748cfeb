import { MAX_ROTATION_SIZE } from '@hemlore/contract';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ClosetLoadState } from '../../../components/ClosetLoadState';
import { PiecePickerSheet } from '../../../components/PiecePickerSheet';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Button } from '../../../components/ui/Button';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StatusView } from '../../../components/ui/StatusView';
import { useScrollContentStyle } from '../../../components/ui/useScrollContentStyle';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { usePieces, useRotation } from '../../sync/useCloset';
import { usePieceEdits } from '../closet/usePieceEdits';
import { RotationList } from './RotationList';
import { listRotationCandidates } from './rotationRules';
import { RotationSuggestions } from './RotationSuggestions';

function EmptyRotation({ hasCandidates, onChoose }: { hasCandidates: boolean; onChoose: () => void }) {
  const contentStyle = useScrollContentStyle(false);
  const action = hasCandidates
    ? { label: 'Choose pieces', onPress: onChoose }
    : { label: 'Add a piece', onPress: () => router.push('/pieces/new') };
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <ClosetLoadState skeleton={<ListSkeleton />}>
        <StatusView
          icon="repeat"
          title="Build your rotation"
          message={`Keep up to ${MAX_ROTATION_SIZE} pieces that you’re wearing now close at hand.`}
          action={action}
        />
        <RotationSuggestions />
      </ClosetLoadState>
    </ScrollView>
  );
}

function getLimitMessage(remainingCount: number): string {
  return remainingCount > 0
    ? `Your rotation holds ${MAX_ROTATION_SIZE} pieces, so there’s only room for ${remainingCount} more.`
    : ERROR_MESSAGES.rotation_full;
}

export function RotationScreen() {
  const rotation = useRotation();
  const { pieces, piecesById } = usePieces();
  const { setInRotation } = usePieceEdits();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const candidates = useMemo(() => listRotationCandidates(pieces), [pieces]);
  const remainingCount = MAX_ROTATION_SIZE - rotation.length;
  const openPicker = () => setIsPickerVisible(true);

  function addPieces(pieceIds: string[]) {
    const addedPieces = pieceIds.flatMap((id) => piecesById.get(id) ?? []);
    return setInRotation(addedPieces, true);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Rotation"
        subtitle={rotation.length > 1 ? 'Drag to reorder' : 'What you’re wearing now'}
        actions={<Button label="Add" aria-label="Add pieces" icon="add" onPress={openPicker} />}
      />
      <View style={layout.column}>
        <SyncBanner style={styles.syncBanner} />
      </View>
      {rotation.length > 0 ? (
        <RotationList rotation={rotation} />
      ) : (
        <EmptyRotation hasCandidates={candidates.length > 0} onChoose={openPicker} />
      )}
      <PiecePickerSheet
        title="Add to rotation"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        pieces={candidates}
        maxCount={remainingCount}
        limitMessage={getLimitMessage(remainingCount)}
        emptyMessage={rotation.length > 0 ? 'Every active piece is already in your rotation.' : undefined}
        confirmLabel="Add"
        onConfirm={addPieces}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ syncBanner: { marginBottom: spacing.sm } });
