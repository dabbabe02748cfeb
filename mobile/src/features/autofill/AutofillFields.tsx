import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Typography } from '../../../components/ui/Typography';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { ERROR_MESSAGES } from '../../api/errorMessages';
import { useIsOnline } from '../../sync/useIsOnline';
import { PhotoField } from '../pieceForm/PhotoField';
import { SuggestedValuesContext } from '../pieceForm/SuggestedValuesContext';
import { useAutofill, type AutofillStatus } from './useAutofill';

export const AUTOFILL_FAILURE_NOTE = 'Autofill unavailable, fill in manually.';

const NOTE_BY_STATUS: Record<AutofillStatus, string> = {
  idle: 'Autofill suggests the details from your photo.',
  pending: 'Looking at your photo…',
  applied: 'Suggestions added. Check them before you save.',
  unchanged: 'Nothing to add. Autofill only fills empty fields.',
  unrecognized: 'No piece spotted. Try a closer photo, or fill in manually.',
  failed: AUTOFILL_FAILURE_NOTE,
};

interface AutofillFieldsProps extends Pick<ComponentProps<typeof PhotoField>, 'onPreparingChange'> {
  /** The key of the edited piece's photo. Without it, Autofill is offered only for a newly selected photo. */
  storedPhotoKey?: string | null;
  children: ReactNode;
}

/** The photo field with its Autofill button, followed by `children`, in which suggested values are marked. */
export function AutofillFields({ storedPhotoKey, onPreparingChange, children }: AutofillFieldsProps) {
  const { isAvailable, status, suggestedValues, startAutofill } = useAutofill(storedPhotoKey);
  const isOnline = useIsOnline();
  const note =
    !isOnline && (status === 'idle' || status === 'failed') ? ERROR_MESSAGES.offline : NOTE_BY_STATUS[status];
  useAnnouncement(status === 'idle' ? undefined : note);

  const controls = {
    action: (
      <Button label="Autofill" icon="sparkles" variant="tonal" isBusy={status === 'pending'} onPress={startAutofill} />
    ),
    note: (
      <Typography role="status" variant="caption" colour={status === 'failed' ? 'error' : 'textSubtle'}>
        {note}
      </Typography>
    ),
  };

  return (
    <SuggestedValuesContext value={suggestedValues}>
      <PhotoField onPreparingChange={onPreparingChange} {...(isAvailable && controls)} />
      {children}
    </SuggestedValuesContext>
  );
}
