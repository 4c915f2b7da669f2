import { useMemo } from 'react';
import { usePids } from '../../pids/pid-list.context';
import { usePreference } from '../../preferences/preferences.context';
import { buildGaugeTabs, type GaugeTab } from '../gauge-tabs';

export function useGaugeTabs(): GaugeTab[] {
  const pids = usePids();
  const defaultStyle = usePreference('defaultStyle');

  return useMemo(
    () => buildGaugeTabs(pids, defaultStyle),
    [pids, defaultStyle]
  );
}
