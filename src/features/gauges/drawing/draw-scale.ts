import type { SkCanvas } from '@shopify/react-native-skia';
import { formatReading } from '../../../lib/format';
import { TRACK_THICKNESS, type ArcTrack } from '../gauge-geometry';
import { getWarningSpans } from '../gauge-scale';
import { drawTrackSpan, drawTrackTick, getTrackPoint } from './draw-track';
import type { GaugeDrawing } from './gauge-drawing';
import type { GaugeTheme } from './gauge-theme';
import { drawText, measureText } from './glyph-font';

const TICK_INTERVAL_COUNT = 20;
const TICKS_PER_MAJOR_TICK = 5;
const RANGE_LABEL_FONT_SIZE = 10.5;

/** Draws the parts of a gauge that no reading changes. */
export function drawScale(
  canvas: SkCanvas,
  drawing: GaugeDrawing,
  theme: GaugeTheme
): void {
  const { track } = drawing.geometry;

  if (track === null) {
    return;
  }

  drawTrackSpan(canvas, track, { start: 0, end: 1 }, theme.paints.track);

  for (const span of getWarningSpans(drawing.channel)) {
    drawTrackSpan(canvas, track, span, theme.paints.warningZone);
  }

  if (track.shape === 'arc') {
    drawArcTicks(canvas, track, theme);

    if (track.hasRangeLabels) {
      drawRangeLabels(canvas, track, drawing, theme);
    }
  }
}

function drawArcTicks(
  canvas: SkCanvas,
  track: ArcTrack,
  { paints }: GaugeTheme
): void {
  const outerOffset = -TRACK_THICKNESS / 2 - 4;

  for (let index = 0; index <= TICK_INTERVAL_COUNT; index += 1) {
    const length = index % TICKS_PER_MAJOR_TICK === 0 ? 4 : 1.5;
    const tick = {
      fraction: index / TICK_INTERVAL_COUNT,
      innerOffset: outerOffset - length,
      outerOffset
    };

    drawTrackTick(canvas, track, tick, paints.scaleTick);
  }
}

function drawRangeLabels(
  canvas: SkCanvas,
  track: ArcTrack,
  { channel, decimalPlaces }: GaugeDrawing,
  { captionFont, paints }: GaugeTheme
): void {
  [channel.rangeMin, channel.rangeMax].forEach((bound, fraction) => {
    // Without trailing zeros: "2.5", not "2.50".
    const text = formatReading(bound, decimalPlaces).replace(
      /\.0*$|(\.\d*[1-9])0+$/,
      '$1'
    );
    const arcEnd = getTrackPoint(track, fraction, 0);
    const emWidth = measureText(captionFont, text);
    const fontSize = Math.min(
      RANGE_LABEL_FONT_SIZE,
      (track.radius * 0.8) / emWidth
    );

    drawText(canvas, captionFont, paints.mutedText, text, {
      x: arcEnd.x - (emWidth * fontSize) / 2,
      baseline: arcEnd.y + RANGE_LABEL_FONT_SIZE + 4,
      fontSize
    });
  });
}
