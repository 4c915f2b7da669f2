import { createCsvFile, parseCsvRecords } from '../support/csv-files';
import { expect, test } from '../support/preview';

/** A list in the format that tuners share, with variables that the import must shorten. */
const COMMUNITY_LIST = [
  'Name,Unit,Equation,Format,Address,Length,Signed,ProgMin,ProgMax,WarnMin,WarnMax,Smoothing,Enabled,Tabs,Assign To',
  'Boost,bar,(manifold - baro) / 100,%01.2f,0xffff,2,FALSE,-1,2.5,-9,9,0,TRUE,Default|ROUND|0,',
  'Motor Speed,rpm,0.25 * x,%01.0f,0xf40c,2,FALSE,0,8000,-9,7200,0,TRUE,Default|ROUND|1,revs',
  'Accelerator Pedal,%,x / 10.24,%01.0f,0x1070,2,FALSE,0,100,-9,109,0,TRUE,Default,foot',
  'Knock Retard 2,°,0.01 * x,%01.1f,0x200b,2,TRUE,0,-6,-2,9,0,TRUE,Default,',
  'Manifold Pressure,kPa,0.1 * x,%01.0f,0x39c0,2,FALSE,0,350,-9,999,0,TRUE,Air,manifold',
  'Baro,kPa,0.00829175 * x,%01.0f,0x13ca,2,FALSE,60,110,-9,999,0,TRUE,Air,baro',
  'Road Speed,km/h,0.01 * x,%01.0f,0x2033,2,FALSE,0,260,-9,999,0,TRUE,Air,'
].join('\n');

function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Connects to a car that cruises until `logPull`. */
async function connectAdapter(page, preview) {
  await preview.evaluate(({ simulator }) =>
    simulator.setVariable('pedalPercent', 10)
  );
  await preview.pressButton('Connect');
  await getButton(page, /^Connect to BLE_TO_ISOTP20/).click();
  await expect(getButton(page, /^Adapter: Live/)).toBeVisible();
}

async function armPullTrigger(page, preview) {
  await getButton(page, /^Trigger: none/).click();
  await preview.pressButton('Log each pull automatically');
  await preview.pressButton('Save');
  await preview.pressButton('Log: Off');
  await expect(getButton(page, 'Log: Armed')).toBeVisible();
}

async function logPull(page, preview, pullOptions) {
  await preview.evaluate(({ simulator }, options) => {
    simulator.startPull(options);
    simulator.setVariable('pedalPercent', null);
  }, pullOptions);
  await expect(getButton(page, /^Log: Logging/)).toBeVisible();
  await expect(page.getByText('Log saved')).toBeVisible();
  await preview.evaluate(({ simulator }) =>
    simulator.setVariable('pedalPercent', 10)
  );
}

test('leads from an empty install to a comparison and an export', async ({
  page,
  preview
}) => {
  await test.step('import a list', async () => {
    await preview.open('empty');
    await preview.pickFile(
      () => preview.pressButton('Import CSV'),
      createCsvFile('pids.csv', COMMUNITY_LIST)
    );
    await preview.pressButton('Add 7 PIDs');
  });

  await test.step('log two pulls', async () => {
    await connectAdapter(page, preview);
    await armPullTrigger(page, preview);
    await logPull(page, preview, { hasKnock: false });
    await expect(getButton(page, /^Warning: /)).toBeHidden();
    await logPull(page, preview, { hasKnock: true });
    await expect(
      getButton(page, /^Warning: Knock Retard 2: -3\.4°/)
    ).toBeVisible();
  });

  await test.step('read the findings without scrolling', async () => {
    await preview.pressButton('View log');
    await expect(
      getButton(page, /^Knock on cylinder 2, -3\.4° at 5,7/)
    ).toBeInViewport({ ratio: 1 });
  });

  await test.step('compare with the first pull', async () => {
    await preview.pressButton('Compare');
    await expect(
      page.getByLabel(/^Worst knock: 0\.0 before, -3\.4 after.*worse/)
    ).toBeVisible();
    await expect(page.getByLabel(/^Peak boost: .* bar$/)).toBeVisible();
    await preview.pressButton('Back');
    await preview.pressButton('Back');
  });

  await test.step('switch to imperial', async () => {
    await preview.openTab('Settings');
    await page.getByRole('radio', { name: 'Imperial' }).click();
    await preview.openTab('Dashboard');
    await expect(getButton(page, /^Boost.* psi/)).toBeVisible();
  });

  await test.step('export in the units of the PIDs', async () => {
    await preview.openTab('Logs');
    await expect(getButton(page, / rows/)).toHaveCount(2);
    await getButton(page, / rows/).first().click();

    const { text } = await preview.readExport(() =>
      preview.pressButton('Export CSV')
    );
    const rows = parseCsvRecords(text);

    expect(Math.max(...rows.map(row => row['Boost (bar)']))).toBeCloseTo(
      1.7,
      0
    );
    expect(Math.min(...rows.map(row => row['Knock Retard 2 (°)']))).toBeCloseTo(
      -3.4,
      1
    );
  });
});

test('the starter list passes every check on a clean pull', async ({
  page,
  preview
}) => {
  await preview.open('empty');
  await preview.pressButton('Use the starter list');
  await connectAdapter(page, preview);
  await armPullTrigger(page, preview);
  await logPull(page, preview, { hasKnock: false });
  await expect(getButton(page, /^Warning: /)).toBeHidden();
  await preview.pressButton('View log');

  for (const title of [
    'No knock',
    'Boost on target',
    'Not lean of target',
    'Fuel pressure on target'
  ]) {
    await expect(page.getByText(title, { exact: true })).toBeVisible();
  }
});
