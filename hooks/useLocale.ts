import { useSyncExternalStore } from 'react';

import { i18n } from '@/utils/i18n';
import { type CatalogName, getCatalog } from '@/utils/translations';

import { useLazyModule } from './useLazyModule';

const subscribeToLocale = (listener: () => void) => i18n.on('change', listener);
const getLocale = () => i18n.locale;

/**
 * Returns the active locale, and renders the component again when it changes. A component needs it if it shows text and
 * its parent would not render it again: a screen, a navigator, or a component in `memo`.
 */
export function useLocale(): string {
  return useSyncExternalStore(subscribeToLocale, getLocale);
}

/** Suspends until the active language's catalogue has loaded. */
export function useCatalog(name: CatalogName): void {
  useLazyModule(getCatalog(name, useLocale()));
}
