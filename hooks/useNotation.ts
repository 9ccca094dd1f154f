import { useMemo } from 'react';

import type { Notation } from '@/services/register/corrections';

import { localTime } from './phoneZone';
import { useFigures } from './useFigures';

/** Figures and moments as this phone writes them, for the words of the log. */
export function useNotation(): Notation {
  const { marks } = useFigures();
  return useMemo(() => ({ marks, moment: (at) => Object.values(localTime(at)).join(' ') }), [marks]);
}
