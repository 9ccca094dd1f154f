import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { usableMarks, type Marks } from '@/services/rules';

const MarksContext = createContext<Marks | undefined>(undefined);

/** Asks the phone for its number marks once for the whole app, since every row needs them. */
export function MarksHost({ children }: { children: ReactNode }): ReactElement {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode }] = useLocales();
  const marks = useMemo(
    () => usableMarks(decimalSeparator, digitGroupingSeparator, regionCode),
    [decimalSeparator, digitGroupingSeparator, regionCode],
  );
  return <MarksContext value={marks}>{children}</MarksContext>;
}

export function useMarks(): Marks {
  const marks = useContext(MarksContext);
  if (!marks) throw new Error('A figure was shown outside the app');
  return marks;
}
