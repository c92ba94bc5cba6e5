import { i18n } from '@/utils/i18n';
import { LOCALES, SOURCE_LOCALE } from '@/utils/languages';
import { loadCatalogs } from '@/utils/translations';

export const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== SOURCE_LOCALE);

export async function activateLocale(locale: string): Promise<void> {
  await loadCatalogs(locale);
  i18n.activate(locale);
}
