import type { ButtonAction } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { hasErrorCode } from '../../api/apiError';
import { ERROR_MESSAGES, getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../sync/useIsOnline';
import type { Stylist } from './useStylist';

interface StylistNoticeProps {
  stylist: Stylist;
  /** Shown when the latest request yielded no outfit. */
  emptyMessage: string;
  /** Offered beside the message when the source has too few pieces. */
  addPiecesAction?: ButtonAction;
}

function getFailureMessage(error: Error | null, isOnline: boolean): string | undefined {
  if (!isOnline) return ERROR_MESSAGES.offline;
  if (hasErrorCode(error, 'ai_unavailable', 'offline')) {
    return 'The stylist couldn’t put an outfit together. Please try again.';
  }
  return error ? getErrorMessage(error) : undefined;
}

/** Explains why the latest request gave no outfit. */
export function StylistNotice({ stylist, emptyMessage, addPiecesAction }: StylistNoticeProps) {
  const failureMessage = getFailureMessage(stylist.error, useIsOnline());
  if (failureMessage) {
    const action = hasErrorCode(stylist.error, 'not_enough_pieces') ? addPiecesAction : undefined;
    return <Notice tone="error" message={failureMessage} action={action} />;
  }
  return stylist.isLatestResultEmpty ? <Notice message={emptyMessage} action={addPiecesAction} /> : null;
}
