import { formatQuantity } from '../../lib/format';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Formats a gear from 1 to 10: "3rd". */
export function formatGear(gear: number): string {
  return `${gear}${ORDINAL_SUFFIXES[gear] ?? 'th'}`;
}

/** Formats an engine speed to the nearest 10: "5,720 rpm". */
export function formatRpm(rpm: number): string {
  return formatQuantity(Math.round(rpm / 10) * 10, 0, 'rpm');
}
