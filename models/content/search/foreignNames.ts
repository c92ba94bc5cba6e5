import { chineseWords, koreanSuffixes, translatedNames } from '@/models/content/loader/search';
import { groupBy } from '@/utils/collections';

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

/** Lists the usual name first: a listed translation, else the reading with its ending translated, else the reading. */
export function listKoreanNames({ nameEn, nameJa, reading }: PlaceName): string[] {
  const suffixedNames = (SUFFIXES_BY_LAST_KANA.get(reading.slice(-1)) ?? [])
    .filter(({ ending, english }) => reading.endsWith(ending) && nameEn.toLowerCase().includes(english))
    .map(({ ending, korean }) => transcribeToHangul(reading.slice(0, -ending.length), nameEn) + korean);
  return [...(translatedNames.ko[nameJa] ?? []), ...suffixedNames, transcribeToHangul(reading, nameEn)];
}

/** Lists the translations, then `nameJa` with its common words translated. Its characters keep their Japanese forms. */
export function listChineseNames({ nameJa }: PlaceName): string[] {
  return [
    ...(translatedNames['zh-Hant'][nameJa] ?? []),
    ...(translatedNames['zh-Hans'][nameJa] ?? []),
    replaceJapaneseWords(nameJa),
  ];
}
