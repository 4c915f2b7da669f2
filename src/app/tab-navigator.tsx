import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets
} from 'react-native-safe-area-context';
import { DashboardScreen } from '../features/dashboard/screens/dashboard-screen';
import { LogsScreen } from '../features/logs/screens/logs-screen';
import { PidListScreen } from '../features/pids/screens/pid-list-screen';
import { SettingsScreen } from '../features/settings/screens/settings-screen';
import type { TabParamList } from '../navigation/routes';
import { useOrientation } from '../platform/use-orientation';
import { ScreenErrorBoundary } from './screen-error-boundary';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The tab bar covers the bottom inset, so a tab's screen must not add it again. */
function TabScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactElement {
  useOrientation('portrait');

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <TabScreenLayout>{children}</TabScreenLayout>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Pids" component={PidListScreen} />
      <Tab.Screen name="Logs" component={LogsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
