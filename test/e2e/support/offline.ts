import type { Page } from '@playwright/test';

/** Visits the app once and waits until its service worker has cached it. The test must allow service workers. */
export async function installApp(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/** Installs the app, closes it so that no request is in flight, and disconnects the browser. */
export async function installAppAndGoOffline(page: Page) {
  await installApp(page);
  await page.goto('about:blank');
  await page.context().setOffline(true);
}
