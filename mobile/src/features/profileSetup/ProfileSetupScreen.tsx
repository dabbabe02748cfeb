import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { useAccount } from '../../auth/useAccount';
import { useSession } from '../../auth/useSession';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getDeviceTimeZone } from '../../time/timeZone';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';
import { VisibilityOptions } from './VisibilityOptions';

/** Saving sets the account's handle, which makes the root navigator open My Closet. */
export function ProfileSetupScreen() {
  const account = useAccount();
  const { signOut } = useSession();
  const form = useProfileForm();
  const [defaultVisibility, setDefaultVisibility] = useState(account.defaultVisibility);

  return (
    <ProfileFormScreen
      title="Your profile"
      subtitle={account.email}
      leading="none"
      actions={<Button label="Sign out" variant="recessed" size="small" onPress={signOut} />}
      form={form}
      submitAction={{
        label: 'Open my closet',
        onPress: () => form.saveProfile({ extraChanges: { defaultVisibility, timeZone: getDeviceTimeZone() } }),
      }}
    >
      <Field role="none" label="Closet visibility" hint="You can change this at any time, and for each piece.">
        <Surface style={styles.options}>
          <VisibilityOptions value={defaultVisibility} onChange={setDefaultVisibility} />
        </Surface>
      </Field>
      <View style={styles.terms}>
        <Typography variant="caption" colour="textSubtle" align="center">
          By continuing, you agree to follow our rules.
        </Typography>
        <View style={[layout.wrap, layout.centre]}>
          <Button label="Community Rules" variant="text" size="small" onPress={() => router.push('/legal/rules')} />
          <Button label="Privacy" variant="text" size="small" onPress={() => router.push('/legal/privacy')} />
        </View>
      </View>
    </ProfileFormScreen>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: spacing.xs }, terms: { marginTop: 'auto' } });
