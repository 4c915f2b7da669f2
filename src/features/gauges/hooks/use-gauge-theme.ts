import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { FONT_ASSETS } from '../../../theme/fonts';
import { usePalette } from '../../../theme/theme-provider';
import { createGaugeTheme, type GaugeTheme } from '../drawing/gauge-theme';
import { BASE_FONT_SIZE } from '../drawing/glyph-font';

/** Null until the fonts have loaded. */
export function useGaugeTheme(): GaugeTheme | null {
  const palette = usePalette();
  const boldFont = useFont(FONT_ASSETS.InstrumentSans_700Bold, BASE_FONT_SIZE);
  const regularFont = useFont(
    FONT_ASSETS.InstrumentSans_400Regular,
    BASE_FONT_SIZE
  );

  return useMemo(
    () =>
      boldFont &&
      regularFont &&
      createGaugeTheme(palette, boldFont, regularFont),
    [palette, boldFont, regularFont]
  );
}
