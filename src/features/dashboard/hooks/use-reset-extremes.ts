import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playImpactHaptic } from '../../../lib/haptics';
import { useLiveValues } from '../live-values.context';

export const RESET_HINT = 'Long press to reset min and max on all gauges.';

export function useResetExtremes(): () => void {
  const liveValues = useLiveValues();

  return useCallback(() => {
    liveValues.resetExtremes();
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility('Min and max reset');
  }, [liveValues]);
}
