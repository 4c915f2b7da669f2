import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { UNREAD_TEXT } from '../../../lib/format';

/** The size at which gauge fonts are loaded. Text is scaled from it. */
export const BASE_FONT_SIZE = 100;

/**
 * Instrument Sans's tabular "0"; "1" to "9" follow it. Skia's `drawText` cannot
 * select an OpenType feature. A test checks these against the font files.
 */
const TABULAR_ZERO_GLYPH_ID = 330;
const DIGITS = '0123456789';
/** Everything else in a formatted reading and in the gauges' captions. */
const OTHER_CHARACTERS = `.-+e°${UNREAD_TEXT}Minax`;

/** A font with its glyphs looked up once, so that drawing shapes no text. */
export interface GlyphFont {
  font: SkFont;
  glyphs: Record<string, { id: number; advance: number }>;
}

export interface TextPlacement {
  x: number;
  baseline: number;
  fontSize: number;
}

export function createGlyphFont(font: SkFont): GlyphFont {
  // Unhinted advances stay right when the text is scaled.
  font.setLinearMetrics(true);

  const ids = [
    ...Array.from(DIGITS, digit => TABULAR_ZERO_GLYPH_ID + Number(digit)),
    ...font.getGlyphIDs(OTHER_CHARACTERS)
  ];
  const advances = font.getGlyphWidths(ids);
  const entries = Array.from(DIGITS + OTHER_CHARACTERS, (character, index) => [
    character,
    { id: ids[index], advance: advances[index] }
  ]);

  return { font, glyphs: Object.fromEntries(entries) };
}

/** Returns the width of `text` in ems: multiples of the font size. */
export function measureTextEms({ glyphs }: GlyphFont, text: string): number {
  'worklet';

  let width = 0;

  for (const character of text) {
    width += glyphs[character].advance;
  }

  return width / BASE_FONT_SIZE;
}

export function drawText(
  canvas: SkCanvas,
  { font, glyphs }: GlyphFont,
  paint: SkPaint,
  text: string,
  { x, baseline, fontSize }: TextPlacement
): void {
  'worklet';

  const ids = [];
  const positions = [];
  let glyphX = 0;

  for (const character of text) {
    ids.push(glyphs[character].id);
    positions.push({ x: glyphX, y: 0 });
    glyphX += glyphs[character].advance;
  }

  canvas.save();
  canvas.translate(x, baseline);
  canvas.scale(fontSize / BASE_FONT_SIZE, fontSize / BASE_FONT_SIZE);
  canvas.drawGlyphs(ids, positions, 0, 0, font, paint);
  canvas.restore();
}
