import type { Channel } from '../../lib/channel';
import type { RoleOverrides } from '../logs/log.types';
import { CHANNEL_ROLES, type RoleAssignments } from './analysis.types';
import { findNamedTargetIndexes, parseChannelName } from './channel-targets';
import {
  BOOST_PATTERN,
  ENGINE_SPEED_PATTERN,
  FUEL_PRESSURE_PATTERN,
  GEAR_PATTERN,
  IGNITION_PATTERN,
  INTAKE_TEMPERATURE_PATTERN,
  KNOCK_PATTERN,
  LAMBDA_PATTERN,
  PEDAL_PATTERN,
  VEHICLE_SPEED_PATTERN,
  type RolePattern
} from './role-patterns';

const FALLBACK_CHANNEL_COUNT = 3;

function recognizeRoles(channels: readonly Channel[]): RoleAssignments {
  const names = channels.map(channel => parseChannelName(channel.name));

  /** Returns the matching channels, grouped by name in order of preference. */
  function findMatches({ names: patterns, unit }: RolePattern): number[][] {
    return patterns.map(pattern =>
      names.flatMap(({ quantity, isTarget }, index) =>
        !isTarget &&
        pattern.test(quantity) &&
        (unit?.test(channels[index].unit) ?? true)
          ? [index]
          : []
      )
    );
  }

  function findBest(pattern: RolePattern): number[] {
    return findMatches(pattern).flat().slice(0, 1);
  }

  /** Prefers a channel that has a target, and takes only its own target. */
  function findPair(pattern: RolePattern): [number[], number[]] {
    for (const index of findMatches(pattern).flat()) {
      const targetIndexes = findNamedTargetIndexes(names, index);

      if (targetIndexes.length > 0) {
        return [[index], targetIndexes.slice(0, 1)];
      }
    }

    return [findBest(pattern), []];
  }

  const [chargePressure, chargePressureTarget] = findPair(BOOST_PATTERN);
  const [lambda, lambdaTarget] = findPair(LAMBDA_PATTERN);
  const [fuelPressure, fuelPressureTarget] = findPair(FUEL_PRESSURE_PATTERN);

  return {
    engineSpeed: findBest(ENGINE_SPEED_PATTERN),
    pedal: findBest(PEDAL_PATTERN),
    gear: findBest(GEAR_PATTERN),
    vehicleSpeed: findBest(VEHICLE_SPEED_PATTERN),
    boost: findBest(BOOST_PATTERN),
    chargePressure,
    chargePressureTarget,
    lambda,
    lambdaTarget,
    knock: findMatches(KNOCK_PATTERN).find(group => group.length > 0) ?? [],
    ignition: findBest(IGNITION_PATTERN),
    intakeTemperature: findBest(INTAKE_TEMPERATURE_PATTERN),
    fuelPressure,
    fuelPressureTarget
  };
}

/** Recognises roles by name. An override replaces a role, even with nothing. */
export function assignRoles(
  channels: readonly Channel[],
  roleOverrides: RoleOverrides
): RoleAssignments {
  const roles = recognizeRoles(channels);

  for (const role of CHANNEL_ROLES) {
    roles[role] = roleOverrides[role] ?? roles[role];
  }

  return roles;
}

/** The channels to graph until the user has chosen some, in lane order. */
export function getDefaultChannelIndexes(
  channels: readonly Channel[],
  roles: RoleAssignments
): number[] {
  const indexes = new Set([
    ...roles.engineSpeed,
    ...roles.chargePressure,
    ...roles.chargePressureTarget,
    ...roles.knock
  ]);

  for (let index = 0; index < channels.length; index++) {
    if (indexes.size < FALLBACK_CHANNEL_COUNT) {
      indexes.add(index);
    }
  }

  return [...indexes];
}
