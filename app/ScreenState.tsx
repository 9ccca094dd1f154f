import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, useSyncExternalStore, type ReactElement } from 'react';

import { ScreenStateContext, useRegister } from '@/contexts/RegisterContext';

type Props = { children: ReactElement };

/** The screen in sight has the register's latest state. The others follow once that has been drawn. */
function ScreenState({ children }: Props): ReactElement {
  const { subscribe, current } = useRegister();
  const latest = useSyncExternalStore(subscribe, current);
  const isFocused = useIsFocused();
  const isItsTurn = useDeferredValue(latest) === latest;
  const [shown, setShown] = useState(latest);
  if ((isFocused || isItsTurn) && shown !== latest) setShown(latest);

  return <ScreenStateContext value={shown}>{children}</ScreenStateContext>;
}

/** A navigator's `screenLayout`. */
export const withScreenState = ({ children }: Props): ReactElement => <ScreenState>{children}</ScreenState>;
