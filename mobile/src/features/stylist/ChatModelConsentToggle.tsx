import { useErrorToast } from '../../../components/ui/ToastProvider';
import { Toggle } from '../../../components/ui/Toggle';
import { useAccount, useUpdateAccount } from '../../auth/useAccount';
import { useStylistStatus } from './useStylist';

/** Shown when the server has a chat model, and while an earlier consent can be withdrawn. */
export function ChatModelConsentToggle() {
  const { hasAiConsent } = useAccount();
  const hasChatModel = useStylistStatus().data?.hasChatModel;
  const updateAccount = useUpdateAccount();
  const showErrorToast = useErrorToast();
  if (!hasChatModel && !hasAiConsent) return null;

  return (
    <Toggle
      icon="chatbubble-ellipses-outline"
      label="Use an outside AI service"
      description="Sends it your occasion and piece details for styling, and Autofill photos to read their labels."
      value={hasAiConsent}
      disabled={updateAccount.isPending}
      onValueChange={(value) => updateAccount.mutate({ hasAiConsent: value }, { onError: showErrorToast })}
    />
  );
}
