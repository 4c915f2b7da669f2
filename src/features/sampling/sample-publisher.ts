import { createStore } from 'zustand/vanilla';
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

const NO_RATE = { rowsPerSecond: null, isRateLimited: false };

/** The writing side of a `SampleSource`. */
export interface SamplePublisher extends SampleSource {
  publishSample(sample: Sample, intervalMs: number): void;
  publishFaults(
    pids: readonly Pid[],
    faultsByPidIndex: ReadonlyMap<number, PidFault>
  ): void;
  /** Keeps a pause in polling out of the measured rate. */
  restartRateWindow(): void;
  clearRate(): void;
  clearState(): void;
}

export function createSamplePublisher(): SamplePublisher {
  const samples = createEmitter<Sample>();
  const store = createStore<SamplingState>(() => ({
    faultsByPidId: {},
    ...NO_RATE
  }));
  let lastTimestampMs = -Infinity;
  let windowStartMs: number | null = null;
  let windowRowCount = 0;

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

  function restartRateWindow(): void {
    windowStartMs = null;
  }

  function clearRate(): void {
    restartRateWindow();
    updateState(NO_RATE);
  }

  return {
    store,
    onSample: samples.subscribe,
    restartRateWindow,
    clearRate,
    publishSample(sample, intervalMs) {
      if (sample.timestampMs > lastTimestampMs) {
        lastTimestampMs = sample.timestampMs;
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
