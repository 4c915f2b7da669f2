import '../../global.css';
import { useFonts } from 'expo-font';
import {
  hide as hideSplashScreen,
  preventAutoHideAsync
} from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context';
import { FONT_ASSETS } from '../theme/fonts';
import { AppShell } from './app-shell';
import type { Runtime } from './create-runtime';
import { RuntimeProviders } from './runtime-providers';
import { StartupErrorScreen } from './startup-error-screen';

void preventAutoHideAsync();

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

interface AppProps {
  loadRuntime: () => Promise<Runtime>;
  /** Rendered above the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ loadRuntime, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading =
    startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (startup.status === 'loading') {
      loadRuntime().then(
        runtime => setStartup({ status: 'ready', runtime }),
        (error: unknown) => setStartup({ status: 'failed', error })
      );
    }
  }, [loadRuntime, startup.status]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'ready' ? (
          <RuntimeProviders runtime={startup.runtime}>
            <AppShell>{children}</AppShell>
          </RuntimeProviders>
        ) : (
          <StartupErrorScreen
            error={startup.error}
            onRetry={() => setStartup({ status: 'loading' })}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
