import type { GaugeFeed } from '../../gauges/components/gauge-grid';
import type { DisplayGauge } from '../display-gauge';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useSharedReadings } from './use-shared-readings';
import { useThrottledReadings } from './use-throttled-readings';
import { useWarningFlags } from './use-warning-flags';

const LABEL_INTERVAL_MS = 500;

/** Connects `gauges` to the live values while the screen is visible. */
export function useGaugeFeed(gauges: readonly DisplayGauge[]): GaugeFeed {
  const isVisible = useIsScreenVisible();

  return {
    readings: useSharedReadings(gauges, isVisible),
    labelReadings: useThrottledReadings(gauges, isVisible, LABEL_INTERVAL_MS),
    warningFlags: useWarningFlags(gauges)
  };
}
