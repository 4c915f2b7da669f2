import type { SkCanvas } from '@shopify/react-native-skia';
import { formatReading } from '../../../lib/format';
import { TRACK_THICKNESS, type ArcTrack } from '../gauge-geometry';
import { getWarningSpans } from '../gauge-scale';
import { drawTrackSpan, drawTrackTick, getTrackPoint } from './draw-track';
import type { GaugeDrawing } from './gauge-drawing';
import type { GaugeTheme } from './gauge-theme';
import { drawText, measureTextEms } from './glyph-font';

const TICK_INTERVAL_COUNT = 20;
const TICKS_PER_MAJOR_TICK = 5;
const RANGE_LABEL_FONT_SIZE = 10.5;
/** Replacing with the group turns "2.50" into "2.5" and "-1.00" into "-1". */
const TRAILING_ZEROS_PATTERN = /\.0+$|(\.\d*[1-9])0+$/;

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
  const texts = [channel.rangeMin, channel.rangeMax].map(bound =>
    formatReading(bound, decimalPlaces).replace(TRAILING_ZEROS_PATTERN, '$1')
  );
  const widthsEms = texts.map(text => measureTextEms(captionFont, text));
  const fontSize = Math.min(
    RANGE_LABEL_FONT_SIZE,
    (track.radius * 0.7) / Math.max(...widthsEms)
  );

  texts.forEach((text, index) => {
    const arcEnd = getTrackPoint(track, index, 0);

    drawText(canvas, captionFont, paints.mutedText, text, {
      x: arcEnd.x - (widthsEms[index] * fontSize) / 2,
      baseline: arcEnd.y + RANGE_LABEL_FONT_SIZE + 4,
      fontSize
    });
  });
}
