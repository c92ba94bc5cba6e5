import type { Lexeme, Meaning } from './types';

export function createLexeme(
  text: string,
  startIndex: number,
  { tags, candidates, references, count }: Meaning,
): Lexeme {
  return { text, startIndex, endIndex: startIndex + text.length, tags, candidates, references, count };
}
