import type { Clock } from '../../lib/clock';
import type { RecorderStatus } from './sampling.types';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** A stream that is healthy for this long resets the backoff. */
const STABLE_MS = 10_000;
/** Longer than a pull, so the pull in which a fault began has no gap. */
const MAX_DEFERRAL_MS = 10_000;
/** Longer than a gear change, after which the next log may start. */
const AFTER_RECORDING_MS = 3000;
const MIN_PERIODIC_MS = 10_000;
const MAX_PERIODIC_MS = 600_000;

/**
 * - `periodic`: nothing changed, but a recovery might go unnoticed.
 * - `optional`: a probe would give an error code or a faster plan.
 * - `required`: a probe would bring values back.
 */
export type ReprobeNeed = 'none' | 'periodic' | 'optional' | 'required';

/**
 * Called regularly, it returns true when polling should stop for a probe.
 * `hasValues` is true while the stream gives values that this would interrupt.
 */
export type ReprobePolicy = (need: ReprobeNeed, hasValues: boolean) => boolean;

/** A probe stops polling for some tenths of a second, so its rate is limited. */
export function createReprobePolicy(
  clock: Clock,
  getRecorderStatus: () => RecorderStatus
): ReprobePolicy {
  let backoffMs = 0;
  let periodicMs = MIN_PERIODIC_MS;
  let probeTimeMs = clock.getMonotonicMs();
  let recordingTimeMs = -Infinity;
  let faultStartMs: number | null = null;

  function isPeriodicProbeDue(nowMs: number): boolean {
    if (nowMs - probeTimeMs < periodicMs) {
      return false;
    }

    periodicMs = Math.min(periodicMs * 2, MAX_PERIODIC_MS);
    probeTimeMs = nowMs;

    return true;
  }

  return (need, hasValues) => {
    const nowMs = clock.getMonotonicMs();
    const recorderStatus = getRecorderStatus();
    recordingTimeMs = recorderStatus === 'logging' ? nowMs : recordingTimeMs;
    const isDeferred =
      hasValues && nowMs - recordingTimeMs < AFTER_RECORDING_MS;

    if (need === 'none' || need === 'periodic') {
      faultStartMs = null;
      backoffMs = nowMs - probeTimeMs >= STABLE_MS ? 0 : backoffMs;

      // While Armed, any moment can be the start of a pull. One retry still
      // covers a controller that was starting up during the last probe.
      const isSuspended =
        hasValues && recorderStatus === 'armed' && periodicMs > MIN_PERIODIC_MS;

      return (
        need === 'periodic' &&
        !isDeferred &&
        !isSuspended &&
        isPeriodicProbeDue(nowMs)
      );
    }

    faultStartMs ??= nowMs;
    const faultMs = nowMs - faultStartMs;
    const isOverdue = need === 'required' && faultMs >= MAX_DEFERRAL_MS;

    if (faultMs < backoffMs || (isDeferred && !isOverdue)) {
      return false;
    }

    backoffMs = Math.min(backoffMs * 2 || MIN_BACKOFF_MS, MAX_BACKOFF_MS);
    periodicMs = MIN_PERIODIC_MS;
    probeTimeMs = nowMs;
    faultStartMs = null;

    return true;
  };
}
