import { convertReading } from '../gauges/display-channel';
import { packReadings, type PackedReadings } from '../gauges/reading';
import type { DisplayGauge } from './display-gauge';
import type { LiveValues } from './live-values';

/** Returns the current readings of `gauges`, in display units. */
export function readGauges(
  liveValues: LiveValues,
  gauges: readonly DisplayGauge[]
): PackedReadings {
  return packReadings(
    gauges.map(({ pid, conversion }) =>
      convertReading(liveValues.getReading(pid.id), conversion)
    )
  );
}
