import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { createTaskQueue } from '../../lib/task-queue';
import { PALETTES } from '../../theme/palette';
import type { BackgroundService } from '../services';
import { requestBluetoothPermission } from './bluetooth-permission';

const ANDROID_13_API_LEVEL = 33;

async function startForegroundService(): Promise<void> {
  // iOS needs no service: the bluetooth-central mode wakes the app for each notification.
  if (Platform.OS !== 'android') {
    return;
  }

  // Android 14 crashes an app that starts a connectedDevice service without it.
  if (!(await requestBluetoothPermission())) {
    throw new Error('The foreground service needs the Bluetooth permission.');
  }

  // The task never ends by itself; `stop` ends it.
  await BackgroundActions.start(() => new Promise(() => undefined), {
    taskName: 'logging',
    taskTitle: 'Log is armed',
    taskDesc: 'Boostscope keeps logging with the screen off.',
    taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
    color: PALETTES.dark.accent,
    foregroundServiceType: ['connectedDevice']
  });

  // The service also runs when this is denied; only its notification is hidden.
  if (Platform.Version >= ANDROID_13_API_LEVEL) {
    void PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS
    );
  }
}

async function stopForegroundService(): Promise<void> {
  if (BackgroundActions.isRunning()) {
    await BackgroundActions.stop();
  }
}

export function createBackgroundService(): BackgroundService {
  const enqueueTask = createTaskQueue();

  return {
    start: () => enqueueTask(startForegroundService),
    stop: () => enqueueTask(stopForegroundService)
  };
}
