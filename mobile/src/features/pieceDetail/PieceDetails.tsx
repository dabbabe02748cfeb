import { StyleSheet, View } from 'react-native';
import { PieceTitle } from '../../../components/PieceTitle';
import { STATUS_BADGES } from '../../../components/statusBadges';
import { SyncFailureNotice } from '../../../components/sync/SyncFailureNotice';
import { Badge } from '../../../components/ui/Badge';
import { Deferred } from '../../../components/ui/Deferred';
import { Notice } from '../../../components/ui/Notice';
import { useRunAction } from '../../../components/ui/useRunAction';
import { spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import { PieceVisibilityToggle, RotationToggle } from '../closet/FieldToggles';
import { PieceOutfits } from '../outfits/PieceOutfits';
import { PieceActions } from './PieceActions';
import { PieceAttributes } from './PieceAttributes';
import { WearHistory } from './WearHistory';
import { WearStats } from './WearStats';

export function PieceDetails({ piece }: { piece: ClosetPiece }) {
  const { updatePiece } = useClosetActions();
  const runAction = useRunAction();
  const { id, lifecycleStatus } = piece;
  return (
    <>
      {piece.syncState === 'pending' && (
        <View style={styles.pendingBadge}>
          <Badge {...STATUS_BADGES.pending} />
        </View>
      )}
      <SyncFailureNotice recordId={id} />
      {piece.isHidden && (
        <Notice
          tone="hidden"
          message="A moderator has hidden this piece, so other members can’t see it. It stays in your closet."
        />
      )}
      <PieceTitle piece={piece} />
      <WearStats piece={piece} />
      <PieceActions piece={piece} />
      <View style={styles.toggles}>
        <RotationToggle
          inRotation={piece.inRotation}
          lifecycleStatus={lifecycleStatus}
          onChange={(inRotation) => runAction(() => updatePiece(id, { inRotation }))}
        />
        <PieceVisibilityToggle
          visibility={piece.visibility}
          lifecycleStatus={lifecycleStatus}
          onChange={(visibility) => runAction(() => updatePiece(id, { visibility }))}
        />
      </View>
      <Deferred>
        <PieceAttributes piece={piece} />
        <PieceOutfits piece={piece} />
        <WearHistory piece={piece} />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  // The badge overlaps the photo, so the content does not move when a change syncs.
  pendingBadge: { position: 'absolute', left: spacing.lg, bottom: '100%', marginBottom: spacing.xxxl },
  toggles: { marginVertical: -spacing.sm },
});
