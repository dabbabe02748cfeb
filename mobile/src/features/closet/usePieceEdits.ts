import { applyLifecycleRule, type PieceFields } from '@hemlore/contract';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { useRunAction } from '../../../components/ui/useRunAction';
import { pickChangedFields } from '../../collections/pickChangedFields';
import { formatCount } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions, useRotation } from '../../sync/useCloset';

type EditableFields = Pick<PieceFields, 'tags' | 'season' | 'visibility' | 'inRotation' | 'lifecycleStatus'>;
type PieceEdit = (piece: ClosetPiece) => Partial<EditableFields>;

/** Names a single piece and counts several. */
export function describePieces(pieces: readonly ClosetPiece[]): string {
  const [firstPiece] = pieces;
  return firstPiece && pieces.length === 1 ? `“${firstPiece.name}”` : formatCount(pieces.length, 'piece');
}

function createReversibleUpdate(piece: ClosetPiece, edit: PieceEdit) {
  const { id, tags, season, visibility, inRotation, lifecycleStatus } = piece;
  const previousFields = { tags, season, visibility, inRotation, lifecycleStatus };
  const nextFields = applyLifecycleRule({ ...previousFields, ...edit(piece) });
  return {
    forward: { id, changes: pickChangedFields(previousFields, nextFields) },
    inverse: { id, changes: pickChangedFields(nextFields, previousFields) },
  };
}

/** Edits that apply outside a form. Each reports its result in a toast and resolves to whether it succeeded. */
export function usePieceEdits() {
  const actions = useClosetActions();
  const rotation = useRotation();
  const runAction = useRunAction();
  const confirm = useConfirm();

  function editPieces(pieces: readonly ClosetPiece[], edit: PieceEdit, message: string): Promise<boolean> {
    const updates = pieces
      .map((piece) => createReversibleUpdate(piece, edit))
      .filter(({ forward }) => Object.keys(forward.changes).length > 0);

    async function undo() {
      await actions.updatePieces(updates.map(({ inverse }) => inverse));
      if (updates.some(({ inverse }) => inverse.changes.inRotation)) {
        await actions.reorderRotation(rotation.map(({ id }) => id));
      }
    }

    return runAction(() => actions.updatePieces(updates.map(({ forward }) => forward)), { message, undo });
  }

  function setInRotation(pieces: readonly ClosetPiece[], inRotation: boolean): Promise<boolean> {
    const message = `${describePieces(pieces)} ${inRotation ? 'added to' : 'removed from'} your rotation.`;
    return editPieces(pieces, () => ({ inRotation }), message);
  }

  function confirmDeletion(pieces: readonly ClosetPiece[]): Promise<boolean> {
    const subject = pieces.length === 1 ? 'Its photo' : 'Their photos';
    const archiveNote = pieces.some((piece) => piece.archiveEntryId) ? ' Your archive entries stay.' : '';
    return confirm({
      title: `Delete ${describePieces(pieces)}?`,
      message: `${subject} and wear history will be deleted too. This can’t be undone.${archiveNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  function deletePieces(pieces: readonly ClosetPiece[]): Promise<boolean> {
    const message = `${describePieces(pieces)} deleted.`;
    return runAction(() => actions.deletePieces(pieces.map(({ id }) => id)), { message });
  }

  return { editPieces, setInRotation, confirmDeletion, deletePieces };
}
