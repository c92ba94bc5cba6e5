import type { Position } from '../lexer/tags';
import type { Clause, Lexeme } from '../lexer/types';
import type { Mention } from './types';

/** A lexeme that is not a mention, with the mentions on either side of it in its line. */
export interface Cue extends Position {
  lexeme: Lexeme;
  clause: Clause;
  previous: Mention | undefined;
  next: Mention | undefined;
}

export function listCues(clauses: readonly Clause[], mentions: readonly Mention[]): Cue[] {
  const cues: Cue[] = [];
  let previous: Mention | undefined;
  let nextIndex = 0;
  for (const clause of clauses) {
    const { lexemes } = clause;
    lexemes.forEach((lexeme, index) => {
      const next = mentions[nextIndex];
      if (lexeme === next?.lexeme) previous = mentions[nextIndex++];
      else cues.push({ lexemes, index, lexeme, clause, previous, next });
    });
  }
  return cues;
}
