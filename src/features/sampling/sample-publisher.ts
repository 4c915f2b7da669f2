import { createStore } from 'zustand/vanilla';
import type { CancelTimeout, Clock } from '../../lib/clock';
import { createEmitter } from '../../lib/subscription';
import type { Pid } from '../pids/pid.types';
import type {
  PidFault,
  Sample,
  SampleSource,
  SamplingState
} from './sampling.types';

const RATE_WINDOW_MS = 1000;
/** The measured cycle may exceed the interval by this much, for jitter. */
const RATE_TOLERANCE = 1.05;

/** Longer than a usual probe, so that it does not blank the gauges. */
const MAX_PAUSE_MS = 1000;

const NO_RATE = { rowsPerSecond: null, isRateLimited: false };

/** The writing side of a `SampleSource`. */
export interface SamplePublisher extends SampleSource {
  publishSample(sample: Sample, intervalMs: number): void;
  publishFaults(
    pids: readonly Pid[],
    faultsByPidIndex: ReadonlyMap<number, PidFault>
  ): void;
  /**
   * Keeps a pause in polling out of the measured rate. A long pause clears the
   * rate, which tells the listeners that the last sample is stale.
   */
  pauseSamples(): void;
  clearRate(): void;
  clearState(): void;
}

export function createSamplePublisher(clock: Clock): SamplePublisher {
  const samples = createEmitter<Sample>();
  const store = createStore<SamplingState>(() => ({
    faultsByPidId: {},
    ...NO_RATE
  }));
  let lastTimestampMs = -Infinity;
  let windowStartMs: number | null = null;
  let windowRowCount = 0;
  let cancelPauseTimeout: CancelTimeout | null = null;

  /** Notifies subscribers only of a real change. */
  function updateState(changes: Partial<SamplingState>): void {
    const state = store.getState();

    if (JSON.stringify({ ...state, ...changes }) !== JSON.stringify(state)) {
      store.setState(changes);
    }
  }

  function measureRate(timestampMs: number, intervalMs: number): void {
    if (windowStartMs === null) {
      windowStartMs = timestampMs;
      windowRowCount = 0;

      return;
    }

    windowRowCount += 1;

    if (timestampMs - windowStartMs >= RATE_WINDOW_MS) {
      const cycleMs = (timestampMs - windowStartMs) / windowRowCount;
      windowStartMs = timestampMs;
      windowRowCount = 0;
      updateState({
        rowsPerSecond: Math.round(10_000 / cycleMs) / 10,
        isRateLimited: cycleMs > intervalMs * RATE_TOLERANCE
      });
    }
  }

  function endPause(): void {
    cancelPauseTimeout?.();
    cancelPauseTimeout = null;
  }

  function clearRate(): void {
    endPause();
    windowStartMs = null;
    updateState(NO_RATE);
  }

  return {
    store,
    onSample: samples.subscribe,
    clearRate,
    pauseSamples() {
      windowStartMs = null;
      cancelPauseTimeout ??= clock.scheduleTimeout(clearRate, MAX_PAUSE_MS);
    },
    publishSample(sample, intervalMs) {
      if (sample.timestampMs > lastTimestampMs) {
        lastTimestampMs = sample.timestampMs;
        endPause();
        samples.emit(sample);
        measureRate(sample.timestampMs, intervalMs);
      }
    },
    publishFaults(pids, faultsByPidIndex) {
      const faults = pids.flatMap((pid, pidIndex) => {
        const fault = faultsByPidIndex.get(pidIndex);

        return fault ? [[pid.id, fault] as const] : [];
      });

      updateState({ faultsByPidId: Object.fromEntries(faults) });
    },
    clearState() {
      clearRate();
      updateState({ faultsByPidId: {} });
    }
  };
}
