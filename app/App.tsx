import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost } from '@/components/base/ConfirmHost';
import { Page } from '@/components/base/Page';
import { Spinner } from '@/components/base/Spinner';
import { TapGuardHost } from '@/components/base/Tappable';
import { MarksHost } from '@/contexts/MarksContext';
import { RegisterContext } from '@/contexts/RegisterContext';
import { ToastHost } from '@/contexts/Toast';
import { useOpening } from '@/hooks/recovery/useOpening';
import { describeOpenFailure } from '@/services/register';
import type { Repository } from '@/services/storage';
import { palette } from '@/theme';

import { Navigator } from './Navigator';
import { FailureScreen } from './recovery/FailureScreen';
import { RecoveryScreen } from './recovery/RecoveryScreen';

type Props = { repository: Repository };

function OpenedRegister({ repository }: Props): ReactElement {
  const { opening, recovery, retry, recover } = useOpening(repository);
  if (recovery) return <RecoveryScreen recovery={recovery} onReopen={retry} />;
  if (!opening)
    return (
      <Page scrolls title="Share Register">
        <Spinner label="Opening the register…" />
      </Page>
    );
  if (!opening.ok)
    return (
      <FailureScreen
        {...describeOpenFailure(opening)}
        onRetry={retry}
        onRecover={opening.problem === 'unreadable' ? recover : undefined}
      />
    );
  return (
    <RegisterContext value={opening.register}>
      <Navigator />
    </RegisterContext>
  );
}

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      text="All that you have saved is still in the register."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ repository }: Props): ReactElement {
  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <TapGuardHost>
            <ErrorBoundary FallbackComponent={RenderFailure}>
              <MarksHost>
                <ConfirmHost>
                  <OpenedRegister repository={repository} />
                </ConfirmHost>
              </MarksHost>
            </ErrorBoundary>
          </TapGuardHost>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
