import type { Channel } from '../../lib/channel';
import { convertValue, findConversion } from '../../lib/units';
import type { LogColumns } from '../logs/log.types';
import type { ChannelRole, RoleAssignments } from './analysis.types';
import { getMedian } from './statistics';

/** Loggers show lambda as an air-fuel ratio on the petrol scale, on any fuel. */
const STOICHIOMETRIC_AIR_FUEL_RATIO = 14.7;
/** No lambda under load is this high, and no air-fuel ratio this low. */
const MIN_AIR_FUEL_RATIO = 5;
const ABSOLUTE_PRESSURE_PATTERN =
  /\b(put|map|abs|absolute|manifold|charge|psia)\b/i;
const GAUGE_PRESSURE_PATTERN = /\b(gauge|rel|relative|psig)\b/i;

/** A channel with its value in every row of the log. */
export interface Series {
  channelIndex: number;
  channel: Channel;
  values: Float64Array;
}

/** Consecutive rows, both ends included. */
export interface RowRange {
  startRowIndex: number;
  endRowIndex: number;
}

export async function readSeries(
  columns: LogColumns,
  channelIndex: number
): Promise<Series> {
  return {
    channelIndex,
    channel: columns.channels[channelIndex],
    values: await columns.readChannel(channelIndex)
  };
}

/** Resolves to null when no channel has the role. */
export async function readRoleSeries(
  columns: LogColumns,
  roles: RoleAssignments,
  role: ChannelRole
): Promise<Series | null> {
  return roles[role].length > 0 ? readSeries(columns, roles[role][0]) : null;
}

export function readKnockSeries(
  columns: LogColumns,
  roles: RoleAssignments
): Promise<Series[]> {
  return Promise.all(roles.knock.map(index => readSeries(columns, index)));
}

export function sliceRows(values: Float64Array, range: RowRange): Float64Array {
  return values.subarray(range.startRowIndex, range.endRowIndex + 1);
}

/** Returns null when the series' unit does not convert to `unit`. */
export function sliceRowsInUnit(
  series: Series,
  range: RowRange,
  unit: string
): Float64Array | null {
  const conversion = findConversion(series.channel.unit, unit);

  return (
    conversion &&
    sliceRows(series.values, range).map(value =>
      convertValue(value, conversion)
    )
  );
}

/**
 * For a quantity that is always positive in a running engine. Zero is what a
 * logger writes before its first reading, or reads from an unused address.
 */
export function maskNonPositive(values: Float64Array): Float64Array {
  return values.map(value => (value > 0 ? value : NaN));
}

/** Tells an air-fuel ratio from lambda by size, since names and units vary. */
export function getLambdaScale(values: Float64Array): number {
  return getMedian(maskNonPositive(values)) > MIN_AIR_FUEL_RATIO
    ? STOICHIOMETRIC_AIR_FUEL_RATIO
    : 1;
}

export function convertToLambda(values: Float64Array): Float64Array {
  const scale = getLambdaScale(values);

  return maskNonPositive(values).map(value => value / scale);
}

/** True when the pressure includes the atmosphere, as PUT and MAP do. */
export function isAbsolutePressure({ name, unit }: Channel): boolean {
  const label = `${name.replace(/_/g, ' ')} ${unit}`;

  return (
    ABSOLUTE_PRESSURE_PATTERN.test(label) && !GAUGE_PRESSURE_PATTERN.test(label)
  );
}
