import { createStore, type StoreApi } from 'zustand/vanilla';
import { findLowerBound, findNearestIndex } from './binary-search';
import type { ChartXAxis } from './chart.types';
import {
  clampValue,
  getFraction,
  getMidpoint,
  getSpan,
  type Interval
} from './interval';
import { clampViewport, panViewport, zoomViewport } from './viewport';

/** `stepCursor` crosses the viewport in at most this many steps. */
const MAX_CURSOR_STEP_COUNT = 50;

export interface ChartView {
  viewport: Interval;
  /** A cursor stop: inside the viewport, unless the viewport contains none. */
  cursorX: number;
}

export interface ChartController {
  store: StoreApi<ChartView>;
  /** Shows `viewport`, and moves the cursor to `cursorX` when it is given. */
  showInterval(viewport: Interval, cursorX?: number): void;
  resetZoom(): void;
  /** Zooms around `anchorFraction` of the viewport; by default, the cursor. */
  zoomView(scale: number, anchorFraction?: number): void;
  /** Moves the viewport by `fraction` of its span. */
  panView(fraction: number): void;
  moveCursor(x: number): void;
  /** Moves by at least one cursor stop, and pans to follow the cursor. */
  stepCursor(direction: 1 | -1): void;
}

function snapCursor(
  stops: Float64Array,
  x: number,
  viewport: Interval
): number {
  const index = findNearestIndex(stops, clampValue(x, viewport));

  if (stops[index] < viewport.min && stops[index + 1] <= viewport.max) {
    return stops[index + 1];
  }

  if (stops[index] > viewport.max && stops[index - 1] >= viewport.min) {
    return stops[index - 1];
  }

  return stops[index] ?? viewport.min;
}

export function createChartController(xAxis: ChartXAxis): ChartController {
  const { domain, cursorStops } = xAxis;
  const store = createStore<ChartView>(() => ({
    viewport: domain,
    cursorX: snapCursor(cursorStops, getMidpoint(domain), domain)
  }));

  function setView(viewport: Interval, x = store.getState().cursorX): void {
    store.setState({ viewport, cursorX: snapCursor(cursorStops, x, viewport) });
  }

  return {
    store,
    showInterval: (viewport, cursorX) =>
      setView(clampViewport(viewport, xAxis), cursorX),
    resetZoom: () => setView(domain),
    zoomView(scale, anchorFraction) {
      // Two touches at one position report a scale of 0, and then NaN.
      if (!(scale > 0 && Number.isFinite(scale))) {
        return;
      }

      const { viewport, cursorX } = store.getState();
      const anchor =
        anchorFraction ?? getFraction(clampValue(cursorX, viewport), viewport);

      setView(zoomViewport(viewport, scale, anchor, xAxis));
    },
    panView(fraction) {
      const { viewport } = store.getState();

      setView(panViewport(viewport, fraction * getSpan(viewport), xAxis));
    },
    moveCursor: x => setView(store.getState().viewport, x),
    stepCursor(direction) {
      const { viewport, cursorX } = store.getState();
      const step = (direction * getSpan(viewport)) / MAX_CURSOR_STEP_COUNT;
      const nearestX = snapCursor(cursorStops, cursorX + step, domain);
      const adjacentIndex = findLowerBound(cursorStops, cursorX) + direction;
      const x =
        nearestX === cursorX
          ? (cursorStops[adjacentIndex] ?? cursorX)
          : nearestX;

      setView(panViewport(viewport, x - clampValue(x, viewport), xAxis), x);
    }
  };
}
