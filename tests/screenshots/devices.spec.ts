import { MAX_FONT_SCALE } from '../../src/theme/font-scale';
import {
  freezeAtKnock,
  openComparison,
  openFullScreen,
  openKnockLog,
  openLiveDashboard
} from '../support/demo-scenes';
import {
  createInsetsSetter,
  emulateFontScale,
  LANDSCAPE_INSETS,
  PORTRAIT_INSETS
} from '../support/device-emulation';
import { test } from '../support/preview';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  portraitInsets: NO_INSETS,
  landscapeInsets: NO_INSETS
};
const NOTCHED_PHONE = {
  viewport: { width: 390, height: 844 },
  portraitInsets: PORTRAIT_INSETS,
  landscapeInsets: LANDSCAPE_INSETS
};
const DEVICES = {
  'large-text-320': { ...SMALL_PHONE, fontScale: MAX_FONT_SCALE },
  'large-text-390': { ...NOTCHED_PHONE, fontScale: MAX_FONT_SCALE },
  notch: { ...NOTCHED_PHONE, fontScale: 1 }
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    const { viewport, fontScale, portraitInsets, landscapeInsets } = device;
    const landscapeViewport = {
      width: viewport.height,
      height: viewport.width
    };
    let setInsets;
    let captureScreen;

    /** Captures the screen with the element that has `text` at the top. */
    async function captureFrom(page, text, name) {
      await page
        .getByText(text)
        .last()
        .evaluate(element => element.scrollIntoView());
      await captureScreen(name);
    }

    test.use({ viewport });
    test.beforeEach(async ({ page, preview }) => {
      captureScreen = name => preview.captureScreen(`${deviceName}-${name}`);
      setInsets = await createInsetsSetter(page);
      await setInsets(portraitInsets);
      await emulateFontScale(page, fontScale);
    });

    test('first launch', async ({ page, preview }) => {
      await preview.open('empty');
      await captureScreen('first-launch');
      await preview.openTab('PIDs');
      await captureScreen('pids-empty');
      await preview.pickFile(
        () => preview.pressButton('Import CSV'),
        'tests/fixtures/csv/pids-community.csv'
      );
      await page.getByRole('button', { name: 'Close' }).hover();
      await captureScreen('pids-import');
      await preview.pressButton('Add 4 PIDs');
      await preview.openTab('Dashboard');
      await captureScreen('not-connected');
      await preview.pressButton('Connect');
      await page.getByRole('button', { name: /BLE_TO_ISOTP/ }).waitFor();
      await captureScreen('connect');
    });

    test('driving', async ({ page, preview }) => {
      await openLiveDashboard(page, preview);
      await freezeAtKnock(preview);
      await captureScreen('dashboard');
      await preview.openTab('Logs');
      await captureScreen('logs');
      await preview.openTab('Dashboard');
      await preview.pressButton('Quick View');
      await captureScreen('summary');
      await preview.pressButton('Close');
      await openFullScreen(page, landscapeViewport);
      await setInsets(landscapeInsets);
      await captureScreen('quick-view');
    });

    test('editing', async ({ page, preview }) => {
      await openLiveDashboard(page, preview);
      await preview.evaluate(({ simulator }) => simulator.setDriveFrozen(true));
      await preview.openTab('PIDs');
      await captureScreen('pids');
      await page
        .getByRole('button', { name: 'Engine Speed, variable' })
        .click();
      await captureScreen('pid-editor');
      await captureFrom(page, /^Source$/, 'pid-editor-source');
      await captureFrom(page, /^Gauge$/, 'pid-editor-gauge');
      await preview.pressButton('Back');
      await preview.openTab('Settings');
      await captureScreen('settings');
      await captureFrom(page, /^Units$/, 'settings-display');
      await preview.pressButton('Reset all data');
      await captureScreen('dialog');
      await preview.pressButton('Cancel');
      await page.getByRole('button', { name: /^Logging Settings/ }).click();
      await captureScreen('logging-settings');
    });

    test('reviewing', async ({ page, preview }) => {
      await preview.open();
      await openKnockLog(page, preview);
      await captureScreen('log');
      await captureFrom(page, /^Findings$/, 'findings');
      await openComparison(page, preview);
      await captureScreen('compare');
      await captureFrom(page, /^What changed/, 'changes');
      await preview.pressButton('Back');
      await page.setViewportSize(landscapeViewport);
      await setInsets(landscapeInsets);
      await captureFrom(page, /^Engine Speed/, 'log-landscape');
    });
  });
}
