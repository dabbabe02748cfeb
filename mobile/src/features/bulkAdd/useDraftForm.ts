import {
  createTextSchema,
  MAX_PIECE_NAME_LENGTH,
  MAX_ROTATION_SIZE,
  MAX_TAG_COUNT,
  pieceFieldsSchema,
} from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../auth/useAccount';
import { pickChangedFields } from '../../collections/pickChangedFields';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { useAppSelector, useDurableDispatch } from '../../store/hooks';
import { useRotation } from '../../sync/useCloset';
import { draftsCategorized, draftsEdited } from './bulkAddSlice';
import { editDraft, getCommonFields, type DraftEdit, type PieceDraft } from './draftRules';

const draftFieldsSchema = pieceFieldsSchema
  .pick({
    category: true,
    colours: true,
    brand: true,
    size: true,
    season: true,
    tags: true,
    visibility: true,
    inRotation: true,
  })
  .partial({ category: true, visibility: true })
  .extend({ name: createTextSchema(MAX_PIECE_NAME_LENGTH) });

/** A form for the values that `drafts` have in common. Submitting applies only the changed fields to each draft. */
export function useDraftForm(drafts: readonly PieceDraft[]) {
  const dispatchDurably = useDurableDispatch();
  const { defaultVisibility } = useAccount();
  const ids = drafts.map(({ id }) => id);
  const otherRotationCount =
    useRotation().length +
    useAppSelector(
      ({ bulkAdd }) => bulkAdd.drafts.filter(({ id, fields }) => fields.inRotation && !ids.includes(id)).length,
    );
  const [defaultValues] = useState(() =>
    getCommonFields(drafts.map(({ fields }) => ({ visibility: defaultVisibility, ...fields }))),
  );
  const form = useForm({
    resolver: zodResolver(draftFieldsSchema),
    // `isDirty` compares keys, so the optional fields must be present.
    defaultValues: { category: undefined, visibility: undefined, ...defaultValues },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ tags, ...fields }) => {
    const edit: DraftEdit = {
      ...pickChangedFields(defaultValues, fields),
      addedTags: tags.filter((tag) => !defaultValues.tags.includes(tag)),
      removedTags: defaultValues.tags.filter((tag) => !tags.includes(tag)),
    };
    const rotationSize = otherRotationCount + drafts.length;
    if (edit.inRotation && rotationSize > MAX_ROTATION_SIZE) {
      form.setError('root', {
        message: `Your rotation holds ${MAX_ROTATION_SIZE} pieces, and this would make ${rotationSize}.`,
      });
    } else if (drafts.some((draft) => editDraft(draft, edit).fields.tags.length > MAX_TAG_COUNT)) {
      form.setError(
        'tags',
        { message: `That would give a draft more than ${MAX_TAG_COUNT} tags.` },
        { shouldFocus: true },
      );
    } else {
      // The form of a single draft shows its suggestions, so the user has reviewed them and they stay.
      if (edit.category && drafts.length > 1)
        await dispatchDurably(draftsCategorized({ ids, category: edit.category }));
      await dispatchDurably(draftsEdited({ ids, edit }));
      leaveScreen(() => router.dismissTo('/pieces/bulk-add'));
    }
  });

  return { form, submitForm };
}
