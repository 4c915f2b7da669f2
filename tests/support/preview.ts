import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';

const FIRST_LOAD_TIMEOUT_MS = 240_000;
const SETTLE_DELAY_MS = 500;

function createPreview(page) {
  /** Runs `callback({ runtime, simulator }, argument)` in the page. */
  async function evaluate(callback, argument = undefined) {
    const handles = await page.evaluateHandle('globalThis.boostscope');

    return handles.evaluate(callback, argument);
  }

  return {
    evaluate,

    /** Opens a fresh install. With demo data, the app connects by itself. */
    async open(data: 'demo' | 'empty' = 'demo') {
      await page.goto(`/?data=${data}&panel=hidden`, {
        timeout: FIRST_LOAD_TIMEOUT_MS
      });
      await page
        .getByRole('tab', { name: 'Dashboard' })
        .waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
    },

    openTab: name => page.getByRole('tab', { name, exact: true }).click(),

    pressButton: name =>
      page.getByRole('button', { name, exact: true }).click(),

    /** Runs `openPicker` and picks a path or a `{ name, mimeType, buffer }`. */
    async pickFile(openPicker, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openPicker()
      ]);

      await chooser.setFiles(file);
    },

    /** Runs `startExport` and returns the shared file. */
    async readExport(startExport) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        startExport()
      ]);

      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8')
      };
    },

    /** Writes screenshots/NAME-dark.png and screenshots/NAME-light.png. */
    async captureScreen(name) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          path: `screenshots/${name}-${colorScheme}.png`
        });
      }
    }
  };
}

/** A test fails if the page throws or requests anything from another host. */
export const test = baseTest.extend({
  preview: async ({ page, baseURL }, provide) => {
    const failures = [];

    // Metro's hot-reload sockets would reload the page when a file is saved.
    await page.routeWebSocket(/./, () => {});
    page.on('pageerror', error => failures.push(error.stack));
    page.on('request', request => {
      if (
        /^https?:/.test(request.url()) &&
        !request.url().startsWith(baseURL)
      ) {
        failures.push(`Unexpected request to ${request.url()}`);
      }
    });

    await provide(createPreview(page));
    expect(failures).toEqual([]);
  }
});

export { expect };
