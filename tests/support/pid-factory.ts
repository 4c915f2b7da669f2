import type { Pid, PidDefinition } from '../../src/features/pids/pid.types';

/** An enabled, unsigned 2-byte engine PID in mode 22, with scale 1. */
export function createPidDefinition(
  overrides: Partial<PidDefinition> = {}
): PidDefinition {
  return {
    name: 'Engine Speed',
    variable: 'r',
    mode: '22',
    controller: 'engine',
    identifierHex: overrides.mode === 'calculated' ? '' : 'F40C',
    byteLength: 2,
    signed: false,
    byteOrder:
      overrides.mode === '3E' || overrides.controller === 'transmission'
        ? 'little'
        : 'big',
    valueType: 'integer',
    scale: 1,
    offset: 0,
    expression: null,
    unit: 'rpm',
    isUnitFixed: false,
    decimalPlaces: null,
    rangeMin: 0,
    rangeMax: 8000,
    warnMin: null,
    warnMax: null,
    tabField: '',
    enabled: true,
    isPriority: false,
    ...overrides
  };
}

/** The id defaults to "pid-" followed by the variable. */
export function createPid(overrides: Partial<Pid> = {}): Pid {
  const definition = createPidDefinition(overrides);

  return { id: `pid-${definition.variable}`, sortIndex: 0, ...definition };
}

/** Returns a distinct three-letter variable for each `index` below 17,576. */
export function createVariable(index: number): string {
  return [26 * 26, 26, 1]
    .map(weight => String.fromCharCode(97 + (Math.floor(index / weight) % 26)))
    .join('');
}

/** Creates `count` definitions that differ only in their variable. */
export function createPidDefinitions(
  count: number,
  overrides: Partial<PidDefinition> = {}
): PidDefinition[] {
  return Array.from({ length: count }, (_, index) =>
    createPidDefinition({ variable: createVariable(index), ...overrides })
  );
}
