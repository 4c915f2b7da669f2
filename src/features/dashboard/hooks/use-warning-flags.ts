import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TabGauge } from '../gauge-tabs';
import { useLiveValues } from '../live-values.context';

/** Returns, for each of `gauges`, whether its value is in an excursion. */
export function useWarningFlags(gauges: readonly TabGauge[]): boolean[] {
  return useStore(
    useLiveValues().warnings.store,
    useShallow(({ warnings }) =>
      gauges.map(({ pid }) =>
        warnings.some(warning => warning.isActive && warning.pid.id === pid.id)
      )
    )
  );
}
