import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../lib/subscription';
import type { Pid } from '../pids/pid.types';

/** One fresh polling cycle. Listeners may keep it: it is never modified. */
export interface Sample {
  /**
   * Strictly increasing, from the adapter's timestamps. Only differences
   * between samples of one connection are meaningful.
   */
  timestampMs: number;
  /** The enabled PIDs. The array's identity changes only when the list does. */
  pids: readonly Pid[];
  /** One value per entry of `pids`, in the PID's own unit. NaN is unread. */
  values: Float64Array;
}

/** The state of the Log button. */
export type RecorderStatus = 'off' | 'armed' | 'logging';

/** Why a PID has no value. */
export type PidFault =
  | { kind: 'negativeResponse'; code: number }
  | { kind: 'wrongLength'; actualByteLength: number }
  | { kind: 'noReply' }
  | { kind: 'mode3eUnpatched' }
  /** Its replies could not be told apart from those of another PID. */
  | { kind: 'identifierConflict' }
  /** It does not fit in the adapter's poll list or the mode 3E list. */
  | { kind: 'pollListFull' };

/** Changes rarely, about once a second at most, so React may subscribe. */
export interface SamplingState {
  faultsByPidId: Readonly<Record<string, PidFault>>;
  /** The measured rate of samples. Null while no samples arrive. */
  rowsPerSecond: number | null;
  /** True while the measured cycle is longer than the sample interval. */
  isRateLimited: boolean;
}

export interface SampleSource {
  store: StoreApi<SamplingState>;
  onSample(listener: (sample: Sample) => void): Unsubscribe;
}
