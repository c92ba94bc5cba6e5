import { runInBackground } from '@/utils/backgroundTask';
import { removeZhuyin } from '@/utils/composingText';
import { getActiveLanguage, i18n, translateContent } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';
import { memoizeByValue } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import { getCatalog } from '@/utils/translations';

import { createKitSearch } from './createKitSearch';
import { ENGLISH } from './english';
import type { KitMatches, SearchLanguage } from './types';

const MAX_ENTRY_COUNT = 12;
const MAX_SIGN_COUNT = 10;

/** Throws unless the kit's catalogue of `locale` has loaded. */
export function getSearchLanguage(locale: string): SearchLanguage {
  if (locale === SOURCE_LOCALE) return ENGLISH;
  const searchFile = getCatalog('kit', locale).read()?.kitSearch;
  if (!searchFile) throw new Error(`The kit catalogue of locale ${locale} has not loaded`);
  return { ...(searchFile as SearchLanguage), translateText: translateContent };
}

const getSearchGetter = memoizeByValue((locale: string) =>
  createSteppedGetter(() => createKitSearch(getSearchLanguage(locale))),
);

const getKitSearch = (locale: string) => getSearchGetter(locale)();

/** Builds the index in the background, ahead of the first query. */
export function prepareKitSearch(): Promise<void> {
  return runInBackground(getSearchGetter(i18n.locale).prepare());
}

/** Lists the languages in which to search for `query`, in the order of their results. */
function listQueryLocales(query: string): string[] {
  if (i18n.locale === SOURCE_LOCALE || !/[a-z]/i.test(query)) return [i18n.locale];
  const isInOwnScript = getActiveLanguage().script === 'latin' || /(?![a-z])\p{L}/iu.test(query);
  return isInOwnScript ? [i18n.locale, SOURCE_LOCALE] : [SOURCE_LOCALE, i18n.locale];
}

/**
 * Searches in the active language, English, romaji or Japanese. Emergencies come first, then the best match. Returns
 * null if `query` has no term.
 */
export function searchKit(query: string): KitMatches | null {
  const text = removeZhuyin(query);
  const results = listQueryLocales(text).flatMap((locale) => getKitSearch(locale)(text) ?? []);
  if (results.length === 0) return null;

  const documents = [...results.flatMap(({ emergencies }) => emergencies), ...results.flatMap(({ ranked }) => ranked)];
  const matches = [...new Map(documents.map((document) => [document.key, document])).values()];
  return {
    entries: matches.flatMap(({ entry }) => entry ?? []).slice(0, MAX_ENTRY_COUNT),
    signs: matches.flatMap(({ sign }) => sign ?? []).slice(0, MAX_SIGN_COUNT),
  };
}
