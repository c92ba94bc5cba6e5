import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { usePreferredLocale } from '@/hooks/usePreferredLocale';
import { setDocumentLanguage } from '@/utils/documentLanguage';
import { i18n } from '@/utils/i18n';
import { selectLocale } from '@/utils/languages';
import { resetFailedImports } from '@/utils/lazyModule';
import { CATALOG_NAMES, loadCatalogs } from '@/utils/translations';

/** Starts loading the device's language while the saved data, which may select another, is still being read. */
export function preloadLanguage(deviceTags: readonly string[]): void {
  // `LanguageGate` gets the same promise, and handles its failure.
  loadCatalogs(selectLocale(deviceTags), ['launch']).catch(() => {});
}

/** Keeps the preferred language active. At launch it renders `fallback` until that language has loaded. */
export function LanguageGate({ fallback, children }: { fallback: ReactNode; children: ReactNode }) {
  const locale = usePreferredLocale();
  const [isLaunching, setIsLaunching] = useState(locale !== i18n.locale);

  // After launch every catalogue loads first, so that no open screen suspends.
  const loadLanguage = useEffectEvent((newLocale: string) =>
    loadCatalogs(newLocale, isLaunching ? ['launch'] : CATALOG_NAMES),
  );

  useEffect(() => {
    if (locale === undefined) return;
    let isCurrent = true;
    void loadLanguage(locale)
      .then(() => {
        if (!isCurrent) return;
        setDocumentLanguage(locale);
        i18n.activate(locale);
      })
      // A browser can be offline before it has cached the language. The app then keeps the one that it has.
      .catch(resetFailedImports)
      .then(() => isCurrent && setIsLaunching(false));
    return () => {
      isCurrent = false;
    };
  }, [locale]);

  return isLaunching ? fallback : children;
}
