import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Orientation } from './services';
import { useServices } from './services.context';

/**
 * Applies `orientation` whenever the screen gains focus. Nothing is undone on
 * blur, which comes after the next screen has applied its own.
 */
export function useOrientation(orientation: Orientation): void {
  const { display } = useServices();

  useFocusEffect(
    useCallback(() => {
      void display.lockOrientation(orientation);
    }, [display, orientation])
  );
}
