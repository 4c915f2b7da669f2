import type { Channel } from '../../lib/channel';
import { clampNumber } from '../../lib/clamp';
import type { Reading } from './reading';

// A fraction is a position along a gauge: 0 at `rangeMin`, 1 at `rangeMax`.

type Range = Pick<Channel, 'rangeMin' | 'rangeMax'>;

/** `start` is never above `end`. */
export interface FractionSpan {
  start: number;
  end: number;
}

/** Clamps to the range. An empty range gives 0. */
function getRangeFraction(
  { rangeMin, rangeMax }: Range,
  value: number
): number {
  'worklet';

  return rangeMin === rangeMax
    ? 0
    : clampNumber((value - rangeMin) / (rangeMax - rangeMin), 0, 1);
}

function getSpan(range: Range, first: number, second: number): FractionSpan {
  'worklet';

  const firstFraction = getRangeFraction(range, first);
  const secondFraction = getRangeFraction(range, second);

  return {
    start: Math.min(firstFraction, secondFraction),
    end: Math.max(firstFraction, secondFraction)
  };
}

/** Returns the value that the fill grows from: 0 if in range, else `rangeMin`. */
function getOrigin({ rangeMin, rangeMax }: Range): number {
  'worklet';

  return rangeMin * rangeMax <= 0 ? 0 : rangeMin;
}

export function getFillSpan(range: Range, value: number): FractionSpan {
  'worklet';

  return getSpan(range, getOrigin(range), value);
}

/**
 * The peak is the extreme on the longer side of the origin: the highest boost,
 * the lowest knock. On a symmetric range it is the extreme further from zero.
 */
export function getPeakFraction(range: Range, { min, max }: Reading): number {
  'worklet';

  const peakDirection =
    range.rangeMin + range.rangeMax - 2 * getOrigin(range) || min + max;

  return getRangeFraction(range, peakDirection < 0 ? min : max);
}

/** Returns the parts of the range that lie past a warning limit. */
export function getWarningSpans(channel: Channel): FractionSpan[] {
  return [
    getSpan(channel, -Infinity, channel.warnMin ?? -Infinity),
    getSpan(channel, channel.warnMax ?? Infinity, Infinity)
  ].filter(span => span.end > span.start);
}

/** Returns how far `value` is past a warning limit: 0 within them or unread. */
export function getLimitExcess(
  { warnMin, warnMax }: Pick<Channel, 'warnMin' | 'warnMax'>,
  value: number
): number {
  'worklet';

  if (warnMax !== null && value > warnMax) {
    return value - warnMax;
  }

  return warnMin !== null && value < warnMin ? warnMin - value : 0;
}
