import { test } from '../support/preview';

async function openLoggingSettings({ preview, page }) {
  await preview.openTab('Settings');
  await page.getByRole('button', { name: /^Logging Settings/ }).click();
}

test('settings', async ({ preview, page }) => {
  await preview.open();
  await preview.openTab('Settings');
  await page.getByText('ECU software').waitFor();
  await preview.captureScreen('settings');

  await page.getByText(/^Boostscope \d/).scrollIntoViewIfNeeded();
  await preview.captureScreen('settings-end');

  await preview.pressButton('Reset all data');
  await preview.captureScreen('settings-reset-dialog');

  await preview.pressButton('Delete everything');
  await page.getByText('All data was deleted').waitFor();
  await preview.captureScreen('settings-reset-done');
});

test('settings of a fresh install on a small phone', async ({
  preview,
  page
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await preview.open('empty');
  await preview.openTab('Settings');
  await preview.captureScreen('settings-empty-320');

  await page.getByText('Theme').scrollIntoViewIfNeeded();
  await preview.captureScreen('settings-display-320');

  await openLoggingSettings({ preview, page });
  await preview.captureScreen('logging-settings-empty-320');
});

test('logging settings', async ({ preview, page }) => {
  await preview.open();
  await openLoggingSettings({ preview, page });
  await page.getByText(/^Trigger would be/).waitFor();
  await preview.captureScreen('logging-settings');

  await page.getByLabel('STmin').fill('90');
  await page.getByLabel('Sample interval').fill('5');
  await page.getByLabel('Trigger equation').fill('x>5');
  await preview.pressButton('Save');
  await preview.captureScreen('logging-settings-errors');

  await preview.pressButton('Back');
  await preview.captureScreen('logging-settings-discard');
});

test('database error', async ({ preview, page }) => {
  // The preview runs SQLite in a worker.
  await page.addInitScript(() => {
    globalThis.Worker = function FailingWorker() {
      throw new Error('unable to open database file');
    };
  });
  await page.goto('/?panel=hidden');
  await page.getByText('Your data could not be opened').waitFor();
  await preview.captureScreen('database-error');
});
