import { createCsvFile } from '../support/csv-files';
import { expect, test } from '../support/preview';

const COMMUNITY_LIST_PATH = 'tests/fixtures/csv/pids-community.csv';

function getStoredPids(preview) {
  return preview.evaluate(({ runtime }) =>
    runtime.pidList.store.getState().pids.map(pid => ({ ...pid, id: null }))
  );
}

async function getStoredNames(preview) {
  return (await getStoredPids(preview)).map(pid => pid.name);
}

async function chooseMenuItem(page, preview, name) {
  await preview.pressButton('PID list actions');
  await page.getByRole('menuitem', { name }).click();
}

async function importFile(page, preview, file) {
  await preview.pickFile(() => preview.pressButton('Import CSV'), file);
  await preview.pressButton('Add 4 PIDs');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, preview }) => {
  await preview.open('empty');
  await preview.openTab('PIDs');
  await importFile(page, preview, COMMUNITY_LIST_PATH);
});

test('an exported list imports as the same list', async ({ page, preview }) => {
  const importedPids = await getStoredPids(preview);
  const { name, text } = await preview.readExport(() =>
    chooseMenuItem(page, preview, 'Export CSV')
  );

  await chooseMenuItem(page, preview, 'Select PIDs');
  await preview.pressButton('Select all');
  await preview.pressButton('Delete selected');
  await preview.pressButton('Delete');
  await importFile(page, preview, createCsvFile(name, text));

  expect(await getStoredPids(preview)).toEqual(importedPids);
});

test('dragging a row reorders the list', async ({ page, preview }) => {
  const getHandle = name =>
    page.getByRole('button', { name: `Reorder ${name}` });
  const target = await getHandle('Baro').boundingBox();

  await getHandle('Boost').hover();
  await page.mouse.down();
  // The drag starts on the frame after the press.
  await page.waitForTimeout(300);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 }
  );
  await page.mouse.up();

  await expect
    .poll(() => getStoredNames(preview))
    .toEqual(['Manifold', 'Baro', 'Boost', 'Gate']);
});

test('the pickers build a tab field', async ({ page, preview }) => {
  await page.getByRole('button', { name: 'Gate, variable' }).click();
  await preview.pressButton('Add to a tab');
  await preview.pressButton('Vertical bar');
  await preview.pressButton('Default tab');
  await page.getByLabel('Position', { exact: true }).fill('2');
  await preview.pressButton('Done');
  await preview.pressButton('Save');

  await expect(
    page.getByText('22 · 39A2 · % · Air; Default|BAR_V|2')
  ).toBeVisible();
});
