import { useRunAction } from '../../../components/ui/useRunAction';
import { formatDate } from '../../format/dates';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import { getLocalDate } from '../../time/localDate';

/** Returns a function that adds the wear of `piece` on a local date, or removes an existing one, with Undo. */
export function useWearToggle(piece: ClosetPiece) {
  const actions = useClosetActions();
  const runAction = useRunAction();
  return (date: string) => {
    const addWear = () => actions.addWear(piece.id, date);
    const removeWear = () => actions.removeWear(piece.id, date);
    return piece.wearDates.includes(date)
      ? runAction(removeWear, { message: `Wear on ${formatDate(date)} removed.`, undo: addWear })
      : runAction(addWear, {
          message: `Marked as worn ${date === getLocalDate() ? 'today' : `on ${formatDate(date)}`}.`,
          undo: removeWear,
        });
  };
}
