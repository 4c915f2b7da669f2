import { formatReading } from '../../../lib/format';
import type { Finding } from '../analysis.types';
import {
  convertToLambda,
  getLambdaScale,
  maskNonPositive,
  sliceRows,
  sliceRowsInUnit,
  type RowRange,
  type Series
} from '../role-series';
import { createNotLogged, createUnchecked } from './check-results';
import { checkTarget } from './check-target';
import { findTimeIndex, type PullRows } from './pull-rows';

const LAMBDA_TOLERANCE = 0.05;
const FUEL_PRESSURE_TOLERANCE_PERCENT = 10;
/** Fuelling is checked after this long even if the turbo is still spooling. */
const MAX_SPOOL_MS = 700;

/**
 * While the turbo spools, scavenged air makes the sensor read lean and the
 * rail is still filling, so those rows say nothing about the calibration.
 */
export function findLoadedRanges(
  { timesMs, steadyRanges }: PullRows,
  spooledRanges: readonly RowRange[]
): RowRange[] {
  return steadyRanges.flatMap(({ startRowIndex, endRowIndex }) => {
    const loadedIndex = Math.min(
      findTimeIndex(
        timesMs,
        startRowIndex,
        timesMs[startRowIndex] + MAX_SPOOL_MS
      ),
      spooledRanges.find(range => range.endRowIndex === endRowIndex)
        ?.startRowIndex ?? Infinity
    );

    return loadedIndex <= endRowIndex
      ? [{ startRowIndex: loadedIndex, endRowIndex }]
      : [];
  });
}

export function checkLambda(
  rows: PullRows,
  loadedRanges: readonly RowRange[],
  actual: Series | null,
  target: Series | null
): Finding[] {
  if (!actual || !target) {
    return [createNotLogged('lambda', actual)];
  }

  const values = sliceRows(actual.values, rows.range);
  const lambdas = convertToLambda(values);
  const targetLambdas = convertToLambda(sliceRows(target.values, rows.range));
  const scale = getLambdaScale(values);
  const formatLambda = (lambda: number): string =>
    formatReading(lambda * scale, scale === 1 ? 2 : 1);

  return checkTarget(rows, {
    check: 'lambda',
    actual,
    target,
    ranges: loadedRanges,
    rules: [
      {
        title: 'Lean of target',
        errors: lambdas.map((lambda, index) => lambda - targetLambdas[index]),
        tolerance: LAMBDA_TOLERANCE,
        maxSeverity: 'danger',
        describeError: index =>
          `${actual.channel.name} ${formatLambda(lambdas[index])} against ${formatLambda(targetLambdas[index])}`
      }
    ],
    passed: {
      title: 'Not lean of target',
      detail: `${actual.channel.name} held below target + ${formatLambda(LAMBDA_TOLERANCE)}`
    }
  });
}

export function checkFuelPressure(
  rows: PullRows,
  loadedRanges: readonly RowRange[],
  actual: Series | null,
  target: Series | null
): Finding[] {
  if (!actual || !target) {
    return [createNotLogged('fuelPressure', actual)];
  }

  const { name, unit } = actual.channel;
  const targets = sliceRowsInUnit(target, rows.range, unit);

  if (!targets) {
    return [
      createUnchecked(
        'fuelPressure',
        `The units of ${name} and ${target.channel.name} do not match`
      )
    ];
  }

  const values = sliceRows(actual.values, rows.range);
  const shortfallPercents = maskNonPositive(targets).map(
    (targetValue, index) => 100 * (1 - values[index] / targetValue)
  );

  return checkTarget(rows, {
    check: 'fuelPressure',
    actual,
    target,
    ranges: loadedRanges,
    rules: [
      {
        title: 'Fuel pressure under target',
        errors: shortfallPercents,
        tolerance: FUEL_PRESSURE_TOLERANCE_PERCENT,
        maxSeverity: 'danger',
        describeError: index =>
          `${name} ${formatReading(shortfallPercents[index], 0)} % low`
      }
    ],
    passed: {
      title: 'Fuel pressure on target',
      detail: `${name} held above ${100 - FUEL_PRESSURE_TOLERANCE_PERCENT} % of target`
    }
  });
}
