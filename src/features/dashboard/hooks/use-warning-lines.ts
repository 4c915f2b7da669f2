import { useStore } from 'zustand';
import { usePreference } from '../../preferences/preferences.context';
import { describeWarningValue } from '../describe-warning';
import { useLiveValues } from '../live-values.context';

export interface WarningLine {
  pidId: string;
  name: string;
  /** "-3.4° at 5,720 rpm" */
  valueText: string;
}

/** Returns the warnings that the user has not dismissed, oldest first. */
export function useWarningLines(): WarningLine[] {
  const units = usePreference('units');
  const { warnings } = useStore(useLiveValues().warnings.store);

  return warnings
    .filter(warning => !warning.isDismissed)
    .map(warning => ({
      pidId: warning.pid.id,
      name: warning.pid.name,
      valueText: describeWarningValue(warning, units)
    }));
}
