import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  ignoreAbortError,
  throwIfAborted,
  waitForDelay
} from '../../lib/cancellation';
import { ignoreRejection } from '../../lib/errors';
import { createTaskQueue } from '../../lib/task-queue';
import {
  runAdapterSession,
  type ConnectionOptions,
  type SessionEnd
} from './adapter-session';
import { requestPermission, waitForBluetooth } from './bluetooth-access';
import type {
  AdapterIdentity,
  ConnectionError,
  ConnectionState
} from './connection.types';

const RECONNECT_DELAY_MS = 1000;

export type LinkState = Pick<
  ConnectionState,
  'status' | 'error' | 'linkLossCause' | 'deviceId' | 'calibration'
>;

const IDLE_STATE: LinkState = {
  status: 'idle',
  error: null,
  linkLossCause: null,
  deviceId: null,
  calibration: null
};

/** Keeps one adapter connected until `close`, reconnecting after a loss. */
export interface AdapterLink {
  store: StoreApi<LinkState>;
  /**
   * Resolves to true once connected, or to false when the attempt ends. With
   * `retriesUntilFound`, an adapter that is out of range is no failure.
   */
  open(adapter: AdapterIdentity, retriesUntilFound: boolean): Promise<boolean>;
  close(): Promise<void>;
}

export function createAdapterLink(options: ConnectionOptions): AdapterLink {
  const { transport, clock, preferences } = options;
  const store = createStore<LinkState>(() => IDLE_STATE);
  // A run starts only after the previous one has released the transport.
  const enqueueRun = createTaskQueue();
  let abortController = new AbortController();

  function disconnectTransport(): Promise<void> {
    // This fails when the connection is already gone, which is the goal.
    return transport.disconnect().catch(ignoreRejection);
  }

  function saveLastAdapter(
    { deviceId, name }: AdapterIdentity,
    firmwareVersion: string | null
  ): void {
    const lastConnectedAt = new Date(clock.getEpochMs()).toISOString();
    const lastAdapter = { deviceId, name, firmwareVersion, lastConnectedAt };

    // A failed write, as on a full disk, must not end the connection.
    preferences.update({ lastAdapter }).catch(ignoreRejection);
  }

  async function runSession(
    adapter: AdapterIdentity,
    signal: AbortSignal,
    onConnect: () => void
  ): Promise<SessionEnd> {
    await waitForBluetooth(transport, signal, error =>
      store.setState({ status: 'error', error })
    );
    throwIfAborted(signal);
    store.setState({ status: 'connecting', error: null });
    // Only a disconnect cancels a `connect` that is in progress.
    signal.addEventListener('abort', disconnectTransport);

    function updateState(changes: Partial<LinkState>): void {
      throwIfAborted(signal);
      store.setState(changes);
    }

    try {
      const end = await runAdapterSession(options, adapter.deviceId, signal, {
        onConnect(firmwareVersion) {
          updateState({ status: 'connected' });
          saveLastAdapter(adapter, firmwareVersion);
          onConnect();
        },
        onCarResponse: calibration =>
          updateState({ calibration, linkLossCause: null }),
        onIgnitionOff: () => updateState({ linkLossCause: 'ignitionOff' })
      });

      if (end.kind === 'adapterLost') {
        updateState({ status: 'connecting', linkLossCause: 'adapterLost' });
      }

      return end;
    } finally {
      signal.removeEventListener('abort', disconnectTransport);
      await disconnectTransport();
    }
  }

  /** Returns null when another attempt follows. */
  function getFinalError(
    end: SessionEnd,
    retriesUntilFound: boolean
  ): ConnectionError | null {
    const isReconnecting = store.getState().linkLossCause !== null;

    switch (end.kind) {
      case 'adapterLost':
        return null;
      case 'connectFailed':
        return isReconnecting || retriesUntilFound ? null : end;
      case 'incompatibleAdapter':
        // It passed the probe before the loss, so it may still be starting.
        return isReconnecting ? null : end;
      default:
        return end;
    }
  }

  async function runUntilError(
    adapter: AdapterIdentity,
    retriesUntilFound: boolean,
    signal: AbortSignal,
    onConnect: () => void
  ): Promise<ConnectionError> {
    throwIfAborted(signal);

    if (!(await requestPermission(transport))) {
      return { kind: 'permissionDenied' };
    }

    for (;;) {
      const end = await runSession(adapter, signal, onConnect);
      const error = getFinalError(end, retriesUntilFound);

      if (error) {
        return error;
      }

      await waitForDelay(signal, clock, RECONNECT_DELAY_MS);
    }
  }

  function open(
    adapter: AdapterIdentity,
    retriesUntilFound: boolean
  ): Promise<boolean> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const { deviceId, linkLossCause } = store.getState();

    store.setState({
      ...IDLE_STATE,
      status: 'connecting',
      deviceId: adapter.deviceId,
      linkLossCause: deviceId === adapter.deviceId ? linkLossCause : null
    });

    async function runLink(onConnect: () => void): Promise<void> {
      let error: ConnectionError = { kind: 'connectFailed' };

      try {
        error = await runUntilError(
          adapter,
          retriesUntilFound,
          signal,
          onConnect
        );
      } finally {
        // This covers an exception too: the link must not stay 'connected'.
        if (!signal.aborted) {
          store.setState({ ...IDLE_STATE, status: 'error', error });
        }
      }
    }

    return new Promise(resolve => {
      void enqueueRun(() => runLink(() => resolve(true)))
        .catch(ignoreAbortError)
        .finally(() => resolve(false));
    });
  }

  function close(): Promise<void> {
    abortController.abort();
    store.setState(IDLE_STATE);

    return enqueueRun(() => Promise.resolve());
  }

  return { store, open, close };
}
