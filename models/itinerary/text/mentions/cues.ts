import { MODE_TAGS, type Position } from '../lexer/tags';
import type { Clause, Lexeme, Tag } from '../lexer/types';
import type { Mention } from './types';

/** A duration, a word for lodging or a mode of travel, with the mentions around it in its line. */
export interface Cue extends Position {
  lexeme: Lexeme;
  clause: Clause;
  beforePrevious: Mention | undefined;
  previous: Mention | undefined;
  next: Mention | undefined;
  afterNext: Mention | undefined;
}

const CUE_TAGS = new Set<Tag>([...MODE_TAGS, 'nights', 'days', 'number', 'overnight', 'lodging']);

const isCueTag = (tag: Tag) => CUE_TAGS.has(tag);

export function listCues(clauses: readonly Clause[], mentions: readonly Mention[]): Cue[] {
  const cues: Cue[] = [];
  let nextIndex = 0;
  for (const clause of clauses) {
    const { lexemes } = clause;
    lexemes.forEach((lexeme, index) => {
      const next = mentions[nextIndex];
      if (lexeme === next?.lexeme) nextIndex++;
      if (!lexeme.tags.some(isCueTag)) return;
      const [beforePrevious, previous, afterNext] = [-2, -1, 1].map((offset) => mentions[nextIndex + offset]);
      cues.push({ lexemes, index, lexeme, clause, beforePrevious, previous, next, afterNext });
    });
  }
  return cues;
}
