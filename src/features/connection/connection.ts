import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../lib/subscription';
import { createAdapterLink, type LinkState } from './adapter-link';
import { createAdapterScanner, type ScanState } from './adapter-scanner';
import type { ConnectionOptions } from './adapter-session';
import type { Connection, ConnectionState } from './connection.types';

/** The link's status takes precedence: a scan shows only while it is idle. */
function combineStates(link: LinkState, scan: ScanState): ConnectionState {
  const state = { ...link, ...scan };

  if (link.status !== 'idle') {
    return state;
  }

  if (scan.scanError) {
    return { ...state, status: 'error', error: scan.scanError };
  }

  return { ...state, status: scan.isScanning ? 'scanning' : 'idle' };
}

export function createConnection(options: ConnectionOptions): Connection {
  const link = createAdapterLink(options);
  const scanner = createAdapterScanner(options.transport, options.clock);
  const userDisconnects = createEmitter();
  const getState = (): ConnectionState =>
    combineStates(link.store.getState(), scanner.store.getState());
  const store = createStore<ConnectionState>(getState);

  link.store.subscribe(({ status }) => {
    // A scan would take radio time from the polled replies.
    if (status === 'connected') {
      scanner.stopScan();
    }

    store.setState(getState());
  });
  scanner.store.subscribe(() => store.setState(getState()));

  return {
    store,
    startScan() {
      const { status, deviceId } = link.store.getState();

      // A new scan replaces the error of an attempt that has ended.
      if (status === 'error' && deviceId === null) {
        void link.close();
      }

      scanner.startScan();
    },
    stopScan: scanner.stopScan,
    connect(adapter) {
      const result = link.open(adapter, false);
      scanner.stopScan();

      return result;
    },
    disconnect() {
      userDisconnects.emit();

      return link.close();
    },
    onUserDisconnect: userDisconnects.subscribe,
    connectToLastAdapter() {
      const { lastAdapter } = options.preferences.store.getState();

      if (lastAdapter && link.store.getState().status !== 'connected') {
        void link.open(lastAdapter, true);
      }
    }
  };
}
