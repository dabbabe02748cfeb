import type { MemberSummary, ReportTarget } from '@hemlore/contract';
import { useState } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ui/ActionMenu';
import { ReportSheet } from '../moderation/ReportSheet';
import { useBlockActions } from './useBlockActions';

interface MemberMenuProps {
  member: MemberSummary;
  /** A piece of the member's that the menu offers to report. */
  pieceId?: string;
  /** Shown above Report and Block. */
  leadingActions?: MenuAction[];
  isVisible: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export function MemberMenu({ member, pieceId, leadingActions = [], isVisible, onClose, onBlocked }: MemberMenuProps) {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { blockMember } = useBlockActions();

  const createReportAction = (targetType: 'piece' | 'profile', targetId: string): MenuAction => ({
    label: `Report ${targetType}`,
    icon: 'flag-outline',
    onPress: () => setReportTarget({ targetType, targetId }),
  });
  const actions: MenuAction[] = [
    ...leadingActions,
    ...(pieceId ? [createReportAction('piece', pieceId)] : []),
    createReportAction('profile', member.id),
    {
      label: `Block @${member.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: async () => {
        if (await blockMember(member)) onBlocked?.();
      },
    },
  ];

  return (
    <>
      <ActionMenu isVisible={isVisible} onClose={onClose} title={member.displayName} actions={actions} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
