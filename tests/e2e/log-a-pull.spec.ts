import { parseCsvRecords } from '../support/csv-files';
import { expect, test } from '../support/preview';

const ENGINE_SPEED_IDENTIFIER = 'F40C';
const MANIFOLD_PRESSURE_ADDRESS = 'D00098CC';

test('connects, logs a pull, graphs it and exports the values that the car sent', async ({
  preview,
  page
}) => {
  const getButton = name => page.getByRole('button', { name });

  await test.step('connect', async () => {
    await preview.open();
    await getButton(/^Adapter: Live/).click();
    await preview.pressButton('Disconnect');
    await getButton(/^Connect to BLE_TO_ISOTP20/).click();
    await expect(getButton(/^Adapter: Live/)).toBeVisible();
  });

  await test.step('the gauges move', async () => {
    const gauge = page.getByLabel(/^Engine Speed.*\d rpm/);
    const [firstLabel, firstImage] = [
      await gauge.getAttribute('aria-label'),
      await gauge.screenshot()
    ];

    await expect(gauge).not.toHaveAttribute('aria-label', firstLabel);
    expect((await gauge.screenshot()).equals(firstImage)).toBe(false);
  });

  await test.step('arm', async () => {
    await preview.evaluate(({ simulator }) => {
      simulator.setVariable('pedalPercent', 10);
      globalThis.sentValues = simulator.recordSentValues();
    });
    await page.waitForTimeout(1500);
    await preview.pressButton('Log: Off');
    await expect(getButton('Log: Armed')).toBeVisible();
  });

  await test.step('a pull starts a log, and lifting ends it', async () => {
    await preview.evaluate(({ simulator }) => {
      simulator.startPull();
      simulator.setVariable('pedalPercent', null);
    });
    await expect(getButton(/^Log: Logging/)).toBeVisible();
    await getButton('Log: Armed').click();
  });

  await test.step('the log is graphed', async () => {
    await preview.openTab('Logs');
    await getButton(/ rows/).first().click();
    await expect(page.getByLabel(/Engine Speed.*\d rpm/).last()).toBeVisible();
    await expect(getButton(/^Pull 1/)).toBeVisible();
  });

  await test.step('the export holds the values that the car sent', async () => {
    const { name, text } = await preview.readExport(() =>
      preview.pressButton('Export CSV')
    );
    const rows = parseCsvRecords(text);
    const sentValues = await page.evaluate('globalThis.sentValues');

    /** Expects `column` to be an unbroken run of the values sent for one identifier. */
    function expectSentSequence(column, identifierHex, decodeBytes) {
      const expectedValues = sentValues
        .filter(sent => sent.identifierHex === identifierHex)
        .map(sent => decodeBytes(Buffer.from(sent.dataHex, 'hex')));

      expect(`,${expectedValues.join()},`).toContain(
        `,${rows.map(row => row[column]).join()},`
      );
    }

    expect(name).toMatch(/\.csv$/);
    expect(rows.length).toBeGreaterThan(100);
    expectSentSequence(
      'Engine Speed (rpm)',
      ENGINE_SPEED_IDENTIFIER,
      bytes => bytes.readUInt16BE() * 0.25
    );
    expectSentSequence(
      'Manifold Pressure (kPa)',
      MANIFOLD_PRESSURE_ADDRESS,
      bytes => bytes.readFloatLE() * 0.001
    );
  });
});
