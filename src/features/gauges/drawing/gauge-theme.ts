import {
  PaintStyle,
  Skia,
  StrokeCap,
  type SkFont,
  type SkPaint
} from '@shopify/react-native-skia';
import type { Palette } from '../../../theme/palette';
import { TRACK_THICKNESS } from '../gauge-geometry';
import { createGlyphFont, type GlyphFont } from './glyph-font';

type PaintName =
  | 'text'
  | 'mutedText'
  | 'dangerText'
  | 'track'
  | 'warningZone'
  | 'fill'
  | 'dangerFill'
  | 'scaleTick'
  | 'peakTick';

/** Never modified, so the JavaScript and UI threads can share it. */
export interface GaugeTheme {
  numeralFont: GlyphFont;
  captionFont: GlyphFont;
  paints: Record<PaintName, SkPaint>;
}

function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();

  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));

  return paint;
}

function createStrokePaint(color: string, width: number, alpha = 1): SkPaint {
  const paint = createFillPaint(color);

  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeWidth(width);
  paint.setAlphaf(alpha);

  return paint;
}

export function createGaugeTheme(
  palette: Palette,
  boldFont: SkFont,
  regularFont: SkFont
): GaugeTheme {
  return {
    numeralFont: createGlyphFont(boldFont),
    captionFont: createGlyphFont(regularFont),
    paints: {
      text: createFillPaint(palette.foreground),
      mutedText: createFillPaint(palette.mutedForeground),
      dangerText: createFillPaint(palette.danger),
      // Translucent, so that it suits a card in the warning state too.
      track: createStrokePaint(palette.foreground, TRACK_THICKNESS, 0.09),
      warningZone: createStrokePaint(palette.danger, TRACK_THICKNESS, 0.3),
      fill: createStrokePaint(palette.accentText, TRACK_THICKNESS),
      dangerFill: createStrokePaint(palette.danger, TRACK_THICKNESS),
      scaleTick: createStrokePaint(palette.mutedForeground, 1, 0.55),
      peakTick: createStrokePaint(palette.foreground, 2)
    }
  };
}
