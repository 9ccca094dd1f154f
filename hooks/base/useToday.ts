import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { localDate } from './phoneZone';

const CHECK_EVERY_MS = 30_000;

export const today = (): string => localDate(new Date());

/** The phone's local day, also on a screen that stays open past midnight or through a flight. */
export function useToday(): string {
  const [day, setDay] = useState(today);
  useEffect(() => {
    const check = (): void => setDay(today());
    const timer = setInterval(check, CHECK_EVERY_MS);
    const waking = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return day;
}
