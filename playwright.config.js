const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./tools/setup/programs.mjs');

const port = process.env.PORT ?? '8099';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    // Each test would otherwise download the whole app. The offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--mute-audio'] },
  },
  projects: [
    { name: 'app', testDir: 'e2e', testIgnore: ['**/corpus/**', '**/browsers/**'] },
    { name: 'browsers', testDir: 'e2e/browsers', timeout: 300_000 },
    { name: 'corpus', testDir: 'e2e/corpus' },
    { name: 'bench', testDir: 'bench/browser', timeout: 900_000 },
  ],
  webServer: {
    command: 'npm start -- --stand-in',
    url: `${baseURL}/settings.json`,
    env: { PORT: port, DATA_DIR: (process.env.E2E_DATA_DIR ??= mkdtempSync(join(tmpdir(), 'studio-e2e-'))) },
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    timeout: 900_000,
  },
});
