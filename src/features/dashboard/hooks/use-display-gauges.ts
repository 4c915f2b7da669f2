import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePreference } from '../../preferences/preferences.context';
import { useSampleSource } from '../../sampling/sampling.context';
import { createDisplayGauges, type DisplayGauge } from '../display-gauge';
import type { TabGauge } from '../gauge-tabs';

export function useDisplayGauges(
  tabGauges: readonly TabGauge[]
): DisplayGauge[] {
  const units = usePreference('units');
  const faultsByPidId = useStore(
    useSampleSource().store,
    state => state.faultsByPidId
  );

  return useMemo(
    () => createDisplayGauges(tabGauges, units, faultsByPidId),
    [tabGauges, units, faultsByPidId]
  );
}
