import {
  getDecimalPlaces,
  getUnitLabel,
  type Channel
} from '../../lib/channel';
import {
  convertDecimalPlaces,
  convertValue,
  type UnitConversion
} from '../../lib/units';
import type { Reading } from './reading';

/** Returns `channel` with its range, limits and decimals in the converted unit. */
export function convertChannel(
  channel: Channel,
  conversion: UnitConversion
): Channel {
  const { name, isUnitFixed, rangeMin, rangeMax, warnMin, warnMax } = channel;

  return {
    name,
    isUnitFixed,
    unit: getUnitLabel(name, conversion.unit),
    decimalPlaces: convertDecimalPlaces(getDecimalPlaces(channel), conversion),
    rangeMin: convertValue(rangeMin, conversion),
    rangeMax: convertValue(rangeMax, conversion),
    warnMin: warnMin === null ? null : convertValue(warnMin, conversion),
    warnMax: warnMax === null ? null : convertValue(warnMax, conversion)
  };
}

export function convertReading(
  { value, min, max }: Reading,
  conversion: UnitConversion
): Reading {
  return {
    value: convertValue(value, conversion),
    min: convertValue(min, conversion),
    max: convertValue(max, conversion)
  };
}
