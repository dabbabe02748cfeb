import type { Profile } from '@hemlore/contract';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { StatusView } from '../../../components/ui/StatusView';
import { useAccount } from '../../auth/useAccount';
import { FollowButton } from '../social/FollowButton';
import { MemberMenuButton } from '../social/MemberMenuButton';
import { ProfileView } from './ProfileView';
import { useProfile } from './useProfile';

function renderVisitorActions(profile: Profile) {
  return (
    <>
      {profile.isHidden && (
        <Notice tone="hidden" message="Hidden. Only its owner and moderators can see this profile." />
      )}
      <FollowButton member={profile} />
    </>
  );
}

function VisitorProfile({ handle }: { handle: string }) {
  const { data: profile } = useProfile(handle);
  return (
    <>
      <ScreenHeader isWide actions={profile && <MemberMenuButton member={profile} />} />
      <ProfileView handle={handle} mode="visitor" renderActions={renderVisitorActions} />
    </>
  );
}

function ProfilePreview({ handle }: { handle: string }) {
  const { data: ownProfile } = useProfile(handle);
  return (
    <>
      <ScreenHeader isWide title="Preview" subtitle="Your profile as others see it" />
      {ownProfile?.isHidden ? (
        <StatusView
          icon="eye-off-outline"
          title="Others can’t see your profile"
          message="A moderator has hidden it. Your closet still works as usual."
        />
      ) : (
        <ProfileView
          handle={handle}
          mode="preview"
          renderActions={(profile) => <FollowButton member={profile} disabled />}
        />
      )}
    </>
  );
}

export function MemberProfileScreen({ handle }: { handle: string }) {
  const isSelf = useAccount().handle?.toLowerCase() === handle.toLowerCase();
  return <Screen>{isSelf ? <ProfilePreview handle={handle} /> : <VisitorProfile handle={handle} />}</Screen>;
}
