import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ConnectScreen } from '../features/connection/screens/connect-screen';
import { QuickViewScreen } from '../features/dashboard/screens/quick-view-screen';
import { LoggingSettingsScreen } from '../features/logging/screens/logging-settings-screen';
import { PidEditorScreen } from '../features/pids/screens/pid-editor-screen';
import { CompareScreen } from '../features/review/screens/compare-screen';
import { LogDetailScreen } from '../features/review/screens/log-detail-screen';
import type { RootStackParamList } from '../navigation/routes';
import { ScreenErrorBoundary } from './screen-error-boundary';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right'
      }}
      screenLayout={({ children, navigation }) => (
        <ScreenErrorBoundary onBack={navigation.goBack}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen
        name="QuickView"
        component={QuickViewScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="LoggingSettings" component={LoggingSettingsScreen} />
      <Stack.Screen name="PidEditor" component={PidEditorScreen} />
      <Stack.Screen name="LogDetail" component={LogDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
    </Stack.Navigator>
  );
}
