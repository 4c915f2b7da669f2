import { test } from '../support/preview';

const SMALL_PHONE = { width: 320, height: 640 };
const ADAPTER_ROW = /^Connect to /;

async function openConnect(
  { preview, page },
  data,
  scriptSimulator = handles => {}
) {
  await preview.open(data);
  await preview.evaluate(scriptSimulator);
  await page.getByRole('button', { name: /^Adapter: / }).click();
}

test('connect: scanning, connecting and failed', async ({ preview, page }) => {
  await openConnect({ preview, page }, 'empty');
  await page.getByRole('button', { name: ADAPTER_ROW }).waitFor();
  await preview.captureScreen('connect-scanning');

  await preview.evaluate(({ simulator }) => simulator.setAdapterPowered(false));
  await page.getByRole('button', { name: ADAPTER_ROW }).click();
  await preview.captureScreen('connect-connecting');

  await page.getByText('Could not connect').waitFor({ timeout: 20_000 });
  await preview.captureScreen('connect-failed');
});

test('connect: connected, ignition off and last used', async ({
  preview,
  page
}) => {
  await openConnect({ preview, page }, 'demo');
  await page.getByText('Engine ECU').waitFor();
  await preview.captureScreen('connect-connected');

  await preview.evaluate(({ simulator }) => simulator.setIgnition(false));
  await page.getByText('The car is not answering').waitFor();
  await preview.captureScreen('connect-ignition-off');

  await preview.pressButton('Disconnect');
  await page.setViewportSize(SMALL_PHONE);
  await page.getByText(/dBm/).waitFor();
  await preview.evaluate(({ runtime }) => {
    runtime.connection.stopScan();
    const { store } = runtime.connection;
    const otherAdapters = [-58, -70, -80, -93, null].map((rssi, index) => ({
      deviceId: `C4:DE:E2:19:7B:0${index}`,
      name: index === 0 ? 'A home-built adapter’s long name' : 'simos.app BLE',
      rssi
    }));

    store.setState({
      discoveredAdapters: [
        ...store.getState().discoveredAdapters,
        ...otherAdapters
      ]
    });
  });
  await preview.captureScreen('connect-many-320');
});

test('connect: nothing found', async ({ preview, page }) => {
  await openConnect({ preview, page }, 'empty', ({ simulator }) =>
    simulator.setAdvertising(false)
  );
  await preview.captureScreen('connect-looking');

  await page.getByText('No adapter found').waitFor({ timeout: 20_000 });
  await preview.captureScreen('connect-nothing-found');
});

test('connect: blocked', async ({ preview, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openConnect({ preview, page }, 'empty', ({ simulator }) =>
    simulator.setPermissionGranted(false)
  );
  await preview.captureScreen('connect-permission-320');

  await page.setViewportSize({ width: 430, height: 932 });
  await preview.evaluate(({ simulator }) => {
    simulator.setPermissionGranted(true);
    simulator.setBluetoothState('off');
    simulator.setFirmware('outdated');
  });
  await preview.pressButton('Try again');
  await preview.captureScreen('connect-bluetooth-off-430');

  await preview.evaluate(({ simulator }) => simulator.setBluetoothState('on'));
  await page.getByRole('button', { name: ADAPTER_ROW }).click();
  await page.getByText('Adapter firmware is too old').waitFor();
  await preview.captureScreen('connect-firmware-430');
});
