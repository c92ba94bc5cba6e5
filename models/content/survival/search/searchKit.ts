import { i18n } from '@/utils/i18n';
import { memoizeByValue } from '@/utils/lazy';

import { createKitSearch } from './createKitSearch';
import { ENGLISH } from './english';
import type { KitMatches, SearchLanguage } from './types';

export const LANGUAGES_BY_LOCALE: Partial<Record<string, SearchLanguage>> = { en: ENGLISH };

const getKitSearch = memoizeByValue((locale: string) => createKitSearch(LANGUAGES_BY_LOCALE[locale] ?? ENGLISH));

/** Builds the index ahead of the first query. */
export function prepareKitSearch(): void {
  getKitSearch(i18n.locale);
}

/** Searches in the active language, romaji or Japanese, best match first. Returns null if `query` has no term. */
export function searchKit(query: string): KitMatches | null {
  return getKitSearch(i18n.locale)(query);
}
