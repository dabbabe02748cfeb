import { applyLifecycleRule } from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useToast } from '../../../components/ui/ToastProvider';
import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../auth/useAccount';
import { pickChangedFields } from '../../collections/pickChangedFields';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { usePlatformServices } from '../../platform/usePlatformServices';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetActions } from '../../sync/useCloset';
import {
  contributedPieceFormSchema,
  createPieceFormValues,
  pieceFormSchema,
  type PieceFormOutput,
  type PieceFormValues,
} from './pieceFormValues';

const resolvePieceForm: Resolver<PieceFormValues, unknown, PieceFormOutput> = (values, context, options) =>
  zodResolver<PieceFormValues, unknown, PieceFormOutput>(
    values.shouldContribute ? contributedPieceFormSchema : pieceFormSchema,
  )(values, context, options);

/** The state and submission of Add Piece, or of Edit Piece when `piece` is given. */
export function usePieceForm(piece: ClosetPiece | undefined) {
  const { createPiece, updatePiece } = useClosetActions();
  const { createUuid } = usePlatformServices();
  const { defaultVisibility } = useAccount();
  const showToast = useToast();
  // Changes are relative to the piece as the form first showed it, so Save never reverts another device's edit.
  const [initialPiece] = useState(piece);
  // One id per form makes a repeated Save idempotent.
  const [pieceId] = useState(() => piece?.id ?? createUuid());
  const [defaultValues] = useState(() => createPieceFormValues(piece, defaultVisibility));
  const form = useForm<PieceFormValues, unknown, PieceFormOutput>({ resolver: resolvePieceForm, defaultValues });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function storePiece({ photo, shouldContribute, ...values }: PieceFormOutput) {
    const fields = applyLifecycleRule(values);
    const photoChange = 'localPhoto' in photo ? { photo: photo.localPhoto } : undefined;
    if (initialPiece) {
      await updatePiece(pieceId, { ...pickChangedFields(initialPiece, fields), ...photoChange, shouldContribute });
    } else if (photoChange) {
      await createPiece({ ...fields, ...photoChange, id: pieceId, shouldContribute });
    }
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await storePiece(values);
    } catch (error) {
      const fieldName = hasErrorCode(error, 'rotation_full') ? 'inRotation' : 'root';
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    // The grid keeps its filters, sort and scroll offset, any of which can put a new piece out of view.
    const viewAction = { label: 'View', onPress: () => router.navigate(`/pieces/${pieceId}`) };
    showToast(initialPiece ? { message: 'Changes saved.' } : { message: 'Added to your closet.', action: viewAction });
    leaveScreen();
  });

  return { form, submitForm };
}
