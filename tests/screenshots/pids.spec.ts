import { createPidDefinition, createVariable } from '../support/pid-factory';
import { test } from '../support/preview';

const FIXTURE_DIRECTORY = 'tests/fixtures/csv';

const OVERFULL_PIDS = [
  createPidDefinition({
    name: 'Wastegate Position Setpoint Bank',
    variable: 'wgw',
    unit: 'mg/stk',
    rangeMax: 9_999_999,
    tabField: 'Default|ROUND|1;Wastegate;Fuel;Airflow;Ignition',
    isPriority: true
  }),
  createPidDefinition({ name: 'Lambda', variable: 'l', tabField: 'Fuel|DIAL' }),
  createPidDefinition({ name: 'Manifold', variable: 'm', enabled: false }),
  createPidDefinition({
    name: 'Boost',
    variable: 'b',
    mode: 'calculated',
    expression: '(m - 100) / 100',
    unit: 'bar'
  }),
  ...Array.from({ length: 496 }, (_, index) =>
    createPidDefinition({
      name: `Clutch Value ${index}`,
      variable: createVariable(index),
      controller: 'transmission'
    })
  )
];

async function openList(preview, data) {
  await preview.open(data);
  await preview.openTab('PIDs');
}

function openEditor(page, name) {
  return page
    .getByRole('button', { name: `${name}, variable` })
    .first()
    .click();
}

function scrollTo(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('list', async ({ page, preview }) => {
  await openList(preview, 'demo');
  await preview.captureScreen('pids-list');
  await preview.pressButton('PID list actions');
  await preview.captureScreen('pids-menu');
  await page.getByRole('menuitem', { name: 'Select PIDs' }).click();
  await page.getByRole('checkbox', { name: /^Engine Speed/ }).click();
  await page.getByRole('checkbox', { name: /^Pedal/ }).click();
  await preview.captureScreen('pids-selection');
  await preview.pressButton('Delete selected');
  await preview.captureScreen('pids-delete');
  await preview.pressButton('Cancel');
  await preview.pressButton('End selection');
  await page.getByPlaceholder(/^Search/).fill('nitrous');
  await preview.captureScreen('pids-no-match');
});

test('import', async ({ page, preview }) => {
  const importFile = name =>
    preview.pickFile(
      () => preview.pressButton('Import CSV'),
      `${FIXTURE_DIRECTORY}/${name}`
    );

  await openList(preview, 'empty');
  await preview.captureScreen('pids-empty');
  await importFile('log-repeated-time.csv');
  await preview.captureScreen('pids-import-refused');
  await preview.pressButton('OK');
  await importFile('pids-community.csv');
  await page.getByRole('button', { name: 'Add 4 PIDs' }).hover();
  await preview.captureScreen('pids-import');
  await preview.pressButton('Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await preview.pressButton('Load transmission defaults');
  await page.getByRole('switch', { name: 'DSG clutches' }).click();
  await preview.captureScreen('pids-transmission-defaults');
});

test('editor', async ({ page, preview }) => {
  await openList(preview, 'demo');
  await openEditor(page, 'Boost');
  await preview.captureScreen('pid-editor-calculated');
  await preview.pressButton('Back');
  await openEditor(page, 'Engine Speed');
  await preview.captureScreen('pid-editor');
  await scrollTo(page.getByRole('heading', { name: 'Gauge' }));
  await preview.captureScreen('pid-editor-gauge');
  await preview.pressButton('Advanced');
  await scrollTo(page.getByRole('button', { name: 'Advanced' }));
  await preview.captureScreen('pid-editor-advanced');
  await preview.pressButton('Add to a tab');
  await preview.captureScreen('pid-editor-placement-new');
  await preview.pressButton('Airflow tab');
  await page.getByRole('button', { name: 'Round', exact: true }).click();
  await preview.captureScreen('pid-editor-placement');
});

test('editor errors', async ({ page, preview }) => {
  await openList(preview, 'empty');
  await preview.pressButton('Add PID');
  await page.getByRole('radio', { name: '3E' }).click();
  await page.getByRole('radio', { name: 'Transmission' }).click();
  await preview.pressButton('Save');
  await preview.captureScreen('pid-editor-errors');
});

for (const [width, height] of [
  [320, 568],
  [430, 932]
]) {
  test(`overfull at ${width}`, async ({ page, preview }) => {
    await page.setViewportSize({ width, height });
    await openList(preview, 'empty');
    await preview.evaluate(
      ({ runtime }, pids) => runtime.pidList.addPids(pids),
      OVERFULL_PIDS
    );
    await preview.captureScreen(`pids-overfull-${width}`);
    await preview.pressButton('PID list actions');
    await page.getByRole('menuitem', { name: 'Select PIDs' }).click();
    await preview.pressButton('Select all');
    await preview.captureScreen(`pids-overfull-selection-${width}`);
    await preview.pressButton('End selection');
    await openEditor(page, OVERFULL_PIDS[0].name);
    await scrollTo(page.getByRole('heading', { name: 'Gauge' }));
    await preview.captureScreen(`pid-editor-overfull-${width}`);
  });
}

test('sheets at 320', async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openList(preview, 'empty');
  await preview.captureScreen('pids-empty-320');
  await preview.pickFile(
    () => preview.pressButton('Import CSV'),
    `${FIXTURE_DIRECTORY}/pids-invalid-rows.csv`
  );
  await preview.captureScreen('pids-import-320');
  await preview.pressButton('Add 2 PIDs');
  await page.getByText('Added 2 PIDs').waitFor();
  await page.getByText('Added 2 PIDs').waitFor({ state: 'hidden' });
  await openEditor(page, 'Unknown Style');
  await preview.pressButton('Default, Default style');
  await preview.captureScreen('pid-editor-placement-320');
});
