import type { Controller } from '../../protocol/controller';
import { decodeStMinMicroseconds } from '../../protocol/stmin';
import { splitIntoChunks } from './poll-groups';
import type { PollCycle, PollGroup, PollTiming } from './poll-plan.types';

/** The adapter silently drops further requests of a controller. */
export const MAX_POLL_LIST_LENGTH = 64;
/** The adapter rounds its delay down to a multiple of this. */
export const ADAPTER_TICK_MS = 4;

/** The delay while no PID answers: there is nothing to poll faster for. */
const IDLE_DELAY_MS = 100;
/** Controllers answer within this, so such a delay never slows the rows. */
const SLOWEST_REPLY_MS = 48;

/** Above this, a request of three CAN frames outlasts the adapter's timeout. */
const MAX_MULTI_FRAME_STMIN_MICROSECONDS = 25_000;
const SINGLE_FRAME_IDENTIFIER_COUNT = 3;

export function getStMinGroupSizeLimit(stMinByte: number): number {
  const microseconds = decodeStMinMicroseconds(stMinByte) ?? 0;

  return microseconds > MAX_MULTI_FRAME_STMIN_MICROSECONDS
    ? SINGLE_FRAME_IDENTIFIER_COUNT
    : Infinity;
}

function isVerified(group: PollGroup): boolean {
  return group.role === 'verified';
}

/**
 * Orders one controller's groups. Without a priority group they form one
 * cycle. With one, each cycle has the next of the other groups, then the mode
 * 3E list and the priority group. A cycle ends on a verified group if it can.
 */
export function createCycles(groups: readonly PollGroup[]): PollCycle[] {
  const orderedGroups = [
    ...groups.filter(group => !isVerified(group)),
    ...groups.filter(isVerified)
  ];
  const isFast = (group: PollGroup): boolean =>
    group.isPriority || group.request.kind === 'pollRamList';
  const fastGroups = orderedGroups.filter(isFast);
  const slowGroups = orderedGroups.filter(group => !isFast(group));

  if (!groups.some(group => group.isPriority) || slowGroups.length === 0) {
    return groups.length > 0 ? [[...slowGroups, ...fastGroups]] : [];
  }

  const maxCycleCount = Math.floor(
    (MAX_POLL_LIST_LENGTH - slowGroups.length) / fastGroups.length
  );

  return splitIntoChunks(
    slowGroups,
    Math.ceil(slowGroups.length / maxCycleCount)
  ).map(chunk => [...chunk, ...fastGroups]);
}

/** The requests in a cycle, or 0 when none of them has given a value. */
function getCycleLength(cycles: readonly PollCycle[]): number {
  return cycles.flat().some(isVerified) ? cycles[0].length : 0;
}

/**
 * The adapter has one delay for both controllers, applied per request. It is
 * set from the engine's cycle, so the transmission never slows the rows.
 */
export function getPollTiming(
  cycles: Record<Controller, readonly PollCycle[]>,
  intervalMs: number
): PollTiming {
  const engineLength = getCycleLength(cycles.engine);
  const transmissionLength = getCycleLength(cycles.transmission);
  const cycleLength = engineLength || transmissionLength;
  const pacingController =
    engineLength === 0 && transmissionLength > 0 ? 'transmission' : 'engine';

  if (cycleLength === 0) {
    return {
      pacingController,
      delayMs: IDLE_DELAY_MS,
      minRowGapMs: intervalMs,
      intervalMs
    };
  }

  // A long interval has room for several engine cycles per row, which lets a
  // longer transmission cycle finish within the interval too.
  const cyclesPerRow = Math.max(
    1,
    Math.min(
      Math.ceil(transmissionLength / cycleLength),
      Math.floor(intervalMs / (cycleLength * SLOWEST_REPLY_MS))
    )
  );
  const delayMs =
    Math.floor(intervalMs / (cyclesPerRow * cycleLength) / ADAPTER_TICK_MS) *
    ADAPTER_TICK_MS;
  // Jitter shortens some cycles, and none may be dropped if each is a row.
  const minRowGapMs =
    cyclesPerRow === 1 ? 0 : (cyclesPerRow - 0.5) * cycleLength * delayMs;

  return { pacingController, delayMs, minRowGapMs, intervalMs };
}
