import {
  createLogChannel,
  createPullLog,
  storeLog
} from '../features/review/log-fixture';
import { openComparison } from '../support/demo-scenes';
import { test } from '../support/preview';

const LANDSCAPE = { width: 844, height: 390 };
const NARROW = { width: 320, height: 640 };
const WIDE = { width: 430, height: 932 };

const REVISION_6 = {
  ...createPullLog([
    { boostBar: 1.5, intakeCelsius: 29 },
    { boostBar: 1.3, gear: 2 },
    { startRpm: 7000, gear: 1 }
  ]),
  name: 'Stage 2, revision 6',
  startedAt: '2026-01-07T12:00:00.000Z',
  calibration: { partNumber: '5G0906259L', softwareVersion: '0002' }
};
const REVISION_7 = {
  ...createPullLog([{ boostBar: 1.7, knockRpm: 5720, intakeCelsius: 31 }]),
  name: 'Stage 2, revision 7',
  calibration: { fileName: 'stage2_r7.bin' }
};

/** 100 PIDs with 32-character names, 7-digit values, gaps and no pull. */
const OVERFULL_LOG = {
  name: 'Stage 3 hybrid turbo on E50 with the new intercooler, second attempt',
  state: 'interrupted',
  channels: Array.from({ length: 100 }, (_, index) =>
    createLogChannel(
      `Exhaust Manifold Pressure ${String(index).padStart(6, '0')}`,
      'Pa'
    )
  ),
  rows: Array.from({ length: 300 }, (_, row) =>
    Array.from({ length: 100 }, (_, column) => {
      const isUnread = column === 2 || (row > 100 && row < 140 && row !== 120);

      return isUnread ? NaN : 1_234_567 + Math.sin(row / 20) * 1e5 * column;
    })
  )
};

/** Stores `logs` in an empty install and opens the last one. */
async function openLastLog(page, preview, logs) {
  await preview.open('empty');

  for (const log of logs) {
    await preview.evaluate(storeLog, log);
  }

  await preview.openTab('Logs');
  await page
    .getByRole('button', { name: logs.at(-1).name })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Findings' }).waitFor();
}

async function captureSizes(page, preview, name) {
  for (const [sizeName, size] of Object.entries({
    narrow: NARROW,
    wide: WIDE,
    landscape: LANDSCAPE
  })) {
    await page.setViewportSize(size);
    await preview.captureScreen(`${name}-${sizeName}`);
  }
}

test('Log Detail', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_7]);
  await preview.captureScreen('log-detail');

  await page.getByRole('button', { name: /^Knock on cylinder 2/ }).click();
  await preview.captureScreen('log-detail-finding');
  await captureSizes(page, preview, 'log-detail');
});

test('Log Detail sheets', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_7]);
  await preview.pressButton('PIDs');
  await preview.captureScreen('log-detail-pids');

  await preview.pressButton('Done');
  await preview.pressButton('Check PID roles');
  await preview.captureScreen('log-detail-roles');

  await preview.pressButton('Pedal, Pedal Pos');
  await preview.captureScreen('log-detail-role-choice');
});

test('Log Detail while recording', async ({ page, preview }) => {
  const rows = REVISION_7.rows.slice(0, 1);

  await openLastLog(page, preview, [
    { ...REVISION_7, rows, state: 'recording' }
  ]);
  await preview.captureScreen('log-detail-recording');
});

test('Log Detail overfull', async ({ page, preview }) => {
  await page.setViewportSize(NARROW);
  await openLastLog(page, preview, [OVERFULL_LOG]);
  await preview.captureScreen('log-detail-overfull');

  await preview.pressButton('PIDs');

  for (let index = 3; index < 10; index++) {
    await page.getByRole('checkbox').nth(index).click();
  }

  await preview.captureScreen('log-detail-lane-limit');

  await preview.pressButton('Done');
  await page.getByText('No pulls in this log').scrollIntoViewIfNeeded();
  await preview.captureScreen('log-detail-no-pulls');
});

test('Log Detail of a deleted log', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_7]);
  await preview.evaluate(({ runtime }) => runtime.logs.deleteAll());
  await preview.captureScreen('log-detail-deleted');
});

test('Compare', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_6, REVISION_7]);
  await openComparison(page, preview);
  await preview.captureScreen('compare');
  await captureSizes(page, preview, 'compare');
});

test('Compare with other pulls', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_6, REVISION_7]);
  await preview.pressButton('Compare');
  await page.getByRole('button', { name: /^Before:/ }).click();
  await page.getByRole('radio', { name: /^Pull 2/ }).waitFor();
  await preview.captureScreen('compare-picker');

  await page.getByRole('radio', { name: /^Pull 2/ }).click();
  await page.getByText(/different gears/).scrollIntoViewIfNeeded();
  await preview.captureScreen('compare-other-gear');

  await page.getByRole('button', { name: /^Before:/ }).click();
  await page.getByRole('radio', { name: /^Pull 3/ }).click();
  await preview.captureScreen('compare-no-overlap');
});

test('Compare without another pull', async ({ page, preview }) => {
  await openLastLog(page, preview, [REVISION_7]);
  await preview.pressButton('Compare');
  await preview.captureScreen('compare-empty');
});
