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

// These tests also work outside `act`, where React leaves transitions waiting while it draws what is urgent.
beforeEach(() => void jest.replaceProperty(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false));

/** Two tabs that note each time they are drawn, and from how many holders. */
async function twoTabs() {
  const { register } = await openSample(company({ holders: ['A'] }));
  const navigation = createNavigationContainerRef();
  const drawn = [];
  function Screen({ route: { name } }) {
    const holders = useRegisterState().shareholders.length;
    const isInSight = useIsFocused();
    useLayoutEffect(() => {
      drawn.push({ name, isInSight, holders, latest: register.current().shareholders.length });
    }, [name, isInSight, holders]);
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
  drawn.length = 0;
  const add = (name) => register.run(saveShareholder({ name, registrationNumber: name }));
  return { navigation, drawn, add };
}

test('a change is drawn on the screen in sight, and then on the others', async () => {
  const { drawn, add } = await twoTabs();
  await act(() => add('B'));
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
  expect(drawn).toMatchObject([
    { name: 'First', isInSight: true, holders: 2 },
    { name: 'Second', isInSight: false, holders: 2 },
  ]);
});

test('however quickly saves and tabs follow each other, no screen in sight is behind, and none goes back', async () => {
  const { navigation, drawn, add } = await twoTabs();

  for (const [index, name] of ['Second', 'First', 'Second', 'First'].entries()) {
    await add(`Holder ${index}`);
    for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    navigation.navigate(name);
    for (let turn = 0; turn < 10; turn++) await Promise.resolve();
  }

  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));

  expect(drawn.filter(({ isInSight, holders, latest }) => isInSight && holders !== latest)).toEqual([]);
  for (const tab of ['First', 'Second']) {
    const counts = drawn.filter(({ name }) => name === tab).map(({ holders }) => holders);
    expect(counts).toEqual([...counts].sort());
    expect(counts.at(-1)).toBe(5);
  }
});
