import { isSameSentence } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isLatin, isPrecededBy, MODE_TAGS } from '../lexer/tags';
import type { Clause, Tag } from '../lexer/types';
import { isInPrefixScope, isInSuffixScope } from './scope';
import type { Certainty, Name } from './types';

const PHRASE_TAGS: Tag[] = ['filler', 'unknown', 'activity', 'dayTrip', 'to', 'at', ...MODE_TAGS];

/** "If it rains, Hikone", "Option B: Yanagawa", "Katsurahama if sunny". */
function isConditional(name: Name): boolean {
  const { clause, clauses, clauseIndex } = name;
  const previousClause = clauses[clauseIndex - 1];
  const followsCondition =
    isSameSentence(clause, previousClause) &&
    previousClause.tags.has('condition') &&
    !previousClause.tags.has('place') &&
    !clause.openingTags.includes('closeParenthesis');
  return (
    followsCondition ||
    isPrecededBy(name, ['condition'], [...PHRASE_TAGS, 'place', 'and', 'or', 'negation', 'enRoute']) ||
    (isFollowedBy(name, ['condition'], ['activity', 'dayTrip']) && isLatin(name.lexeme))
  );
}

function isAlternative(name: Name): boolean {
  return isPrecededBy(
    name,
    ['or'],
    PHRASE_TAGS.filter((tag) => tag !== 'unknown' && tag !== 'activity'),
  );
}

function isQuestion({ tags, closingTags, lexemes }: Clause): boolean {
  return (tags.has('question') || closingTags.includes('question')) && !tags.has('arrow') && !hasTag(lexemes[0], 'to');
}

export function getCertainty(name: Name): Certainty {
  const isOptional =
    isInPrefixScope(name, 'optional', PHRASE_TAGS) ||
    isInSuffixScope(name, 'optionalSuffix') ||
    isConditional(name) ||
    isAlternative(name);
  if (isOptional) return 'optional';
  return isQuestion(name.clause) ? 'tentative' : 'planned';
}
