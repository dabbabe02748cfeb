import { ActionMenu, type MenuAction } from '../../../components/ui/ActionMenu';
import type { SheetVisibilityProps } from '../../../components/ui/Sheet';
import { useRunAction } from '../../../components/ui/useRunAction';
import { useClosetActions, useRotation } from '../../sync/useCloset';
import { usePieceEdits } from '../closet/usePieceEdits';
import { movePieceId } from './rotationRules';

interface RotationRowMenuProps extends SheetVisibilityProps {
  pieceId: string | undefined;
}

export function RotationRowMenu({ pieceId, ...menuProps }: RotationRowMenuProps) {
  const rotation = useRotation();
  const { reorderRotation } = useClosetActions();
  const { setInRotation } = usePieceEdits();
  const runAction = useRunAction();
  const index = rotation.findIndex(({ id }) => id === pieceId);
  const piece = rotation[index];
  if (!piece) return null;

  const pieceIds = rotation.map(({ id }) => id);
  const lastIndex = rotation.length - 1;
  const movePiece = (targetIndex: number) =>
    runAction(() => reorderRotation(movePieceId(pieceIds, piece.id, targetIndex)), {
      message: `Moved to position ${targetIndex + 1} of ${rotation.length}.`,
      undo: () => reorderRotation(pieceIds),
    });

  const actions: (MenuAction | false)[] = [
    index > 1 && { label: 'Move to top', icon: 'arrow-up-circle-outline', onPress: () => movePiece(0) },
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => movePiece(index - 1) },
    index < lastIndex && { label: 'Move down', icon: 'arrow-down', onPress: () => movePiece(index + 1) },
    {
      label: 'Remove from rotation',
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: () => setInRotation([piece], false),
    },
  ];
  return <ActionMenu {...menuProps} title={piece.name} actions={actions.filter((action) => action !== false)} />;
}
