import { MAX_BIO_LENGTH } from '@hemlore/contract';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useToast } from '../../../components/ui/ToastProvider';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { ProfileFormScreen } from '../profileSetup/ProfileFormScreen';
import { useProfileForm } from '../profileSetup/useProfileForm';

export function EditProfileScreen() {
  const form = useProfileForm();
  const showToast = useToast();
  const leaveScreen = useUnsavedChangesGuard(form.isDirty);

  function handleSaved() {
    showToast({ message: 'Profile saved.' });
    leaveScreen();
  }

  return (
    <ProfileFormScreen
      title="Edit profile"
      form={form}
      submitAction={{ label: 'Save', onPress: () => form.saveProfile({ onSaved: handleSaved }) }}
    >
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="What do you love to wear?"
        multiline
        maxCharacterCount={MAX_BIO_LENGTH}
      />
    </ProfileFormScreen>
  );
}
