const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

// Workers inherit the id, and concurrent runs do not erase each other's results.
process.env.E2E_RUN_ID ??= String(process.pid);

const findChromium = () =>
  execSync(
    'command -v chromium || command -v chromium-browser || { echo "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable." >&2; exit 1; }',
    { encoding: 'utf8' },
  ).trim();

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
      args: ['--disable-background-networking'],
    },
  },
});
