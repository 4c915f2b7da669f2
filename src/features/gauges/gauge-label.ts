import { getDecimalPlaces } from '../../lib/channel';
import { appendUnit, formatReading } from '../../lib/format';
import { GAUGE_STYLE_LABELS } from '../../lib/gauge-style';
import type { Gauge } from './gauge.types';
import type { Reading } from './reading';

/** Returns "Boost, 1.62 bar, min -0.71, max 1.78". */
export function describeReading(
  { channel, fault }: Pick<Gauge, 'channel' | 'fault'>,
  { value, min, max }: Reading,
  isWarning: boolean
): string {
  const formatValue = (number: number): string =>
    formatReading(number, getDecimalPlaces(channel));
  const valueText = Number.isNaN(value)
    ? `${formatValue(value)} no reading`
    : appendUnit(formatValue(value), channel.unit);
  const extremeTexts = Number.isNaN(min)
    ? []
    : [`min ${formatValue(min)}`, `max ${formatValue(max)}`];

  return [
    channel.name,
    ...(fault ? [fault.title, fault.detail] : [valueText, ...extremeTexts]),
    ...(isWarning ? ['warning'] : [])
  ].join(', ');
}

/** Returns "Boost, 1.62 bar, min -0.71, max 1.78, round gauge". */
export function describeGauge(
  gauge: Gauge,
  reading: Reading,
  isWarning: boolean
): string {
  const styleLabel = GAUGE_STYLE_LABELS[gauge.style].toLowerCase();

  return `${describeReading(gauge, reading, isWarning)}, ${styleLabel} gauge`;
}
