import { createStore } from 'zustand/vanilla';
import { createVirtualClock } from '../../../dev/simulator/virtual-clock';
import { createLiveValues } from '../../../src/features/dashboard/live-values';
import { createEmitter } from '../../../src/lib/subscription';

/** Creates live values on a live link, fed by `emitSample` with one value per PID. */
export function setUpLiveValues(pids) {
  const clock = createVirtualClock();
  const sampleEmitter = createEmitter();
  const samples = {
    store: createStore(() => ({ rowsPerSecond: 25 })),
    onSample: sampleEmitter.subscribe
  };
  const connection = {
    store: createStore(() => ({ status: 'connected', linkLossCause: null }))
  };
  const pidList = { store: createStore(() => ({ pids })) };
  const liveValues = createLiveValues({ samples, connection, pidList, clock });

  function emitSample(...values) {
    sampleEmitter.emit({
      timestampMs: clock.getMonotonicMs(),
      pids: pidList.store.getState().pids,
      values: Float64Array.from(values)
    });
  }

  return { clock, samples, connection, pidList, liveValues, emitSample };
}
