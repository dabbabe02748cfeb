import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Shows confirmation requests one at a time, in the order of their calls. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [requestQueue, setRequestQueue] = useState<ConfirmRequest[]>([]);
  const [answer, setAnswer] = useState<boolean | null>(null);
  const [request] = requestQueue;

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequestQueue((queue) => [...queue, { ...options, resolve }]));
  }, []);

  /** Keeps the first answer when the user presses again during the closing animation. */
  function submitAnswer(isConfirmed: boolean) {
    setAnswer((firstAnswer) => firstAnswer ?? isConfirmed);
  }

  function resolveRequest() {
    request?.resolve(answer === true);
    setRequestQueue((queue) => queue.slice(1));
    setAnswer(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          isVisible={answer === null}
          hasCloseButton={false}
          onClose={() => submitAnswer(false)}
          onClosed={resolveRequest}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                size="large"
                onPress={() => submitAnswer(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="recessed"
                size="large"
                onPress={() => submitAnswer(false)}
              />
            </>
          }
        >
          {request.message ? <Typography colour="textSubtle">{request.message}</Typography> : null}
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks the user to confirm, and resolves after the sheet has closed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
