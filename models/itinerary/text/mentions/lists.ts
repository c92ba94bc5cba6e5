import { memoizeByIdentity } from '@/utils/lazy';

import { isSameSentence } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isWord, type Position } from '../lexer/tags';
import type { Clause, Lexeme } from '../lexer/types';
import type { Name } from './types';

/** Bounds each search along a list, which keeps the time linear. */
const MAX_LIST_LENGTH = 6;
const MIN_PROSE_WORD_COUNT = 3;

/** Says whether `clause` has too many unknown words to be an item of a list. */
export const isProse = memoizeByIdentity(
  ({ lexemes }: Clause) => lexemes.filter((lexeme) => hasTag(lexeme, 'unknown')).length >= MIN_PROSE_WORD_COUNT,
);

/** Returns the first name of the list that holds `name`: Kyoto in "linked Kyoto and Tokyo". */
export function findListStart(name: Name): Position {
  const { lexemes } = name;
  let { index } = name;
  const minIndex = index - 2 * MAX_LIST_LENGTH;
  while (index > minIndex && hasTag(lexemes[index - 1], 'and') && hasTag(lexemes[index - 2], 'place')) index -= 2;
  return { lexemes, index };
}

export function startsClause(name: Name): boolean {
  const { lexemes, index } = findListStart(name);
  const introduction = lexemes.slice(Math.max(index - 2, 0), index);
  return (
    hasTag(lexemes[index - 1], 'time', 'and') ||
    introduction.every((lexeme) => hasTag(lexeme, 'filler', 'time', 'number'))
  );
}

/** Says whether nothing but its day precedes `name` in its cell. */
export function startsCell(name: Name): boolean {
  const { clause, clauses, clauseIndex } = name;
  const previous = clauses[clauseIndex - 1];
  return (
    startsClause(name) &&
    (previous?.cell !== clause.cell || hasTag(previous.lexemes.at(-1), 'time', 'number') || clause.tags.has('time'))
  );
}

const isItemBoundary = (lexeme: Lexeme | undefined) => !lexeme || hasTag(lexeme, 'time', 'and', 'arrow', 'dash');

/** "Susaki" in "Kochi, Susaki and Nakamura", or in "Susaki by bicycle". */
export function isWholeItem(name: Name): boolean {
  const { lexemes, index, clause } = name;
  const endsItem = isItemBoundary(lexemes[index + 1]) || ['by', 'for'].some((word) => isWord(lexemes[index + 1], word));
  if (!endsItem || !isItemBoundary(lexemes[findListStart(name).index - 1])) return false;
  return !isProse(clause) && !isFollowedBy(name, ['copula'], ['and', 'place']);
}

/** Lists the clause of `name`, then those before it, back to the start of its sentence or to a "then". */
export function listClausesUpTo({ clause, clauses, clauseIndex }: Name): Clause[] {
  const list = [clause];
  while (list.length < MAX_LIST_LENGTH && !list.at(-1)!.openingTags.includes('then')) {
    const previous = clauses[clauseIndex - list.length];
    if (!isSameSentence(clause, previous)) break;
    list.push(previous!);
  }
  return list;
}
