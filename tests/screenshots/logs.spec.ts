import { createCsvFile } from '../support/csv-files';
import { expect, test } from '../support/preview';

const REPEATED_TIME_LOG = 'tests/fixtures/csv/log-repeated-time.csv';

function importLog(preview, file) {
  return preview.pickFile(() => preview.pressButton('Import a log'), file);
}

/** Adds an interrupted log with long texts, and one that is recording. */
function addUnfinishedLogs(preview) {
  return preview.evaluate(async ({ runtime: { logs } }) => {
    const { channels } = await logs.getSession(
      logs.store.getState().summaries[0].id
    );
    const rows = Array.from({ length: 2028 }, (_, index) => ({
      timeMs: index * 40,
      values: new Float64Array(channels.length)
    }));

    for (const ageMs of [600_000, 0]) {
      const startedAt = new Date(Date.now() - ageMs).toISOString();
      const writer = await logs.createSession({
        name: null,
        startedAt,
        source: 'recorded',
        channels,
        equation: '',
        calibration: null
      });
      await writer.appendRows(rows);

      if (ageMs > 0) {
        await writer.finish('interrupted', startedAt);
        await logs.updateLabel(writer.sessionId, {
          name: 'Stage 2 with the new intercooler and downpipe, third attempt, uphill',
          note: 'The adapter came loose over the bridge, so do this one again on the way home.'
        });
      }
    }
  });
}

test('logs', async ({ preview, page }) => {
  await preview.open();
  await addUnfinishedLogs(preview);
  await preview.openTab('Logs');
  await preview.captureScreen('logs');

  await preview.pressButton('Actions for Stage 2, revision 7');
  await preview.captureScreen('logs-menu');

  await page.getByRole('menuitem', { name: 'Name and note' }).click();
  await preview.captureScreen('logs-name-and-note');
  await preview.pressButton('Close');

  await page.setViewportSize({ width: 320, height: 640 });
  await preview.captureScreen('logs-320');
});

test('deleting a log by swiping', async ({ preview, page }) => {
  await preview.open();
  await preview.openTab('Logs');
  const row = page.getByRole('button', { name: /^Stage 2, revision 6/ });
  await row.hover({ position: { x: 260, y: 30 } });
  const { x, y } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 10 });
  await preview.captureScreen('logs-swipe');

  await page.mouse.up();
  await page.getByText('Delete this log?').waitFor();
  await preview.captureScreen('logs-delete-dialog');

  await preview.pressButton('Delete');
  await expect(row).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Logs' })).toBeVisible();
  await preview.captureScreen('logs-deleted');
});

test('importing a log', async ({ preview, page }) => {
  await preview.open('empty');
  await preview.openTab('Logs');
  await preview.captureScreen('logs-empty');

  await importLog(
    preview,
    createCsvFile('joined.csv', 'Time,Boost\n5,1\n4,2\n')
  );
  await page.getByText('Log not imported').waitFor();
  await preview.captureScreen('logs-import-refused');
  await preview.pressButton('OK');

  await importLog(preview, REPEATED_TIME_LOG);
  await page.getByText('Log imported').waitFor();
  await preview.captureScreen('logs-imported');
});

test('the progress of a long import', async ({ preview, page }) => {
  const lines = Array.from(
    { length: 200_000 },
    (_, index) => `${index / 25}${',1.5'.repeat(50)}`
  );
  await preview.open('empty');
  await preview.openTab('Logs');

  await importLog(
    preview,
    createCsvFile(
      'drive.csv',
      [`Time${',Value'.repeat(50)}`, ...lines].join('\n')
    )
  );
  await page.getByRole('progressbar').waitFor();
  await preview.captureScreen('logs-import-progress');
});
