import { CONTROLLERS, type Controller } from '../../protocol/controller';
import {
  ADAPTER_REPLY_TIMEOUT_MS,
  createGroupReading,
  type GroupReading
} from './group-reading';
import type { PollGroup, PollPlan } from './poll-plan.types';
import { ADAPTER_TICK_MS } from './poll-schedule';
import type { DecodedReply } from './reply-decoder';

/** A reply that arrives this late no longer shares a row with earlier values. */
const MAX_REPLY_LATENCY_MS = 250;

export interface RowAssembler {
  readings: readonly GroupReading[];
  addReply(reply: DecodedReply, payload: Uint8Array, timestampMs: number): void;
  /** True while any request to `controller` gives values. */
  hasValues(controller: Controller): boolean;
}

/** Follows one controller's poll list, to notice the replies that are missing. */
interface ListCursor {
  entries: readonly { reading: GroupReading; endsCycle: boolean }[];
  nextIndex: number;
  /** The time of the controller's latest reply. */
  replyTimeMs: number;
  /** The time of the current cycle's latest reply, or null before its first. */
  cycleTimeMs: number | null;
}

/**
 * Turns the replies of `plan` into rows. `onRow` gets a new array of decoded
 * values each time.
 */
export function createRowAssembler(
  plan: PollPlan,
  startTimeMs: number,
  onRow: (timestampMs: number, values: Float64Array) => void
): RowAssembler {
  const values = new Float64Array(plan.pids.length).fill(NaN);
  const readings = plan.groups.map(group =>
    createGroupReading(group, plan, values, startTimeMs)
  );
  const cursors = {
    engine: createCursor('engine'),
    transmission: createCursor('transmission')
  };
  const hasPolledPids = plan.groups.some(group => group.role !== 'heartbeat');
  // The delay does not space rows that the pacing controller does not produce.
  const unpacedRowGapMs = plan.intervalMs - ADAPTER_TICK_MS;
  let rowTimeMs = -Infinity;

  function getReading(group: PollGroup): GroupReading {
    return readings[plan.groups.indexOf(group)];
  }

  function createCursor(controller: Controller): ListCursor {
    const entries = plan.cycles[controller].flatMap(cycle =>
      cycle.map((group, index) => ({
        reading: getReading(group),
        endsCycle: index === cycle.length - 1
      }))
    );

    return {
      entries,
      nextIndex: 0,
      replyTimeMs: startTimeMs,
      cycleTimeMs: null
    };
  }

  function hasValues(controller: Controller): boolean {
    return readings.some(
      reading =>
        reading.group.controller === controller &&
        reading.getStatus() === 'read'
    );
  }

  /** While replies keep arriving, their order shows a failed read, not their timing. */
  function expireIfStalled(
    controller: Controller,
    timestampMs: number,
    timeoutMs: number
  ): void {
    const replyGapMs = timestampMs - cursors[controller].replyTimeMs;

    if (replyGapMs > plan.delayMs + timeoutMs) {
      readings
        .filter(reading => reading.group.controller === controller)
        .forEach(reading => reading.expire(timestampMs));
    }
  }

  function emitRow(timestampMs: number, minGapMs: number): void {
    // Until every group has replied once, a row would have false gaps.
    if (
      timestampMs - rowTimeMs >= minGapMs &&
      readings.every(reading => reading.getStatus() !== 'awaited')
    ) {
      rowTimeMs = timestampMs;
      onRow(timestampMs, values.slice());
    }
  }

  function endCycle(controller: Controller): void {
    const timestampMs = cursors[controller].cycleTimeMs;
    cursors[controller].cycleTimeMs = null;

    if (timestampMs === null) {
      return;
    }

    const otherController = controller === 'engine' ? 'transmission' : 'engine';
    expireIfStalled(otherController, timestampMs, ADAPTER_REPLY_TIMEOUT_MS);
    const isPacing = controller === plan.pacingController;

    // The other controller takes over while the pacing one gives no values.
    const producesRow = isPacing
      ? hasValues(controller) || !hasValues(otherController)
      : hasValues(controller) && !hasValues(otherController);

    if (producesRow) {
      emitRow(timestampMs, isPacing ? plan.minRowGapMs : unpacedRowGapMs);
    }
  }

  function advanceCursor(controller: Controller): void {
    const cursor = cursors[controller];
    const { endsCycle } = cursor.entries[cursor.nextIndex];
    cursor.nextIndex = (cursor.nextIndex + 1) % cursor.entries.length;

    if (endsCycle) {
      endCycle(controller);
    }
  }

  /** The adapter keeps its order, so every request that is skipped failed. */
  function skipToReading(reading: GroupReading): void {
    const { controller } = reading.group;
    const cursor = cursors[controller];

    while (cursor.entries[cursor.nextIndex].reading !== reading) {
      cursor.entries[cursor.nextIndex].reading.markUnread();
      advanceCursor(controller);
    }
  }

  /** Refusals are replies too: with no values at all, they give unread rows. */
  function addReplyWithoutValues(timestampMs: number): void {
    CONTROLLERS.forEach(controller =>
      expireIfStalled(controller, timestampMs, ADAPTER_REPLY_TIMEOUT_MS)
    );

    if (hasPolledPids && !hasValues('engine') && !hasValues('transmission')) {
      emitRow(timestampMs, unpacedRowGapMs);
    }
  }

  function addReply(
    reply: DecodedReply,
    payload: Uint8Array,
    timestampMs: number
  ): void {
    if (reply.kind === 'pending') {
      return;
    }

    if (reply.kind === 'unattributed' || reply.group.role === 'heartbeat') {
      addReplyWithoutValues(timestampMs);

      return;
    }

    const { controller } = reply.group;
    const cursor = cursors[controller];
    const reading = getReading(reply.group);
    skipToReading(reading);
    expireIfStalled(controller, timestampMs, MAX_REPLY_LATENCY_MS);

    if (reply.kind === 'values') {
      reading.storeValues(payload, reply.offsets, timestampMs);
    } else {
      reading.storeFailure(timestampMs);
    }

    cursor.replyTimeMs = timestampMs;
    cursor.cycleTimeMs = timestampMs;
    advanceCursor(controller);
  }

  return { readings, addReply, hasValues };
}
