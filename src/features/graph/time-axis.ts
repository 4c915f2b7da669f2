import { formatReading } from '../../lib/format';
import type { ChartXAxis } from './chart.types';
import { getSpan, type Interval } from './interval';
import {
  getRoundStep,
  getStepDecimalPlaces,
  listMultiples,
  type Tick
} from './ticks';

const MIN_SPAN_MS = 200;
const MINUTE_MS = 60_000;
/** Between these bounds a step follows the clock instead of powers of ten. */
const MAX_DECIMAL_STEP_MS = 10_000;
const CLOCK_STEPS_MS = [15_000, 30_000, MINUTE_MS];

/** A step is a gap when it is long both in itself and against the usual step. */
const MIN_GAP_MS = 1000;
const MIN_GAP_RATIO = 5;
const STEP_SAMPLE_COUNT = 255;

function getTickStepMs(minStepMs: number): number {
  if (minStepMs <= MAX_DECIMAL_STEP_MS) {
    return getRoundStep(minStepMs);
  }

  return (
    CLOCK_STEPS_MS.find(stepMs => stepMs >= minStepMs) ??
    getRoundStep(minStepMs / MINUTE_MS) * MINUTE_MS
  );
}

function formatSeconds(timeMs: number, decimalPlaces: number): string {
  return `${formatReading(timeMs / 1000, decimalPlaces)} s`;
}

/** Formats minutes and seconds: "1:05.20". */
function formatMinutes(timeMs: number, decimalPlaces: number): string {
  const totalSeconds = Number((timeMs / 1000).toFixed(decimalPlaces));
  const seconds = totalSeconds % 60;
  const secondsText = seconds.toFixed(decimalPlaces);

  return `${Math.floor(totalSeconds / 60)}:${seconds < 10 ? '0' : ''}${secondsText}`;
}

/** Creates an axis for ascending times that start at 0. */
export function createTimeAxis(timesMs: Float64Array): ChartXAxis {
  const endMs = Math.max(timesMs[timesMs.length - 1] ?? 0, MIN_SPAN_MS);
  const formatTime = endMs < MINUTE_MS ? formatSeconds : formatMinutes;

  function createTicks(viewport: Interval, maxStepCount: number): Tick[] {
    const stepMs = getTickStepMs(getSpan(viewport) / maxStepCount);
    const decimalPlaces = getStepDecimalPlaces(stepMs / 1000);

    return listMultiples(viewport, stepMs).map(value => ({
      value,
      label: formatTime(value, decimalPlaces)
    }));
  }

  return {
    domain: { min: 0, max: endMs },
    minSpan: MIN_SPAN_MS,
    cursorStops: timesMs,
    createTicks,
    formatValue: timeMs => formatTime(timeMs, 2)
  };
}

/** Returns the longest step between `timesMs` that is still drawn as a line. */
export function getMaxTimeStepMs(timesMs: Float64Array): number {
  const stride = Math.ceil(timesMs.length / STEP_SAMPLE_COUNT);
  const stepsMs: number[] = [];

  for (let index = 1; index < timesMs.length; index += stride) {
    stepsMs.push(timesMs[index] - timesMs[index - 1]);
  }

  stepsMs.sort((first, second) => first - second);
  const medianStepMs = stepsMs[Math.floor((stepsMs.length - 1) / 2)] ?? 0;

  return Math.max(MIN_GAP_MS, medianStepMs * MIN_GAP_RATIO);
}
