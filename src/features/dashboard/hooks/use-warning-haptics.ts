import { useEffect } from 'react';
import { playWarningHaptic } from '../../../lib/haptics';
import { useLiveValues } from '../live-values.context';

/** Plays one haptic per excursion. Mount it once, above the screens. */
export function useWarningHaptics(): void {
  const { warnings } = useLiveValues();

  useEffect(() => warnings.onExcursionStart(playWarningHaptic), [warnings]);
}
