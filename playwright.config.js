const { defineConfig } = require('@playwright/test');
const { WEB_PORT } = require('./dev/emulatorConfig');
const { getLaunchOptions } = require('./test/browser/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  outputDir: `test-results/${WEB_PORT}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The emulator sometimes never reports a write that races a listener's start.
  retries: 1,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: `http://localhost:${WEB_PORT}`,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 1440, height: 900 },
  },
  webServer: {
    command: 'npm run dev:preview',
    url: `http://127.0.0.1:${WEB_PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
