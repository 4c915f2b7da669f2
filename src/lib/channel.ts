import { clampNumber } from './clamp';

/** Describes a quantity to a gauge or a graph, whether it is live or logged. */
export interface Channel {
  name: string;
  unit: string;
  /** True when the units setting does not convert this channel. */
  isUnitFixed: boolean;
  /** Null derives the decimals from the range. */
  decimalPlaces: number | null;
  /** May exceed `rangeMax`: knock runs from 0 to -5. */
  rangeMin: number;
  rangeMax: number;
  /** A value below `warnMin` or above `warnMax` is a warning. In `unit`. */
  warnMin: number | null;
  warnMax: number | null;
}

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_DERIVED_DECIMAL_PLACES = 4;

export function getDecimalPlaces(
  channel: Pick<Channel, 'decimalPlaces' | 'rangeMin' | 'rangeMax'>
): number {
  if (channel.decimalPlaces !== null) {
    return channel.decimalPlaces;
  }

  const magnitude =
    Math.max(Math.abs(channel.rangeMin), Math.abs(channel.rangeMax)) || 1;
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;

  return clampNumber(
    SIGNIFICANT_DIGIT_COUNT - integerDigitCount,
    0,
    MAX_DERIVED_DECIMAL_PLACES
  );
}

/** Returns `unit`, or '' when it only repeats `name`, as in "Gear 3 gear". */
export function getUnitLabel(name: string, unit: string): string {
  return unit.toLowerCase() === name.toLowerCase() ? '' : unit;
}
