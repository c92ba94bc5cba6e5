import type { Page } from '@playwright/test';

import { buildStoredText } from '@/test/support/savedData';

import { test } from './fixtures';
import { recordUserInput } from './languages';
import { emulatePhone } from './phone';
import { installStorageFaults, writeStoredText } from './storageFaults';

/** No route matches it. The app waits there between two tests. */
const IDLE_URL = '/idle';

/**
 * expo-router treats a `popstate` to an unknown entry as a new launch: it mounts the root layout again, which reopens the
 * store. Returns a function that waits for that.
 */
async function replaceUrl(page: Page, url: string) {
  const previousScreen = await page.locator('main').first().elementHandle();
  await page.evaluate((newUrl) => {
    history.replaceState(null, '', newUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  return async function waitForRemount() {
    await page.waitForFunction((screen) => !screen.isConnected, previousScreen);
    await previousScreen.dispose();
  };
}

/** Starts the app afresh at `url` in a `warmTest`. A second call in one test needs another `url`. */
export async function openApp(page: Page, url: string) {
  const waitForRemount = await replaceUrl(page, url);
  await waitForRemount();
}

async function closeApp(page: Page) {
  const waitForRemount = await replaceUrl(page, IDLE_URL);
  const discardButton = page.getByRole('button', { name: 'Discard', exact: true });
  await discardButton.or(page.getByText('There is no such page')).waitFor();
  if (await discardButton.isVisible()) await discardButton.press('Enter');
  await waitForRemount();
}

async function resetPage(page: Page) {
  await page.context().clearPermissions();
  await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
  await page.evaluate(() => {
    localStorage.clear();
    sessionStorage.clear();
    document.documentElement.style.fontSize = '';
    window.userTexts = [];
    // The browser's own members are on the prototypes, so every own property is a test's stub.
    for (const api of [navigator, navigator.permissions, navigator.geolocation]) {
      for (const name of Object.getOwnPropertyNames(api)) delete api[name];
    }
  });
}

/**
 * A test on its worker's shared page, where the scripts stay loaded and the content indexes stay built. It opens the app
 * with `openApp`. A test of loading, of a restart, of a second tab or of another locale or time zone needs `test` instead.
 */
export const warmTest = test.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const context = await browser.newContext({ ...project.use, ...project.use.contextOptions });
      const page = await context.newPage();
      await emulatePhone(page);
      await installStorageFaults(context);
      await recordUserInput(context);
      await page.goto(IDLE_URL);
      await provide(page);
      await context.close();
    },
    { scope: 'worker' },
  ],

  context: ({ workerPage }, provide) => provide(workerPage.context()),

  page: async ({ workerPage, viewport }, provide, testInfo) => {
    await workerPage.setViewportSize(viewport);
    await provide(workerPage);
    // After a failure Playwright replaces the worker, and so the page.
    if (testInfo.status !== 'passed') return;
    await closeApp(workerPage);
    await resetPage(workerPage);
  },

  seedSavedData: ({ page }, provide) => provide((savedData) => writeStoredText(page, buildStoredText(savedData))),
});
