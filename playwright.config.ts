import { defineConfig } from '@playwright/test';
import { findProgram } from './test/servers/process/findProgram';
import { WINDOW_SIZES } from './test/setup/windowSizes';

// Playwright empties its output directory, so each run has its own. Workers inherit the variable.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `.output/playwright/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './test/e2e/setup/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: WINDOW_SIZES.phone,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium'), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
