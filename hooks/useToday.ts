import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { calendarDate } from '@/services/rules';

const CHECK_EVERY_MS = 30_000;

export const today = (): string => calendarDate(new Date());

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The phone's local day, also on a screen that stays open past midnight. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
