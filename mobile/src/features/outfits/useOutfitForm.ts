import { OUTFIT_FIELD_DEFAULTS, outfitFieldsSchema } from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRunAction } from '../../../components/ui/useRunAction';
import { pickChangedFields } from '../../collections/pickChangedFields';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { usePlatformServices } from '../../platform/usePlatformServices';
import type { ClosetOutfit } from '../../sync/closetTypes';
import { useClosetActions, useOutfits } from '../../sync/useCloset';
import { clearStaleRationale, createDefaultOutfitName } from './outfitRules';
import { useOutfitPieces } from './useOutfitPieces';

const outfitFormSchema = outfitFieldsSchema.pick({ name: true, pieceIds: true, occasion: true, visibility: true });

/** The state and submission of a new outfit, or of an edit when `outfit` is given. */
export function useOutfitForm(outfit: ClosetOutfit | undefined, initialPieceId: string | undefined) {
  const { createOutfit, updateOutfit } = useClosetActions();
  const { createUuid } = usePlatformServices();
  const { outfits } = useOutfits();
  const runAction = useRunAction();
  const [id] = useState(() => outfit?.id ?? createUuid());
  const [defaultValues] = useState(() => ({
    name: outfit?.name ?? createDefaultOutfitName(outfits),
    pieceIds: outfit?.pieceIds ?? (initialPieceId ? [initialPieceId] : []),
    occasion: (outfit ?? OUTFIT_FIELD_DEFAULTS).occasion,
    visibility: (outfit ?? OUTFIT_FIELD_DEFAULTS).visibility,
  }));
  const { control, formState, handleSubmit } = useForm({ resolver: zodResolver(outfitFormSchema), defaultValues });
  const pieceIdsField = useController({ control, name: 'pieceIds' }).field;
  const pieces = useOutfitPieces(pieceIdsField.value);
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const fields = { ...values, pieceIds: pieces.map((piece) => piece.id) };
    const storeOutfit = () =>
      outfit
        ? updateOutfit(id, clearStaleRationale(outfit, pickChangedFields(defaultValues, fields)))
        : createOutfit({ ...fields, id });
    if (await runAction(storeOutfit, { message: outfit ? 'Changes saved.' : 'Saved to your outfits.' })) {
      leaveScreen(outfit ? undefined : () => router.replace(`/outfits/${id}`));
    }
  });

  return { control, pieces, setPieceIds: pieceIdsField.onChange, submitForm };
}
