import { DEFAULT_PID_DEFINITION } from '../../src/features/pids/pid-fields';
import type { PidDefinition } from '../../src/features/pids/pid.types';
import type { Controller } from '../../src/protocol/controller';
import {
  findSignal,
  getByteOrder,
  isRamAddress
} from '../simulator/car/measurement';
import { INTEGER_TYPES } from '../simulator/car/signal';

export function createCalculatedPid(expression: string): PidDefinition {
  return { ...DEFAULT_PID_DEFINITION, mode: 'calculated', expression };
}

/** An unnamed PID that decodes `identifier` the way the simulated car sends it. */
export function createCarPid(
  identifier: number,
  controller: Controller = 'engine'
): PidDefinition {
  const signal = findSignal(controller, identifier);
  const identifierHex = identifier.toString(16).toUpperCase();

  if (signal === undefined) {
    throw new Error(`The ${controller} has no identifier ${identifierHex}`);
  }

  const [, type, scale = 1, offset = 0] = signal;

  return {
    ...DEFAULT_PID_DEFINITION,
    mode: isRamAddress(identifier) ? '3E' : '22',
    controller,
    identifierHex,
    byteLength: type === 'f32' ? 4 : INTEGER_TYPES[type].byteCount,
    signed: type === 's16',
    byteOrder: getByteOrder(controller, identifier),
    valueType: type === 'f32' ? 'float32' : 'integer',
    scale,
    offset
  };
}
