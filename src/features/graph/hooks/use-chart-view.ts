import { useEffect, useState } from 'react';
import type { ChartController, ChartView } from '../chart-controller';

/**
 * Unlike `useStore`, which renders synchronously for each change, this lets
 * React batch the changes of a gesture when events outpace rendering.
 */
export function useChartView({ store }: ChartController): ChartView {
  const [latest, setLatest] = useState({ store, view: store.getState() });

  useEffect(() => store.subscribe(view => setLatest({ store, view })), [store]);

  return latest.store === store ? latest.view : store.getState();
}
