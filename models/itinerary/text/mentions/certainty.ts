import { isSameSentence } from '../lexer/splitClauses';
import {
  containsTag,
  findTag,
  hasTag,
  isFollowedBy,
  isLatin,
  isPrecededBy,
  isQuestion,
  MODE_TAGS,
} from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { isDayTrip } from './movement';
import { findPreviousClause, isRemarkWith } from './names';
import { isInPrefixScope, isInSuffixScope, PREFIX_SCOPE_TAGS } from './scope';
import type { Certainty, Name } from './types';

const ALTERNATIVE_TAGS: Tag[] = ['filler', 'dayTrip', 'to', 'at', ...MODE_TAGS];
const OPTION_TAGS: Tag[] = [...PREFIX_SCOPE_TAGS, ...MODE_TAGS, 'unknown', 'activity', 'negation', 'dayTripPrefix'];

/** "If it rains, Hikone", "Option B: Yanagawa", "Katsurahama if sunny", 우지는 시간 되면. */
function isConditional(name: Name): boolean {
  const { clause, lexeme } = name;
  const previousClause = findPreviousClause(name);
  const followsCondition = isSameSentence(clause, previousClause) && isRemarkWith(previousClause, 'condition');
  const precedesCondition = isLatin(lexeme)
    ? isFollowedBy(name, ['condition'], ['activity', 'dayTrip', 'filler'])
    : isFollowedBy(name, ['copula']) && hasTag(clause.lexemes.at(-1), 'condition');
  return (
    (followsCondition && !clause.openingTags.includes('closeParenthesis')) ||
    isPrecededBy(name, ['condition'], OPTION_TAGS) ||
    precedesCondition
  );
}

/** "My cousin in Nagoya", 広島の叔母. After "visit", "then" or a day, such a person is the reason for a stop. */
function isSomeoneElsesPlace(name: Name): boolean {
  const { clause, lexemes, lexeme } = name;
  if (!clause.tags.has('person') || containsTag(clause, 'arrow', 'time', 'arrival')) return false;
  if (clause.openingTags.includes('then') || hasTag(findPreviousClause(name)?.lexemes.at(-1), 'time')) return false;
  const subject = findTag({ lexemes, index: -1 }, 1, ['person'], ['filler']);
  // In "my sister and I" and "take Mum to", the person travels too.
  if (subject) return !isFollowedBy(subject, ['and', 'to']);
  return !isLatin(lexeme) && isFollowedBy(name, ['person'], ['filler']);
}

export function getCertainty(name: Name): Certainty {
  const isDependent = isPrecededBy(name, ['dependency'], OPTION_TAGS) || isInSuffixScope(name, 'dependency');
  const isOptional =
    isInPrefixScope(name, 'optional', OPTION_TAGS) ||
    isInSuffixScope(name, 'optionalSuffix') ||
    (isDependent && !isDayTrip(name)) ||
    isConditional(name) ||
    isSomeoneElsesPlace(name) ||
    isPrecededBy(name, ['or'], ALTERNATIVE_TAGS);
  if (isOptional) return 'optional';
  const isRoute = name.clause.tags.has('arrow') || hasTag(name.lexemes[0], 'to');
  return isQuestion(name.clause) && !isRoute ? 'tentative' : 'planned';
}
