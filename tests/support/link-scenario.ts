import { formatHexNumber } from './hex';
import { createPidDefinition, createVariable } from './pid-factory';
import { startRuntime } from './start-runtime';

const FIRST_IDENTIFIERS = { engine: 0x5000, transmission: 0x6000 };
const FIRST_ADDRESS = 0xd0020000;

function createPids(count, firstIndex, getOverrides) {
  return Array.from({ length: count }, (_, index) => {
    const variable = createVariable(firstIndex + index);

    return createPidDefinition({
      name: variable,
      variable,
      ...getOverrides(index)
    });
  });
}

export function createEnginePids(count, getOverrides = index => ({})) {
  return createPids(count, 0, index => ({
    identifierHex: formatHexNumber(FIRST_IDENTIFIERS.engine + index, 2),
    ...getOverrides(index)
  }));
}

export function createTransmissionPids(count, getOverrides = index => ({})) {
  return createPids(count, 1000, index => ({
    controller: 'transmission',
    identifierHex: formatHexNumber(FIRST_IDENTIFIERS.transmission + index, 2),
    ...getOverrides(index)
  }));
}

export function createRamPids(count, getOverrides = index => ({})) {
  return createPids(count, 2000, index => ({
    mode: '3E',
    identifierHex: formatHexNumber(FIRST_ADDRESS + index * 4, 4),
    ...getOverrides(index)
  }));
}

/** The constant that the scripted car holds for `pid`: distinct per source. */
export function getCarValue({ controller, identifierHex, byteLength }) {
  const seed =
    parseInt(identifierHex.slice(-4), 16) +
    (controller === 'transmission' ? 77 : 0);

  return byteLength === 1 ? seed % 251 : seed;
}

function encodeRawValue(pid, value) {
  const bytes = formatHexNumber(value, pid.byteLength).match(/../g);

  return (pid.byteOrder === 'little' ? bytes.reverse() : bytes).join('');
}

/** Makes the car answer `pid` with its constant. */
export function scriptPid(simulator, pid) {
  simulator[pid.controller].setRawBytes(
    pid.identifierHex,
    encodeRawValue(pid, getCarValue(pid))
  );
}

/** Makes the car answer `pid` with 1, 2, 3 and so on, one per read. */
export function scriptCounter(simulator, pid) {
  let readCount = 0;

  simulator[pid.controller].setRawBytes(pid.identifierHex, () =>
    encodeRawValue(pid, ++readCount)
  );
}

/** Adds a scripted car and views of the samples to a started app. */
export function extendHarness(harness, pids) {
  const { runtime, simulator, clock } = harness;
  const samples = [];

  pids
    .filter(pid => pid.mode !== 'calculated')
    .forEach(pid => scriptPid(simulator, pid));
  runtime.samples.onSample(sample => samples.push(sample));

  return {
    ...harness,
    samples,

    /** Returns the samples of the next `durationMs`. */
    async collectSamples(durationMs) {
      const startIndex = samples.length;
      await clock.advance(durationMs);

      return samples.slice(startIndex);
    },

    getLatestValues: () => Array.from(samples.at(-1).values),

    /** Returns the current faults by PID variable. */
    getFaults() {
      const { faultsByPidId } = runtime.samples.store.getState();

      return Object.fromEntries(
        runtime.pidList.store
          .getState()
          .pids.filter(pid => faultsByPidId[pid.id])
          .map(pid => [pid.variable, faultsByPidId[pid.id]])
      );
    },

    getConnectionState: () => runtime.connection.store.getState(),

    /** Counts how often the app has started the adapter's polling. */
    countPollStarts: () =>
      simulator.getReceivedFrames().filter(frame => frame.flags === 0x01).length
  };
}

/** Starts the app without screens, on a car that answers each of `pids`. */
export async function startScenario(pids, options = {}) {
  return extendHarness(await startRuntime({ pids, ...options }), pids);
}
