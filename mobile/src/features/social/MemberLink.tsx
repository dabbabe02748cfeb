import type { MemberSummary } from '@hemlore/contract';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { openProfile } from '../../navigation/openScreens';
import { useIsTextLarge } from '../../styles/useIsTextLarge';

interface MemberLinkProps {
  member: MemberSummary;
  /** Defaults to the handle. */
  subtitle?: string;
  trailing?: ReactNode;
}

/** A row that opens the member's profile. */
export function MemberLink({ member, subtitle, trailing }: MemberLinkProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
      title={member.displayName}
      subtitle={subtitle ?? `@${member.handle}`}
      trailing={trailing}
      isTruncated={!isTextLarge}
      onPress={() => openProfile(member.handle)}
    />
  );
}
