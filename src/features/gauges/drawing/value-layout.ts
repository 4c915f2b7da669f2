import { formatReading } from '../../../lib/format';
import { NUMERAL_HEIGHT_RATIO } from '../gauge-geometry';
import type { Reading } from '../reading';
import type { GaugeDrawing } from './gauge-drawing';
import { measureText, type GlyphFont, type TextPlacement } from './glyph-font';

/**
 * Right-aligns the value in a field that fits the reading's min and max. A value
 * that moves between them keeps its size and the position of every digit.
 */
export function layOutValue(
  { geometry, style, decimalPlaces, valueSuffix, unitWidth }: GaugeDrawing,
  { value, min, max }: Reading,
  font: GlyphFont
): TextPlacement & { text: string } {
  'worklet';

  const measure = (number: number): number =>
    measureText(font, formatReading(number, decimalPlaces));
  const { left, right, baseline, fontSize: maxFontSize } = geometry.value;
  const isUnread = Number.isNaN(value);
  const suffix = isUnread ? '' : valueSuffix;
  const suffixEms = measureText(font, suffix);
  const fieldEms = isUnread
    ? measure(value)
    : Math.max(measure(min), measure(max));
  const fontSize = Math.min(
    maxFontSize,
    (right - left - unitWidth) / (fieldEms + suffixEms)
  );
  // An arc centres the digits alone; the sign and the suffix hang outside them.
  const digitEms = isUnread ? fieldEms : measure(Math.max(-min, max));
  const digitsRight = Math.min(
    style === 'ROUND' ? (left + right + digitEms * fontSize) / 2 : Infinity,
    right - unitWidth - suffixEms * fontSize
  );
  const fieldRight = Math.max(digitsRight, left + fieldEms * fontSize);
  const shrunkHeight = (maxFontSize - fontSize) * NUMERAL_HEIGHT_RATIO;

  return {
    text: formatReading(value, decimalPlaces) + suffix,
    x: fieldRight - measure(value) * fontSize,
    // A trailing unit keeps its baseline, so only a number without one recentres.
    baseline: unitWidth > 0 ? baseline : baseline - shrunkHeight / 2,
    fontSize
  };
}
