import type { MemberListItem } from '@hemlore/contract';
import { useAccount } from '../../auth/useAccount';
import { FollowButton } from './FollowButton';
import { MemberLink } from './MemberLink';

/** A link to a profile, with a Follow button for every member except the user. */
export function MemberRow({ member, subtitle }: { member: MemberListItem; subtitle?: string }) {
  const isSelf = useAccount().id === member.id;
  const trailing = isSelf ? undefined : <FollowButton member={member} isCompact />;
  return <MemberLink member={member} subtitle={subtitle} trailing={trailing} />;
}

export const renderMemberRow = (member: MemberListItem) => <MemberRow member={member} />;
