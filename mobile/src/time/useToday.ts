import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from './localDate';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The local date, updated after midnight and when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getLocalDate);
}
