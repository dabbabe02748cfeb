import { useRef, useState } from 'react';
import { useErrorToast } from './ToastProvider';

function isThenable(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value;
}

/** Wraps `action` so that calls are ignored while its promise is pending, and a rejection is shown as a toast. */
export function useAsyncAction(action: () => unknown) {
  const showErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // The ref rejects a second call that arrives before the state update renders.
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) return;
    const result = action();
    if (!isThenable(result)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await Promise.resolve(result).catch(showErrorToast);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
