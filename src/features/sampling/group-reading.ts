import { createPidDecoder, type PidDecoder } from '../pids/decode-pid';
import type { PollGroup, PollPlan } from './poll-plan.types';
import { OMITTED } from './reply-decoder';

/** The adapter times out a request after this and sends the next. */
export const ADAPTER_REPLY_TIMEOUT_MS = 100;
/** How far past its worst case a measured period may stretch the hold time. */
const MAX_PERIOD_FACTOR = 3;
/** A field is failing once it has missed this many replies in a row. */
const FAILING_PERIOD_COUNT = 3;
const MIN_FAILING_MS = 400;

/** The latest reading of one group. Times are on the adapter's timeline. */
export interface GroupReading {
  group: PollGroup;
  /** 'awaited' lasts until a verified group's first reply or failure. */
  getStatus(): 'awaited' | 'read' | 'unread';
  storeValues(
    payload: Uint8Array,
    offsets: readonly number[],
    timestampMs: number
  ): void;
  /** Records a reply that holds no usable value. */
  storeFailure(timestampMs: number): void;
  markUnread(): void;
  /** Marks the values unread if the reply that replaces them is overdue. */
  expire(timestampMs: number): void;
  /** Returns the indexes of the fields that have stopped giving a value. */
  findFailingFields(timestampMs: number): number[];
}

interface ValueSlot {
  fieldIndex: number;
  pidIndex: number;
  decodeValue: PidDecoder;
}

function createValueSlots(group: PollGroup, plan: PollPlan): ValueSlot[] {
  return group.fields.flatMap((field, fieldIndex) =>
    field.pidIndexes.map(pidIndex => ({
      fieldIndex,
      pidIndex,
      decodeValue: createPidDecoder(plan.pids[pidIndex])
    }))
  );
}

/** The number of requests to its controller from one of `group` to the next. */
function getRequestsPerPeriod(group: PollGroup, plan: PollPlan): number {
  const pollList = plan.cycles[group.controller].flat();

  return Math.ceil(
    pollList.length / pollList.filter(entry => entry === group).length
  );
}

/** Writes the group's values into `values`, which holds one per PID. */
export function createGroupReading(
  group: PollGroup,
  plan: PollPlan,
  values: Float64Array,
  startTimeMs: number
): GroupReading {
  const slots = createValueSlots(group, plan);
  const requestCount = getRequestsPerPeriod(group, plan);
  const minPeriodMs = requestCount * plan.delayMs;
  const worstPeriodMs =
    requestCount * Math.max(plan.delayMs, ADAPTER_REPLY_TIMEOUT_MS);
  const fieldReadTimesMs = group.fields.map(() => startTimeMs);
  let status: ReturnType<GroupReading['getStatus']> =
    group.role === 'verified' ? 'awaited' : 'unread';
  let periodMs = worstPeriodMs;
  let replyTimeMs = startTimeMs;
  let hasReplied = false;

  function recordReply(timestampMs: number): void {
    if (hasReplied) {
      periodMs = Math.min(
        Math.max(timestampMs - replyTimeMs, minPeriodMs),
        worstPeriodMs * MAX_PERIOD_FACTOR
      );
    }

    hasReplied = true;
    replyTimeMs = timestampMs;
  }

  function markUnread(): void {
    if (status === 'read') {
      slots.forEach(slot => (values[slot.pidIndex] = NaN));
    }

    status = 'unread';
  }

  return {
    group,
    getStatus: () => status,
    markUnread,
    storeValues(payload, offsets, timestampMs) {
      const { buffer, byteOffset, byteLength } = payload;
      const view = new DataView(buffer, byteOffset, byteLength);

      for (let index = 0; index < slots.length; index += 1) {
        const { fieldIndex, pidIndex, decodeValue } = slots[index];
        const offset = offsets[fieldIndex];

        if (offset === OMITTED) {
          values[pidIndex] = NaN;
        } else {
          values[pidIndex] = decodeValue(view, offset);
          fieldReadTimesMs[fieldIndex] = timestampMs;
        }
      }

      recordReply(timestampMs);
      status = 'read';
    },
    storeFailure(timestampMs) {
      recordReply(timestampMs);
      markUnread();
    },
    expire(timestampMs) {
      if (timestampMs - replyTimeMs > periodMs + ADAPTER_REPLY_TIMEOUT_MS) {
        markUnread();
      }
    },
    findFailingFields(timestampMs) {
      const failingMs = Math.max(
        periodMs * FAILING_PERIOD_COUNT,
        MIN_FAILING_MS
      );

      return group.fields.flatMap((field, fieldIndex) => {
        const readTimeMs = fieldReadTimesMs[fieldIndex];
        const hasValue = status === 'read' && readTimeMs === replyTimeMs;

        return field.pidIndexes.length > 0 &&
          !hasValue &&
          timestampMs - readTimeMs > failingMs
          ? [fieldIndex]
          : [];
      });
    }
  };
}
