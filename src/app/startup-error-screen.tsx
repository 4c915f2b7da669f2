import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { ThemeProvider, useSystemColorScheme } from '../theme/theme-provider';
import { ErrorScreen } from './error-screen';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen(
  props: StartupErrorScreenProps
): ReactElement {
  return (
    <ThemeProvider colorScheme={useSystemColorScheme()}>
      <ErrorScreen
        icon={DatabaseIcon}
        title="Your data could not be opened"
        description="Nothing was deleted. Check that the phone has free storage and that Boostscope is up to date, then try again."
        {...props}
      />
    </ThemeProvider>
  );
}
