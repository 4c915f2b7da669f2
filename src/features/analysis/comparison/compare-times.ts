import type { PullSource } from '../analysis.types';
import { formatRpm } from '../pull-format';
import { sliceRows, sliceRowsInUnit } from '../role-series';
import { describeChange, type ComparisonPart } from './describe-change';
import { matchGears } from './match-gears';
import { mapPair, readRolePair, type Pair } from './paired-quantities';
import { interpolateRows } from './rpm-axis';

/** A pull that starts this much earlier enters the range already spooled. */
const MAX_START_DIFFERENCE_RPM = 500;
/** Road speed per rpm changes less than this while a gear is engaged. */
const MAX_SLIP_FRACTION = 0.15;

/** Road speed per rpm at each of `rpms`. Empty without a vehicle speed. */
async function readSpeedRatios(
  sources: Pair<PullSource>,
  rpms: Float64Array,
  rowPositions: Pair<Float64Array>
): Promise<Pair<Float64Array>> {
  const speeds = await readRolePair(sources, 'vehicleSpeed');

  return mapPair(sources, ({ pull }, side) => {
    const kmh = speeds && sliceRowsInUnit(speeds[side], pull, 'km/h');

    return kmh
      ? interpolateRows(kmh, rowPositions[side]).map(
          (speed, index) => speed / rpms[index]
        )
      : new Float64Array();
  });
}

/** In a kickdown or a launch the engine speeds up without the car. */
function hasSlip(speedRatios: Float64Array): boolean {
  return (
    Math.abs(speedRatios[0] / speedRatios[speedRatios.length - 1] - 1) >
    MAX_SLIP_FRACTION
  );
}

async function findSkipReason(
  sources: Pair<PullSource>,
  speedRatios: Pair<Float64Array>
): Promise<string | null> {
  switch (await matchGears(sources, speedRatios)) {
    case 'different':
      return 'the pulls are in different gears';
    case 'unknown':
      return 'the pulls may be in different gears';
    case 'same':
      return speedRatios.some(hasSlip)
        ? 'one pull includes a downshift or clutch slip'
        : null;
  }
}

/** Compares how long the pulls took over `rpms`, where that means anything. */
export async function compareTimes(
  sources: Pair<PullSource>,
  rpms: Float64Array,
  rowPositions: Pair<Float64Array>
): Promise<ComparisonPart> {
  const skipReason = await findSkipReason(
    sources,
    await readSpeedRatios(sources, rpms, rowPositions)
  );

  if (skipReason) {
    return { note: `Time is not compared: ${skipReason}.` };
  }

  const seconds = mapPair(sources, ({ columns, pull }, side) => {
    const timesMs = interpolateRows(
      sliceRows(columns.timesMs, pull),
      rowPositions[side]
    );

    return (timesMs[timesMs.length - 1] - timesMs[0]) / 1000;
  });
  const startDifferenceRpm = Math.abs(
    sources[0].pull.startRpm - sources[1].pull.startRpm
  );
  const hasSimilarStart = startDifferenceRpm <= MAX_START_DIFFERENCE_RPM;
  const change = describeChange(seconds, {
    label: 'Time',
    unit: 's',
    decimalPlaces: 2,
    betterDirection: hasSimilarStart ? 'lower' : null
  });

  return {
    changes: [change],
    note: hasSimilarStart
      ? undefined
      : `One pull started ${formatRpm(startDifferenceRpm)} earlier, so its turbo had a head start.`
  };
}
