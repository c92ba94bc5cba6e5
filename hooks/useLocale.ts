import { createContext, use, useSyncExternalStore } from 'react';

import { i18n } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';
import { type CatalogName, getCatalog } from '@/utils/translations';

import { useLazyModule } from './useLazyModule';

export const LocaleContext = createContext(SOURCE_LOCALE);

const subscribeToLocale = (listener: () => void) => i18n.on('change', listener);
const getLocale = () => i18n.locale;

/** Follows `i18n.locale`. The root reads it once and provides it as context. */
export function useLocaleSubscription(): string {
  return useSyncExternalStore(subscribeToLocale, getLocale);
}

/**
 * Returns the active locale, and renders the component again when it changes. A component needs it if it shows text and
 * its parent would not render it again: a screen, a navigator, or a component in `memo`.
 */
export function useLocale(): string {
  return use(LocaleContext);
}

/** Suspends until the active language's catalogue has loaded. */
export function useCatalog(name: CatalogName): void {
  useLazyModule(getCatalog(name, useLocale()));
}
