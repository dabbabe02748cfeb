import { useRunAction } from '../../../components/ui/useRunAction';
import { formatCount } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';

/** Adds or removes today's wear for all of `pieces`. Undo keeps the wears that existed before. */
export function useOutfitWear(pieces: readonly ClosetPiece[]) {
  const actions = useClosetActions();
  const runAction = useRunAction();
  const today = useToday();
  const unwornPieces = pieces.filter(({ wearDates }) => !wearDates.includes(today));
  const isWornToday = unwornPieces.length === 0;

  function toggleWear(): Promise<boolean> {
    const pieceIds = (isWornToday ? pieces : unwornPieces).map(({ id }) => id);
    const addWears = () => actions.addWears(pieceIds, today);
    const removeWears = () => Promise.all(pieceIds.map((id) => actions.removeWear(id, today)));
    const subject = formatCount(pieceIds.length, 'piece');
    return isWornToday
      ? runAction(removeWears, { message: `Today’s wear removed from ${subject}.`, undo: addWears })
      : runAction(addWears, { message: `${subject} marked as worn today.`, undo: removeWears });
  }

  return { isWornToday, toggleWear };
}
