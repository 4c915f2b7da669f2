import { formatReading, UNREAD_TEXT } from '../../../lib/format';
import { NUMERAL_HEIGHT_RATIO } from '../gauge-geometry';
import type { Reading } from '../reading';
import type { GaugeDrawing } from './gauge-drawing';
import {
  measureTextEms,
  type GlyphFont,
  type TextPlacement
} from './glyph-font';

const MAX_UNREAD_FONT_SIZE = 34;

/** The widths around the end of the last digit, in ems. */
interface ValueField {
  text: string;
  /** Of this value's sign and digits. */
  numberEms: number;
  /** Of the widest sign and digits between min and max. */
  maxNumberEms: number;
  /** Of the most digits between min and max. */
  maxDigitEms: number;
  suffixEms: number;
}

function measureField(
  { decimalPlaces, valueSuffix }: GaugeDrawing,
  { value, min, max }: Reading,
  font: GlyphFont
): ValueField {
  'worklet';

  const isUnread = Number.isNaN(value);
  const numbers = isUnread ? [value] : [value, min, max];
  const suffix = isUnread ? '' : valueSuffix;
  const measureNumber = (number: number): number =>
    measureTextEms(font, formatReading(number, decimalPlaces));

  return {
    text: formatReading(value, decimalPlaces) + suffix,
    numberEms: measureNumber(value),
    maxNumberEms: Math.max(...numbers.map(measureNumber)),
    maxDigitEms: measureNumber(Math.max(...numbers.map(Math.abs))),
    suffixEms: measureTextEms(font, suffix)
  };
}

/**
 * Right-aligns the value in a field that fits the reading's min and max. A value
 * that moves between them keeps its size and the position of every digit.
 */
export function layOutValue(
  drawing: GaugeDrawing,
  reading: Reading,
  font: GlyphFont
): TextPlacement & { text: string } {
  'worklet';

  const { style, unitWidth, geometry } = drawing;
  const { left, right, baseline, fontSize: maxFontSize } = geometry.value;
  const { text, numberEms, maxNumberEms, maxDigitEms, suffixEms } =
    measureField(drawing, reading, font);
  // An arc centres the digits alone, with equal room for the sign and the suffix.
  const overhangEms = Math.max(maxNumberEms - maxDigitEms, suffixEms);
  const fieldEms =
    style === 'ROUND'
      ? maxDigitEms + 2 * overhangEms
      : maxNumberEms + suffixEms;
  const fontSize = Math.min(
    text === UNREAD_TEXT ? MAX_UNREAD_FONT_SIZE : Infinity,
    maxFontSize,
    (right - left - unitWidth) / fieldEms
  );
  const digitsRight =
    style === 'ROUND'
      ? (left + right + maxDigitEms * fontSize) / 2
      : right - unitWidth - suffixEms * fontSize;
  const lostHeight = (maxFontSize - fontSize) * NUMERAL_HEIGHT_RATIO;

  return {
    text,
    x: digitsRight - numberEms * fontSize,
    // A number that shares its baseline with a unit label cannot recentre.
    baseline: unitWidth > 0 ? baseline : baseline - lostHeight / 2,
    fontSize
  };
}
