const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./scripts/lib/chromium.cjs');

const EXCLUSIVE_SPECS = '**/*.exclusive.spec.js';

module.exports = defineConfig({
  testDir: 'tests/e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can lose a write that coincides with the start of a listener.
  retries: 1,
  // The emulators need about one core.
  workers: availableParallelism() < 4 ? 2 : 3,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_BASE_URL ?? 'http://localhost:8081',
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Cairo',
    actionTimeout: 30_000,
    // A service worker hides requests from `page.route`. Its own tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'shared', testMatch: '**/*.spec.js', testIgnore: EXCLUSIVE_SPECS },
    // These files clear the database, so they are opt-in: `npm test` runs them last and alone.
    ...(process.env.E2E_EXCLUSIVE
      ? [{ name: 'exclusive', testMatch: EXCLUSIVE_SPECS, workers: 1 }]
      : []),
  ],
});
