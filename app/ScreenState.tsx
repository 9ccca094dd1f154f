import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { ScreenStateContext, useRegister } from '@/contexts/RegisterContext';

type Props = { children: ReactElement };

/** The screen in sight has the register's latest state. The others follow once that has been drawn. */
function ScreenState({ children }: Props): ReactElement {
  const { subscribe, current } = useRegister();
  const latest = useSyncExternalStore(subscribe, current);
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(latest);
  if (isFocused && shown !== latest) setShown(latest);
  useEffect(() => startTransition(() => setShown(latest)), [latest]);

  return <ScreenStateContext value={shown}>{children}</ScreenStateContext>;
}

/** A navigator's `screenLayout`. */
export const withScreenState = ({ children }: Props): ReactElement => <ScreenState>{children}</ScreenState>;
