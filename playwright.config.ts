import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        // The full browser builds its own window and toolbar for every test.
        which.sync('chromium-headless-shell', { nothrow: true }) ??
        which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'e2e' }, { name: 'screenshots', testDir: 'e2e/screens' }],
});
