import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back gesture to `onBack` while `isEnabled` is true. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }

    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();

        return true;
      }
    );

    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
