import { disassemble, removeLastCharacter } from 'es-hangul';

import { groupBy } from '@/utils/collections';

const HANGUL_WORD = /[가-힣]+/g;

/** Syllables, and the lone letter that a keyboard shows before it becomes one. */
const LAST_HANGUL_WORD = /[가-힣]*[가-힣ㄱ-ㅣ]$/;

/**
 * Returns a function that finishes a query's half-typed last word. A Korean keyboard shows 분ㅅ and 분시 on the way to
 * 분실, and 푤 on the way to 표를.
 */
export function createHangulCompleter(knownText: string): (query: string) => string {
  const occurrences = groupBy(knownText.match(HANGUL_WORD) ?? [], (word) => word);
  // Sorted by descending frequency, which breaks ties.
  const knownWords = [...occurrences]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([word]) => ({ word, letters: disassemble(word) }));

  function completeWord(typedWord: string): string {
    if (occurrences.has(typedWord)) return typedWord;
    const typedLetters = disassemble(typedWord);
    const completion = knownWords.find(({ letters }) => letters.startsWith(typedLetters));
    if (completion && typedLetters.length > 1) return completion.word;
    const previousWord = removeLastCharacter(typedWord);
    return occurrences.has(previousWord) || /[ㄱ-ㅣ]$/.test(typedWord) ? previousWord : typedWord;
  }

  return (query) => query.replace(LAST_HANGUL_WORD, completeWord);
}
