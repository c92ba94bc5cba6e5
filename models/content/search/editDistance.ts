/**
 * Counts the insertions, deletions, substitutions and swaps of adjacent characters that turn `query` into `text` or,
 * with the scope "prefix", into any prefix of `text`. Returns Infinity if that takes more than `maxEditCount`.
 * The work grows exponentially with `maxEditCount`, which is at most 2 here.
 */
export function countEdits(query: string, text: string, maxEditCount: number, scope: 'whole' | 'prefix'): number {
  let index = 0;
  while (index < query.length && query[index] === text[index]) index++;
  if (index === query.length && (scope === 'prefix' || index === text.length)) return 0;
  if (maxEditCount === 0) return Infinity;

  const countEditsAfter = (querySkip: number, textSkip: number) =>
    1 + countEdits(query.slice(index + querySkip), text.slice(index + textSkip), maxEditCount - 1, scope);
  const isSwap = query[index] === text[index + 1] && query[index + 1] === text[index];
  return Math.min(
    countEditsAfter(1, 1),
    countEditsAfter(1, 0),
    countEditsAfter(0, 1),
    isSwap ? countEditsAfter(2, 2) : Infinity,
  );
}

/** Hashes the characters of `text` into a 32-bit set, so that most comparisons can be skipped. */
export function getCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 32);
  return mask;
}

export function countBits(mask: number): number {
  let count = 0;
  for (let bits = mask; bits !== 0; bits &= bits - 1) count++;
  return count;
}
