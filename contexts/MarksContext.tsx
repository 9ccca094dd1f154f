import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { usableMarks, type Marks } from '@/services/rules';

const MarksContext = createContext<Marks | undefined>(undefined);

function putsMonthFirst(languageTag: string): boolean {
  const numbers = { day: 'numeric', month: 'numeric', calendar: 'gregory', numberingSystem: 'latn' } as const;
  return /11\D+22/.test(new Intl.DateTimeFormat(languageTag, numbers).format(new Date(2000, 10, 22, 12)));
}

/** Asks the phone how it writes figures and dates once for the whole app, since every row needs them. */
export function MarksHost({ children }: { children: ReactNode }): ReactElement {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode, languageTag }] = useLocales();
  const marks = useMemo(
    () => ({
      ...usableMarks(decimalSeparator, digitGroupingSeparator, regionCode),
      monthFirst: putsMonthFirst(languageTag),
    }),
    [decimalSeparator, digitGroupingSeparator, regionCode, languageTag],
  );
  return <MarksContext value={marks}>{children}</MarksContext>;
}

export function useMarks(): Marks {
  const marks = useContext(MarksContext);
  if (!marks) throw new Error('A figure was shown outside the app');
  return marks;
}
