import { clampValue, getSpan, widenInterval, type Interval } from './interval';

export interface ViewportLimits {
  /** The widest viewport. Its span is at least `minSpan`. */
  domain: Interval;
  minSpan: number;
}

/** Moves and resizes `viewport` as little as possible to satisfy `limits`. */
export function clampViewport(
  viewport: Interval,
  { domain, minSpan }: ViewportLimits
): Interval {
  const widened = widenInterval(viewport, minSpan);
  const span = getSpan(widened);

  if (span >= getSpan(domain)) {
    return domain;
  }

  const min = clampValue(widened.min, {
    min: domain.min,
    max: domain.max - span
  });

  return { min, max: min + span };
}

/**
 * Magnifies by `scale`, keeping the value at `anchorFraction` of the viewport
 * (0 is the left edge, 1 the right) at the same position.
 */
export function zoomViewport(
  viewport: Interval,
  scale: number,
  anchorFraction: number,
  limits: ViewportLimits
): Interval {
  const span = Math.max(getSpan(viewport) / scale, limits.minSpan);
  const min = viewport.min + (getSpan(viewport) - span) * anchorFraction;

  return clampViewport({ min, max: min + span }, limits);
}

export function panViewport(
  viewport: Interval,
  offset: number,
  limits: ViewportLimits
): Interval {
  return clampViewport(
    { min: viewport.min + offset, max: viewport.max + offset },
    limits
  );
}
