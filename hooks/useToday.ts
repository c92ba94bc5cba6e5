import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type IsoDate, toJapanDate, toJapanTime } from '@/utils/dates';

import { useServices } from './useServices';

const CLOCK_POLL_INTERVAL_MS = 30_000;

/** Timers stop while the app is in the background, so a return to the foreground reads the clock too. */
function subscribeToClock(listener: () => void): () => void {
  const timerId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timerId);
    subscription.remove();
  };
}

/** Returns the date in Japan, and renders again when it changes. */
export function useToday(): IsoDate {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toJapanDate(getNow()));
}

/** Returns the time in Japan as `HH:MM`, and renders again when it changes. */
export function useJapanTime(): string {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toJapanTime(getNow()));
}
