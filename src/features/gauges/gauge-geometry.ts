import { clampNumber } from '../../lib/clamp';
import type { GaugeStyle } from '../../lib/gauge-style';
import type { Rect, Size } from './gauge.types';

const GAUGE_PADDING = 12;
export const TRACK_THICKNESS = 9;
/** Degrees clockwise from three o'clock. */
export const ARC_START_DEGREES = 146;
export const ARC_SWEEP_DEGREES = 248;
/** The height of a numeral as a share of its font size. */
export const NUMERAL_HEIGHT_RATIO = 0.72;

const HEADER_HEIGHT = 18;
const CAPTION_FONT_SIZE = 12;
const UNIT_FONT_SIZE_RANGE = { min: 11, max: 15 };
const SPACING = 8;
const RANGE_LABEL_HEIGHT = 16;
/** The arc's caps are centred about 30° below its centre: 1.5 radii from its top. */
const ARC_HEIGHT_RATIO = 1.5;
/** A smaller arc omits its range labels to keep the numerals large. */
const MIN_LABELLED_ARC_RADIUS = 56;

export interface Point {
  x: number;
  y: number;
}

export interface ArcTrack {
  shape: 'arc';
  center: Point;
  radius: number;
  hasRangeLabels: boolean;
}

/** Runs from the tip of one rounded end to the tip of the other. */
export type Track = ArcTrack | { shape: 'line'; start: Point; end: Point };

interface BodyGeometry {
  track: Track | null;
  /** Centred inside an arc, else right-aligned, with the unit after it. */
  value: { left: number; right: number; baseline: number; fontSize: number };
}

/** Positions relative to the card, shared by the canvas and the text views. */
export interface GaugeGeometry extends BodyGeometry {
  header: Rect;
  footer: { left: number; right: number; baseline: number; fontSize: number };
  unit: { baseline: number; fontSize: number; maxWidth: number };
}

/** Returns the height that suits `style` in a card of `width`. */
export function getGaugeHeight(
  style: GaugeStyle,
  width: number,
  textScale: number
): number {
  const baseHeight = {
    ROUND: Math.min(width * 0.72 + 72, 216),
    BAR_H: 128,
    BAR_V: 112,
    NUMBER: 112
  }[style];

  return Math.round(
    baseHeight + (HEADER_HEIGHT + CAPTION_FONT_SIZE) * (textScale - 1)
  );
}

export function getGaugeGeometry(
  style: GaugeStyle,
  size: Size,
  textScale: number
): GaugeGeometry {
  const right = size.width - GAUGE_PADDING;
  const footerFontSize = CAPTION_FONT_SIZE * textScale;
  const footerBaseline = size.height - GAUGE_PADDING - 1;
  const sideTrackWidth = style === 'BAR_V' ? TRACK_THICKNESS + 10 : 0;
  const header = {
    x: GAUGE_PADDING,
    y: GAUGE_PADDING - 2,
    width: right - GAUGE_PADDING - sideTrackWidth,
    height: HEADER_HEIGHT * textScale
  };
  const bodyTop = header.y + header.height + SPACING / 2;
  const bodyBottom =
    footerBaseline - footerFontSize * NUMERAL_HEIGHT_RATIO - SPACING;
  const body = { ...header, y: bodyTop, height: bodyBottom - bodyTop };
  const { track, value } = getBodyGeometry(style, body, right);
  const unitFontSize =
    textScale *
    clampNumber(
      size.width * 0.075,
      UNIT_FONT_SIZE_RANGE.min,
      UNIT_FONT_SIZE_RANGE.max
    );

  return {
    header,
    track,
    value,
    unit: {
      baseline: value.baseline + (style === 'ROUND' ? unitFontSize + 4 : 0),
      fontSize: unitFontSize,
      maxWidth: (value.right - value.left) * (style === 'ROUND' ? 0.9 : 0.42)
    },
    footer: {
      left: GAUGE_PADDING,
      right,
      baseline: footerBaseline,
      fontSize: footerFontSize
    }
  };
}

function getBodyGeometry(
  style: GaugeStyle,
  body: Rect,
  contentRight: number
): BodyGeometry {
  const trackBottom = body.y + body.height - 2;
  const horizontalTrackY = trackBottom - TRACK_THICKNESS / 2;
  const verticalTrackX = contentRight - TRACK_THICKNESS / 2;

  switch (style) {
    case 'ROUND':
      return getRoundGeometry(body);
    case 'BAR_H':
      return {
        track: {
          shape: 'line',
          start: { x: body.x, y: horizontalTrackY },
          end: { x: contentRight, y: horizontalTrackY }
        },
        value: fitValue({ ...body, height: body.height - 2 * SPACING })
      };
    case 'BAR_V':
      return {
        track: {
          shape: 'line',
          start: { x: verticalTrackX, y: trackBottom },
          end: { x: verticalTrackX, y: GAUGE_PADDING }
        },
        value: fitValue(body)
      };
    case 'NUMBER':
      return { track: null, value: fitValue(body) };
  }
}

function fitValue(area: Rect): BodyGeometry['value'] {
  const fontSize = Math.min(area.height * 0.82, area.width * 0.38);

  return {
    left: area.x,
    right: area.x + area.width,
    baseline: area.y + (area.height + fontSize * NUMERAL_HEIGHT_RATIO) / 2,
    fontSize
  };
}

function getRoundGeometry(body: Rect): BodyGeometry {
  const maxRadius = (body.width - TRACK_THICKNESS) / 2 - 3;
  const availableHeight = body.height - TRACK_THICKNESS;
  const labelledRadius =
    (availableHeight - RANGE_LABEL_HEIGHT) / ARC_HEIGHT_RATIO;
  const hasRangeLabels = labelledRadius >= MIN_LABELLED_ARC_RADIUS;
  const radius = Math.min(
    maxRadius,
    hasRangeLabels ? labelledRadius : availableHeight / ARC_HEIGHT_RATIO
  );
  const spareHeight =
    availableHeight -
    radius * ARC_HEIGHT_RATIO -
    (hasRangeLabels ? RANGE_LABEL_HEIGHT : 0);
  const center = {
    x: body.x + body.width / 2,
    y: body.y + (spareHeight + TRACK_THICKNESS) / 2 + radius
  };
  const valueHalfWidth = radius - TRACK_THICKNESS - 4;

  return {
    track: { shape: 'arc', center, radius, hasRangeLabels },
    value: {
      left: center.x - valueHalfWidth,
      right: center.x + valueHalfWidth,
      baseline: center.y + radius * 0.12,
      fontSize: radius * 0.55
    }
  };
}
