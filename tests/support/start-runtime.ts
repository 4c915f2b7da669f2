import {
  createNodePhone,
  createNodeServices
} from '../../dev/node/create-node-services';
import {
  createSimulator,
  SIMULATED_DEVICE_ID
} from '../../dev/simulator/simulator';
import { createVirtualClock } from '../../dev/simulator/virtual-clock';
import { createRuntime } from '../../src/app/create-runtime';

export const SIMULATED_ADAPTER = {
  deviceId: SIMULATED_DEVICE_ID,
  name: 'BLE_TO_ISOTP20'
};

/** The `lastAdapter` preference after a connection to the simulator. */
export const LAST_ADAPTER = {
  ...SIMULATED_ADAPTER,
  firmwareVersion: null,
  lastConnectedAt: '2026-06-01T10:00:00.000Z'
};

const STEP_MS = 50;
const WAIT_TIMEOUT_MS = 60_000;

/**
 * Starts the app, without its screens, on a simulated car and a virtual clock.
 * Pass the `phone` of an earlier start to restart the app on the same data.
 */
export async function startRuntime({
  pids = [],
  preferences = {},
  simulatorOptions = {},
  phone = createNodePhone()
} = {}) {
  const clock = createVirtualClock();
  const simulator = createSimulator({ clock, ...simulatorOptions });
  const runtime = await createRuntime(
    createNodeServices({ clock, transport: simulator.transport, phone })
  );

  await runtime.pidList.addPids(pids);

  if (Object.keys(preferences).length > 0) {
    await runtime.preferences.update(preferences);
  }

  /** Advances the clock until `isMet` returns true. */
  async function advanceUntil(isMet) {
    for (let elapsedMs = 0; !isMet(); elapsedMs += STEP_MS) {
      if (elapsedMs > WAIT_TIMEOUT_MS) {
        throw new Error(
          `Condition not met within ${WAIT_TIMEOUT_MS} simulated ms: ${isMet}`
        );
      }

      await clock.advance(STEP_MS);
    }
  }

  /** Connects to the adapter and waits for the first sample. */
  async function connect() {
    let hasSample = false;
    const unsubscribe = runtime.samples.onSample(() => (hasSample = true));

    void runtime.connection.connect(SIMULATED_ADAPTER);
    await advanceUntil(() => hasSample);
    unsubscribe();
  }

  /** Reads a stored log, the newest by default, with its values by channel name. */
  async function readLog(
    sessionId = runtime.logs.store.getState().summaries[0].id
  ) {
    const session = await runtime.logs.getSession(sessionId);
    const columns = await runtime.logs.openColumns(sessionId);
    const valuesByName = {};

    for (const [index, channel] of columns.channels.entries()) {
      valuesByName[channel.name] = Array.from(await columns.readChannel(index));
    }

    return { ...session, timesMs: Array.from(columns.timesMs), valuesByName };
  }

  return { runtime, simulator, clock, phone, advanceUntil, connect, readLog };
}
