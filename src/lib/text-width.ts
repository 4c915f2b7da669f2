import type { SkFont } from '@shopify/react-native-skia';

/** On a phone, `font.getTextWidth` truncates each advance to an integer. */
export function measureTextWidth(font: SkFont, text: string): number {
  return font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, advance) => sum + advance, 0);
}
