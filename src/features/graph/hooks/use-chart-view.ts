import { useEffect, useState } from 'react';
import type { ChartController, ChartView } from '../chart-controller';

/**
 * Unlike `useStore`, which renders synchronously for each change, this lets
 * React batch the changes of a gesture when events outpace rendering.
 */
export function useChartView({ store }: ChartController): ChartView {
  const [, setRenderedView] = useState<ChartView>();

  useEffect(() => store.subscribe(view => setRenderedView(view)), [store]);

  return store.getState();
}
