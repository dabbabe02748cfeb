import { accountChangesSchema, type AccountChanges } from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { useAccount, useUpdateAccount } from '../../auth/useAccount';
import { pickChangedFields } from '../../collections/pickChangedFields';
import type { LocalPhoto } from '../../platform/platformServices';
import { usePhotoPicker } from '../photoPicker/usePhotoPicker';

const profileFieldsSchema = accountChangesSchema.pick({ handle: true, displayName: true, bio: true }).required();

/** The state of the profile fields that Profile Setup and Edit Profile share. */
export function useProfileForm() {
  const api = useApi();
  const account = useAccount();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const [initialFields] = useState({
    handle: account.handle ?? '',
    displayName: account.displayName,
    bio: account.bio,
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: initialFields,
  });
  // `undefined` keeps the current avatar and `null` removes it.
  const [newAvatar, setNewAvatar] = useState<LocalPhoto | null>();
  const avatarPicker = usePhotoPicker(setNewAvatar);

  /** Validates the form, then sends the changed fields together with `extraChanges`. */
  function saveProfile({ extraChanges, onSaved }: { extraChanges?: AccountChanges; onSaved?: () => void }) {
    return handleSubmit(async (fields) => {
      try {
        const avatarKey = newAvatar && (await api.uploadPhoto(newAvatar)).photoKey;
        await updateAccount({ ...pickChangedFields(initialFields, fields), ...extraChanges, avatarKey });
        onSaved?.();
      } catch (error) {
        const fieldName = hasErrorCode(error, 'handle_taken') ? 'handle' : 'root';
        setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    })();
  }

  return {
    control,
    isDirty: formState.isDirty || newAvatar !== undefined,
    saveErrorMessage: formState.errors.root?.message,
    saveProfile,
    avatarPicker,
    avatarUrl: newAvatar === undefined ? account.avatarUrl : newAvatar?.uri,
    removeAvatar: () => setNewAvatar(account.avatarUrl ? null : undefined),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
