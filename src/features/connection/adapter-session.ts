import type { Calibration } from '../../lib/calibration';
import {
  AbortError,
  throwIfAborted,
  waitForDelay
} from '../../lib/cancellation';
import type { Clock } from '../../lib/clock';
import {
  createAdapterClient,
  type AdapterClient
} from '../../protocol/adapter-client';
import type { AdapterTransport } from '../../protocol/adapter-transport';
import {
  isAdapterResponding,
  MISROUTING_FIRMWARE_VERSION,
  probeFirmware
} from '../../protocol/firmware-probe';
import { decodeStMinMicroseconds } from '../../protocol/stmin';
import type { PreferencesStore } from '../preferences/preferences.store';
import type { Sampler } from '../sampling/sampler';
import type { ConnectionError } from './connection.types';

const IGNITION_RETRY_DELAY_MS = 1000;

export interface ConnectionOptions {
  transport: AdapterTransport;
  clock: Clock;
  preferences: PreferencesStore;
  sampler: Sampler;
}

interface SessionListener {
  onConnect(firmwareVersion: string | null): void;
  onCarResponse(calibration: Calibration | null): void;
  onIgnitionOff(): void;
}

export type SessionEnd = ConnectionError | { kind: 'adapterLost' };

/** Sends STmin now and on each change, until the client's signal aborts. */
function syncStMin(client: AdapterClient, { store }: PreferencesStore): void {
  let sentStMinByte: number | null = null;

  function sendStMin(): void {
    const { stMinByte } = store.getState();

    if (
      stMinByte !== sentStMinByte &&
      decodeStMinMicroseconds(stMinByte) !== null
    ) {
      sentStMinByte = stMinByte;
      client.setStMin(stMinByte);
    }
  }

  sendStMin();
  client.signal.addEventListener('abort', store.subscribe(sendStMin));
}

/** Samples the car through every ignition cycle, while the adapter answers. */
async function sampleWhileConnected(
  { clock, sampler }: ConnectionOptions,
  client: AdapterClient,
  listener: SessionListener
): Promise<SessionEnd> {
  for (;;) {
    const end = await sampler.sampleCar(client, listener.onCarResponse);

    if (end === 'transmissionMisrouted') {
      const firmwareVersion = MISROUTING_FIRMWARE_VERSION;

      return { kind: 'firmwareTooOld', firmwareVersion };
    }

    if (!(await isAdapterResponding(client))) {
      return { kind: 'adapterLost' };
    }

    listener.onIgnitionOff();
    await waitForDelay(client.signal, clock, IGNITION_RETRY_DELAY_MS);
  }
}

/**
 * Runs one Bluetooth connection from start to end, and resolves to the cause
 * of its end. Rejects with `AbortError` when `signal` aborts. The caller
 * disconnects the transport afterwards.
 */
export async function runAdapterSession(
  options: ConnectionOptions,
  deviceId: string,
  signal: AbortSignal,
  listener: SessionListener
): Promise<SessionEnd> {
  const { transport, clock, preferences } = options;
  throwIfAborted(signal);
  const session = new AbortController();
  const abortSession = (): void => session.abort();
  const unsubscribe = transport.onDisconnect(abortSession);
  signal.addEventListener('abort', abortSession);
  let isConnected = false;

  try {
    await transport.connect(deviceId).catch(abortSession);
    const client = createAdapterClient({
      transport,
      clock,
      signal: session.signal
    });
    const firmware = await probeFirmware(client);

    if (firmware.kind !== 'compatible') {
      return firmware;
    }

    syncStMin(client, preferences);
    isConnected = true;
    listener.onConnect(firmware.firmwareVersion);

    return await sampleWhileConnected(options, client, listener);
  } catch (error) {
    if (!(error instanceof AbortError) || signal.aborted) {
      throw error;
    }

    return { kind: isConnected ? 'adapterLost' : 'connectFailed' };
  } finally {
    abortSession();
    unsubscribe();
    signal.removeEventListener('abort', abortSession);
  }
}
