import { PermissionsAndroid, Platform } from 'react-native';
import { requestBluetoothPermission } from '../../src/platform/phone/bluetooth-permission';

const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;

function mockAndroid({ apiLevel, results = {}, isGranted = false }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue(results);
}

afterEach(() => jest.restoreAllMocks());

it('asks for scan and connect from Android 12', async () => {
  const request = mockAndroid({
    apiLevel: 31,
    results: { [BLUETOOTH_SCAN]: 'granted', [BLUETOOTH_CONNECT]: 'granted' }
  });

  expect(await requestBluetoothPermission()).toBe(true);
  expect(request).toHaveBeenCalledWith([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
});

it('asks for location before Android 12', async () => {
  const request = mockAndroid({
    apiLevel: 30,
    results: { [ACCESS_FINE_LOCATION]: 'granted' }
  });

  expect(await requestBluetoothPermission()).toBe(true);
  expect(request).toHaveBeenCalledWith([ACCESS_FINE_LOCATION]);
});

it('reports a denial of either permission', async () => {
  mockAndroid({
    apiLevel: 34,
    results: {
      [BLUETOOTH_SCAN]: 'granted',
      [BLUETOOTH_CONNECT]: 'never_ask_again'
    }
  });

  expect(await requestBluetoothPermission()).toBe(false);
});

it('does not ask again once granted', async () => {
  const request = mockAndroid({ apiLevel: 34, isGranted: true });

  expect(await requestBluetoothPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

it('leaves the prompt to the system on iOS', async () => {
  const request = mockAndroid({ apiLevel: 34 });
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await requestBluetoothPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});
