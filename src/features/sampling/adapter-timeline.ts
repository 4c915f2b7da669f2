import type { Clock } from '../../lib/clock';

/** The two controllers' replies can be stamped slightly out of order. */
const MAX_BACKWARD_STEP_MS = 1000;
const MAX_FORWARD_STEP_MS = 10_000;

/** Subtracts two readings of the adapter's 32-bit clock, across its wrap. */
function getStepMs(fromUptimeMs: number, toUptimeMs: number): number {
  return (toUptimeMs - fromUptimeMs) | 0;
}

function isPlausibleStep(stepMs: number): boolean {
  return stepMs >= -MAX_BACKWARD_STEP_MS && stepMs <= MAX_FORWARD_STEP_MS;
}

/**
 * Maps the adapter's uptime to a timeline that neither wraps nor restarts.
 * A jump is expected at the first reply of a stream. A later one gives null,
 * and counts once the next reading confirms it.
 */
export type AdapterTimeline = (
  uptimeMs: number,
  isFirstReply: boolean
) => number | null;

export function createAdapterTimeline(clock: Clock): AdapterTimeline {
  let lastUptimeMs: number | null = null;
  let unconfirmedUptimeMs: number | null = null;
  let lastMonotonicMs = 0;
  let timestampMs = 0;

  return (uptimeMs, isFirstReply) => {
    const monotonicMs = clock.getMonotonicMs();
    let stepMs = getStepMs(lastUptimeMs ?? uptimeMs, uptimeMs);

    if (!isPlausibleStep(stepMs)) {
      const isConfirmed =
        unconfirmedUptimeMs !== null &&
        isPlausibleStep(getStepMs(unconfirmedUptimeMs, uptimeMs));

      if (!isFirstReply && !isConfirmed) {
        unconfirmedUptimeMs = uptimeMs;

        return null;
      }

      // The adapter restarted: only the phone knows how long that took.
      if (stepMs < 0) {
        stepMs = Math.ceil(monotonicMs - lastMonotonicMs);
      }
    }

    lastUptimeMs = uptimeMs;
    lastMonotonicMs = monotonicMs;
    unconfirmedUptimeMs = null;
    timestampMs += stepMs;

    return timestampMs;
  };
}
