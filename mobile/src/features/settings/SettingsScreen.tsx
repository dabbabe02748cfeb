import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Deferred } from '../../../components/ui/Deferred';
import { ListRow } from '../../../components/ui/ListRow';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Surface } from '../../../components/ui/Surface';
import { useAsyncAction } from '../../../components/ui/useAsyncAction';
import { useAccount } from '../../auth/useAccount';
import { useConfirmedSignOut } from '../../auth/useConfirmedSignOut';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { ChatModelConsentToggle } from '../stylist/ChatModelConsentToggle';
import { CurrencyRow } from './CurrencyRow';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { ExportRow } from './ExportRow';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const account = useAccount();
  const { runAction: signOut } = useAsyncAction(useConfirmedSignOut());

  return (
    <ScrollScreen title="Settings">
      <Surface variant="recessed" style={styles.profileCard}>
        <ListRow
          leading={<Avatar name={account.displayName} url={account.avatarUrl} />}
          title={account.displayName}
          subtitle="Edit profile"
          onPress={() => router.push('/settings/profile')}
        />
      </Surface>

      <View style={[styles.section, layout.stack]}>
        <SectionHeading title="Theme" />
        <ThemePicker />
      </View>

      <View style={styles.section}>
        <SectionHeading title="Privacy" />
        <DefaultVisibilityRow />
        <ListRow
          icon="eye-outline"
          title="View my profile as others see it"
          onPress={() => router.push(`/members/${account.handle}`)}
        />
        <ListRow icon="ban-outline" title="Blocked people" onPress={() => router.push('/settings/blocked')} />
        <ChatModelConsentToggle />
        {account.isModerator && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Moderation"
            subtitle="Review reports from members"
            onPress={() => router.push('/moderation')}
          />
        )}
      </View>

      <Deferred>
        <View style={styles.section}>
          <SectionHeading title="Account" />
          <CurrencyRow />
          <ExportRow />
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={account.email}
            hasChevron={false}
            onPress={signOut}
          />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            isDestructive
            onPress={() => router.push('/settings/delete-account')}
          />
        </View>

        <View style={styles.section}>
          <SectionHeading title="About Hemlore" />
          <ListRow icon="people-outline" title="Community Rules" onPress={() => router.push('/legal/rules')} />
          <ListRow icon="document-text-outline" title="Privacy" onPress={() => router.push('/legal/privacy')} />
        </View>
      </Deferred>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  profileCard: { paddingVertical: spacing.xs },
  section: { gap: spacing.xs, marginTop: spacing.xs },
});
