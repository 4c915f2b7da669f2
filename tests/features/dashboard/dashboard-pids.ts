import { STARTER_PIDS } from '../../../src/features/dashboard/starter-pids';
import { createPidDefinition, createVariable } from '../../support/pid-factory';

export const ENGINE_SPEED_PID = createPidDefinition({ scale: 0.25 });

export const KNOCK_PID = createPidDefinition({
  name: 'Knock Cyl 2',
  variable: 'k',
  identifierHex: '200B',
  signed: true,
  scale: 0.01,
  unit: '°',
  decimalPlaces: 1,
  rangeMin: 0,
  rangeMax: -5,
  warnMin: -2
});

/** The starter list and more: too many mode 22 PIDs for the default sample interval. */
export const LONG_PID_LIST = [
  ...STARTER_PIDS,
  ...[
    '1004',
    '1040',
    '1041',
    '14EC',
    '201A',
    '201E',
    '2025',
    '2028',
    '202F',
    '2032',
    '209A',
    '20BA',
    '39A2',
    '39C0',
    '437C',
    '4380'
  ].map((identifierHex, index) =>
    createPidDefinition({
      name: `Sensor ${index}`,
      variable: createVariable(index),
      identifierHex,
      unit: '',
      tabField: 'Other'
    })
  )
];
