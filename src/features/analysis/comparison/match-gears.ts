import type { PullSource } from '../analysis.types';
import { sliceRows } from '../role-series';
import { getMedian } from '../statistics';
import { mapPair, readRolePair, type Pair } from './paired-quantities';

/** Neighbouring gears differ by 15 % or more; tyres and slip by a few. */
const MAX_RATIO_DIFFERENCE = 0.06;

type GearMatch = 'same' | 'different' | 'unknown';

function matchSpeedRatios(speedRatios: Pair<Float64Array>): GearMatch {
  const [baseline, candidate] = mapPair(speedRatios, getMedian);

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

/** `speedRatios`, road speed per rpm, show a gear however a list numbers it. */
export async function matchGears(
  sources: Pair<PullSource>,
  speedRatios: Pair<Float64Array>
): Promise<GearMatch> {
  const [baseline, candidate] = mapPair(sources, ({ pull }) => pull.gear);

  if (baseline !== null && candidate !== null) {
    return baseline === candidate ? 'same' : 'different';
  }

  const match = matchSpeedRatios(speedRatios);

  return match === 'unknown' ? matchGearValues(sources) : match;
}
