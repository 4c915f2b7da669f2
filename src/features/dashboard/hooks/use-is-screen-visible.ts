import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../../lib/subscription';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);

  return () => subscription.remove();
}

/** True while the screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background'
  );

  return useIsFocused() && !isInBackground;
}
