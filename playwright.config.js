const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const EXPORT_URL = 'http://localhost:4173';

// PREVIEW_URL selects a running `npm run dev` in place of the export in dev/dist.
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-quic',
        '--disable-gpu',
      ],
    },
  },
  webServer: previewUrl ? undefined : { command: 'node e2e/support/serveExport.js 4173', url: EXPORT_URL },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screens', testMatch: 'screens.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
    { name: 'benchmark', testDir: 'scripts/benchmark', testMatch: 'screenBenchmark.js', timeout: 0 },
  ],
});
