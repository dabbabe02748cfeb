import type { ReportReason, ReportTargetType } from '@hemlore/contract';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  offensive: 'Offensive',
  wrong_info: 'Wrong info',
  other: 'Other',
};

export const REPORT_TARGET_LABELS: Record<ReportTargetType, string> = {
  entry: 'Archive entry',
  profile: 'Profile',
  piece: 'Piece',
};
