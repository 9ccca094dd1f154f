import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { ScreenStateContext, useRegister } from '@/contexts/RegisterContext';
import { useGuarded } from '@/contexts/TapGuard';

type Props = { children: ReactElement };

/**
 * The screen in sight has the register's latest state, and the others follow once that has been drawn.
 * All keep their state until a save has ended, so that no form takes its own record for an earlier one.
 */
function ScreenState({ children }: Props): ReactElement {
  const { subscribe, current } = useRegister();
  const latest = useSyncExternalStore(subscribe, current);
  const isFocused = useIsFocused();
  const isSaving = useGuarded('isSaving');
  const [shown, setShown] = useState(latest);
  if (isFocused && !isSaving && shown !== latest) setShown(latest);

  // A timer, and not a deferred render, which `RecordList` cannot be part of.
  useEffect(() => {
    if (isSaving || isFocused) return undefined;
    const timer = setTimeout(() => setShown(latest));
    return () => clearTimeout(timer);
  }, [latest, isSaving, isFocused]);

  return <ScreenStateContext value={shown}>{children}</ScreenStateContext>;
}

/** A navigator's `screenLayout`. */
export const withScreenState = ({ children }: Props): ReactElement => <ScreenState>{children}</ScreenState>;
