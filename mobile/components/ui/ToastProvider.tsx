import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../../src/api/apiError';
import { getErrorMessage } from '../../src/api/errorMessages';
import { Toast, type ToastOptions } from './Toast';

const TOAST_DURATION_MS = 3000;
/** Applies to errors and to toasts with an action, which take longer to read or reach. */
const EXTENDED_TOAST_DURATION_MS = 6000;

type ShowToast = (options: ToastOptions) => void;
type ErrorReporter = (error: unknown) => void;

interface OutletState {
  toast: ToastOptions | null;
  dismissToast: () => void;
  outletIds: number[];
  setOutletIds: Dispatch<SetStateAction<number[]>>;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const ErrorReporterContext = createContext<ErrorReporter | undefined>(undefined);
const OutletContext = createContext<OutletState | null>(null);

let lastOutletId = 0;
const createOutletId = () => ++lastOutletId;

/** `onUnexpectedError` receives each error shown as a toast that is not an ApiError. */
export function ToastProvider({
  onUnexpectedError,
  children,
}: PropsWithChildren<{ onUnexpectedError?: ErrorReporter }>) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<number[]>([]);

  const showToast = useCallback<ShowToast>((options) => {
    setToast({ ...options });
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.tone === 'error' ? EXTENDED_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const outletState = useMemo(
    () => ({ toast, dismissToast: () => setToast(null), outletIds, setOutletIds }),
    [toast, outletIds],
  );

  return (
    <ShowToastContext value={showToast}>
      <ErrorReporterContext value={onUnexpectedError}>
        <OutletContext value={outletState}>
          {children}
          <ToastOutlet isRoot />
        </OutletContext>
      </ErrorReporterContext>
    </ShowToastContext>
  );
}

/** A native modal covers the root view, so each modal has an outlet. Only the most recently mounted one shows the toast. */
export function ToastOutlet({ isRoot = false }: { isRoot?: boolean }) {
  const [outletId] = useState(() => (isRoot ? 0 : createOutletId()));
  const showErrorToast = useErrorToast();
  const state = use(OutletContext);
  if (!state) throw new Error('ToastOutlet requires a ToastProvider ancestor');
  const { toast, dismissToast, outletIds, setOutletIds } = state;
  const hasToast = toast !== null;

  // An outlet registers only while there is a toast, because React searches the whole app for the context's readers.
  useEffect(() => {
    if (!hasToast) return;
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [hasToast, outletId, setOutletIds]);

  if (!toast || Math.max(...outletIds) !== outletId) return null;

  function runAction() {
    dismissToast();
    Promise.resolve(toast?.action?.onPress()).catch(showErrorToast);
  }

  return (
    <Toast key={toast.message} {...toast} action={toast.action && { label: toast.action.label, onPress: runAction }} />
  );
}

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

/** Returns a function that shows the user-facing message of `error` as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const reportError = use(ErrorReporterContext);
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) reportError?.(error);
      showToast({ message: getErrorMessage(error), tone: 'error' });
    },
    [reportError, showToast],
  );
}
