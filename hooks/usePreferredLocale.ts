import { useEffect, useState, useSyncExternalStore } from 'react';

import { LANGUAGE_COPY_KEY } from '@/constants/storageKeys';
import { LOCALES, selectLocale } from '@/utils/languages';

import { useSavedData } from './useSavedData';
import { useServices } from './useServices';
import { useStoreState } from './useStoreState';

/** Returns the locale that the device's list of languages selects. */
export function useDeviceLocale(): string {
  const { languages } = useServices();
  return useSyncExternalStore(languages.subscribe, () => selectLocale(languages.listTags()));
}

/**
 * Returns `settings.language`. It keeps a copy under a key of its own, and returns that while the saved data is corrupt
 * or newer. The result is undefined until the copy has been read.
 */
function useLanguageSetting(): string | null | undefined {
  const { storage } = useServices();
  const { kind } = useStoreState().session;
  const language = useSavedData(({ settings }) => settings.language);
  const [languageCopy, setLanguageCopy] = useState<string | null>();
  const usesCopy = kind === 'corrupt' || kind === 'newer';

  useEffect(() => {
    if (usesCopy) storage.getItem(LANGUAGE_COPY_KEY).then(setLanguageCopy, () => setLanguageCopy(null));
  }, [storage, usesCopy]);

  useEffect(() => {
    if (kind !== 'ready') return;
    const write = language ? storage.setItem(LANGUAGE_COPY_KEY, language) : storage.removeItem(LANGUAGE_COPY_KEY);
    // Without a copy, the recovery screens follow the device.
    write.catch(() => {});
  }, [storage, kind, language]);

  return usesCopy ? languageCopy : language;
}

/** Returns the locale chosen in Settings or else the device's. Returns undefined while the choice is being read. */
export function usePreferredLocale(): string | undefined {
  const deviceLocale = useDeviceLocale();
  const language = useLanguageSetting();
  if (language === undefined) return undefined;
  return LOCALES.find((locale) => locale === language) ?? deviceLocale;
}
