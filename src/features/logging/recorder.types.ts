import type { StoreApi } from 'zustand/vanilla';
import type { RecorderStatus } from '../sampling/sampling.types';

export type { RecorderStatus };

/** Why the last session ended. */
export type SessionEndCause =
  | 'triggerFalse'
  | 'user'
  | 'rowLimit'
  | 'pidListChanged'
  | 'linkLost'
  | 'writeFailed';

/** Changes rarely, about once a second at most, so React may subscribe. */
export interface RecorderState {
  status: RecorderStatus;
  /** The running session's duration, rounded down to whole seconds. */
  elapsedMs: number;
  /** The trigger's value on the latest sample. Null while no samples arrive. */
  isTriggerMet: boolean | null;
  /** The most recently ended session, set once its rows are stored. */
  lastSession: { id: string | null; endCause: SessionEndCause } | null;
  /** Why Log turned itself off or cannot arm, in the user's words. */
  errorMessage: string | null;
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Off to Armed. A refusal leaves it Off and sets `errorMessage`. */
  arm(): void;
  /** Returns to Off. Resolves once an open session is stored as complete. */
  stop(): Promise<void>;
  dismissError(): void;
}
