import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { clampNumber } from '../../../lib/clamp';
import {
  ARC_START_DEGREES,
  ARC_SWEEP_DEGREES,
  TRACK_THICKNESS,
  type Point,
  type Track
} from '../gauge-geometry';
import type { FractionSpan } from '../gauge-scale';

/** Skia skips an arc without a sweep, caps included. */
const MIN_HALF_LENGTH = 0.0005;

/** Returns the point at `fraction`, `offset` outward from the centre line. */
export function getTrackPoint(
  track: Track,
  fraction: number,
  offset: number
): Point {
  'worklet';

  if (track.shape === 'arc') {
    const degrees = ARC_START_DEGREES + ARC_SWEEP_DEGREES * fraction;
    const radians = (degrees * Math.PI) / 180;

    return {
      x: track.center.x + (track.radius + offset) * Math.cos(radians),
      y: track.center.y + (track.radius + offset) * Math.sin(radians)
    };
  }

  const deltaX = track.end.x - track.start.x;
  const deltaY = track.end.y - track.start.y;

  return {
    x: track.start.x + deltaX * fraction + Math.sign(deltaY) * offset,
    y: track.start.y + deltaY * fraction - Math.sign(deltaX) * offset
  };
}

/** Shortens `span` so that the tips of a round-capped stroke land on its ends. */
function insetSpan(track: Track, { start, end }: FractionSpan): FractionSpan {
  'worklet';

  const trackLength =
    track.shape === 'arc'
      ? (track.radius * ARC_SWEEP_DEGREES * Math.PI) / 180
      : Math.hypot(track.end.x - track.start.x, track.end.y - track.start.y);
  const capFraction = TRACK_THICKNESS / 2 / trackLength;
  // A span shorter than its two caps becomes a dot inside the track.
  const middle = clampNumber((start + end) / 2, capFraction, 1 - capFraction);
  const halfLength = Math.max((end - start) / 2 - capFraction, MIN_HALF_LENGTH);

  return { start: middle - halfLength, end: middle + halfLength };
}

export function drawTrackSpan(
  canvas: SkCanvas,
  track: Track,
  span: FractionSpan,
  paint: SkPaint
): void {
  'worklet';

  const { start, end } = insetSpan(track, span);

  if (track.shape === 'line') {
    const from = getTrackPoint(track, start, 0);
    const to = getTrackPoint(track, end, 0);

    canvas.drawLine(from.x, from.y, to.x, to.y, paint);

    return;
  }

  const { center, radius } = track;

  canvas.drawArc(
    {
      x: center.x - radius,
      y: center.y - radius,
      width: 2 * radius,
      height: 2 * radius
    },
    ARC_START_DEGREES + ARC_SWEEP_DEGREES * start,
    ARC_SWEEP_DEGREES * (end - start),
    false,
    paint
  );
}

/** Draws a line across the track between two offsets from its centre line. */
export function drawTrackTick(
  canvas: SkCanvas,
  track: Track,
  tick: { fraction: number; innerOffset: number; outerOffset: number },
  paint: SkPaint
): void {
  'worklet';

  const inner = getTrackPoint(track, tick.fraction, tick.innerOffset);
  const outer = getTrackPoint(track, tick.fraction, tick.outerOffset);

  canvas.drawLine(inner.x, inner.y, outer.x, outer.y, paint);
}
