import type { Pull } from '../analysis/analysis.types';
import { containsValue, padInterval, type Interval } from '../graph/interval';

const VIEWPORT_PADDING_FRACTION = 0.05;
/** Wider than the padding, which a viewport moves at the ends of the log. */
const FOCUS_PADDING_FRACTION = 0.15;

export function getPullInterval({ startMs, endMs }: Pull): Interval {
  return { min: startMs, max: endMs };
}

/** Returns the viewport that shows `pull` with a margin. */
export function getPullViewport(pull: Pull): Interval {
  return padInterval(getPullInterval(pull), VIEWPORT_PADDING_FRACTION);
}

/** Returns the index of the pull that `viewport` is zoomed to, or null. */
export function findFocusedPullIndex(
  pulls: readonly Pull[],
  viewport: Interval
): number | null {
  const index = pulls.findIndex(pull => {
    const bounds = padInterval(getPullInterval(pull), FOCUS_PADDING_FRACTION);

    return (
      containsValue(bounds, viewport.min) && containsValue(bounds, viewport.max)
    );
  });

  return index === -1 ? null : index;
}
