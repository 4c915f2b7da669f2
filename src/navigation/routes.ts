import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Dashboard: undefined;
  Pids: undefined;
  Logs: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Connect: undefined;
  QuickView: { tabName: string };
  LoggingSettings: undefined;
  /** The editor adds a PID without `pidId`, and a copy of it with `isCopy`. */
  PidEditor: { pidId?: string; isCopy?: boolean };
  LogDetail: { sessionId: string };
  Compare: { sessionId: string; pullIndex: number };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation() through this interface.
    interface RootParamList extends RootStackParamList {}
  }
}
