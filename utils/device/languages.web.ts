import type { LanguageService } from '@/utils/ports';

export const languages: LanguageService = {
  listTags: () => navigator.languages,
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
};
