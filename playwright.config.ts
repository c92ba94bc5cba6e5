import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // A control that is sliding in can move from under a tap. The tests of motion opt in.
    contextOptions: { reducedMotion: 'reduce' },
    // Only the offline tests need the service worker, and they opt in.
    serviceWorkers: 'block',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `npm run preview -- --port ${port}`, port },
});
