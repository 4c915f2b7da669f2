import { type Adapter, createAdapter } from './adapter/adapter';
import { FIRMWARE_PROFILES } from './adapter/firmware';
import { formatHex } from './bytes';
import { createCar } from './car/car';
import { DEFAULT_CALIBRATION } from './car/engine-calibration';
import { DEFAULT_LINK_MODEL } from './link-model';
import { createRadio } from './radio';
import type {
  ReceivedFrame,
  Simulator,
  SimulatorOptions
} from './simulator.types';
import { createTimeline } from './timeline';

export { SIMULATED_DEVICE_ID } from './radio';
export type { Simulator, SimulatorOptions } from './simulator.types';

const DEFAULT_SEED = 1;

export function createSimulator(options: SimulatorOptions): Simulator {
  const link = { ...DEFAULT_LINK_MODEL, ...options.link };
  // The app sees nothing between connection events, so no timer fires there.
  const timeline = createTimeline(options.clock, link.connectionIntervalMs);
  const car = createCar({
    timeline,
    latencyMs: link.controllerLatencyMs,
    calibration: options.calibration ?? DEFAULT_CALIBRATION,
    seed: options.seed ?? DEFAULT_SEED
  });
  const receivedFrames: ReceivedFrame[] = [];
  let firmware = options.firmware ?? 'upstream';
  let adapter = bootAdapter(options.initialUptimeMs ?? 0);
  let isPowered = true;
  const radio = createRadio({
    timeline,
    link,
    getAdapter: () => (isPowered ? adapter : null)
  });

  function bootAdapter(initialUptimeMs: number): Adapter {
    return createAdapter({
      timeline,
      link,
      firmware: FIRMWARE_PROFILES[firmware],
      initialUptimeMs,
      answerRequest: car.answerRequest,
      onFrameReceived: ({ payload, ...header }) =>
        receivedFrames.push({ ...header, payloadHex: formatHex(payload) })
    });
  }

  function rebootAdapter(): void {
    adapter = bootAdapter(0);

    if (radio.script.isConnected()) {
      radio.script.dropLink();
    }
  }

  return {
    transport: radio.transport,
    ...radio.script,
    ...car.script,
    setFirmware(value) {
      firmware = value;
      rebootAdapter();
    },
    setAdapterPowered(value) {
      if (value !== isPowered) {
        isPowered = value;
        rebootAdapter();
      }
    },
    setCongested: isCongested => adapter.setCongested(isCongested),
    getReceivedFrames: () => receivedFrames,
    getAdapterSettings: () => adapter.settings,
    isPolling: () => adapter.isPolling()
  };
}
