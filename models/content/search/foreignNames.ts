import { chineseWords, koreanSuffixes, translatedNames } from '@/models/content/loader/search';
import { groupBy } from '@/utils/collections';
import { getNameId } from '@/utils/nameId';

import { transcribeToHangul } from './hangul';
import { createReplacer } from './replacer';
import type { PlaceName } from './types';

const replaceJapaneseWords = createReplacer(chineseWords);

const SUFFIXES_BY_LAST_KANA = groupBy(
  koreanSuffixes.flatMap(({ readings, english, korean }) =>
    readings.map((ending) => ({ ending, english: english.toLowerCase(), korean })),
  ),
  ({ ending }) => ending.slice(-1),
);

/** Lists the entries of assets/content/translatedNames for `name`. The first is the one to display. */
export function listTranslatedNames(name: PlaceName, locale: string): string[] {
  const names = translatedNames[locale];
  return names?.[getNameId(name)] ?? names?.[name.nameJa] ?? [];
}

/** Translates common words into Chinese, and drops particles: 市ケ谷 is 市谷. Other characters keep their Japanese forms. */
export function translateJapaneseWords(nameJa: string): string {
  return replaceJapaneseWords(nameJa)
    .replace(/([\u4e00-\u9fff])[ヶケがツつ](?=[\u4e00-\u9fff])/g, '$1')
    .replace(/(.)々/g, '$1$1');
}

/** Lists the usual name first: a listed translation, else the reading with its ending translated, else the reading. */
export function listKoreanNames(name: PlaceName): string[] {
  const { nameEn, reading } = name;
  const suffixedNames = (SUFFIXES_BY_LAST_KANA.get(reading.slice(-1)) ?? [])
    .filter(({ ending, english }) => reading.endsWith(ending) && nameEn.toLowerCase().includes(english))
    .map(({ ending, korean }) => transcribeToHangul(reading.slice(0, -ending.length), nameEn) + korean);
  return [...listTranslatedNames(name, 'ko'), ...suffixedNames, transcribeToHangul(reading, nameEn)];
}

/** Lists the translations in both scripts, then `nameJa` with its common words translated. */
export function listChineseNames(name: PlaceName): string[] {
  return [
    ...listTranslatedNames(name, 'zh-Hant'),
    ...listTranslatedNames(name, 'zh-Hans'),
    translateJapaneseWords(name.nameJa),
  ];
}
