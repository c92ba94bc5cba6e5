import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { LanguageService } from '@/utils/ports';

export const languages: LanguageService = {
  listTags: () => getLocales().map(({ languageTag }) => languageTag),
  // Android keeps an app running while its user changes the language in the system's settings. iOS restarts it.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
