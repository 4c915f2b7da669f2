import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { BASE_FONT_SIZE } from '../../../src/features/gauges/drawing/glyph-font';

/** `weight` is a suffix of the font package, such as "700Bold". */
export function readFontFile(weight) {
  const path = require.resolve(
    `@expo-google-fonts/instrument-sans/${weight}/InstrumentSans_${weight}.ttf`
  );

  return new Uint8Array(readFileSync(path));
}

export function loadFont(weight) {
  const data = Skia.Data.fromBytes(readFontFile(weight));

  return Skia.Font(
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
    BASE_FONT_SIZE
  );
}
