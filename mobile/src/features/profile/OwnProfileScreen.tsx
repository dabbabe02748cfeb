import type { Profile } from '@hemlore/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAccount } from '../../auth/useAccount';
import { openProfile } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetSelector } from '../../sync/useCloset';
import { isPiecePublic } from '../closet/visibilityRestrictions';
import { SearchButton } from '../search/SearchButton';
import { ProfileView } from './ProfileView';

function renderOwnerActions(profile: Profile) {
  return (
    <>
      {profile.isHidden && (
        <Notice
          tone="hidden"
          message="A moderator has hidden your profile. Other members can’t see it or anything you share."
          action={{ label: 'Community Rules', onPress: () => router.push('/legal/rules') }}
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

const countPublicPieces = weakMapMemoize((pieces: ClosetPiece[]) => pieces.filter(isPiecePublic).length);

/** Derives the profile from the account and closet that are stored on the device, so that the tab opens offline. */
function useStoredProfile(): Profile | undefined {
  const account = useAccount();
  const publicPieceCount = useClosetSelector(({ pieces }) => countPublicPieces(pieces.items));
  if (account.handle === null) return undefined;
  return { ...account, handle: account.handle, publicPieceCount, isFollowing: false, isFollower: false };
}

export function OwnProfileScreen() {
  const { isModerator } = useAccount();
  const storedProfile = useStoredProfile();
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
      {storedProfile && (
        <ProfileView
          handle={storedProfile.handle}
          mode="owner"
          fallbackProfile={storedProfile}
          renderActions={renderOwnerActions}
        />
      )}
    </Screen>
  );
}
