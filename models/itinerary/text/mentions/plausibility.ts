import { isBase, isPlace } from '@/models/content/search/places';
import { getProminence } from '@/models/content/search/prominence';
import type { Candidate } from '@/models/content/search/types';

import { findCityOf, isMajor, isWellKnown } from '../geography';
import { hasTag, isFollowedBy, isLatin, isPrecededBy } from '../lexer/tags';
import { isAirportName } from './names';
import type { Mention } from './types';

/**
 * How surely the text uses a name as a place, from the strongest.
 * - `stated`: the traveller goes to it, leaves it or sleeps at it.
 * - `headline`: it is the first name of a day.
 * - `listed`: it starts a clause, or an item of a list.
 * - `located`: something happens "in" or "at" it.
 * - `embedded`: it stands among other words.
 * - `modifier`: it describes the unknown word after it, or is the subject of a remark.
 */
type Evidence = 'stated' | 'headline' | 'listed' | 'located' | 'embedded' | 'modifier';

type PlaceClass = 'base' | 'majorSight' | 'sight' | 'localStation';

/** How far a place may be from the names around it. At 0, the name is not taken as a place at all. */
const MAX_DISTANCES_KM: Record<PlaceClass, Record<Evidence, number>> = {
  base: { stated: Infinity, headline: Infinity, listed: 200, located: 150, embedded: 80, modifier: 25 },
  majorSight: { stated: Infinity, headline: Infinity, listed: 150, located: 150, embedded: 80, modifier: 40 },
  sight: { stated: 250, headline: 200, listed: 80, located: 80, embedded: 40, modifier: 15 },
  localStation: { stated: 200, headline: 100, listed: 20, located: 20, embedded: 10, modifier: 0 },
};
const MAX_COMMON_NAME_DISTANCE_KM = 30;

const HUB_PROMINENCE = 4.5;
/** A shorter name of a local station is often an ordinary word or a person's name. */
const DISTINCTIVE_NAME = /.{7}|[\u4e00-\u9fff]{3}|[가-힣]{4}/;
/** It is seen from afar more often than it is visited. */
const LANDMARK_ID = 'mt-fuji';
const MAX_DAY_TRIP_COUNT = 8;

function getPlaceClass(candidate: Candidate, text: string): PlaceClass {
  const { target } = candidate;
  const isBasePlace = isPlace(target) && isBase(target);
  if (isMajor(candidate)) return isBasePlace ? 'base' : 'majorSight';
  // Most pairs of Hangul syllables are also a Korean word.
  if (/^[가-힣]{2}$/.test(text)) return 'localStation';
  if (isPlace(target)) return isBasePlace ? 'base' : 'sight';

  // Hakata and Tobu-Nikko stand for their towns.
  const city = findCityOf(candidate);
  if (getProminence(target) >= HUB_PROMINENCE || (city?.isMajor && target.nameEn.includes(city.nameEn))) return 'base';
  return isWellKnown(candidate) || DISTINCTIVE_NAME.test(text) ? 'sight' : 'localStation';
}

/** "Hotel Okura" need not be at Okura. */
const isInHotelName = (mention: Mention) => isPrecededBy(mention, ['lodging']) || isFollowedBy(mention, ['lodging']);

function isStated(mention: Mention): boolean {
  const { isOrigin, isDestination, isDayTrip, isEnRoute, overnight, gateway } = mention;
  if (isOrigin || isDestination || isDayTrip || isEnRoute || gateway !== null) return true;
  // The last name in "Grand Nikko Daiba" is the hotel's place.
  if (overnight === 'here') return !isFollowedBy(mention, ['place']);
  return isPrecededBy(mention, ['dash']) || isFollowedBy(mention, ['station']);
}

function isModifier({ lexeme, lexemes, index }: Mention, placeClass: PlaceClass): boolean {
  const [previous, next] = [lexemes[index - 1], lexemes[index + 1]];
  const precedesNoun = !isAirportName(lexeme) && hasTag(next, 'unknown', 'nonPlace', 'productSuffix');
  if (isLatin(lexeme)) return precedesNoun;
  const endsWord =
    placeClass === 'localStation' &&
    hasTag(previous, 'unknown', 'activity') &&
    previous?.endIndex === lexeme.startIndex;
  return endsWord || (precedesNoun && next?.startIndex === lexeme.endIndex);
}

