import { useState } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { useAccount } from '../../auth/useAccount';
import { goBack } from '../../navigation/goBack';
import { MemberMenu, type MemberMenuSubject } from './MemberMenu';

/** The header menu of a screen that shows another member's content. Blocking the member leaves the screen. */
export function MemberMenuButton({ member, content }: MemberMenuSubject) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (useAccount().id === member?.id) return null;

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsMenuVisible(true)} />
      <MemberMenu
        member={member}
        content={content}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onBlocked={goBack}
      />
    </>
  );
}
