import type { Profile } from '@hemlore/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAccount } from '../../auth/useAccount';
import { layout } from '../../styles/layout';
import { SearchButton } from '../search/SearchButton';
import { openProfile } from '../social/memberNavigation';
import { ProfileView } from './ProfileView';

function renderOwnerActions(profile: Profile) {
  return (
    <>
      {profile.isHidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="A moderator has hidden your profile. Other members can’t see it or anything you share."
          action={{ label: 'Community rules', onPress: () => router.push('/legal/rules') }}
        />
      )}
      <View style={layout.row}>
        <Button
          label="Edit profile"
          variant="tonal"
          style={layout.fill}
          onPress={() => router.push('/settings/profile')}
        />
        <Button
          label="View as others"
          variant="recessed"
          style={layout.fill}
          onPress={() => openProfile(profile.handle)}
        />
      </View>
    </>
  );
}

export function OwnProfileScreen() {
  const { handle, isModerator } = useAccount();
  return (
    <Screen>
      <ScreenHeader
        title="Profile"
        leading="none"
        isWide
        actions={
          <>
            <SearchButton scope="people" />
            {isModerator && (
              <IconButton
                icon="shield-checkmark-outline"
                label="Moderation"
                onPress={() => router.push('/moderation')}
              />
            )}
            <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
          </>
        }
      />
      {handle !== null && <ProfileView handle={handle} mode="owner" renderActions={renderOwnerActions} />}
    </Screen>
  );
}
