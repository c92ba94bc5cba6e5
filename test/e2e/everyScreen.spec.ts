import type { Page } from '@playwright/test';

import { TRANSLATED_LOCALES } from '@/test/support/languages';
import { listUnvisitedRouteFiles } from '@/test/support/routeFiles';
import { SOURCE_LOCALE } from '@/utils/languages';

import { SCREEN_STATES } from './states';
import { listAxeViolations } from './support/axe';
import { expect } from './support/fixtures';
import { changeDeviceLanguage, findLanguageFaults } from './support/languages';
import { listLayoutFaults } from './support/layoutFaults';
import { doubleTextSize } from './support/phone';
import { listUnreachableControls } from './support/reachability';
import { reachScreenState } from './support/reachScreenState';
import { saveFullScreenshot } from './support/screenshots';
import { getVisibleText } from './support/tripScreens';
import { warmTest as test } from './support/warmTest';

/** When set, every state is also saved there as a picture, in each language and layout. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Without it, whether a plan's wording or its placeholder is checked would depend on the machine's speed. */
async function waitForPlans(page: Page) {
  await getVisibleText(page, /^(Finding your best buy|Still comparing|Working out)/)
    .first()
    .waitFor({ state: 'hidden' });
}

async function checkLayout(page: Page, stateName: string, locale: string, textPercent: number) {
  const layoutName = `${locale}/${page.viewportSize().width}-${textPercent}`;
  await expect.soft.poll(() => listLayoutFaults(page), layoutName).toEqual([]);
  if (SCREENSHOT_DIRECTORY) await saveFullScreenshot(page, `${SCREENSHOT_DIRECTORY}/${layoutName}/${stateName}.png`);
}

/** Checks the current viewport and then the other, so that each language costs one resize. */
async function checkBothViewports(page: Page, stateName: string, locale: string) {
  await checkLayout(page, stateName, locale, 100);
  await page.setViewportSize(page.viewportSize().width === SMALL_VIEWPORT.width ? DEFAULT_VIEWPORT : SMALL_VIEWPORT);
  await checkLayout(page, stateName, locale, 100);
}

test('SCREEN_STATES visits every route under app/', () => {
  expect(listUnvisitedRouteFiles(SCREEN_STATES.map(({ url }) => url))).toEqual([]);
});

// Each state is reached once, in English. A change of language keeps it, so text that fails to follow is found too.
// The `browserErrors` fixture also fails each test on a console error or a request to another origin.
for (const state of SCREEN_STATES) {
  test(`${state.name}: accessible, translated and unclipped`, async ({ page, seedSavedData }) => {
    await reachScreenState(state, { page, seedSavedData });
    await waitForPlans(page);

    await test.step('English', async () => {
      expect.soft(await listAxeViolations(page), 'light theme').toEqual([]);
      await expect.soft.poll(() => listUnreachableControls(page)).toEqual([]);
      await checkBothViewports(page, state.name, SOURCE_LOCALE);
    });

    for (const locale of TRANSLATED_LOCALES) {
      await test.step(locale, async () => {
        await changeDeviceLanguage(page, locale);
        expect.soft(await findLanguageFaults(page, locale)).toEqual({ untranslatedTexts: [], mixedFontTexts: [] });
        await checkBothViewports(page, state.name, locale);
      });
    }

    // axe accepts less contrast in large text, so the dark theme is checked at the default size.
    await test.step('Dark theme', async () => {
      await page.setViewportSize(SMALL_VIEWPORT);
      await page.emulateMedia({ colorScheme: 'dark' });
      expect.soft(await listAxeViolations(page), 'dark theme').toEqual([]);
    });

    await test.step('200% text', async () => {
      await doubleTextSize(page);
      for (const locale of [...TRANSLATED_LOCALES, SOURCE_LOCALE]) {
        // The change of language renders every component again, so each reads the new text size.
        await changeDeviceLanguage(page, locale);
        await checkLayout(page, state.name, locale, 200);
      }
    });
  });
}
