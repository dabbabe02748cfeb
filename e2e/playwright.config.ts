import { defineConfig } from '@playwright/test';
import { TEST_TIME_ZONE } from '../server/test/support/timeZone.ts';
import { getChromiumLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: '**/e2e/scratch/**' },
    // Git ignores scratch/, which holds throwaway specs that take screenshots.
    { name: 'scratch', testDir: 'scratch', timeout: 600_000 },
  ],
});
