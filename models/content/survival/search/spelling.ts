import { countEdits } from '@/models/content/search/editDistance';
import { groupBy, minBy } from '@/utils/collections';

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

const isLatinWord = (token: string) => /^[a-z]+$/.test(token);

/** Returns a function that replaces each unknown word of a query by the known word that was most likely meant. */
export function createSpellingCorrector(knownTokens: readonly string[], getStem: (token: string) => string) {
  // Sorted by descending frequency, which breaks ties.
  const knownWords = [...groupBy(knownTokens.filter(isLatinWord), (word) => word)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([word]) => ({ word, stem: getStem(word) }));
  const knownStems = new Set(knownWords.map(({ stem }) => stem));

  function findCompletion(prefix: string): string | undefined {
    return knownWords.find(({ word }) => word.startsWith(prefix))?.word;
  }

  function findCorrection(typedWord: string): string | undefined {
    if (typedWord.length < MIN_LENGTH_FOR_ONE_TYPO) return undefined;
    const maxEditCount = typedWord.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
    // A first letter is rarely mistyped, and changing it makes another word: "fever" is not "never".
    const candidates = knownWords.filter(({ word }) => word[0] === typedWord[0]);
    const corrections = candidates
      .map(({ word }) => ({ word, editCount: countEdits(typedWord, word, maxEditCount, 'whole') }))
      .filter(({ editCount }) => editCount <= maxEditCount);
    return minBy(corrections, ({ editCount }) => editCount)?.word;
  }

  return (tokens: readonly string[]): string[] =>
    tokens.map((token, index) => {
      if (!isLatinWord(token) || knownStems.has(getStem(token))) return token;
      const mayBeUnfinished = index === tokens.length - 1;
      return (mayBeUnfinished ? findCompletion(token) : undefined) ?? findCorrection(token) ?? token;
    });
}
