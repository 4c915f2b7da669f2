import { LONG_PID_LIST } from '../features/dashboard/dashboard-pids';
import {
  freezeAtKnock,
  openFullScreen,
  openLiveDashboard
} from '../support/demo-scenes';
import { expect, test } from '../support/preview';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Replaces the list with 100 PIDs that have long names and 7-digit values. */
async function loadOverfullList(preview) {
  await preview.evaluate(async ({ runtime: { pidList }, simulator }) => {
    const [template] = pidList.store.getState().pids;
    const styles = ['ROUND', 'ROUND', 'BAR_H', 'BAR_V', 'NUMBER', 'BAR_H'];
    const pids = Array.from({ length: 100 }, (_, index) => ({
      ...template,
      name: `Turbine Inlet Pressure Bank ${1000 + index}`,
      variable: String.fromCharCode(
        97 + Math.floor(index / 26),
        97 + (index % 26)
      ),
      unit: 'mg/stk',
      scale: index % 3 === 1 ? -100 : 100,
      rangeMin: -2_000_000,
      rangeMax: 2_000_000,
      warnMax: index === 2 ? 1_000_000 : null,
      tabField: `Default|${styles[index % styles.length]};A very long tab name ${index % 4}`
    }));

    simulator.engine.setRawBytes(template.identifierHex, '3039');
    await pidList.deleteAll();
    await pidList.addPids(pids);
  });
}

test('first launch', async ({ page, preview }) => {
  await preview.open('empty');
  await preview.captureScreen('dashboard-first-launch');
  await page.setViewportSize(SMALL_VIEWPORT);
  await preview.captureScreen('dashboard-first-launch-320');
  await preview.pressButton('Use the starter list');
  await preview.captureScreen('dashboard-not-connected-320');
  await page.setViewportSize({ width: 430, height: 932 });
  await preview.captureScreen('dashboard-not-connected-430');
});

test('a pull with knock', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await preview.captureScreen('dashboard');
  await freezeAtKnock(preview);
  await preview.captureScreen('dashboard-warning');
  await preview.openTab('Logs');
  await preview.captureScreen('logs-warning');
  await preview.openTab('Dashboard');
  await preview.openTab('Airflow');
  await preview.captureScreen('dashboard-airflow');
  await preview.openTab('Default');
  await preview.pressButton('Quick View');
  await preview.captureScreen('quick-view-summary');
  await preview.pressButton('Full screen');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await preview.captureScreen('quick-view');
  await page.setViewportSize({ width: 568, height: 320 });
  await preview.captureScreen('quick-view-small');
});

test('link loss', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await freezeAtKnock(preview);
  await preview.evaluate(({ runtime, simulator }) => {
    simulator.setAdapterPowered(false);
    runtime.liveValues.warnings.dismissAll();
  });
  await expect(page.getByText('Log saved')).toBeVisible();
  await preview.captureScreen('dashboard-adapter-lost');
  await preview.evaluate(({ simulator }) => {
    simulator.setIgnition(false);
    simulator.setAdapterPowered(true);
  });
  await expect(page.getByText('Ignition off')).toBeVisible();
  await preview.captureScreen('dashboard-ignition-off');
});

test('faults', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await preview.evaluate(async ({ runtime, simulator }) => {
    await runtime.connection.disconnect();
    simulator.setMode3ePatch('none');
    simulator.engine.refuseIdentifier('10C0', 0x33);
    simulator.engine.omitIdentifier('1001');
    simulator.engine.setRawBytes('210F', '03');
    await runtime.preferences.update({ equation: 'x>5' });
    runtime.connection.connectToLastAdapter();
  });
  await expect(page.getByText(/high-speed logging patch/)).toBeVisible();
  await preview.captureScreen('dashboard-faults');
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.getByRole('button', { name: /^Log: / }).click();
  await preview.captureScreen('dashboard-cannot-arm-320');
});

test('sample rate limited', async ({ page, preview }) => {
  await preview.open('empty');
  await preview.evaluate(async ({ runtime }, pids) => {
    await runtime.pidList.addPids(pids);
    await runtime.preferences.update({ units: 'imperial' });
  }, LONG_PID_LIST);
  await preview.pressButton('Connect');
  await page.getByRole('button', { name: /BLE_TO_ISOTP/ }).click();
  const notice = page.getByRole('button', { name: /^Sample rate limited/ });
  await expect(notice).toBeVisible();
  await preview.captureScreen('dashboard-rate-limited');
  await notice.click();
  await preview.captureScreen('dashboard-priority-offer');
});

test('empty tab', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await preview.evaluate(({ runtime: { pidList } }) =>
    pidList.setEnabled(
      pidList.store
        .getState()
        .pids.filter(pid => pid.tabField.includes('Default'))
        .map(pid => pid.id),
      false
    )
  );
  await preview.captureScreen('dashboard-empty-tab');
});

test('overfull', async ({ page, preview }) => {
  await openLiveDashboard(page, preview);
  await loadOverfullList(preview);
  await expect(page.getByRole('button', { name: /^Warning: / })).toBeVisible();
  await preview.captureScreen('dashboard-overfull');
  await page.setViewportSize(SMALL_VIEWPORT);
  await preview.captureScreen('dashboard-overfull-320');
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 100_000);
  await expect(
    page.getByRole('button', { name: /^Turbine.* 1099,/ })
  ).toBeInViewport();
  await preview.captureScreen('dashboard-overfull-end-320');
  await preview.pressButton('Quick View');
  await preview.captureScreen('quick-view-summary-overfull-320');
  await preview.pressButton('Close');
  await openFullScreen(page, LANDSCAPE_VIEWPORT);
  await preview.captureScreen('quick-view-overfull');
});
