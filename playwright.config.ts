import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

// A test's page closes too soon to gain from optimised code or from site isolation.
const SHORT_LIVED_PAGE_ARGS = [
  '--js-flags=--no-maglev --no-opt',
  '--disable-site-isolation-trials',
];

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/templateDatabase.ts', './test/e2e/support/buildWebApp.ts'],
  fullyParallel: true,
  // Each worker runs a server, so the count is bounded by PostgreSQL's connection limit.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    // It would download the whole app into every profile, and hide requests from page.route.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(SHORT_LIVED_PAGE_ARGS),
  },
});
