import type { Controller } from '../../../src/protocol/controller';
import type { DriveVariable } from './drive.types';
import { encodeSignal, type Reading, type Signal } from './signal';
import {
  ENGINE_ADDRESSES,
  ENGINE_IDENTIFIERS,
  TRANSMISSION_IDENTIFIERS
} from './signal-tables';

const MAX_IDENTIFIER = 0xffff;

export function isRamAddress(identifier: number): boolean {
  return identifier > MAX_IDENTIFIER;
}

export function getByteOrder(
  controller: Controller,
  identifier: number
): 'big' | 'little' {
  return controller === 'engine' && !isRamAddress(identifier)
    ? 'big'
    : 'little';
}

export function findSignal(
  controller: Controller,
  identifier: number
): Signal | undefined {
  if (controller === 'transmission') {
    return TRANSMISSION_IDENTIFIERS[identifier];
  }

  return (isRamAddress(identifier) ? ENGINE_ADDRESSES : ENGINE_IDENTIFIERS)[
    identifier
  ];
}

/** Returns null when `controller` has no signal at `identifier`. */
export function readMeasurement(
  controller: Controller,
  identifier: number,
  getVariable: (variable: DriveVariable) => number
): Reading | null {
  const signal = findSignal(controller, identifier);

  if (signal === undefined) {
    return null;
  }

  const source = signal[0];
  const value = typeof source === 'number' ? source : getVariable(source);

  return encodeSignal(signal, value, getByteOrder(controller, identifier));
}
