import { isSameSentence } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isPrecededBy, type Position } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import type { Name } from './types';

/** What can stand between a cue and a name in its scope: "skip the day trip to Nikko and Kamakura". */
const LIST_TAGS: Tag[] = ['place', 'and', 'or', 'filler', 'dayTrip', 'nights', 'days'];
const PREFIX_SCOPE_TAGS: Tag[] = [...LIST_TAGS, 'to', 'at', 'on', 'enRoute'];
/** A cue after a name often follows a reason: 나오시마는 휴관일이라 포기. */
const SUFFIX_SCOPE_TAGS: Tag[] = [...LIST_TAGS, 'unknown', 'aside', 'negation', 'atSuffix'];

const MAX_LIST_CLAUSE_COUNT = 5;

const isListItem = (clause: Clause) =>
  [...clause.tags].every((tag) => tag === 'place' || tag === 'and' || tag === 'or' || tag === 'regionName');

const getEnd = ({ lexemes }: Clause): Position => ({ lexemes, index: lexemes.length });

/** Says whether `tag` precedes `name`, or the list that holds it: "Skipping: Nikko, Kobe and Nara". */
export function isInPrefixScope(name: Name, tag: Tag, otherSkippedTags: Tag[] = []): boolean {
  const skippedTags = [...PREFIX_SCOPE_TAGS, ...otherSkippedTags];
  if (isPrecededBy(name, [tag], skippedTags)) return true;

  let hasConjunction = name.clause.tags.has('and') || name.clause.tags.has('or');
  const nextClause = name.clauses[name.clauseIndex + 1];
  hasConjunction ||= isSameSentence(name.clause, nextClause) && isListItem(nextClause) && nextClause.tags.has('and');
  for (let index = name.clauseIndex; index > Math.max(name.clauseIndex - MAX_LIST_CLAUSE_COUNT, 0); index--) {
    const [previous, clause] = [name.clauses[index - 1]!, name.clauses[index]!];
    if (!isSameSentence(clause, previous)) return false;
    if (clause.openingTags.includes('colon')) {
      return !previous.tags.has('place') && isPrecededBy(getEnd(previous), [tag], skippedTags);
    }
    if (!isListItem(clause) || clause.openingTags.includes('then')) return false;
    if (hasConjunction && previous.tags.has('place') && isPrecededBy(getEnd(previous), [tag], skippedTags)) return true;
  }
  return false;
}

/** Returns the position of the first `tag` after `position`, if only `SUFFIX_SCOPE_TAGS` lie between. */
function findSuffix(position: Position, tag: Tag): Position | null {
  if (!isFollowedBy(position, [tag], SUFFIX_SCOPE_TAGS)) return null;
  let index = position.index + 1;
  while (!hasTag(position.lexemes[index], tag)) index++;
  return { lexemes: position.lexemes, index };
}

/** Says whether `tag` follows `name` and has no object of its own: "Nikko is out", "Nikko (cancelled)". */
export function isInSuffixScope(name: Name, tag: Tag): boolean {
  const hasNoObject = (cue: Position) =>
    !isFollowedBy(cue, ['activity', 'consumption'], ['filler']) &&
    !(
      hasTag(cue.lexemes[cue.index], 'negation', 'optional') &&
      isFollowedBy(cue, ['place', 'unknown'], ['filler', 'to'])
    );
  const nameEnd = hasTag(name.lexemes[name.index + 1], 'activity') ? name.index + 1 : name.index;
  const cue = findSuffix({ lexemes: name.lexemes, index: nameEnd }, tag);
  if (cue) return hasNoObject(cue);

  const nextClause = name.clauses[name.clauseIndex + 1];
  if (!nextClause?.tags.has(tag) || nextClause.tags.has('place')) return false;
  const nextCue = findSuffix({ lexemes: nextClause.lexemes, index: -1 }, tag);
  const isLastName = !isFollowedBy(name, ['arrow', 'dash', 'to'], SUFFIX_SCOPE_TAGS);
  return !!nextCue && isLastName && hasNoObject(nextCue) && !isPrecededBy(nextCue, ['unknown'], ['filler']);
}
