import { MAX_DISPLAY_NAME_LENGTH } from '@hemlore/contract';
import type { ReactNode } from 'react';
import { Button, type ButtonAction } from '../../../components/ui/Button';
import { FormScreen } from '../../../components/ui/FormScreen';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { ScreenHeaderProps } from '../../../components/ui/ScreenHeader';
import { AvatarField } from './AvatarField';
import { HandleField } from './HandleField';
import type { ProfileForm } from './useProfileForm';

interface ProfileFormScreenProps extends ScreenHeaderProps {
  form: ProfileForm;
  submitAction: ButtonAction;
  /** Fields that follow the avatar, display name and handle. */
  children: ReactNode;
}

export function ProfileFormScreen({ form, submitAction, children, ...headerProps }: ProfileFormScreenProps) {
  return (
    <FormScreen
      {...headerProps}
      error={form.saveErrorMessage}
      footer={<Button {...submitAction} size="large" disabled={form.avatarPicker.isPreparing} />}
    >
      <AvatarField form={form} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
      />
      <HandleField control={form.control} />
      {children}
    </FormScreen>
  );
}
