import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost } from '@/components/base/ConfirmHost';
import { TapGuardHost } from '@/components/base/TapShield';
import { MarksHost } from '@/contexts/MarksContext';
import { RegisterContext } from '@/contexts/RegisterContext';
import { ToastHost } from '@/contexts/Toast';
import { useOpening } from '@/hooks/recovery/useOpening';
import { describeOpenFailure } from '@/services/register';
import type { Repository } from '@/services/storage';
import { palette } from '@/theme';

import { Navigator } from './Navigator';
import { FailureScreen } from './recovery/FailureScreen';
import { OpeningScreen } from './recovery/OpeningScreen';
import { SalvagedRegister } from './recovery/SalvagedRegister';

type Props = { repository: Repository };

function OpenedRegister({ repository }: Props): ReactElement {
  const { opening, salvaged, failedRetries, retry, salvage } = useOpening(repository);
  if (salvaged)
    return (
      <ConfirmHost>
        <SalvagedRegister salvaged={salvaged} onReopen={retry} />
      </ConfirmHost>
    );
  if (!opening) return <OpeningScreen />;
  if (!opening.ok) {
    const onSalvage = opening.problem === 'unreadable' ? salvage : undefined;
    return (
      <FailureScreen
        {...describeOpenFailure(opening)}
        failedRetries={failedRetries}
        onRetry={retry}
        onSalvage={onSalvage}
      />
    );
  }
  return (
    <RegisterContext value={opening.register}>
      <ConfirmHost>
        <Navigator />
      </ConfirmHost>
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
                <OpenedRegister repository={repository} />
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
