import { formatHexNumber } from './hex';
import { createPidDefinition } from './pid-factory';

const IDENTIFIERS = { c: '5001', r: '5002', d: '5003' };

/** Three 2-byte PIDs with scale 1, whose values a test sets with `setPidValues`. */
export const SCRIPTED_PIDS = [
  createPidDefinition({
    name: 'Cruise',
    variable: 'c',
    unit: '',
    identifierHex: IDENTIFIERS.c
  }),
  createPidDefinition({
    name: 'Engine Speed',
    variable: 'r',
    unit: 'rpm',
    identifierHex: IDENTIFIERS.r
  }),
  createPidDefinition({
    name: 'Pedal',
    variable: 'd',
    unit: '%',
    identifierHex: IDENTIFIERS.d
  })
];

const formatUint16 = value => formatHexNumber(value & 0xffff, 2);

export function setPidValues(simulator, valuesByVariable) {
  for (const [variable, value] of Object.entries(valuesByVariable)) {
    simulator.engine.setRawBytes(IDENTIFIERS[variable], formatUint16(value));
  }
}

/** Makes Engine Speed count the reads, so that a lost or repeated row shows. */
export function countEngineReads(simulator) {
  const counter = { readCount: 0 };

  simulator.engine.setRawBytes(IDENTIFIERS.r, () =>
    formatUint16(++counter.readCount)
  );

  return counter;
}
