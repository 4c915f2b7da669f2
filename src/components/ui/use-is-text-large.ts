import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.1;

/** True with enlarged system text, when decoration should give way to words. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
