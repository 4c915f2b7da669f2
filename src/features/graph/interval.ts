import { clampNumber } from '../../lib/clamp';

/** A closed interval with `min <= max`. */
export interface Interval {
  min: number;
  max: number;
}

export function getSpan(interval: Interval): number {
  return interval.max - interval.min;
}

export function getMidpoint(interval: Interval): number {
  return (interval.min + interval.max) / 2;
}

export function containsValue(interval: Interval, value: number): boolean {
  return value >= interval.min && value <= interval.max;
}

export function clampValue(value: number, interval: Interval): number {
  return clampNumber(value, interval.min, interval.max);
}

/** Returns the position of `value`: 0 at `interval.min`, 1 at `interval.max`. */
export function getFraction(value: number, interval: Interval): number {
  return (value - interval.min) / getSpan(interval);
}

/** Extends both ends of `interval` by `fraction` of its span. */
export function padInterval(interval: Interval, fraction: number): Interval {
  const padding = getSpan(interval) * fraction;

  return { min: interval.min - padding, max: interval.max + padding };
}

/** Widens `interval` around its midpoint until it spans at least `minSpan`. */
export function widenInterval(interval: Interval, minSpan: number): Interval {
  const padding = Math.max(minSpan - getSpan(interval), 0) / 2;

  return { min: interval.min - padding, max: interval.max + padding };
}

/** Returns the smallest interval that covers `intervals`; null without any. */
export function mergeIntervals(
  intervals: readonly (Interval | null)[]
): Interval | null {
  const present = intervals.filter(interval => interval !== null);

  return present.length === 0
    ? null
    : {
        min: Math.min(...present.map(interval => interval.min)),
        max: Math.max(...present.map(interval => interval.max))
      };
}
