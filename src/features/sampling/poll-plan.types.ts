import type { Controller } from '../../protocol/controller';
import type { UdsRequest } from '../../protocol/uds';
import type { Pid } from '../pids/pid.types';
import type { PidFault } from './sampling.types';

/** One value in a reply. PIDs with the same identifier share it. */
export interface PollField {
  identifierHex: string;
  byteLength: number;
  /** Indexes into the plan's `pids`. Empty for a marker and a heartbeat. */
  pidIndexes: readonly number[];
}

/**
 * - `verified`: the probe confirmed the length of every field.
 * - `refused`: repeats identifiers that were refused, to notice a recovery.
 * - `silent`: the same for a controller that did not answer at all.
 * - `heartbeat`: shows that the ignition is on when no engine PID is polled.
 */
export type PollGroupRole = 'verified' | 'refused' | 'silent' | 'heartbeat';

/** One request in the adapter's poll list. */
export interface PollGroup {
  controller: Controller;
  role: PollGroupRole;
  request: UdsRequest;
  fields: readonly PollField[];
  isPriority: boolean;
}

/** The requests that lead to one row. A poll list is a sequence of cycles. */
export type PollCycle = readonly PollGroup[];

export interface PollTiming {
  /** The controller whose cycles produce the rows. */
  pacingController: Controller;
  /** The adapter's delay between two requests to one controller. */
  delayMs: number;
  /** A cycle that ends sooner than this after a row produces no row. */
  minRowGapMs: number;
  intervalMs: number;
}

export interface PollPlan extends PollTiming {
  pids: readonly Pid[];
  groups: readonly PollGroup[];
  cycles: Record<Controller, readonly PollCycle[]>;
  /** Why the probe or the plan left a PID without a value. */
  faultsByPidIndex: ReadonlyMap<number, PidFault>;
  /** True when a failed PID's recovery might not show in the polled replies. */
  needsPeriodicProbe: boolean;
}
