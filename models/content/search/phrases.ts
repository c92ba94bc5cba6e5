import { isKana, toRomaji } from 'wanakana';

import { foldSpelling, listSpellings, splitWords } from './normalize';

/** A run of consecutive words of a query that may be a name. */
export interface Phrase {
  key: string;
  words: readonly string[];
  /** The query's other words. */
  extraWords: readonly string[];
  /** True when the phrase ends the query. */
  isAtEnd: boolean;
}

const MAX_WORD_COUNT = 8;
const MIN_PARTIAL_PHRASE_LENGTH = 2;

/** "Station" typed without a space before it, as in "kyotoeki". */
const JOINED_STATION_WORD = /(?<=.{3})(?:eki|station)$/;

/** Lists every run of consecutive words of `query`. A query too long to be a name has none. */
export function listPhrases(query: string): Phrase[] {
  const words = splitWords(query);
  if (words.length > MAX_WORD_COUNT) return [];

  const foldedWords = words.map(foldSpelling);
  const phrases: Phrase[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    for (let endIndex = words.length; endIndex > startIndex; endIndex--) {
      const plainKey = words.slice(startIndex, endIndex).join('');
      const extraWords = [...foldedWords.slice(0, startIndex), ...foldedWords.slice(endIndex)];
      if (extraWords.length > 0 && plainKey.length < MIN_PARTIAL_PHRASE_LENGTH) continue;
      const phrase = { words: foldedWords.slice(startIndex, endIndex), extraWords, isAtEnd: endIndex === words.length };
      for (const key of listSpellings(plainKey)) phrases.push({ key, ...phrase });
    }
  }

  // Places have no stored reading, so kana is also searched as romaji.
  const joinedWords = words.join('');
  const romaji = isKana(joinedWords) ? splitWords(toRomaji(joinedWords)).join('') : joinedWords;
  const name = romaji.replace(JOINED_STATION_WORD, '');
  if (name && name !== joinedWords) {
    const key = foldSpelling(name);
    phrases.push({ key, words: [key], extraWords: [], isAtEnd: true });
  }
  return phrases;
}
