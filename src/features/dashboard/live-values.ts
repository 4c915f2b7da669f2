import type { Clock } from '../../lib/clock';
import { createEmitter, type Unsubscribe } from '../../lib/subscription';
import { assignRoles } from '../analysis/channel-roles';
import { onLinkDown, type Connection } from '../connection/connection.types';
import { EMPTY_READING, type Reading } from '../gauges/reading';
import type { PidList } from '../pids/pid-list';
import type { Pid } from '../pids/pid.types';
import type { Sample, SampleSource } from '../sampling/sampling.types';
import { createWarningTracker, type Warnings } from './warning-tracker';

/** `reset` is any change that did not come from a sample. */
type ReadingChange = 'sample' | 'reset';

export interface LiveValues {
  warnings: Warnings;
  /** Returns a copy, in the PID's own unit. */
  getReading(pidId: string): Reading;
  onChange(listener: (change: ReadingChange) => void): Unsubscribe;
  /** Sets the min and max of every PID to its current value. */
  resetExtremes(): void;
}

interface LiveValuesOptions {
  samples: SampleSource;
  connection: Pick<Connection, 'store'>;
  pidList: Pick<PidList, 'store'>;
  clock: Clock;
}

/** The readings of one PID list, in the order of a sample's values. */
interface ReadingTable {
  pids: readonly Pid[];
  values: Float64Array;
  mins: Float64Array;
  maxes: Float64Array;
  indexesByPidId: ReadonlyMap<string, number>;
  /** The warning limits, infinite where a PID has none. */
  lowerLimits: Float64Array;
  upperLimits: Float64Array;
  engineSpeedIndex: number | null;
}

function createUnreadValues(count: number): Float64Array {
  return new Float64Array(count).fill(NaN);
}

function createReadingTable(pids: readonly Pid[]): ReadingTable {
  return {
    pids,
    values: createUnreadValues(pids.length),
    mins: createUnreadValues(pids.length),
    maxes: createUnreadValues(pids.length),
    indexesByPidId: new Map(pids.map((pid, index) => [pid.id, index])),
    lowerLimits: Float64Array.from(pids, pid => pid.warnMin ?? -Infinity),
    upperLimits: Float64Array.from(pids, pid => pid.warnMax ?? Infinity),
    engineSpeedIndex: assignRoles(pids, {}).engineSpeed[0] ?? null
  };
}

/** Tracks every sample, whichever screen is open. A changed PID list resets it. */
export function createLiveValues({
  samples,
  connection,
  pidList,
  clock
}: LiveValuesOptions): LiveValues {
  const changes = createEmitter<ReadingChange>();
  const warningTracker = createWarningTracker(clock);
  let table = createReadingTable([]);

  function recordViolation(index: number): void {
    const { pids, values, engineSpeedIndex } = table;
    const engineSpeedRpm =
      engineSpeedIndex === null || engineSpeedIndex === index
        ? NaN
        : values[engineSpeedIndex];

    warningTracker.recordViolation(pids[index], values[index], engineSpeedRpm);
  }

  /** Runs for every value of every sample, so the usual value makes no call. */
  function updateExtremesAndWarnings(): void {
    const { values, mins, maxes, lowerLimits, upperLimits } = table;
    const valueCount = values.length;

    for (let index = 0; index < valueCount; index += 1) {
      const value = values[index];
      const isBetweenExtremes = value >= mins[index] && value <= maxes[index];

      if (!isBetweenExtremes && !Number.isNaN(value)) {
        // A comparison with NaN is false, so the first value sets both.
        mins[index] = mins[index] < value ? mins[index] : value;
        maxes[index] = maxes[index] > value ? maxes[index] : value;
      }

      if (value < lowerLimits[index] || value > upperLimits[index]) {
        recordViolation(index);
      }
    }
  }

  function handleSample({ pids, values }: Sample): void {
    if (pids !== table.pids) {
      table = createReadingTable(pids);
    }

    table.values = values;
    updateExtremesAndWarnings();
    changes.emit('sample');
  }

  /** Min and max stay, so that they can be read with the ignition off. */
  function clearValues(): void {
    table.values = createUnreadValues(table.pids.length);
    changes.emit('reset');
  }

  samples.onSample(handleSample);
  samples.store.subscribe((state, previousState) => {
    if (state.rowsPerSecond === null && previousState.rowsPerSecond !== null) {
      clearValues();
    }
  });
  onLinkDown(connection.store, clearValues);
  pidList.store.subscribe(() => {
    table = createReadingTable([]);
    warningTracker.clear();
    changes.emit('reset');
  });

  return {
    warnings: warningTracker,
    onChange: changes.subscribe,
    getReading(pidId) {
      const { values, mins, maxes, indexesByPidId } = table;
      const index = indexesByPidId.get(pidId);

      return index === undefined
        ? EMPTY_READING
        : { value: values[index], min: mins[index], max: maxes[index] };
    },
    resetExtremes() {
      table.mins.set(table.values);
      table.maxes.set(table.values);
      changes.emit('reset');
    }
  };
}
