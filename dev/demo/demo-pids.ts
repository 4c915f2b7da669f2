import type { PidDefinition } from '../../src/features/pids/pid.types';
import { createCalculatedPid, createCarPid } from './car-pid';

type DemoRow = readonly [
  name: string,
  variable: string,
  source: PidDefinition,
  unit: string,
  rangeMin: number,
  rangeMax: number,
  decimalPlaces: number,
  tabField: string,
  overrides?: Partial<PidDefinition>
];

const KNOCK_LIMIT = { warnMin: -2 };

// The engine gets one mode 22 request of 8 identifiers and one mode 3E poll,
// and the transmission one request of 6. All fit the default sample interval.
// prettier-ignore
const DEMO_ROWS: readonly DemoRow[] = [
  ['Engine Speed', 'r', createCarPid(0xf40c), 'rpm', 0, 8000, 0, 'Default|ROUND|1', { warnMax: 6900 }],
  ['Boost', 'b', createCalculatedPid('(m - amb) / 100'), 'bar', -1, 2.5, 2, 'Default|ROUND|0;Airflow|ROUND|0', { warnMax: 2.05 }],
  ['Pedal', 'p', createCarPid(0x1070), '%', 0, 100, 0, 'Airflow|BAR_H'],
  ['Knock Cyl 1', 'ka', createCarPid(0xd0019884), '°', 0, -5, 1, 'Ignition|BAR_H|0', KNOCK_LIMIT],
  ['Knock Cyl 2', 'kb', createCarPid(0x200b), '°', 0, -5, 1, 'Default|BAR_H;Ignition|BAR_H|1', KNOCK_LIMIT],
  ['Knock Cyl 3', 'kc', createCarPid(0xd0019886), '°', 0, -5, 1, 'Ignition|BAR_H|2', KNOCK_LIMIT],
  ['Knock Cyl 4', 'kd', createCarPid(0xd0019887), '°', 0, -5, 1, 'Ignition|BAR_H|3', KNOCK_LIMIT],
  ['Lambda', 'l', createCarPid(0x10c0), 'λ', 0.6, 1.3, 2, 'Default|BAR_H;Fuel|ROUND|0', { warnMax: 1.1 }],
  ['Intake Temp', 'iat', createCarPid(0x1001), '°C', 0, 70, 0, 'Default|BAR_V', { warnMax: 60 }],
  ['Gear', 'g', createCarPid(0x210f), 'gear', 0, 7, 0, 'Default|NUMBER'],
  ['Ignition', 'ign', createCarPid(0xd000e59c), '°', -10, 40, 1, 'Default|NUMBER;Ignition|ROUND|4'],
  ['Oil Temp', 'oil', createCarPid(0x202f), '°C', 40, 150, 0, 'Default|BAR_V', { warnMax: 130 }],

  ['Boost SP', 'bs', createCalculatedPid('(ms - amb) / 100'), 'bar', -1, 2.5, 2, 'Airflow|ROUND|1'],
  ['Manifold Pressure', 'm', createCarPid(0xd00098cc), 'kPa', 0, 320, 0, 'Airflow|BAR_H'],
  ['Manifold Pressure SP', 'ms', createCarPid(0xd00098f4), 'kPa', 0, 320, 0, 'Airflow|BAR_H'],
  ['Wastegate', 'wg', createCarPid(0xd0011e10), '%', 0, 100, 0, 'Airflow|BAR_H'],
  ['Turbo Speed', 'ts', createCarPid(0x1040), 'krpm', 0, 220, 0, 'Airflow|BAR_V'],
  ['Ambient Pressure', 'amb', createCarPid(0xd0013c76), 'kPa', 80, 110, 1, 'Airflow|NUMBER'],

  ['Lambda SP', 'ls', createCarPid(0xd00143f6), 'λ', 0.6, 1.3, 2, 'Fuel|ROUND|1'],
  ['Fuel Pressure', 'fp', createCarPid(0xd00136ac), 'bar', 0, 250, 0, 'Fuel|BAR_H'],
  ['Fuel Pressure SP', 'fps', createCarPid(0xd0013640), 'bar', 0, 250, 0, 'Fuel|BAR_H'],
  ['Short Fuel Trim', 'st', createCarPid(0xd000f00c), '%', -25, 25, 1, 'Fuel|BAR_H'],
  ['Injection Time', 'inj', createCarPid(0xd0013b16), 'ms', 0, 10, 1, 'Fuel|BAR_H'],
  ['Ethanol Content', 'eth', createCarPid(0xf452), '%', 0, 100, 0, 'Fuel', { enabled: false }],

  ['Torque', 'tq', createCarPid(0xd0015344), 'Nm', -50, 550, 0, 'Ignition|ROUND|5'],

  ['Clutch 1 Pressure', 'ca', createCarPid(0x38eb, 'transmission'), 'bar', 0, 20, 1, 'DSG|ROUND'],
  ['Clutch 2 Pressure', 'cb', createCarPid(0x38ea, 'transmission'), 'bar', 0, 20, 1, 'DSG|ROUND'],
  ['Input Shaft 1', 'sa', createCarPid(0x380c, 'transmission'), 'rpm', 0, 10_000, 0, 'DSG|BAR_H'],
  ['Input Shaft 2', 'sb', createCarPid(0x380d, 'transmission'), 'rpm', 0, 10_000, 0, 'DSG|BAR_H'],
  ['DSG Fluid Temp', 'ft', createCarPid(0x2104, 'transmission'), '°C', 20, 140, 0, 'DSG|BAR_V', { warnMax: 120 }],
  ['Vehicle Speed', 'v', createCarPid(0xd00155b6), 'km/h', 0, 260, 0, 'DSG|NUMBER']
];

export const DEMO_PIDS: readonly PidDefinition[] = DEMO_ROWS.map(
  ([
    name,
    variable,
    source,
    unit,
    rangeMin,
    rangeMax,
    decimalPlaces,
    tabField,
    overrides
  ]) => ({
    ...source,
    name,
    variable,
    unit,
    rangeMin,
    rangeMax,
    decimalPlaces,
    tabField,
    ...overrides
  })
);
