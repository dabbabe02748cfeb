import type { MemberListItem } from '@hemlore/contract';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useSetFollowing } from './useSetFollowing';

interface FollowButtonProps {
  member: MemberListItem;
  isCompact?: boolean;
  disabled?: boolean;
}

export function FollowButton({ member, isCompact = false, disabled }: FollowButtonProps) {
  const setFollowing = useSetFollowing();
  const label = member.isFollowing ? 'Following' : 'Follow';
  const icon = member.isFollowing ? 'checkmark' : 'person-add';
  return (
    <Button
      label={label}
      aria-label={`${label} ${member.displayName}`}
      icon={isCompact ? undefined : icon}
      variant={member.isFollowing ? 'recessed' : 'primary'}
      size={isCompact ? 'small' : 'medium'}
      disabled={disabled}
      style={styles.button}
      onPress={() => setFollowing({ member, isFollowing: !member.isFollowing })}
    />
  );
}

// Wide enough for both labels, so that toggling does not reflow the row.
const styles = StyleSheet.create({ button: { minWidth: 96 } });
