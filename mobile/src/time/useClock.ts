import { AppState } from 'react-native';
import { useStoreSnapshot } from '../store/useStoreSnapshot';
import { getLocalDate } from './localDate';

const POLL_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let stopPolling: (() => void) | undefined;

function startPolling(): () => void {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const interval = setInterval(notifyListeners, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** All subscribers share one timer, so the rows of a list update in one render. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopPolling = startPolling();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopPolling?.();
  };
}

function getPolledTime(): number {
  return Math.floor(Date.now() / POLL_INTERVAL_MS) * POLL_INTERVAL_MS;
}

/** The local date, updated after midnight and when the app returns to the foreground. */
export function useToday(): string {
  return useStoreSnapshot(subscribeToClock, getLocalDate);
}

/** The time in epoch milliseconds, rounded down to `POLL_INTERVAL_MS`. */
export function useCurrentTime(): number {
  return useStoreSnapshot(subscribeToClock, getPolledTime);
}
