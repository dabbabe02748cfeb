import type { Profile } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StatRow } from '../../../components/ui/StatRow';
import { Typography } from '../../../components/ui/Typography';
import { openFollowList } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { useIsTextLarge } from '../../styles/useIsTextLarge';

const AVATAR_SIZE = 92;
const MAX_LARGE_NAME_LENGTH = 22;
const MAX_LARGE_HANDLE_LENGTH = 16;
/** A longer bio does not fit beside the avatar and moves below it. */
const MAX_INLINE_BIO_LENGTH = 64;

export function ProfileSummary({ profile }: { profile: Profile }) {
  const { handle, publicPieceCount, followerCount, followingCount } = profile;
  const isTextLarge = useIsTextLarge();
  const isBioInline = !isTextLarge && profile.bio.length <= MAX_INLINE_BIO_LENGTH && !profile.bio.includes('\n');
  const bio = profile.bio !== '' && (
    <Typography variant="secondary" colour="textSubtle" numberOfLines={12}>
      {profile.bio}
    </Typography>
  );

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={profile.displayName} url={profile.avatarUrl} size={AVATAR_SIZE} />
        <View style={styles.names}>
          <Typography
            variant={profile.displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.5}
          >
            {profile.displayName}
          </Typography>
          <View style={styles.handleRow}>
            <Typography
              variant={handle.length > MAX_LARGE_HANDLE_LENGTH ? 'secondaryStrong' : 'strong'}
              colour="accent"
              style={styles.handle}
            >
              @{handle}
            </Typography>
            {profile.isFollower && (
              <Typography variant="caption" colour="textSubtle">
                Follows you
              </Typography>
            )}
          </View>
          {isBioInline && bio}
        </View>
      </View>
      {!isBioInline && bio}
      <StatRow
        stats={[
          { label: publicPieceCount === 1 ? 'Piece' : 'Pieces', value: publicPieceCount },
          {
            label: followerCount === 1 ? 'Follower' : 'Followers',
            value: followerCount,
            onPress: () => openFollowList(handle, 'followers'),
          },
          { label: 'Following', value: followingCount, onPress: () => openFollowList(handle, 'following') },
        ]}
      />
    </>
  );
}

export function ProfileSummarySkeleton() {
  return (
    <View style={layout.stack}>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <View style={[layout.fill, layout.stack]}>
          <Skeleton width="70%" height={24} />
          <Skeleton width="40%" height={16} />
        </View>
      </View>
      <Skeleton height={60} />
      <Skeleton height={MIN_TOUCH_TARGET} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: 2 },
  handle: { maxWidth: '100%' },
  handleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
