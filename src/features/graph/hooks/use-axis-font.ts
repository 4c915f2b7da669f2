import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { FONT_ASSETS, FONT_FAMILIES } from '../../../theme/fonts';

/** Returns null until the font is loaded. */
export function useAxisFont(fontSize: number): SkFont | null {
  const font = useFont(FONT_ASSETS[FONT_FAMILIES.regular], fontSize);

  return useMemo(() => {
    // Otherwise advances round to whole points, and small digits touch.
    font?.setLinearMetrics(true);

    return font;
  }, [font]);
}
