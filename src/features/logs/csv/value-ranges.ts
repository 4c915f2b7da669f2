import type { Channel } from '../../../lib/channel';
import type { LogChannel } from '../log.types';

const SIGNIFICANT_DIGIT_COUNT = 4;

/** What has been read of one column. `min` exceeds `max` until a value has. */
export interface ValueRange {
  min: number;
  max: number;
  hasFraction: boolean;
}

export const EMPTY_RANGE: ValueRange = {
  min: Infinity,
  max: -Infinity,
  hasFraction: false
};

export function hasValues({ min, max }: ValueRange): boolean {
  return min <= max;
}

/** `values` is at most one chunk, since each value becomes an argument. */
export function extendRange(
  range: ValueRange,
  values: Float64Array
): ValueRange {
  // Built-in loops are several times faster than interpreted ones.
  const readValues = values.includes(NaN)
    ? values.filter(Number.isFinite)
    : values;

  return {
    min: Math.min(range.min, Reflect.apply(Math.min, null, readValues)),
    max: Math.max(range.max, Reflect.apply(Math.max, null, readValues)),
    hasFraction: range.hasFraction || !readValues.every(Number.isInteger)
  };
}

function inferDecimalPlaces({ min, max, hasFraction }: ValueRange): number {
  const magnitude = Math.max(Math.abs(min), Math.abs(max), 1);
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;

  return hasFraction
    ? Math.max(SIGNIFICANT_DIGIT_COUNT - integerDigitCount, 0)
    : 0;
}

/** A file states no range or decimals, so they come from its values. */
export function createImportedChannel(
  label: Pick<Channel, 'name' | 'unit'>,
  range: ValueRange
): LogChannel {
  return {
    ...label,
    pidId: null,
    isUnitFixed: false,
    decimalPlaces: inferDecimalPlaces(range),
    rangeMin: hasValues(range) ? range.min : 0,
    rangeMax: hasValues(range) ? range.max : 0,
    warnMin: null,
    warnMax: null
  };
}
