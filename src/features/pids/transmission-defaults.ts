import clutchesCsv from '../../../assets/pid-lists/transmission-clutches.csv';
import essentialsCsv from '../../../assets/pid-lists/transmission-essentials.csv';
import { parsePidFile } from './csv/pid-file';
import { planImport } from './csv/plan-import';
import type { PidDefinition } from './pid.types';

export interface BundledPidList {
  title: string;
  description: string;
  csv: string;
}

export const TRANSMISSION_DEFAULTS: readonly BundledPidList[] = [
  {
    title: 'DSG essentials',
    description: 'Fluid temperature, engine torque and input shaft speeds',
    csv: essentialsCsv
  },
  {
    title: 'DSG clutches',
    description: 'Pressure, torque and valve current of both clutches',
    csv: clutchesCsv
  }
];

/** Adds to `listedPids` what they lack of `lists`. A used variable is replaced. */
export function planTransmissionDefaults(
  lists: readonly BundledPidList[],
  listedPids: readonly PidDefinition[]
): PidDefinition[] {
  const definitions: PidDefinition[] = [];

  for (const { csv } of lists) {
    const plan = planImport(parsePidFile(csv), {
      listedPids: [...listedPids, ...definitions],
      renamesUsedVariables: true
    });

    definitions.push(...plan.definitions);
  }

  return definitions;
}
