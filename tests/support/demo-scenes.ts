import { expect } from './preview';

export async function openLiveDashboard(page, preview) {
  await preview.open();
  await expect(
    page.getByRole('button', { name: /^Adapter: Live/ })
  ).toBeVisible();
}

/** Freezes the drive in a logged pull, just as cylinder 2 knocks. */
export async function freezeAtKnock(preview) {
  await preview.evaluate(({ runtime, simulator }) => {
    runtime.recorder.arm();
    simulator.startPull({ hasKnock: true });

    return new Promise(resolve => {
      const unsubscribe = runtime.liveValues.warnings.onExcursionStart(() => {
        simulator.setDriveFrozen(true);
        unsubscribe();
        resolve();
      });
    });
  });
}

export async function openFullScreen(page, viewport) {
  await page.getByRole('button', { name: 'Quick View' }).click({ delay: 800 });
  await page.setViewportSize(viewport);
  await expect(page.getByTestId('quick-view')).toBeVisible();
}

/** Opens the demo log whose pull knocks. */
export async function openKnockLog(page, preview) {
  await preview.openTab('Logs');
  await page.getByRole('button', { name: /^Stage 2, revision 7/ }).click();
  await page.getByRole('heading', { name: 'Findings' }).waitFor();
}

export async function openComparison(page, preview) {
  await preview.pressButton('Compare');
  await page.getByRole('heading', { name: /^What changed/ }).waitFor();
}
