import { formatReading } from '../../lib/format';
import { getSpan, type Interval } from './interval';

export interface Tick {
  value: number;
  label: string;
}

const STEP_MANTISSAS = [1, 2, 5, 10];
/** Rounding widens a step 2.5 times at most, so 5 steps leave two ticks. */
const TWO_TICK_STEP_COUNT = 5;
/** Absorbs floating-point error, as a fraction of one step. */
const STEP_TOLERANCE = 1e-9;

/** Returns the smallest of 1, 2 and 5 times a power of ten from `minStep` up. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const mantissa = STEP_MANTISSAS.find(
    candidate => candidate >= minStep / magnitude - STEP_TOLERANCE
  );

  return (mantissa ?? 10) * magnitude;
}

/** Returns the decimal places that tell multiples of a round `step` apart. */
export function getStepDecimalPlaces(step: number): number {
  return Math.max(0, -Math.floor(Math.log10(step) + STEP_TOLERANCE));
}

/** Returns the multiples of `step` inside `interval`, in ascending order. */
export function listMultiples(interval: Interval, step: number): number[] {
  const firstFactor = Math.ceil(interval.min / step - STEP_TOLERANCE);
  const lastFactor = Math.floor(interval.max / step + STEP_TOLERANCE);

  return Array.from(
    { length: lastFactor - firstFactor + 1 },
    (_, index) => (firstFactor + index) * step
  );
}

function createTicks(
  interval: Interval,
  maxStepCount: number,
  minStep: number
): Tick[] {
  const step = getRoundStep(
    Math.max(getSpan(interval) / maxStepCount, minStep)
  );
  const decimalPlaces = getStepDecimalPlaces(step);

  return listMultiples(interval, step).map(value => ({
    value,
    label: formatReading(value, decimalPlaces)
  }));
}

/**
 * Returns round ticks that divide `interval` into at most `maxStepCount` steps
 * of at least `minStep`. A scale needs two ticks, so where that leaves fewer,
 * returns the outer two of a finer step.
 */
export function createRoundTicks(
  interval: Interval,
  maxStepCount: number,
  minStep = 0
): Tick[] {
  const ticks = createTicks(interval, maxStepCount, minStep);

  return ticks.length >= 2
    ? ticks
    : createTicks(interval, TWO_TICK_STEP_COUNT, minStep).filter(
        (_, index, { length }) => index === 0 || index === length - 1
      );
}
