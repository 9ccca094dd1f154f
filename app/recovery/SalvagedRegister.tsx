import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LossBanner } from '@/components/recovery/LossBanner';
import { RegisterContext } from '@/contexts/RegisterContext';
import { useSalvage } from '@/hooks/recovery/useSalvage';
import { summarizeLosses, type Salvaged } from '@/services/register';

import { Navigator } from '../Navigator';
import { LossScreen } from './LossScreen';
import { RecoveredScreen } from './RecoveredScreen';

const Stack = createNativeStackNavigator<{ Loss: undefined; Recovered: undefined }>();

type Props = { salvaged: Salvaged; onReopen(): void };

/** A damaged register. The usual screens show it only where its balances are right. */
export function SalvagedRegister({ salvaged, onReopen }: Props): ReactElement {
  const { shown, read, review, goOn } = useSalvage(salvaged, onReopen);

  if (shown) {
    return (
      <RegisterContext value={shown}>
        <LossBanner text={summarizeLosses(salvaged.missing)} onReview={review}>
          <Navigator />
        </LossBanner>
      </RegisterContext>
    );
  }

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Loss">
          {({ navigation }) => (
            <LossScreen
              salvaged={salvaged}
              onRead={read ?? (() => navigation.navigate('Recovered'))}
              onRetry={onReopen}
              onGoOn={() => void goOn()}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Recovered">
          {({ navigation }) => <RecoveredScreen salvaged={salvaged} onBack={navigation.goBack} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
