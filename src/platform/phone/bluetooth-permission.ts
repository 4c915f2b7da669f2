import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS prompts when Bluetooth is first used, and reports a denial as a Bluetooth state. */
export async function requestBluetoothPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }

  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Before Android 12, scanning needs the location permission.
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const grants = await Promise.all(
    permissions.map(permission => PermissionsAndroid.check(permission))
  );

  // A request needs a visible activity; a reconnect in the background has none.
  if (grants.every(Boolean)) {
    return true;
  }

  const results = await PermissionsAndroid.requestMultiple(permissions);

  return permissions.every(
    permission => results[permission] === RESULTS.GRANTED
  );
}
