import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { RegisterContext, useRegisterState } from '@/contexts/RegisterContext';
import { saveShareholder } from '@/services/register';
import { openSample } from '@/tests/openSample';
import { company } from '@/tests/samples';

import { withScreenState } from './ScreenState';

const Tab = createBottomTabNavigator();

test('a screen in sight is never drawn from an old state, and the others follow it', async () => {
  const { register } = await openSample(company({ holders: ['A'] }));
  const navigation = createNavigationContainerRef();
  const drawn = [];
  function Screen({ route }) {
    const holders = useRegisterState().shareholders.length;
    const sight = useIsFocused() ? 'in sight' : 'hidden';
    useLayoutEffect(
      () => void drawn.push(`${route.name}, ${sight}: ${holders}`),
      [route.name, sight, holders],
    );
    return null;
  }
  await render(
    <RegisterContext value={register}>
      <NavigationContainer ref={navigation}>
        <Tab.Navigator screenLayout={withScreenState} screenOptions={{ lazy: false }}>
          <Tab.Screen name="First" component={Screen} />
          <Tab.Screen name="Second" component={Screen} />
        </Tab.Navigator>
      </NavigationContainer>
    </RegisterContext>,
  );
  const add = (name) => register.run(saveShareholder({ name, registrationNumber: name }));
  drawn.length = 0;

  await act(() => add('B'));
  expect(drawn.splice(0)).toEqual(['First, in sight: 2', 'Second, hidden: 2']);

  await act(async () => {
    await add('C');
    navigation.navigate('Second');
  });
  expect(drawn.filter((line) => line.startsWith('Second, in sight'))).toEqual(['Second, in sight: 3']);
  expect(drawn).toContain('First, hidden: 3');
});
