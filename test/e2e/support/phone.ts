import type { BrowserContext, Locator, Page } from '@playwright/test';

/** Those of an iPhone with a 390 by 844 screen. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const DELIBERATE_TAP_INTERVAL_MS = 1000;
const DOUBLE_TAP_INTERVAL_MS = 200;

async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/**
 * Stamps each tap a second after the previous one. Playwright taps faster than a person can read, so by the real clock
 * the app would take two steps of a test for a double tap, depending on the machine's load.
 */
async function installTapClock(context: BrowserContext) {
  await context.addInitScript((defaultIntervalMs) => {
    let tapTimeMs = 0;
    const stampTap = (event) => {
      tapTimeMs += window.nextTapIntervalMs ?? defaultIntervalMs;
      delete window.nextTapIntervalMs;
      Object.defineProperty(event, 'timeStamp', { value: tapTimeMs });
    };
    window.addEventListener('click', stampTap, { capture: true });
  }, DELIBERATE_TAP_INTERVAL_MS);
}

/** Gives `page` and every later page of its context a notch and a home bar, and their taps a person's pace. */
export async function emulatePhone(page: Page) {
  await installTapClock(page.context());
  await emulateSafeArea(page);
  // A test can end, and close the page, before the emulation has been applied.
  page.context().on('page', (newPage) => emulateSafeArea(newPage).catch(() => {}));
}

/** A browser applies its text size setting to the root font size. */
export async function doubleTextSize(page: Page) {
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
}

/** Taps the centre of `target` twice, as one double tap. The second tap lands once `result` of the first is visible. */
export async function doubleTap(target: Locator, result: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await target.tap();
  await result.waitFor();
  await page.evaluate((intervalMs) => (window.nextTapIntervalMs = intervalMs), DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForFunction(() => window.nextTapIntervalMs === undefined);
}
