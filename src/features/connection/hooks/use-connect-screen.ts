import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../../../navigation/routes';
import { useConnection } from '../connection.context';
import type {
  AdapterIdentity,
  ConnectionError,
  ConnectionState
} from '../connection.types';

interface ConnectScreenModel {
  state: ConnectionState;
  /** Opens Dashboard on success, unless the user has left the screen. */
  connectAdapter(adapter: AdapterIdentity): void;
  disconnect(): void;
  startScan(): void;
}

function isFirmwareError(error: ConnectionError | null): boolean {
  return (
    error?.kind === 'firmwareTooOld' || error?.kind === 'incompatibleAdapter'
  );
}

/** Scans while the screen is focused and no adapter is connected. */
export function useConnectScreen(
  navigation: RootScreenProps<'Connect'>['navigation']
): ConnectScreenModel {
  const connection = useConnection();
  const state = useStore(connection.store);
  const isConnected = state.status === 'connected';

  useFocusEffect(
    useCallback(() => {
      // A scan would clear the firmware error before the user has read it.
      if (!isConnected && !isFirmwareError(connection.store.getState().error)) {
        connection.startScan();
      }

      return connection.stopScan;
    }, [connection, isConnected])
  );

  async function connectAdapter(adapter: AdapterIdentity): Promise<void> {
    if ((await connection.connect(adapter)) && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
  }

  return {
    state,
    connectAdapter: adapter => void connectAdapter(adapter),
    disconnect: () => void connection.disconnect(),
    startScan: connection.startScan
  };
}
