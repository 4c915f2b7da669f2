import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { createBackgroundService } from '../../src/platform/phone/background-service';
import { requestBluetoothPermission } from '../../src/platform/phone/bluetooth-permission';

jest.mock('../../src/platform/phone/bluetooth-permission');
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn()
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  requestBluetoothPermission.mockResolvedValue(true);
  BackgroundActions.isRunning.mockImplementation(
    () => BackgroundActions.start.mock.calls.length > 0
  );
});

afterEach(() => jest.restoreAllMocks());

it('starts a connectedDevice foreground service on Android', async () => {
  await createBackgroundService().start();

  expect(
    BackgroundActions.start.mock.calls[0][1].foregroundServiceType
  ).toEqual(['connectedDevice']);
});

it('does not start the service without the Bluetooth permission', async () => {
  requestBluetoothPermission.mockResolvedValue(false);

  await expect(createBackgroundService().start()).rejects.toThrow(
    'Bluetooth permission'
  );
  expect(BackgroundActions.start).not.toHaveBeenCalled();
});

it('stops a service that is still starting', async () => {
  const service = createBackgroundService();

  await Promise.all([service.start(), service.stop()]);

  expect(BackgroundActions.stop).toHaveBeenCalled();
});

it('starts no service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createBackgroundService().start();

  expect(BackgroundActions.start).not.toHaveBeenCalled();
});
