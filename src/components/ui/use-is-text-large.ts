import { useWindowDimensions } from 'react-native';

/** True with enlarged system text, when decoration should give way to words. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1;
}