function startsClause({ lexemes, index }: Mention): boolean {
  const introduction = lexemes.slice(Math.max(index - 2, 0), index);
  return (
    hasTag(lexemes[index - 1], 'time', 'and') ||
    introduction.every((lexeme) => hasTag(lexeme, 'filler', 'time', 'number'))
  );
}

/** Says whether nothing but its day precedes `mention` in its cell. */
function startsCell(mention: Mention): boolean {
  const { clause, clauses, clauseIndex } = mention;
  const previous = clauses[clauseIndex - 1];
  return (
    startsClause(mention) && (previous?.cell !== clause.cell || previous.tags.has('time') || clause.tags.has('time'))
  );
}

function getModifierEvidence(mention: Mention, placeClass: PlaceClass, isFirstOfDay: boolean): Evidence {
  if (placeClass === 'localStation') return 'modifier';
  if (placeClass === 'base' && isStated(mention)) return 'stated';
  if (isLatin(mention.lexeme)) return isFirstOfDay && startsCell(mention) ? 'headline' : 'modifier';
  // Without spaces between words, what follows a name is often a verb: 下午奈良餵鹿.
  if (isFirstOfDay && !mention.clause.isParenthetical) return 'headline';
  return isPrecededBy(mention, ['filler', 'at', 'to', 'arrow']) ? 'embedded' : 'modifier';
}

/** "Hikone is a quiet afternoon out", "Sam says Kanazawa is lovely". */
function isRemarkedOn(mention: Mention): boolean {
  const { openingTags, cell } = mention.clause;
  const isSubject = startsClause(mention)
    ? openingTags.includes('sentenceEnd') || cell.column === 'notes'
    : isPrecededBy(mention, ['unknown']);
  return isSubject && isFollowedBy(mention, ['copula']);
}

function getEvidence(mention: Mention, placeClass: PlaceClass, isFirstOfDay: boolean): Evidence {
  const { clause, clauses, lexeme } = mention;
  if (isModifier(mention, placeClass)) return getModifierEvidence(mention, placeClass, isFirstOfDay);
  if (isInHotelName(mention) && (placeClass === 'sight' || placeClass === 'localStation')) return 'located';
  if (isStated(mention)) return 'stated';
  if (isFirstOfDay) return 'headline';
  if (mention.certainty === 'optional') return 'listed';
  if (isRemarkedOn(mention)) return 'modifier';
  if (isPrecededBy(mention, ['at'], ['filler']) || isFollowedBy(mention, ['atSuffix'])) return 'located';
  if (!startsClause(mention) && (clause.tags.has('unknown') || isLatin(lexeme))) return 'embedded';
  // "Day 9: Kyoto, Tokyo" can end anywhere.
  const endsLine = clause === clauses.at(-1) && clause.lexemes.length === 1 && !clause.isParenthetical;
  return endsLine && placeClass === 'base' ? 'headline' : 'listed';
}

/** A later item of "day trips to Nikko, Mt Fuji and Kamakura". */
function continuesDayTrips(mention: Mention): boolean {
  const { clauses, clauseIndex } = mention;
  if (!startsClause(mention) || !mention.lexemes.every((lexeme) => hasTag(lexeme, 'place', 'and'))) return false;
  for (let index = clauseIndex - 1; clauses[index]?.closingTags.includes('comma'); index--) {
    if (clauses[index]!.tags.has('dayTrip')) return true;
    if (clauseIndex - index >= MAX_DAY_TRIP_COUNT) break;
  }
  return false;
}

/** Returns how far `candidate` may be from the names around `mention` and still be what it means. */
export function getMaxDistanceKm(mention: Mention, candidate: Candidate, isFirstOfDay: boolean): number {
  const { lexeme, nights, overnight } = mention;
  if (nights !== null && overnight === 'here' && !isInHotelName(mention)) return Infinity;
  const placeClass = getPlaceClass(candidate, lexeme.text);
  const evidence = getEvidence(mention, placeClass, isFirstOfDay);

  if (placeClass === 'localStation' && /^[a-z]/.test(lexeme.text)) return 0;
  const isVisited = evidence === 'stated' || (startsCell(mention) && isFirstOfDay) || continuesDayTrips(mention);
  if (lexeme.candidates?.[0]?.target.id === LANDMARK_ID && !isVisited) return 0;

  const maxDistanceKm = MAX_DISTANCES_KM[placeClass][evidence];
  return hasTag(lexeme, 'commonName') ? Math.min(maxDistanceKm, MAX_COMMON_NAME_DISTANCE_KM) : maxDistanceKm;
}
