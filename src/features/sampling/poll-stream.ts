import { waitForEvent } from '../../lib/cancellation';
import type { Clock } from '../../lib/clock';
import type { Unsubscribe } from '../../lib/subscription';
import {
  MAX_TIMEOUT_COUNT,
  PENDING_TIMEOUT_MS,
  REPLY_TIMEOUT_MS,
  type AdapterClient,
  type PolledReply
} from '../../protocol/adapter-client';
import { createPidCalculator } from '../pids/calculate-pids';
import type { AdapterTimeline } from './adapter-timeline';
import type { PollPlan } from './poll-plan.types';
import { getPidIndexes } from './poll-targets';
import { createReplyDecoder } from './reply-decoder';
import type { ReprobePolicy } from './reprobe-policy';
import { createRowAssembler, type RowAssembler } from './row-assembler';
import type { SamplePublisher } from './sample-publisher';
import type { PidFault } from './sampling.types';
import {
  createHealthMonitor,
  type HealthMonitor,
  type StreamHealth
} from './stream-health';

export type StreamEnd =
  | { cause: 'silence' | 'planOutdated' }
  | { cause: 'reprobe'; health: StreamHealth };

interface PollStreamOptions {
  client: AdapterClient;
  clock: Clock;
  plan: PollPlan;
  publisher: SamplePublisher;
  toTimestampMs: AdapterTimeline;
  shouldReprobe: ReprobePolicy;
  onSettingsChange: (listener: () => void) => Unsubscribe;
}

/** Every PID that is read is unread while nothing answers. */
function getTimeoutFaults(plan: PollPlan): Map<number, PidFault> {
  const pidIndexes = getPidIndexes(plan.groups.flatMap(group => group.fields));

  return new Map([
    ...pidIndexes.map(index => [index, { kind: 'noReply' }] as const),
    ...plan.faultsByPidIndex
  ]);
}

/**
 * Starts the adapter on the lists that it holds for `plan`, and publishes the
 * rows until the stream has to end. Only replies produce rows.
 */
export function runPollStream(options: PollStreamOptions): Promise<StreamEnd> {
  const { client, clock, plan, publisher } = options;
  const decodeReply = createReplyDecoder(plan.groups);
  const calculatePids = createPidCalculator(plan.pids);
  const timeoutMs = REPLY_TIMEOUT_MS + plan.delayMs;
  let stream: { assembler: RowAssembler; monitor: HealthMonitor } | null = null;
  let replyTimeMs = 0;
  let hasNewReply = false;
  let isResponsePending = false;
  let timeoutCount = 0;

  function publishRow(timestampMs: number, values: Float64Array): void {
    calculatePids(values);
    publisher.publishSample(
      { timestampMs, pids: plan.pids, values },
      plan.intervalMs
    );
  }

  function handleReply(polledReply: PolledReply): void {
    const reply = decodeReply(polledReply);
    const timestampMs =
      reply && options.toTimestampMs(polledReply.uptimeMs, stream === null);

    if (reply === null || timestampMs === null) {
      return;
    }

    if (!stream) {
      const assembler = createRowAssembler(plan, timestampMs, publishRow);
      stream = { assembler, monitor: createHealthMonitor(plan, assembler) };
    }

    if (timeoutCount > 0) {
      timeoutCount = 0;
      publisher.publishFaults(plan.pids, plan.faultsByPidIndex);
    }

    hasNewReply = true;
    isResponsePending = reply.kind === 'pending';
    replyTimeMs = timestampMs;
    stream.monitor.addReply(reply);
    stream.assembler.addReply(reply, polledReply.payload, timestampMs);
  }

  function checkStream(): StreamEnd | null {
    if (!hasNewReply || !stream) {
      timeoutCount += 1;
      publisher.clearRate();
      publisher.publishFaults(plan.pids, getTimeoutFaults(plan));

      const isSilent = isResponsePending
        ? timeoutCount * timeoutMs >= PENDING_TIMEOUT_MS
        : timeoutCount >= MAX_TIMEOUT_COUNT;

      return isSilent ? { cause: 'silence' } : null;
    }

    hasNewReply = false;
    const health = stream.monitor.checkHealth(replyTimeMs);
    const hasValues = stream.assembler.hasValues(plan.pacingController);
    publisher.publishFaults(plan.pids, health.faultsByPidIndex);

    return options.shouldReprobe(health.need, hasValues)
      ? { cause: 'reprobe', health }
      : null;
  }

  return waitForEvent<StreamEnd>(client.signal, endStream => {
    client.startPolling();
    const stopReplies = client.onPolledReply(handleReply);
    const stopSettings = options.onSettingsChange(() =>
      endStream({ cause: 'planOutdated' })
    );
    let cancelCheck = clock.scheduleTimeout(runCheck, timeoutMs);

    // Each check schedules the next. After the app was paused, the one overdue
    // timer thus counts as one timeout, and the queued replies then clear it.
    function runCheck(): void {
      cancelCheck = clock.scheduleTimeout(runCheck, timeoutMs);
      const end = checkStream();

      if (end) {
        endStream(end);
      }
    }

    return () => {
      cancelCheck();
      stopSettings();
      stopReplies();
      publisher.pauseSamples();
    };
  });
}
