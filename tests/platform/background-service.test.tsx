import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { createVirtualClock } from '../../dev/simulator/virtual-clock';
import { createBackgroundService } from '../../src/platform/phone/background-service';
import { requestBluetoothPermission } from '../../src/platform/phone/bluetooth-permission';

jest.mock('../../src/platform/phone/bluetooth-permission');
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn()
}));

let clock;

beforeEach(() => {
  clock = createVirtualClock();
  jest.resetAllMocks();
  BackgroundActions.start.mockImplementation(async runTask => void runTask());
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  requestBluetoothPermission.mockResolvedValue(true);
  BackgroundActions.isRunning.mockImplementation(
    () => BackgroundActions.start.mock.calls.length > 0
  );
});

afterEach(() => jest.restoreAllMocks());

it('starts a connectedDevice foreground service on Android', async () => {
  await createBackgroundService(clock).start();

  expect(
    BackgroundActions.start.mock.calls[0][1].foregroundServiceType
  ).toEqual(['connectedDevice']);
});

it('does not start the service without the Bluetooth permission', async () => {
  requestBluetoothPermission.mockResolvedValue(false);

  await expect(createBackgroundService(clock).start()).rejects.toThrow(
    'Bluetooth permission'
  );
  expect(BackgroundActions.start).not.toHaveBeenCalled();
});

it('stops a starting service only once it is in the foreground', async () => {
  BackgroundActions.start.mockImplementation(async runTask => {
    clock.scheduleTimeout(runTask, 200);
  });
  const service = createBackgroundService(clock);
  void service.start();
  void service.stop();

  await clock.advance(100);
  expect(BackgroundActions.stop).not.toHaveBeenCalled();

  await clock.advance(200);
  expect(BackgroundActions.stop).toHaveBeenCalled();
});

it('rejects when Android never starts the service', async () => {
  BackgroundActions.start.mockResolvedValue(undefined);

  await Promise.all([
    expect(createBackgroundService(clock).start()).rejects.toThrow(
      'did not start'
    ),
    clock.advance(11_000)
  ]);
});

it('starts no service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createBackgroundService(clock).start();

  expect(BackgroundActions.start).not.toHaveBeenCalled();
});
