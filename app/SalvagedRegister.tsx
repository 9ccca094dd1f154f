import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LossBanner } from '@/components/salvage/LossBanner';
import { RegisterContext } from '@/contexts/RegisterContext';
import { useSalvage } from '@/hooks/useSalvage';
import type { Salvaged } from '@/services/register/salvage';

import { Navigator } from './Navigator';
import { LossScreen } from './screens/LossScreen';
import { SurvivorsScreen } from './screens/SurvivorsScreen';

const Stack = createNativeStackNavigator<{ Loss: undefined; Survivors: undefined }>();

type Props = { salvaged: Salvaged; onReopen(): void };

/** A damaged register. The usual screens show it only where its balances are right. */
export function SalvagedRegister({ salvaged, onReopen }: Props): ReactElement {
  const { shown, read, review, goOn } = useSalvage(salvaged, onReopen);

  if (shown) {
    return (
      <RegisterContext value={shown}>
        <LossBanner missing={salvaged.missing} onReview={review}>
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
              onRead={read ?? (() => navigation.navigate('Survivors'))}
              onRetry={onReopen}
              onGoOn={() => void goOn()}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Survivors">
          {({ navigation }) => <SurvivorsScreen salvaged={salvaged} onBack={navigation.goBack} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
