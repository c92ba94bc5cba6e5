import { memoizeByIdentity } from '@/utils/lazy';

import { containsTag, findTag, hasTag, isFollowedBy, isLatin, isPrecededBy, isWord, MODE_TAGS } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { findListStart, isProse, isWholeItem, listClausesUpTo, startsCell, startsClause } from './lists';
import { isAirportName } from './names';
import type { Evidence, Mention } from './types';

export type PlaceClass = 'base' | 'majorSight' | 'sight' | 'localStation';

/** "Hotel Okura" need not be at Okura, and nor need "Okura" in a row that has a cell for its town. */
export function isInHotelName(mention: Mention): boolean {
  const { cell, line } = mention.clause;
  if (cell.column === 'lodging' && line.cells.some(({ column }) => column === 'location')) return true;
  return isPrecededBy(mention, ['lodging']) || isFollowedBy(mention, ['lodging']);
}

/** Without a destination, as in "a friend flies in from Sapporo", an origin can be that of anyone. */
const startsRide = ({ isOrigin, clause }: Mention) =>
  isOrigin && (clause.cell.column === 'origin' || containsTag(clause, 'to', 'toSuffix', 'arrow', 'dash'));

function isStated(mention: Mention): boolean {
  const { isDestination, isDayTrip, isEnRoute, overnight, gateway } = mention;
  if (startsRide(mention) || isDestination || isDayTrip || isEnRoute || gateway !== null) return true;
  // The last name in "Grand Nikko Daiba" is the hotel's place.
  if (overnight === 'here') return !isFollowedBy(mention, ['place']);
  // 新幹線で広島.
  const particle = findTag(mention, -1, ['toSuffix', 'atSuffix']);
  if (particle && isPrecededBy(particle, MODE_TAGS)) return true;
  return isPrecededBy(mention, ['dash']) || isFollowedBy(mention, ['station']);
}

/** Among unknown words, as in "the capital moved to Tokyo", a preposition alone does not show a move. */
function getStatedEvidence({ clause, overnight, isDayTrip, lexeme }: Mention, isFirstOfDay: boolean): Evidence {
  const isInRoute =
    clause.openingTags.includes('then') || containsTag(clause, 'arrow', 'dash', 'arrival', ...MODE_TAGS);
  const isStop = isFirstOfDay || overnight || isDayTrip || isInRoute || isAirportName(lexeme);
  return isStop || !clause.tags.has('unknown') ? 'stated' : 'topic';
}

function isModifier({ lexeme, lexemes, index }: Mention, placeClass: PlaceClass): boolean {
  const previous = lexemes[index - 1];
  const next = lexemes[index + 1];
  const precedesNoun = hasTag(next, 'unknown', 'nonPlace', 'productSuffix') && !isAirportName(lexeme);
  if (isLatin(lexeme)) return precedesNoun;
  const endsWord =
    placeClass === 'localStation' &&
    hasTag(previous, 'unknown', 'activity') &&
    previous?.endIndex === lexeme.startIndex;
  return endsWord || (precedesNoun && next?.startIndex === lexeme.endIndex);
}

function getModifierEvidence(mention: Mention, placeClass: PlaceClass, isFirstOfDay: boolean): Evidence {
  if (placeClass === 'localStation') return 'modifier';
  if (placeClass === 'base' && isStated(mention)) return getStatedEvidence(mention, isFirstOfDay);
  const mayBeTopic = isFirstOfDay && !mention.clause.isParenthetical;
  if (isLatin(mention.lexeme)) return mayBeTopic && startsCell(mention) ? 'topic' : 'modifier';
  // Without spaces between words, what follows a name is often a verb: 下午奈良餵鹿.
  if (mayBeTopic) return 'topic';
  return isPrecededBy(mention, ['filler', 'at', 'to', 'arrow']) ? 'embedded' : 'modifier';
}

/** "Hikone is a quiet afternoon out", "Sam says Kanazawa is lovely", 神戸は天気次第. */
function isRemarkedOn(mention: Mention): boolean {
  const { openingTags, tags } = mention.clause;
  return (tags.has('unknown') || openingTags.includes('sentenceEnd')) && isFollowedBy(mention, ['copula']);
}

/** "Its castle is one of only five" describes something. "Our rough idea is Tokyo" does not. */
const isDescription = memoizeByIdentity(({ lexemes, tags, closingTags }: Clause) => {
  const index = lexemes.findIndex((lexeme) => hasTag(lexeme, 'copula') && isLatin(lexeme) && !isWord(lexeme, 's'));
  if (index < 0 || !tags.has('unknown') || closingTags.includes('colon')) return false;
  return !isFollowedBy({ lexemes, index }, ['place', 'nights', 'days', 'to'], ['filler']);
});

/** "In Nara", "explore historic Nara", 奈良で. */
function isLocated(mention: Mention): boolean {
  const phraseStart = (isLatin(mention.lexeme) && findTag(mention, -1, ['unknown'])) || mention;
  return (
    mention.isOrigin || isPrecededBy(phraseStart, ['at', 'until'], ['filler']) || isFollowedBy(mention, ['atSuffix'])
  );
}

/** "The road that linked Kyoto and Tokyo", "a glass of Sapporo". */
const followsUnknownWord = (mention: Mention) => isPrecededBy(findListStart(mention), ['unknown'], ['filler']);

export function getEvidence(mention: Mention, placeClass: PlaceClass, isFirstOfDay: boolean): Evidence {
  const { clause, clauses, lexeme } = mention;
  if (isModifier(mention, placeClass)) return getModifierEvidence(mention, placeClass, isFirstOfDay);
  if ((placeClass === 'sight' || placeClass === 'localStation') && isInHotelName(mention)) return 'located';
  if (isStated(mention)) return getStatedEvidence(mention, isFirstOfDay);
  const isInSentence = isRemarkedOn(mention) || followsUnknownWord(mention);
  if (isFirstOfDay && !isInSentence) return mention.isOrigin ? 'topic' : 'headline';
  // A subordinate clause, as in "which locals rate above Kobe", does not hold the topic.
  if (isFirstOfDay && !clause.openingTags.includes('but')) return 'topic';
  if (mention.certainty === 'optional') return 'listed';
  if (isRemarkedOn(mention)) return 'modifier';
  if (isAirportName(lexeme) && !isProse(clause) && !mention.isOrigin) return 'headline';
  if (isLocated(mention)) return 'located';

  const isObject = placeClass === 'base' && isLatin(lexeme) && followsUnknownWord(mention);
  if (isObject || listClausesUpTo(mention).some(isDescription)) return 'modifier';
  if (clause.tags.has('unknown') && !isWholeItem(mention)) {
    return clause.cell.column === 'notes' || isProse(clause) ? 'modifier' : 'embedded';
  }
  if (!startsClause(mention) && isLatin(lexeme)) return 'embedded';
  // "Day 9: Kyoto, Tokyo" can end anywhere.
  const endsLine = clause === clauses.at(-1) && clause.lexemes.length === 1 && !clause.isParenthetical;
  return endsLine && placeClass === 'base' ? 'headline' : 'listed';
}
