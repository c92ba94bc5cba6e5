import { readdirSync, readFileSync } from 'node:fs';

import type { BrowserContext, Page } from '@playwright/test';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { FONT_FAMILIES } from '@/constants/typography';
import { listBundledCharacters } from '@/dev/assets/fontCharacters';
import { advanceTariffs } from '@/models/content/loader/booking';
import { translatedNames } from '@/models/content/loader/search';
import { createLazyGetter, memoizeByValue } from '@/utils/lazy';

/** They are shown as the seller's site names them. */
const ADVANCE_FARE_NAMES = advanceTariffs.flatMap(({ products }) => products.map(({ name }) => name));

interface PageText {
  text: string;
  language: string;
  /** Absent for a label that is only read aloud. */
  fontFamily?: string;
}

/** Changes the browser's language under the running app, and waits until the app follows. */
export async function changeDeviceLanguage(page: Page, locale: string) {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    return new Promise((resolve) => {
      const root = document.documentElement;
      new MutationObserver(() => root.lang === languageTag && resolve()).observe(root, { attributeFilter: ['lang'] });
      window.dispatchEvent(new Event('languagechange'));
    });
  }, locale);
}

/** Collects everything that the test types or picks as a file, which the app may show as it is. */
export async function recordUserInput(context: BrowserContext) {
  await context.addInitScript(() => {
    window.userTexts = [];
    async function recordInput({ target }) {
      const fileText = await target.files?.[0]?.text();
      window.userTexts.push(...(fileText?.match(/(?<="name": ?")[^"]+/g) ?? [target.value]));
    }
    window.addEventListener('input', recordInput, { capture: true });
  });
}

/** Returns what the traveller wrote: the recorded input, and the free text of the saved data. */
function readUserText(page: Page): Promise<string> {
  return page.evaluate((key) => {
    // A leg's end with a station id is displayed by that id, so its stored name is not the traveller's text.
    const storedText = (localStorage[key] ?? '').replace(/"stationId":"[^"]+","name":"[^"]+"/g, '');
    return [...window.userTexts, ...(storedText.match(/(?<="(name|note|train)":")[^"]+/g) ?? [])].join(' ');
  }, SAVED_DATA_KEY);
}

/** Lists the rendered text, the placeholders and the screen-reader labels. */
function listPageTexts(page: Page): Promise<PageText[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      // A toast keeps the words with which it was shown.
      .filter((element) => !element.closest('[data-testid=toast]'))
      .flatMap((element) => {
        const language = element.closest('[lang]').lang;
        const labels = ['aria-label', 'aria-valuetext', 'placeholder'].map((name) => element.getAttribute(name));
        const textNodes = element.matches('textarea')
          ? []
          : [...element.childNodes].filter((node) => node instanceof Text);
        return [
          ...labels.filter(Boolean).map((text) => ({ text, language })),
          ...textNodes.map(({ data }) => ({ text: data, language, fontFamily: getComputedStyle(element).fontFamily })),
        ];
      }),
  );
}

/** Lists the words in Latin letters, except web addresses and codes in capitals such as JR, KRW and JY17. */
function listLatinWords(text: string): string[] {
  return text.replace(/[\w.-]+\.[a-z]{2,}(\/\S*)?/g, '').match(/\p{Script=Latin}+[a-z]\p{Script=Latin}*/gu) ?? [];
}

/** The brands, licences and romaji that the language's own translations keep. */
const getKeptWords = memoizeByValue((locale: string) => {
  const directory = `assets/locales/${locale}/compiled`;
  const catalogs = readdirSync(directory).map((file) => JSON.parse(readFileSync(`${directory}/${file}`, 'utf8')));
  const text = [...catalogs, translatedNames[locale] ?? {}].flatMap(Object.values).join('\n');
  const textWithoutPlaceholders = text.replace(/\{\w+(, \w+,)?|\b(one|other) ?(?=\{)/g, ' ');
  return new Set([textWithoutPlaceholders, ...ADVANCE_FARE_NAMES].flatMap(listLatinWords));
});

/** Lists the texts in `locale` with a word in Latin letters that neither its translations nor the traveller wrote. */
function listUntranslatedTexts(pageTexts: PageText[], userText: string, locale: string): string[] {
  const userWords = new Set(listLatinWords(userText));
  const isUntranslated = (word: string) => !getKeptWords(locale).has(word) && !userWords.has(word);
  const texts = pageTexts.filter(({ language }) => language === locale).map(({ text }) => text);
  return [...new Set(texts)].filter((text) => listLatinWords(text).some(isUntranslated));
}

const getBundledCharacters = createLazyGetter(() => new Set(listBundledCharacters()));

/** Lists the texts that a bundled font would draw only in part, and the Japanese that is not in the Japanese font. */
function listMixedFontTexts(pageTexts: PageText[], locale: string): PageText[] {
  const bundledFonts = [FONT_FAMILIES.japanese, ...Object.values(FONT_FAMILIES.latin)];
  return pageTexts.filter(({ text, language, fontFamily }) => {
    if (!fontFamily) return false;
    if (language !== 'ja') return language === locale && bundledFonts.some((font) => fontFamily.includes(font));
    const isBundled = [...text.replace(/\s|\p{C}/gu, '')].every((character) => getBundledCharacters().has(character));
    return !isBundled || !fontFamily.startsWith(FONT_FAMILIES.japanese);
  });
}

export async function findLanguageFaults(page: Page, locale: string) {
  const pageTexts = await listPageTexts(page);
  return {
    untranslatedTexts: listUntranslatedTexts(pageTexts, await readUserText(page), locale),
    mixedFontTexts: listMixedFontTexts(pageTexts, locale),
  };
}
