import { countEdits } from '@/models/content/search/editDistance';
import { groupBy, minBy } from '@/utils/collections';

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const MIN_JOINED_WORD_LENGTH = 3;

const sortLetters = (word: string) => [...word].sort().join('');

const isLatinWord = (token: string) => /^[a-z]+$/.test(token);

/** Returns a function that replaces each unknown word of a query by the known word that was most likely meant. */
export function createSpellingCorrector(knownTokens: readonly string[], getStem: (token: string) => string) {
  const occurrences = groupBy(knownTokens.filter(isLatinWord), (word) => word);
  // Sorted by descending frequency, which breaks ties.
  const knownWords = [...occurrences]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([word]) => ({ word, stem: getStem(word) }));
  const knownSpellings = new Set(occurrences.keys());
  const knownStems = new Set(knownWords.map(({ stem }) => stem));

  function findCompletion(prefix: string): string | undefined {
    return knownWords.find(({ word }) => word.startsWith(prefix))?.word;
  }

  function findCorrection(typedWord: string): string | undefined {
    const maxEditCount = typedWord.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
    // A first letter is rarely mistyped, and changing it makes another word: "fever" is not "never".
    const candidates = knownWords.filter(({ word }) => word[0] === typedWord[0]);
    const corrections = candidates
      .map(({ word }) => ({ word, editCount: countEdits(typedWord, word, maxEditCount, 'whole') }))
      .filter(({ editCount }) => editCount <= maxEditCount)
      // In a short word, any edit but a swap of two letters is likely to make another word.
      .filter(
        ({ word }) => typedWord.length >= MIN_LENGTH_FOR_ONE_TYPO || sortLetters(word) === sortLetters(typedWord),
      );
    return minBy(corrections, ({ editCount }) => editCount)?.word;
  }

  /** Splits two known words that were typed without a space. */
  function findJoinedWords(typedWord: string): string[] | undefined {
    for (let index = MIN_JOINED_WORD_LENGTH; index <= typedWord.length - MIN_JOINED_WORD_LENGTH; index++) {
      const words = [typedWord.slice(0, index), typedWord.slice(index)];
      if (words.every((word) => knownSpellings.has(word))) return words;
    }
    return undefined;
  }

  return (tokens: readonly string[]): string[] =>
    tokens.flatMap((token, index) => {
      if (!isLatinWord(token) || knownStems.has(getStem(token))) return token;
      const mayBeUnfinished = index === tokens.length - 1;
      const completion = mayBeUnfinished ? findCompletion(token) : undefined;
      return completion ?? findCorrection(token) ?? findJoinedWords(token) ?? token;
    });
}
