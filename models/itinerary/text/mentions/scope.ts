import { isSameSentence } from '../lexer/splitClauses';
import { containsTag, findTag, hasTag, isFollowedBy, isPrecededBy, type Position } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { findContinuation, findNextClause, isRemarkWith } from './names';
import type { Name } from './types';

/** What can stand between a cue and a name in its scope: "skip the day trip to Nikko and Kamakura". */
const LIST_TAGS: Tag[] = ['place', 'and', 'or', 'filler', 'dayTrip', 'nights', 'days'];
export const PREFIX_SCOPE_TAGS: readonly Tag[] = [...LIST_TAGS, 'to', 'at', 'on', 'enRoute', 'ticket'];
/** A cue after a name often follows a reason: 나오시마는 휴관일이라 포기. */
const SUFFIX_SCOPE_TAGS: Tag[] = [...LIST_TAGS, 'unknown', 'aside', 'negation', 'atSuffix', 'station', 'time'];
const OBJECT_TAGS: Tag[] = ['activity', 'consumption', 'place', 'unknown', 'luggage', 'condition'];

const MAX_LIST_CLAUSE_COUNT = 5;

const isListItem = ({ lexemes }: Clause) =>
  !isFollowedBy({ lexemes, index: 0 }, ['unknown', 'nights'], ['place', 'and']) &&
  hasTag(lexemes[0], 'place', 'and', 'or');

/** A list with commas ends in "and" or "or". Without one, as in "skip Nikko, Kyoto", the comma ends the scope. */
function isInConjunction(name: Name): boolean {
  const continuation = findContinuation(name);
  return containsTag(name.clause, 'and', 'or') || (containsTag(continuation, 'and') && isListItem(continuation!));
}

/** Says whether `tag` precedes `name`, or the list that holds it: "Skipping: Nikko, Kobe and Nara". */
export function isInPrefixScope(name: Name, tag: Tag, skippedTags = PREFIX_SCOPE_TAGS): boolean {
  if (name.clause.tags.has(tag) && isPrecededBy(name, [tag], skippedTags)) return true;
  const { clauses, clauseIndex } = name;
  for (let index = clauseIndex; index > 0 && index > clauseIndex - MAX_LIST_CLAUSE_COUNT; index--) {
    const clause = clauses[index]!;
    const { lexemes, tags } = clauses[index - 1]!;
    if (!isSameSentence(clause, clauses[index - 1])) return false;
    const endsInScope = tags.has(tag) && isPrecededBy({ lexemes, index: lexemes.length }, [tag], skippedTags);
    if (clause.openingTags.includes('colon')) return endsInScope && !tags.has('place');
    if (!isListItem(clause) || clause.openingTags.includes('then')) return false;
    if (endsInScope) return tags.has('place') && isInConjunction(name);
  }
  return false;
}

/** In "Nara, skip the museum", the cue is not about Nara. */
function hasOwnObject(cue: Position): boolean {
  const canBePrefix = hasTag(cue.lexemes[cue.index], 'negation', 'optional', 'pass');
  return isFollowedBy(cue, canBePrefix ? OBJECT_TAGS : ['activity'], ['filler', 'to']);
}

/** Returns the clause that comments on that of `name`: the rest of its sentence, its answer, or the next cell. */
function findComment(name: Name): Clause | undefined {
  const { cell, closingTags } = name.clause;
  const nextClause = findNextClause(name);
  return nextClause?.cell !== cell || closingTags.includes('question') ? nextClause : findContinuation(name);
}

/** Says whether `tag` follows `name` and describes it: "Nikko is out", "Nikko (cancelled)". */
export function isInSuffixScope(name: Name, tag: Tag): boolean {
  const cue = name.clause.tags.has(tag) && findTag(findTag(name, 1, ['activity']) ?? name, 1, [tag], SUFFIX_SCOPE_TAGS);
  if (cue) return !hasOwnObject(cue);

  const comment = findComment(name);
  if (!comment || !isRemarkWith(comment, tag) || comment.closingTags.includes('colon')) return false;
  if (isFollowedBy(name, ['arrow', 'dash', 'to', 'nights'], SUFFIX_SCOPE_TAGS)) return false;
  const laterCue = findTag({ lexemes: comment.lexemes, index: -1 }, 1, [tag], SUFFIX_SCOPE_TAGS);
  return !!laterCue && !hasOwnObject(laterCue) && !isPrecededBy(laterCue, ['unknown'], ['filler']);
}
