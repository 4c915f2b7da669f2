import { getDecimalPlaces } from '../../lib/channel';
import { formatQuantity } from '../../lib/format';
import {
  convertValue,
  getDisplayConversion,
  type UnitSystem
} from '../../lib/units';
import { convertChannel } from '../gauges/display-channel';
import type { Warning } from './warning-tracker';

/** Returns "-3.4° at 5,720 rpm", in display units. */
export function describeWarningValue(
  { pid, worstValue, engineSpeedRpm }: Warning,
  units: UnitSystem
): string {
  const conversion = getDisplayConversion(pid, units);
  const valueText = formatQuantity(
    convertValue(worstValue, conversion),
    getDecimalPlaces(convertChannel(pid, conversion)),
    conversion.unit
  );

  return Number.isNaN(engineSpeedRpm)
    ? valueText
    : `${valueText} at ${formatQuantity(engineSpeedRpm, 0, 'rpm')}`;
}
