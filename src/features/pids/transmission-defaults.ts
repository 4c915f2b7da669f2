import clutchesCsv from '../../../assets/pid-lists/transmission-clutches.csv';
import essentialsCsv from '../../../assets/pid-lists/transmission-essentials.csv';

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
