import { router } from 'expo-router';
import { useState } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ui/ActionMenu';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import type { SheetVisibilityProps } from '../../../components/ui/Sheet';
import { useRunAction } from '../../../components/ui/useRunAction';
import type { ClosetOutfit } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import { isOutfitComplete } from './outfitRules';
import { RenameOutfitSheet } from './RenameOutfitSheet';
import { useOutfitPieces } from './useOutfitPieces';
import { useOutfitWear } from './useOutfitWear';

interface OutfitMenuProps extends SheetVisibilityProps {
  outfit: ClosetOutfit;
  /** Runs before the outfit is deleted. */
  onDeletionConfirmed?: () => void;
}

export function OutfitMenu({ outfit, onDeletionConfirmed, ...menuProps }: OutfitMenuProps) {
  const closetActions = useClosetActions();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const pieces = useOutfitPieces(outfit.pieceIds);
  const { isWornToday, toggleWear } = useOutfitWear(pieces);
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteOutfit() {
    const isConfirmed = await confirm({
      title: `Delete “${outfit.name}”?`,
      message: 'Its pieces and their wear history stay in your closet.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeletionConfirmed?.();
    await runAction(() => closetActions.deleteOutfit(outfit.id), { message: `“${outfit.name}” deleted.` });
  }

  const wearAction: MenuAction = isWornToday
    ? { label: 'Remove today’s wear', icon: 'close-circle-outline', onPress: toggleWear }
    : { label: 'Wear today', icon: 'checkmark-circle-outline', onPress: toggleWear };
  const actions: MenuAction[] = [
    ...(isOutfitComplete(pieces) ? [wearAction] : []),
    { label: 'Rename', icon: 'text-outline', onPress: () => setIsRenaming(true) },
    { label: 'Edit outfit', icon: 'create-outline', onPress: () => router.push(`/outfits/${outfit.id}/edit`) },
    { label: 'Delete outfit', icon: 'trash-outline', isDestructive: true, onPress: deleteOutfit },
  ];

  return (
    <>
      <ActionMenu {...menuProps} title={outfit.name} actions={actions} />
      <RenameOutfitSheet outfit={outfit} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
