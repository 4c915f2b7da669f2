import { useEffect, useReducer } from 'react';
import type { CancelTimeout } from '../../../lib/clock';
import { useServices } from '../../../platform/services.context';
import type { PackedReadings } from '../../gauges/reading';
import type { DisplayGauge } from '../display-gauge';
import { readGauges } from '../gauge-readings';
import { useLiveValues } from '../live-values.context';

/**
 * Returns the readings for text views. Samples cause a render once per
 * `intervalMs` at most, and a reset causes one at once.
 */
export function useThrottledReadings(
  gauges: readonly DisplayGauge[],
  isEnabled: boolean,
  intervalMs: number
): PackedReadings {
  const { clock } = useServices();
  const liveValues = useLiveValues();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }

    let cancelTimeout: CancelTimeout | null = null;

    const unsubscribe = liveValues.onChange(change => {
      if (change === 'reset') {
        requestRender();
      } else {
        cancelTimeout ??= clock.scheduleTimeout(() => {
          cancelTimeout = null;
          requestRender();
        }, intervalMs);
      }
    });

    return () => {
      unsubscribe();
      cancelTimeout?.();
    };
  }, [clock, intervalMs, isEnabled, liveValues]);

  return readGauges(liveValues, gauges);
}
