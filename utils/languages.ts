import translatedLocales from '@/assets/locales';
import english from '@/assets/locales/en.json';

import { getRequired } from './collections';

export type DateStyle = keyof typeof english.datePatterns;

/** The contents of a language.json. */
export interface Language {
  /** In the language itself. */
  name: string;
  /** Selects the fonts, the spacing between sentences and the rule for place names. */
  script: 'latin' | 'hangul' | 'han' | 'other';
  /** The BCP 47 tags, or their leading subtags, that select the language. */
  deviceTags: string[];
  /** The home currencies of its readers, the most likely first. */
  currencyCodes: string[];
  /** Regular expressions for the text inside which a line must not break, such as a figure and its unit. */
  unbrokenPatterns: string[];
  dateFnsLocale: string;
  datePatterns: Record<DateStyle, string>;
}

export const SOURCE_LOCALE = 'en';

const LANGUAGES = new Map<string, Language>([
  [SOURCE_LOCALE, english as Language],
  ...Object.entries(translatedLocales).map(([locale, { language }]) => [locale, language] as const),
]);

export const LOCALES: readonly string[] = [...LANGUAGES.keys()];

export function getLanguage(locale: string): Language {
  return getRequired(LANGUAGES, locale);
}

/** RFC 4647 lookup: removes the last subtag until a language lists the rest. So a script outranks a region. */
function findLocale(languageTag: string): string | undefined {
  const locale = LOCALES.find((candidate) => getLanguage(candidate).deviceTags.includes(languageTag));
  const separatorIndex = languageTag.lastIndexOf('-');
  return locale ?? (separatorIndex > 0 ? findLocale(languageTag.slice(0, separatorIndex)) : undefined);
}

/** Returns the locale of the first of `languageTags` that the app has, or English. */
export function selectLocale(languageTags: readonly string[]): string {
  return languageTags.map(findLocale).find((locale) => locale !== undefined) ?? SOURCE_LOCALE;
}

/** Of the language's currencies, prefers that of the device's region, with which an ISO 4217 code starts. */
export function suggestCurrencyCode(locale: string, [deviceTag = '']: readonly string[]): string | undefined {
  const { currencyCodes } = getLanguage(locale);
  return currencyCodes.find((code) => deviceTag.split('-').includes(code.slice(0, 2))) ?? currencyCodes[0];
}
