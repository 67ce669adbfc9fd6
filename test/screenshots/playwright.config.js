const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const browserTestConfig = require('../../playwright.config');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');

module.exports = defineConfig({
  ...browserTestConfig,
  testDir: '.',
  outputDir: path.join(ROOT_DIRECTORY, browserTestConfig.outputDir),
  timeout: 300_000,
  webServer: { ...browserTestConfig.webServer, cwd: ROOT_DIRECTORY },
});
