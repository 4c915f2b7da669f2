const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const PORT = process.env.PREVIEW_PORT ?? '8081';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name))
      )
      .find(candidate => fs.existsSync(candidate));

  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.'
    );
  }

  return executablePath;
}

module.exports = defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader']
    }
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2 }
    }
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  }
});
