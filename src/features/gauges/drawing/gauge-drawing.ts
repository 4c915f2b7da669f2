import { getDecimalPlaces } from '../../../lib/channel';
import { DEGREE_UNIT } from '../../../lib/format';
import { measureTextWidth } from '../../../lib/text-width';
import { getGaugeGeometry, type GaugeGeometry } from '../gauge-geometry';
import type { Gauge } from '../gauge.types';
import type { GaugeTheme } from './gauge-theme';
import { BASE_FONT_SIZE } from './glyph-font';

const UNIT_GAP = 4;

/** What a frame needs to draw one gauge. Plain data, copied to the UI thread. */
export interface GaugeDrawing extends Omit<Gauge, 'fault'> {
  geometry: GaugeGeometry;
  decimalPlaces: number;
  valueSuffix: string;
  /** The space that the unit label takes after the value. */
  unitWidth: number;
}

export function createGaugeDrawing(
  { channel, style, readingIndex, frame }: Gauge,
  { captionFont }: GaugeTheme,
  textScale: number
): GaugeDrawing {
  const { unit } = channel;
  const geometry = getGaugeGeometry(style, frame, textScale);
  const hasTrailingUnit =
    style !== 'ROUND' && unit !== '' && unit !== DEGREE_UNIT;

  function measureUnit(): number {
    const { fontSize, maxWidth } = geometry.unit;
    const width =
      (measureTextWidth(captionFont.font, unit) * fontSize) / BASE_FONT_SIZE;

    return Math.min(width, maxWidth) + UNIT_GAP;
  }

  return {
    channel,
    style,
    readingIndex,
    frame,
    geometry,
    decimalPlaces: getDecimalPlaces(channel),
    valueSuffix: unit === DEGREE_UNIT ? unit : '',
    unitWidth: hasTrailingUnit ? measureUnit() : 0
  };
}
