import {
  freezeAtKnock,
  openComparison,
  openFullScreen,
  openKnockLog,
  openLiveDashboard
} from '../support/demo-scenes';
import { test } from '../support/preview';

test('a logged pull', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await freezeAtKnock(preview);
  await preview.captureScreen('readme-dashboard');
  await openFullScreen(page, { width: 844, height: 390 });
  await preview.captureScreen('readme-quick-view');
});

test('the PID list and a reviewed pull', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  // A pull of the simulated car would add a warning banner.
  await preview.evaluate(({ simulator }) => simulator.setDriveFrozen(true));
  await preview.openTab('PIDs');
  await preview.captureScreen('readme-pids');

  await openKnockLog(page, preview);
  await page.getByRole('button', { name: /^Knock on cylinder 2/ }).click();
  await preview.captureScreen('readme-log');

  await openComparison(page, preview);
  await preview.captureScreen('readme-compare');
});
