import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Suspense, useDeferredValue, useState, useSyncExternalStore, type ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import { Spinner } from '@/components/base/Spinner';
import { ScreenStateContext, useRegister } from '@/contexts/RegisterContext';
import { useGuarded } from '@/contexts/TapGuard';

type Props = { children: ReactElement };

function ReadingHistory(): ReactElement {
  const navigation = useNavigation();
  const inTab = navigation.getParent() !== undefined;
  return (
    <Page scrolls inTab={inTab} title="One moment" onBack={inTab ? undefined : navigation.goBack}>
      <Spinner label="Reading dividends and corrections…" />
    </Page>
  );
}

/**
 * The screen in sight has the register's latest state, and the others follow once that has been drawn.
 * All keep their state until a save has ended, so that no form takes its own record for an earlier one.
 */
function ScreenState({ children }: Props): ReactElement {
  const { subscribe, current } = useRegister();
  const latest = useSyncExternalStore(subscribe, current);
  const isFocused = useIsFocused();
  const isItsTurn = useDeferredValue(latest) === latest;
  const isSaving = useGuarded('isSaving');
  const [shown, setShown] = useState(latest);
  if ((isFocused || isItsTurn) && !isSaving && shown !== latest) setShown(latest);

  return (
    <ScreenStateContext value={shown}>
      <Suspense fallback={<ReadingHistory />}>{children}</Suspense>
    </ScreenStateContext>
  );
}

/** A navigator's `screenLayout`. */
export const withScreenState = ({ children }: Props): ReactElement => <ScreenState>{children}</ScreenState>;
