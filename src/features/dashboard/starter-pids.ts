import { DEFAULT_PID_DEFINITION } from '../pids/pid-fields';
import type { PidDefinition } from '../pids/pid.types';

type StarterFields = Pick<
  PidDefinition,
  'name' | 'variable' | 'identifierHex' | 'unit' | 'decimalPlaces' | 'tabField'
> &
  Partial<PidDefinition>;

function definePid(fields: StarterFields): PidDefinition {
  return { ...DEFAULT_PID_DEFINITION, ...fields };
}

const KNOCK_PIDS = ['A', 'B', 'C', 'D'].map((letter, index) =>
  definePid({
    name: `Knock Cyl ${index + 1}`,
    variable: `k${letter.toLowerCase()}`,
    identifierHex: `200${letter}`,
    signed: true,
    scale: 0.01,
    unit: '°',
    decimalPlaces: 1,
    rangeMin: 0,
    rangeMax: -6,
    warnMin: -3,
    tabField: 'Default|BAR_H;Ignition|BAR_H'
  })
);

/**
 * Mode 22 values that an unpatched Simos18 reports. Sixteen are read, which
 * takes two requests and so keeps up with the default sample interval.
 * Vehicle Speed lets a comparison confirm that two pulls share a gear.
 */
// prettier-ignore
export const STARTER_PIDS: readonly PidDefinition[] = [
  definePid({ name: 'Boost', variable: 'b', mode: 'calculated', identifierHex: '', expression: '(put - amb) / 100', unit: 'bar', decimalPlaces: 2, rangeMax: 2.5, tabField: 'Default|ROUND|0;Airflow|ROUND|0' }),
  definePid({ name: 'Engine Speed', variable: 'r', identifierHex: 'F40C', scale: 0.25, unit: 'rpm', decimalPlaces: 0, rangeMax: 8000, tabField: 'Default|ROUND|1' }),
  definePid({ name: 'Pedal', variable: 'p', identifierHex: '1070', scale: 100 / 1024, unit: '%', decimalPlaces: 0, tabField: 'Airflow|ROUND|1' }),
  definePid({ name: 'Lambda', variable: 'l', identifierHex: '10C0', scale: 1 / 1024, unit: 'λ', decimalPlaces: 2, rangeMin: 0.6, rangeMax: 1.4, tabField: 'Default|BAR_H;Fuel|ROUND' }),
  definePid({ name: 'Lambda SP', variable: 'ls', identifierHex: 'F444', scale: 1 / 32768, unit: 'λ', decimalPlaces: 2, rangeMin: 0.6, rangeMax: 1.4, tabField: 'Fuel|ROUND' }),
  definePid({ name: 'Intake Temp', variable: 'iat', identifierHex: '1001', byteLength: 1, scale: 0.75, offset: -48, unit: '°C', decimalPlaces: 0, rangeMax: 80, warnMax: 65, tabField: 'Default|BAR_V' }),
  definePid({ name: 'Ignition Timing', variable: 'ign', identifierHex: '2004', signed: true, scale: 0.01, unit: '°', decimalPlaces: 1, rangeMin: -15, rangeMax: 45, tabField: 'Ignition|BAR_H|4' }),
  ...KNOCK_PIDS,
  definePid({ name: 'PUT', variable: 'put', identifierHex: '202A', scale: 0.1, unit: 'kPa', decimalPlaces: 0, rangeMax: 350, tabField: 'Airflow|BAR_H' }),
  definePid({ name: 'PUT SP', variable: 'pus', identifierHex: '2029', scale: 0.1, unit: 'kPa', decimalPlaces: 0, rangeMax: 350, tabField: 'Airflow|BAR_H' }),
  definePid({ name: 'Vehicle Speed', variable: 'v', identifierHex: '2033', scale: 0.01, unit: 'km/h', decimalPlaces: 0, rangeMax: 260, tabField: 'Airflow|NUMBER' }),
  definePid({ name: 'Ambient Pressure', variable: 'amb', identifierHex: '13CA', scale: 0.00829175, unit: 'kPa', decimalPlaces: 1, rangeMin: 60, rangeMax: 110, tabField: 'Airflow|NUMBER' }),
  definePid({ name: 'Fuel Pressure', variable: 'fp', identifierHex: '2027', scale: 0.1, unit: 'bar', decimalPlaces: 0, rangeMax: 250, tabField: 'Fuel|BAR_H' }),
  definePid({ name: 'Fuel Pressure SP', variable: 'fps', identifierHex: '293B', scale: 0.1, unit: 'bar', decimalPlaces: 0, rangeMax: 250, tabField: 'Fuel|BAR_H' })
];
