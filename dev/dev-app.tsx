import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import type { ComponentType } from 'react';
import { App } from '../src/app/app';
import { createRuntimeLoader, type Runtime } from '../src/app/create-runtime';
import { systemClock } from '../src/lib/clock';
import type { KeyValueStorage, Services } from '../src/platform/services';
import { seedDemoData } from './demo/seed-demo-data';
import { DevPanel } from './panel/dev-panel';
import {
  createSimulator,
  SIMULATED_DEVICE_ID,
  type Simulator
} from './simulator/simulator';

export type DeviceServices = Omit<Services, 'clock' | 'transport' | 'storage'>;

type InitialData = 'demo' | 'empty';

interface DevAppOptions {
  deviceServices: DeviceServices;
  /** What the first launch starts with. */
  initialData?: InitialData;
  isPanelVisible?: boolean;
  /** Called once the initial data is stored. */
  onReady?: (handles: { runtime: Runtime; simulator: Simulator }) => void;
}

/** Holds the data to install at the next launch, or "installed". */
const INSTALL_KEY = 'dev.install';

// The prefix keeps these settings apart from the real entry's on the same phone.
const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(`dev.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`dev.${key}`, value),
  removeItem: key => AsyncStorage.removeItem(`dev.${key}`)
};

async function installData(
  runtime: Runtime,
  initialData: InitialData
): Promise<void> {
  const pendingData = (await AsyncStorage.getItem(INSTALL_KEY)) ?? initialData;

  if (pendingData === 'installed') {
    return;
  }

  await runtime.resetAllData();

  if (pendingData === 'demo') {
    await seedDemoData({ ...runtime, clock: systemClock });
    void runtime.connection.connect({
      deviceId: SIMULATED_DEVICE_ID,
      name: 'BLE_TO_ISOTP20'
    });
  }

  await AsyncStorage.setItem(INSTALL_KEY, 'installed');
}

async function restartWithData(data: InitialData): Promise<void> {
  await AsyncStorage.setItem(INSTALL_KEY, data);
  await reloadAppAsync();
}

/** The app on a simulated adapter and car. */
export function createDevApp({
  deviceServices,
  initialData = 'demo',
  isPanelVisible = true,
  onReady
}: DevAppOptions): ComponentType {
  const simulator = createSimulator({ clock: systemClock });
  const loadRuntime = createRuntimeLoader({
    ...deviceServices,
    clock: systemClock,
    transport: simulator.transport,
    storage
  });

  async function loadDevRuntime(): Promise<Runtime> {
    const runtime = await loadRuntime();
    await installData(runtime, initialData);
    onReady?.({ runtime, simulator });

    return runtime;
  }

  return function DevApp() {
    return (
      <App loadRuntime={loadDevRuntime}>
        {isPanelVisible && (
          <DevPanel simulator={simulator} onRestart={restartWithData} />
        )}
      </App>
    );
  };
}
