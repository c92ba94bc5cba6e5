import { disassemble, removeLastCharacter } from 'es-hangul';

import { countEdits } from '@/models/content/search/editDistance';
import { groupBy } from '@/utils/collections';
import { mapInSteps, type Task } from '@/utils/task';

const HANGUL_WORD = /[가-힣]+/g;

/** Syllables, and the lone letter that a keyboard shows before it becomes one. */
const LAST_HANGUL_WORD = /[가-힣]*[가-힣ㄱ-ㅣ]$/;

/** About three syllables. A shorter word is too often one letter away from an unrelated one. */
const MIN_LETTER_COUNT_FOR_TYPO = 7;

interface HangulSpeller {
  /** A Korean keyboard shows 분ㅅ and 분시 on the way to 분실, and 푤 on the way to 표를. */
  completeLastWord: (query: string) => string;
  /** Corrects one wrong letter in each unknown word. */
  correctWords: (query: string) => string;
}

export function* createHangulSpeller(knownText: string): Task<HangulSpeller> {
  const occurrences = groupBy(knownText.match(HANGUL_WORD) ?? [], (word) => word);
  // Sorted by descending frequency, which breaks ties.
  const entries = [...occurrences].sort(([, first], [, second]) => second.length - first.length);
  const knownWords = yield* mapInSteps(entries, ([word]) => ({ word, letters: disassemble(word) }));

  function completeWord(typedWord: string): string {
    if (occurrences.has(typedWord)) return typedWord;
    const typedLetters = disassemble(typedWord);
    const completion = knownWords.find(({ letters }) => letters.startsWith(typedLetters));
    if (completion && typedLetters.length > 1) return completion.word;
    const previousWord = removeLastCharacter(typedWord);
    return occurrences.has(previousWord) || /[ㄱ-ㅣ]$/.test(typedWord) ? previousWord : typedWord;
  }

  function correctWord(typedWord: string): string {
    const typedLetters = disassemble(typedWord);
    if (occurrences.has(typedWord) || typedLetters.length < MIN_LETTER_COUNT_FOR_TYPO) return typedWord;
    return knownWords.find(({ letters }) => countEdits(typedLetters, letters, 1, 'whole') === 1)?.word ?? typedWord;
  }

  return {
    completeLastWord: (query: string) => query.replace(LAST_HANGUL_WORD, completeWord),
    correctWords: (query: string) => query.replace(HANGUL_WORD, correctWord),
  };
}
