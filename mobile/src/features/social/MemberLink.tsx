import type { MemberSummary } from '@hemlore/contract';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { openProfile } from '../../navigation/memberNavigation';

interface MemberLinkProps {
  member: MemberSummary;
  /** Defaults to the handle. */
  subtitle?: string;
  trailing?: ReactNode;
}

/** A row that opens the member's profile. */
export function MemberLink({ member, subtitle = `@${member.handle}`, trailing }: MemberLinkProps) {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
      title={member.displayName}
      subtitle={subtitle}
      trailing={trailing}
      onPress={() => openProfile(member.handle)}
    />
  );
}
