import { execFileSync } from 'node:child_process';

let expoConfig, manifest, infoPlist;

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json'
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
    }
  );

  expoConfig = JSON.parse(json);
  manifest = expoConfig._internal.modResults.android.manifest.manifest;
  infoPlist = expoConfig._internal.modResults.ios.infoPlist;
});

function listPermissions(elements) {
  return elements
    .map(element =>
      element.$['android:name'].replace('android.permission.', '')
    )
    .sort();
}

describe('Android', () => {
  it('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('requests only the permissions that the app uses', () => {
    const requested = manifest['uses-permission'].filter(
      element => element.$['tools:node'] !== 'remove'
    );

    expect(listPermissions(requested)).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK'
    ]);
  });

  it('removes the network permission that libraries declare', () => {
    const removed = manifest['uses-permission'].filter(
      element => element.$['tools:node'] === 'remove'
    );

    expect(listPermissions(removed)).toContain('INTERNET');
  });

  it('requests location only up to Android 11, where scanning needs it', () => {
    expect(
      manifest['uses-permission-sdk-23'].map(
        element => element.$['android:maxSdkVersion']
      )
    ).toEqual(['30', '30']);
  });

  it('declares the foreground service as connectedDevice', () => {
    expect(
      manifest.application[0].service.map(
        service => service.$['android:foregroundServiceType']
      )
    ).toEqual(['connectedDevice']);
  });
});

describe('iOS', () => {
  it('runs Bluetooth in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
  });

  it('asks for Bluetooth, and for the local network that only debug builds use', () => {
    // expo-dev-launcher strips its local network key from release builds.
    expect(
      Object.keys(infoPlist)
        .filter(key => key.endsWith('UsageDescription'))
        .sort()
    ).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription'
    ]);
  });
});

it('has no update service', () => {
  expect(expoConfig.updates).toEqual({ enabled: false });
});
