import { createBottomTabNavigator, type BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { palette, size, typography } from '@/theme';

import { RegisterScreen } from './capTable/RegisterScreen';
import { DividendsScreen } from './dividends/DividendsScreen';
import { ShareholdersScreen } from './holders/ShareholdersScreen';
import { LedgerScreen } from './ledger/LedgerScreen';
import { withScreenState } from './ScreenState';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Register', icon: 'pie-chart', screen: RegisterScreen },
  { name: 'Shareholders', icon: 'people', screen: ShareholdersScreen },
  { name: 'Ledger', icon: 'list', screen: LedgerScreen },
  { name: 'Dividends', icon: 'cash', screen: DividendsScreen },
] as const;

function tabButton(props: BottomTabBarButtonProps): ReactElement {
  const { href, ref, hoverEffect, pressOpacity, android_ripple, style, ...button } = props;
  return <Tappable {...button} style={[style, styles.button]} />;
}

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={withScreenState}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.mutedInk,
        tabBarStyle: { height: size.bar + bottom },
        tabBarButton: tabButton,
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

const styles = StyleSheet.create({
  // In a wide font on a narrow phone, "Shareholders" needs the whole of its quarter.
  button: { paddingHorizontal: 0 },
});
