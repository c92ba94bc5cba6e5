const MIN_MISSPELLED_WORD_LENGTH = 5;

interface EditDistances {
  /** The distance from `query` to the whole of `text`. */
  whole: number;
  /** The distance from `query` to the closest prefix of `text`. */
  prefix: number;
}

/**
 * Counts insertions, deletions, substitutions and swaps of adjacent characters (optimal string alignment).
 * Returns null as soon as both distances are known to exceed `maxDistance`.
 */
export function getEditDistances(query: string, text: string, maxDistance: number): EditDistances | null {
  let secondLastRow: number[] = [];
  let lastRow: number[] = [];
  for (let column = 0; column <= text.length; column++) lastRow.push(column);

  for (let queryIndex = 0; queryIndex < query.length; queryIndex++) {
    const row = [queryIndex + 1];
    for (let textIndex = 0; textIndex < text.length; textIndex++) {
      const isSwap = query[queryIndex] === text[textIndex - 1] && query[queryIndex - 1] === text[textIndex];
      row.push(
        Math.min(
          row[textIndex]! + 1,
          lastRow[textIndex + 1]! + 1,
          lastRow[textIndex]! + (query[queryIndex] === text[textIndex] ? 0 : 1),
          isSwap ? secondLastRow[textIndex - 1]! + 1 : Infinity,
        ),
      );
    }
    if (Math.min(...row) > maxDistance) return null;
    [secondLastRow, lastRow] = [lastRow, row];
  }
  return { whole: lastRow[text.length]!, prefix: Math.min(...lastRow) };
}

/** Says whether `queryWord` is `word`, allowing one edit after the initial of a long word. */
export function isSameWord(queryWord: string, word: string): boolean {
  if (queryWord === word) return true;
  const isComparable =
    queryWord.length >= MIN_MISSPELLED_WORD_LENGTH &&
    queryWord[0] === word[0] &&
    Math.abs(queryWord.length - word.length) <= 1;
  return isComparable && getEditDistances(queryWord, word, 1)?.whole === 1;
}

/** Hashes the characters of `text` into a 32-bit set, so that most comparisons can be skipped. */
export function getCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

/** Says whether `textMask` lacks at most `maxMissingCount` of the bits of `queryMask`. Each missing bit costs an edit. */
export function coversMask(textMask: number, queryMask: number, maxMissingCount: number): boolean {
  let missingBits = queryMask & ~textMask;
  for (let count = 0; count < maxMissingCount; count++) missingBits &= missingBits - 1;
  return missingBits === 0;
}
