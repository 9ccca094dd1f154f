import { useMemo } from 'react';

import type { Notation } from '@/services/register';

import { wallClock } from './phoneZone';
import { useFigures } from './useFigures';

const UP_TO_MINUTES = 'YYYY-MM-DD HH:MM'.length;

/** Figures and moments as this phone writes them, for the words of the log. */
export function useNotation(): Notation {
  const { marks } = useFigures();
  return useMemo(() => {
    const clockAt = wallClock();
    return { marks, moment: (at) => clockAt(Date.parse(at)).replace('T', ' ').slice(0, UP_TO_MINUTES) };
  }, [marks]);
}
