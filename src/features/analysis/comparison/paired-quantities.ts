import { getDecimalPlaces } from '../../../lib/channel';
import {
  convertDecimalPlaces,
  findConversion,
  getDisplayConversion,
  type UnitSystem
} from '../../../lib/units';
import type { ChannelRole, PullSource } from '../analysis.types';
import {
  convertToLambda,
  isAbsolutePressure,
  readKnockSeries,
  readRoleSeries,
  readSeries,
  sliceRows,
  sliceRowsInUnit,
  type Series
} from '../role-series';

/** The baseline's, then the candidate's. */
export type Pair<T> = readonly [T, T];

/** One quantity in each row of both pulls, in one display unit. */
export interface PairedQuantity {
  label: string;
  unit: string;
  decimalPlaces: number;
  values: Pair<Float64Array>;
}

/** A quantity or, as text for the user, why it cannot be compared. */
export type PairingResult = PairedQuantity | string;

export function mapPair<T, Result>(
  pair: Pair<T>,
  mapItem: (item: T, index: number) => Result
): Pair<Result> {
  return [mapItem(pair[0], 0), mapItem(pair[1], 1)];
}

/** Resolves to null unless both logs have the role. */
export async function readRolePair(
  sources: Pair<PullSource>,
  role: ChannelRole
): Promise<Pair<Series> | null> {
  const [baseline, candidate] = await Promise.all(
    mapPair(sources, ({ columns, roles }) =>
      readRoleSeries(columns, roles, role)
    )
  );

  return baseline && candidate && [baseline, candidate];
}

function describeNotLogged(label: string): string {
  return `${label} is not compared: it was not logged in both pulls.`;
}

/** Converts both series to the unit in which the candidate's is shown. */
function pairSeries(
  label: string,
  sources: Pair<PullSource>,
  series: Pair<Series>,
  units: UnitSystem
): PairingResult {
  const { channel } = series[1];
  const conversion = getDisplayConversion(channel, units);
  const [baseline, candidate] = mapPair(series, (item, index) =>
    sliceRowsInUnit(item, sources[index].pull, conversion.unit)
  );

  if (!baseline || !candidate) {
    return `${label} is not compared: “${series[0].channel.unit}” does not convert to “${channel.unit}”.`;
  }

  const fromKpa = findConversion('kPa', conversion.unit);

  return {
    label,
    unit: conversion.unit,
    decimalPlaces: fromKpa
      ? convertDecimalPlaces(0, fromKpa)
      : convertDecimalPlaces(getDecimalPlaces(channel), conversion),
    values: [baseline, candidate]
  };
}

/** Absolute pressure is never set against gauge pressure. */
export async function pairBoost(
  sources: Pair<PullSource>,
  units: UnitSystem
): Promise<PairingResult> {
  let reason = describeNotLogged('Boost');

  for (const role of ['boost', 'chargePressure'] as const) {
    const series = await readRolePair(sources, role);

    if (series) {
      const isAbsolute = mapPair(series, item =>
        isAbsolutePressure(item.channel)
      );

      if (isAbsolute[0] === isAbsolute[1]) {
        const label = isAbsolute[0] ? 'Absolute pressure' : 'Boost';

        return pairSeries(label, sources, series, units);
      }

      reason = 'Boost is not compared: only one log has absolute pressure.';
    }
  }

  return reason;
}

export async function pairIgnition(
  sources: Pair<PullSource>
): Promise<PairingResult> {
  const series = await readRolePair(sources, 'ignition');

  return series
    ? {
        label: 'Ignition',
        unit: '°',
        decimalPlaces: 1,
        values: mapPair(series, (item, index) =>
          sliceRows(item.values, sources[index].pull)
        )
      }
    : describeNotLogged('Ignition');
}

export async function pairLambda(
  sources: Pair<PullSource>
): Promise<PairingResult> {
  const series = await readRolePair(sources, 'lambda');

  return series
    ? {
        label: 'Lambda',
        unit: '',
        decimalPlaces: 2,
        values: mapPair(series, (item, index) =>
          convertToLambda(sliceRows(item.values, sources[index].pull))
        )
      }
    : describeNotLogged('Lambda');
}

/** Takes the worst cylinder of each row, as a negative angle. */
export async function pairKnock(
  sources: Pair<PullSource>
): Promise<PairingResult> {
  const [baselineCount, candidateCount] = mapPair(
    sources,
    ({ roles }) => roles.knock.length
  );

  if (baselineCount === 0 || candidateCount === 0) {
    return describeNotLogged('Knock');
  }

  // An average or one cylinder would look better than the worst of four.
  if (baselineCount !== candidateCount) {
    return 'Knock is not compared: the logs have different knock channels.';
  }

  const values = await Promise.all(
    mapPair(sources, async ({ columns, roles, pull }) => {
      const cylinders = (await readKnockSeries(columns, roles)).map(series =>
        sliceRows(series.values, pull)
      );

      return cylinders[0].map(
        (_, index) => -Math.max(...cylinders.map(rows => Math.abs(rows[index])))
      );
    })
  );

  return { label: 'Knock', unit: '°', decimalPlaces: 1, values };
}

export async function pairChannel(
  sources: Pair<PullSource>,
  name: string,
  units: UnitSystem
): Promise<PairingResult> {
  const indexes = mapPair(sources, ({ columns }) =>
    columns.channels.findIndex(channel => channel.name === name)
  );

  if (indexes.includes(-1)) {
    return describeNotLogged(name);
  }

  const series = await Promise.all(
    mapPair(sources, ({ columns }, index) =>
      readSeries(columns, indexes[index])
    )
  );

  return pairSeries(name, sources, series, units);
}
