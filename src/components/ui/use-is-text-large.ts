import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.1;

/** True above `LARGE_FONT_SCALE`, where layouts wrap and omit decorative icons. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
