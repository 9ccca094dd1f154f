import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/base/Icon';
import { palette, size, typography } from '@/theme';

import { DividendsScreen } from './screens/DividendsScreen';
import { LedgerScreen } from './screens/LedgerScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { ShareholdersScreen } from './screens/ShareholdersScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Register', icon: 'pie-chart', screen: RegisterScreen },
  { name: 'Shareholders', icon: 'people', screen: ShareholdersScreen },
  { name: 'Ledger', icon: 'list', screen: LedgerScreen },
  { name: 'Dividends', icon: 'cash', screen: DividendsScreen },
] as const;

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.mutedInk,
        tabBarStyle: { height: size.bar + bottom },
        tabBarLabelStyle: typography.tab,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, icon, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
