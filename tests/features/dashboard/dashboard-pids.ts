import { createPidDefinition } from '../../support/pid-factory';

export const SPEED_PID = createPidDefinition({ scale: 0.25 });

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
