import { LIFECYCLE_STATUSES, MAX_ROTATION_SIZE, VISIBILITIES } from '@hemlore/contract';
import type { MenuAction } from '../../../../components/ui/ActionMenu';
import { useToast } from '../../../../components/ui/ToastProvider';
import { joinDetails, LIFECYCLE_STATUS_LABELS } from '../../../format/labels';
import { formatCount } from '../../../format/numbers';
import type { ClosetPiece } from '../../../sync/closetTypes';
import { useRotation } from '../../../sync/useCloset';
import { INACTIVE_ROTATION_MESSAGE, STATUS_DETAILS, VISIBILITY_DETAILS } from '../fieldDescriptions';
import { describePieces, usePieceEdits } from '../usePieceEdits';

/** The actions of the menus that set one field on every selected piece. */
export function useSelectionMenus(pieces: ClosetPiece[]): Record<'visibility' | 'rotation' | 'status', MenuAction[]> {
  const { editPieces, setInRotation } = usePieceEdits();
  const showToast = useToast();
  const remainingCount = MAX_ROTATION_SIZE - useRotation().length;
  const subject = describePieces(pieces);
  const activePieces = pieces.filter((piece) => piece.lifecycleStatus === 'active');
  const inactiveCount = pieces.length - activePieces.length;

  return {
    visibility: VISIBILITIES.map((visibility) => ({
      ...VISIBILITY_DETAILS[visibility],
      label: `Make ${visibility}`,
      onPress: () => editPieces(pieces, () => ({ visibility }), `${subject} made ${visibility}.`),
    })),
    rotation: [
      {
        icon: 'add-circle-outline',
        label: 'Add to rotation',
        description: joinDetails(
          `Room for ${remainingCount} more`,
          inactiveCount > 0 && `skips ${formatCount(inactiveCount, 'inactive piece')}`,
        ),
        onPress: () =>
          activePieces.length > 0
            ? setInRotation(activePieces, true)
            : showToast({ message: `${INACTIVE_ROTATION_MESSAGE}.`, tone: 'error' }),
      },
      { icon: 'remove-circle-outline', label: 'Remove from rotation', onPress: () => setInRotation(pieces, false) },
    ],
    status: LIFECYCLE_STATUSES.map((lifecycleStatus) => ({
      ...STATUS_DETAILS[lifecycleStatus],
      label: LIFECYCLE_STATUS_LABELS[lifecycleStatus],
      onPress: () => editPieces(pieces, () => ({ lifecycleStatus }), `${subject} marked as ${lifecycleStatus}.`),
    })),
  };
}
