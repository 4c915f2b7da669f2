import type { SkCanvas } from '@shopify/react-native-skia';
import { formatReading } from '../../../lib/format';
import { TRACK_THICKNESS } from '../gauge-geometry';
import { getFillSpan, getLimitExcess, getPeakFraction } from '../gauge-scale';
import type { Reading } from '../reading';
import { drawTrackSpan, drawTrackTick } from './draw-track';
import type { GaugeDrawing } from './gauge-drawing';
import type { GaugeTheme } from './gauge-theme';
import { drawText, measureTextEms } from './glyph-font';
import { layOutValue } from './value-layout';

// A worklet captures its helpers when it is defined, so they come first.

const PEAK_TICK_OFFSET = TRACK_THICKNESS / 2 + 2.5;
const CAPTION_GAP_EMS = 0.3;
const EXTREMES_GAP_EMS = 0.8;

function drawExtremes(
  canvas: SkCanvas,
  { geometry, decimalPlaces }: GaugeDrawing,
  { min, max }: Reading,
  { captionFont, numeralFont, paints }: GaugeTheme
): void {
  'worklet';

  const { left, right, baseline, fontSize: maxFontSize } = geometry.footer;
  const [minLabel, maxLabel] = [
    { caption: 'Min', text: formatReading(min, decimalPlaces) },
    { caption: 'Max', text: formatReading(max, decimalPlaces) }
  ].map(({ caption, text }) => {
    const textOffsetEms =
      measureTextEms(captionFont, caption) + CAPTION_GAP_EMS;
    const widthEms = textOffsetEms + measureTextEms(numeralFont, text);

    return { caption, text, textOffsetEms, widthEms };
  });
  const fontSize = Math.min(
    maxFontSize,
    (right - left) / (minLabel.widthEms + EXTREMES_GAP_EMS + maxLabel.widthEms)
  );
  const textPaint = Number.isNaN(min) ? paints.mutedText : paints.text;

  for (const label of [minLabel, maxLabel]) {
    const x = label === minLabel ? left : right - label.widthEms * fontSize;

    drawText(canvas, captionFont, paints.mutedText, label.caption, {
      x,
      baseline,
      fontSize
    });
    drawText(canvas, numeralFont, textPaint, label.text, {
      x: x + label.textOffsetEms * fontSize,
      baseline,
      fontSize
    });
  }
}

/** Draws the fill, the peak tick, the value, and min and max. */
export function drawReading(
  canvas: SkCanvas,
  drawing: GaugeDrawing,
  reading: Reading,
  theme: GaugeTheme
): void {
  'worklet';

  const { channel, geometry } = drawing;
  const { numeralFont, paints } = theme;
  const isUnread = Number.isNaN(reading.value);
  const isPastLimit = getLimitExcess(channel, reading.value) > 0;
  const readPaint = isPastLimit ? paints.dangerText : paints.text;
  const valuePaint = isUnread ? paints.mutedText : readPaint;
  const valueLayout = layOutValue(drawing, reading, numeralFont);

  if (geometry.track && !isUnread) {
    const span = getFillSpan(channel, reading.value);
    const fillPaint = isPastLimit ? paints.dangerFill : paints.fill;

    drawTrackSpan(canvas, geometry.track, span, fillPaint);
  }

  if (geometry.track && !Number.isNaN(reading.min)) {
    const tick = {
      fraction: getPeakFraction(channel, reading),
      innerOffset: -PEAK_TICK_OFFSET,
      outerOffset: PEAK_TICK_OFFSET
    };

    drawTrackTick(canvas, geometry.track, tick, paints.peakTick);
  }

  drawText(canvas, numeralFont, valuePaint, valueLayout.text, valueLayout);
  drawExtremes(canvas, drawing, reading, theme);
}
