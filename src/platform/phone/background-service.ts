import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type { Clock } from '../../lib/clock';
import { createEmitter } from '../../lib/subscription';
import { createTaskQueue } from '../../lib/task-queue';
import { PALETTES } from '../../theme/palette';
import type { BackgroundService } from '../services';
import { requestBluetoothPermission } from './bluetooth-permission';

const ANDROID_13_API_LEVEL = 33;
const START_TIMEOUT_MS = 10_000;

/**
 * `BackgroundActions.start` resolves before the service is in the foreground,
 * and Android crashes an app that stops it in between. The task runs after it.
 */
async function startHeadlessTask(clock: Clock): Promise<void> {
  const taskStart = createEmitter();
  const isTaskStarted = new Promise<boolean>(resolve => {
    const cancelTimeout = clock.scheduleTimeout(
      () => resolve(false),
      START_TIMEOUT_MS
    );

    taskStart.subscribe(() => {
      cancelTimeout();
      resolve(true);
    });
  });

  await BackgroundActions.start(
    () => {
      taskStart.emit();

      // The task never ends by itself; `stop` ends it.
      return new Promise(() => undefined);
    },
    {
      taskName: 'logging',
      taskTitle: 'Log is armed',
      taskDesc: 'Boostscope keeps logging with the screen off.',
      taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
      color: PALETTES.dark.accent,
      foregroundServiceType: ['connectedDevice']
    }
  );

  // The library does not report a service that Android refused.
  if (!(await isTaskStarted)) {
    throw new Error(
      `The foreground service did not start within ${START_TIMEOUT_MS} ms.`
    );
  }
}

async function startForegroundService(clock: Clock): Promise<void> {
  // iOS needs no service: the bluetooth-central mode wakes the app for each notification.
  if (Platform.OS !== 'android') {
    return;
  }

  // Android 14 crashes an app that starts a connectedDevice service without it.
  if (!(await requestBluetoothPermission())) {
    throw new Error('The foreground service needs the Bluetooth permission.');
  }

  await startHeadlessTask(clock);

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

export function createBackgroundService(clock: Clock): BackgroundService {
  const enqueueTask = createTaskQueue();

  return {
    start: () => enqueueTask(() => startForegroundService(clock)),
    stop: () => enqueueTask(stopForegroundService)
  };
}
