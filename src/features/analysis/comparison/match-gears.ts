import type { PullSource } from '../analysis.types';
import { sliceRows, sliceRowsInUnit } from '../role-series';
import { getMedian } from '../statistics';
import { mapPair, readRolePair, type Pair } from './paired-quantities';

/** Neighbouring gears differ by 15 % or more; tyres and slip by a few. */
const MAX_RATIO_DIFFERENCE = 0.06;

export type GearMatch = 'same' | 'different' | 'unknown';

/** Road speed per engine speed shows the gear, however a list numbers it. */
async function matchSpeedRatios(
  sources: Pair<PullSource>,
  pullRpms: Pair<Float64Array>
): Promise<GearMatch> {
  const speeds = await readRolePair(sources, 'vehicleSpeed');
  const [baseline, candidate] = mapPair(sources, ({ pull }, side) => {
    const kmh = speeds && sliceRowsInUnit(speeds[side], pull, 'km/h');

    return kmh
      ? getMedian(kmh.map((speed, index) => speed / pullRpms[side][index]))
      : NaN;
  });

  if (!(baseline > 0 && candidate > 0)) {
    return 'unknown';
  }

  return Math.abs(candidate / baseline - 1) <= MAX_RATIO_DIFFERENCE
    ? 'same'
    : 'different';
}

/** Logs of one PID list number their gears alike, from 0 or from 1. */
async function matchGearValues(sources: Pair<PullSource>): Promise<GearMatch> {
  const gears = await readRolePair(sources, 'gear');
  const [baselineList, candidateList] = mapPair(sources, ({ columns }) =>
    JSON.stringify(columns.channels.map(({ name, unit }) => [name, unit]))
  );

  if (!gears || baselineList !== candidateList) {
    return 'unknown';
  }

  const [baseline, candidate] = mapPair(gears, ({ values }, side) =>
    getMedian(sliceRows(values, sources[side].pull))
  );

  if (Number.isNaN(baseline - candidate)) {
    return 'unknown';
  }

  return baseline === candidate ? 'same' : 'different';
}

export async function matchGears(
  sources: Pair<PullSource>,
  pullRpms: Pair<Float64Array>
): Promise<GearMatch> {
  const [baseline, candidate] = mapPair(sources, ({ pull }) => pull.gear);

  if (baseline !== null && candidate !== null) {
    return baseline === candidate ? 'same' : 'different';
  }

  const match = await matchSpeedRatios(sources, pullRpms);

  return match === 'unknown' ? matchGearValues(sources) : match;
}
