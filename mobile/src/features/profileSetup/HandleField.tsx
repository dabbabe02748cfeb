import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '@hemlore/contract';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Icon } from '../../../components/ui/Icon';
import { useHandleAvailability } from './useHandleAvailability';
import type { ProfileForm } from './useProfileForm';

const FORMAT_HINT = `${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} letters, digits or underscores.`;

export function HandleField({ control }: Pick<ProfileForm, 'control'>) {
  const typedHandle = useWatch({ control, name: 'handle' });
  const { handle, isAvailable, formatErrorMessage } = useHandleAvailability(typedHandle);
  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      prefix={typedHandle.startsWith('@') ? undefined : '@'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      hint={isAvailable ? `@${handle} is available.` : FORMAT_HINT}
      error={isAvailable === false ? `@${handle} is taken. Try another.` : formatErrorMessage}
      trailing={isAvailable && <Icon name="checkmark-circle" size={22} colour="success" />}
    />
  );
}
