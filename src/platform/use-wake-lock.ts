import { useEffect } from 'react';
import { useServices } from './services.context';

/** Keeps the screen on while the component is mounted and `isEnabled` is true. */
export function useWakeLock(isEnabled: boolean): void {
  const { display } = useServices();

  useEffect(
    () => (isEnabled ? display.acquireWakeLock() : undefined),
    [display, isEnabled]
  );
}
