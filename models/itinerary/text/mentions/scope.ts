import { isSameSentence } from '../lexer/splitClauses';
import { findTag, hasTag, isFollowedBy, isPrecededBy, type Position } from '../lexer/tags';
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

/** Returns the clause that introduces that of `name` with a colon, as "Dinner" does in "Dinner: Kobe beef". */
export function findCaption({ clause, clauses, clauseIndex }: Name): Clause | undefined {
  return clause.openingTags.includes('colon') ? clauses[clauseIndex - 1] : undefined;
}

/** In "Nara, skip the museum", the cue is not about Nara. */
function hasOwnObject(cue: Position): boolean {
  const canBePrefix = hasTag(cue.lexemes[cue.index], 'negation', 'optional');
  return isFollowedBy(
    cue,
    canBePrefix ? ['activity', 'consumption', 'place', 'unknown', 'luggage', 'condition'] : ['activity'],
    ['filler', 'to'],
  );
}

/** Says whether `tag` follows `name` and describes it: "Nikko is out", "Nikko (cancelled)". */
export function isInSuffixScope(name: Name, tag: Tag): boolean {
  const { lexemes, index, clause, clauses, clauseIndex } = name;
  const nameEnd = { lexemes, index: isFollowedBy(name, ['activity']) ? index + 1 : index };
  const cue = findTag(nameEnd, 1, [tag], SUFFIX_SCOPE_TAGS);
  if (cue) return !hasOwnObject(cue);

  const remark = clauses[clauseIndex + 1];
  if (!remark?.tags.has(tag) || remark.tags.has('place') || remark.closingTags.includes('colon')) return false;
  if (
    remark.cell === clause.cell &&
    remark.sentenceIndex > clause.sentenceIndex &&
    !clause.closingTags.includes('question')
  )
    return false;
  if (isFollowedBy(name, ['arrow', 'dash', 'to', 'nights'], SUFFIX_SCOPE_TAGS)) return false;
  const remarkCue = findTag({ lexemes: remark.lexemes, index: -1 }, 1, [tag], SUFFIX_SCOPE_TAGS);
  return !!remarkCue && !hasOwnObject(remarkCue) && !isPrecededBy(remarkCue, ['unknown'], ['filler']);
}
