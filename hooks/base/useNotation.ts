import { useMemo } from 'react';

import type { Notation } from '@/services/register';
import { formatDate } from '@/services/rules';

import { wallClock } from './phoneZone';
import { useFigures } from './useFigures';

/** Figures and moments as this phone writes them, for the words of the log. */
export function useNotation(): Notation {
  const { marks } = useFigures();
  return useMemo(() => {
    const clockAt = wallClock();
    function moment(at: string): string {
      const [date, time] = clockAt(Date.parse(at)).split('T');
      return `${formatDate(date, marks)}, ${time.slice(0, 5)}`;
    }
    return { marks, moment, day: (at) => clockAt(Date.parse(at)).split('T')[0] };
  }, [marks]);
}
