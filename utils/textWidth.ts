import { sumBy } from './collections';

/** An upper bound for digits and most capitals. A Japanese, Chinese or Korean character is at most one em wide. */
const ASCII_WIDTH_EM = 0.7;

export function estimateWidthEm(text: string): number {
  return sumBy([...text], (character) => (character <= '~' ? ASCII_WIDTH_EM : 1));
}
