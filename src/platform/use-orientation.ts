import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Orientation } from './services';
import { useServices } from './services.context';

/** Applies `orientation` while the screen is focused, then returns to portrait. */
export function useOrientation(orientation: Orientation): void {
  const { display } = useServices();

  useFocusEffect(
    useCallback(() => {
      void display.lockOrientation(orientation);

      return () => void display.lockOrientation('portrait');
    }, [display, orientation])
  );
}
