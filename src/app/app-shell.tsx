import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode } from 'react';
import { ConfirmationProvider } from '../components/ui/confirmation';
import { OverlayHost } from '../components/ui/overlay';
import { SnackbarProvider } from '../components/ui/snackbar';
import { useWarningHaptics } from '../features/dashboard/hooks/use-warning-haptics';
import { usePreference } from '../features/preferences/preferences.context';
import { PALETTES, type ColorScheme } from '../theme/palette';
import { ThemeProvider, useSystemColorScheme } from '../theme/theme-provider';
import { RootNavigator } from './root-navigator';

function createNavigationTheme(
  baseTheme: Theme,
  colorScheme: ColorScheme
): Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: PALETTES[colorScheme].background
    }
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, 'light'),
  dark: createNavigationTheme(DarkTheme, 'dark')
};

/** The theme, the navigators and the layers that float above them. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const themePreference = usePreference('theme');
  const systemColorScheme = useSystemColorScheme();
  const colorScheme =
    themePreference === 'system' ? systemColorScheme : themePreference;

  useWarningHaptics();

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
        <SnackbarProvider>
          <BottomSheetModalProvider>
            <ConfirmationProvider>
              <RootNavigator />
              {children}
              <OverlayHost />
            </ConfirmationProvider>
          </BottomSheetModalProvider>
        </SnackbarProvider>
      </NavigationContainer>
    </ThemeProvider>
  );
}
