import type { MemberSummary, ReportTarget } from '@hemlore/contract';
import { useState } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ui/ActionMenu';
import type { SheetVisibilityProps } from '../../../components/ui/Sheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { useBlockActions } from './useBlockActions';

export interface MemberMenuSubject {
  /** `null` for an archive entry whose contributor deleted their account. */
  member: MemberSummary | null;
  /** A piece or archive entry of the member's that the menu offers to report. */
  content?: ReportTarget;
}

interface MemberMenuProps extends MemberMenuSubject, SheetVisibilityProps {
  /** Shown above Report and Block. */
  leadingActions?: MenuAction[];
  onBlocked?: () => void;
}

export function MemberMenu({ member, content, leadingActions = [], isVisible, onClose, onBlocked }: MemberMenuProps) {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { blockMember } = useBlockActions();

  const createReportAction = (target: ReportTarget): MenuAction => ({
    label: `Report ${target.targetType}`,
    icon: 'flag-outline',
    onPress: () => setReportTarget(target),
  });

  const actions = [...leadingActions];
  if (content) actions.push(createReportAction(content));
  if (member) {
    actions.push(createReportAction({ targetType: 'profile', targetId: member.id }), {
      label: `Block @${member.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: async () => {
        if (await blockMember(member)) onBlocked?.();
      },
    });
  }

  return (
    <>
      <ActionMenu isVisible={isVisible} onClose={onClose} title={member?.displayName ?? 'Options'} actions={actions} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
