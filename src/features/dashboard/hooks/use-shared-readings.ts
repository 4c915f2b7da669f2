import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { packReadings, type PackedReadings } from '../../gauges/reading';
import type { DisplayGauge } from '../display-gauge';
import { readGauges } from '../gauge-readings';
import { useLiveValues } from '../live-values.context';

/** Sends the readings to the UI thread, once a frame at most, while `isEnabled`. */
export function useSharedReadings(
  gauges: readonly DisplayGauge[],
  isEnabled: boolean
): SharedValue<PackedReadings> {
  const liveValues = useLiveValues();
  const readings = useSharedValue(packReadings([]));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }

    let frameId: number | null = null;

    function writeReadings(): void {
      frameId = null;
      readings.set(readGauges(liveValues, gauges));
    }

    writeReadings();

    const unsubscribe = liveValues.onChange(() => {
      frameId ??= requestAnimationFrame(writeReadings);
    });

    return () => {
      unsubscribe();

      if (frameId !== null) {
        cancelAnimationFrame(frameId);
      }
    };
  }, [gauges, isEnabled, liveValues, readings]);

  return readings;
}
