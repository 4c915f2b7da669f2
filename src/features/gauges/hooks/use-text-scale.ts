import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../../../lib/clamp';

/** Beyond this, labels would take the space of the numerals. */
const MAX_TEXT_SCALE = 1.35;

/** Returns how much a gauge enlarges its labels for large system text. */
export function useTextScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
}
