import type { Page } from '@playwright/test';

import { FONT_FAMILIES } from '@/constants/typography';
import { listBundledCharacters } from '@/dev/assets/fontCharacters';
import { LOCALES, SOURCE_LOCALE } from '@/utils/languages';
import { createLazyGetter } from '@/utils/lazy';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/fixtures';
import { changeDeviceLanguage, listPageTexts, listUntranslatedTexts, recordUserInput } from './support/languages';
import { listOverflowingElements } from './support/overflow';
import { reachScreenState } from './support/reachScreenState';
import { getVisibleText } from './support/tripScreens';

/** When set, every state is also saved there as a picture, in each language and layout. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

/** everyScreen.spec.ts checks the source language, so it is visited here only for its screenshots. */
const VISITED_LOCALES = SCREENSHOT_DIRECTORY ? LOCALES : LOCALES.filter((locale) => locale !== SOURCE_LOCALE);

/** The theme changes no layout, so `colorScheme` applies to screenshots only. */
const LAYOUTS = [
  { textPercent: 100, colorScheme: 'light', widths: [390, 320] },
  { textPercent: 200, colorScheme: 'dark', widths: [320] },
];
const WINDOW_HEIGHT = 844;
const MAX_SCREENSHOT_HEIGHT = 4000;

const getBundledCharacters = createLazyGetter(() => new Set(listBundledCharacters()));

/** Lists the texts that a bundled font would draw only in part, and the Japanese that is not in the Japanese font. */
async function listMixedFontTexts(page: Page, locale: string) {
  const bundledFonts = [FONT_FAMILIES.japanese, ...Object.values(FONT_FAMILIES.latin)];
  return (await listPageTexts(page)).filter(({ text, language, fontFamily }) => {
    if (!fontFamily) return false;
    if (language !== 'ja') return language === locale && bundledFonts.some((font) => fontFamily.includes(font));
    const isBundled = [...text.replace(/\s|\p{C}/gu, '')].every((character) => getBundledCharacters().has(character));
    return !isBundled || !fontFamily.startsWith(FONT_FAMILIES.japanese);
  });
}

/** Without it, whether a plan's wording or its placeholder is checked would depend on the machine's speed. */
async function waitForPlans(page: Page) {
  await getVisibleText(page, /^(Finding your best buy|Still comparing|Working out)/)
    .first()
    .waitFor({ state: 'hidden' });
}

/** Makes the window as tall as its scrolling content, so that the picture shows all of it. */
async function saveScreenshot(page: Page, path: string) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && getComputedStyle(element).overflowY === 'auto',
    );
    const frontView = scrollViews.at(-1);
    return frontView ? frontView.scrollHeight - frontView.clientHeight : 0;
  });
  const height = Math.min(WINDOW_HEIGHT + hiddenHeight, MAX_SCREENSHOT_HEIGHT);
  await page.setViewportSize({ ...page.viewportSize(), height });
  // A virtualised list takes its new width in the frame after the resize.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await page.screenshot({ path });
}

// Each state is reached once, in English. A change of language keeps it, so text that fails to follow is found too.
for (const state of SCREEN_STATES) {
  test(`${state.name}: translated, in one font and within the window in each language`, async ({
    page,
    context,
    seedSavedData,
  }) => {
    test.slow();
    await recordUserInput(context);
    await reachScreenState(state, { page, seedSavedData });
    await waitForPlans(page);

    for (const { textPercent, colorScheme, widths } of LAYOUTS) {
      // The change of language renders every component again, so each reads the new text size.
      await page.addStyleTag({ content: `html { font-size: ${textPercent}% }` });
      if (SCREENSHOT_DIRECTORY) await page.emulateMedia({ colorScheme });
      for (const locale of VISITED_LOCALES) {
        await changeDeviceLanguage(page, locale);
        if (textPercent === 100 && locale !== SOURCE_LOCALE) {
          expect.soft(await listUntranslatedTexts(page, locale), `English in ${locale}`).toEqual([]);
          expect.soft(await listMixedFontTexts(page, locale), `fonts in ${locale}`).toEqual([]);
        }
        for (const width of widths) {
          const layoutName = `${locale}/${width}-${textPercent}`;
          await page.setViewportSize({ width, height: WINDOW_HEIGHT });
          await expect.soft.poll(() => listOverflowingElements(page), `overflow in ${layoutName}`).toEqual([]);
          if (SCREENSHOT_DIRECTORY)
            await saveScreenshot(page, `${SCREENSHOT_DIRECTORY}/${layoutName}/${state.name}.png`);
        }
      }
    }
  });
}
