import { isBase, isPlace } from '@/models/content/search/places';

import { getSeparationKm, hasKind, isAirport, isLocal, isTown, MAX_AIRPORT_DISTANCE_KM } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { findTag, hasTag, isFollowedBy, isLatin, isPrecededBy, MODE_TAGS } from '../lexer/tags';
import type { Lexeme, Tag } from '../lexer/types';
import { isAirportName } from './movement';
import { findCaption, isInPrefixScope, isInSuffixScope } from './scope';
import type { Movement, Name } from './types';

type MovedName = Name & Movement;

const MAX_MEAL_LIST_LENGTH = 3;
const MIN_HOTEL_NAMESAKE_DISTANCE_KM = 50;

function isSightOrDistrict(lexeme: Lexeme | undefined): boolean {
  const target = lexeme?.candidates?.[0]?.target;
  return !!target && isPlace(target) && !isBase(target);
}

/** "Dinner: gyoza, Yamagata cherries", or the same after a food emoji. */
function isInMealList({ clause, clauses, clauseIndex }: Name): boolean {
  return clauses
    .slice(Math.max(clauseIndex - MAX_MEAL_LIST_LENGTH, 0), clauseIndex + 1)
    .filter((other) => isSameSentence(clause, other))
    .some(
      ({ tags, openingTags, closingTags }) =>
        openingTags.includes('consumption') || (tags.has('consumption') && closingTags.includes('colon')),
    );
}

/** "Ryokan Tanabe, Takayama" and "Asuka Hotel in Kyoto" are in the second place. */
function namesHotel(name: MovedName): boolean {
  const { lexeme, lexemes, index, clause, clauses, clauseIndex } = name;
  const isInHotelName =
    isLatin(lexeme) &&
    /^[A-Z]/.test(
      (isPrecededBy(name, ['lodging'])
        ? lexemes[index - 1]
        : isFollowedBy(name, ['lodging'])
          ? lexemes[index + 1]
          : undefined
      )?.text ?? '',
    );
  if (!isInHotelName || name.isOrigin) return false;
  const address = findTag(name, 1, ['place'], ['lodging', 'at']);
  const nextClause = clauses[clauseIndex + 1];
  const hasAddressClause =
    !address &&
    nextClause?.lexemes.length === 1 &&
    isSameSentence(clause, nextClause) &&
    !nextClause.openingTags.includes('then');
  const town = (address ? lexemes[address.index] : hasAddressClause ? nextClause.lexemes[0] : undefined)
    ?.candidates?.[0];
  return (
    !!town &&
    isTown(town) &&
    !!lexeme.candidates?.every((candidate) => getSeparationKm(candidate, town) > MIN_HOTEL_NAMESAKE_DISTANCE_KM)
  );
}

/** "Kobe beef", "Morioka cold noodles", "the Nara Line", and any name that modifies what is eaten or bought. */
function namesProduct(name: MovedName): boolean {
  const { lexemes, lexeme, index, clauseIndex } = name;
  if (isPrecededBy(name, ['to']) || isSightOrDistrict(lexeme)) return false;
  const isCompound = isLatin(lexeme) || lexemes[index + 1]?.startIndex === lexeme.endIndex;
  // At the start of a day, 高松 うどん is a town and what one does there.
  const startsDay = (clauseIndex <= 1 && index === 0) || isPrecededBy(name, ['time', 'arrow'], ['filler']);
  const isConsumed =
    isPrecededBy(name, ['consumption'], ['filler', 'at', 'atSuffix', 'unknown', 'place']) ||
    (!startsDay && isFollowedBy(name, ['consumption'], ['filler', 'atSuffix', 'unknown', 'nonPlace'])) ||
    isInMealList(name);
  if (isFollowedBy(name, ['productSuffix'])) return isCompound || isConsumed || !startsDay;
  if (isFollowedBy(name, ['unknown']) && hasTag(lexemes[index + 2], 'productSuffix')) return isConsumed || !startsDay;
  // の and 的 are fillers: 熊本の馬刺し.
  return isConsumed && isFollowedBy(name, ['unknown', 'nonPlace', 'productSuffix'], isLatin(lexeme) ? [] : ['filler']);
}

/** "Osaka" in "Osaka Kansai". */
function namesAirport({ lexeme, lexemes, index }: MovedName): boolean {
  const [city, airport] = [lexeme.candidates?.[0], lexemes[index + 1]?.candidates?.[0]];
  return (
    !!city && hasKind(city, 'city') && isAirport(airport) && getSeparationKm(city, airport!) <= MAX_AIRPORT_DISTANCE_KM
  );
}

/** "Crab from Hokkaido", "a friend from Kobe". */
function namesSource(name: MovedName): boolean {
  const { lexeme, lexemes, index, clause } = name;
  if (index < 2 || lexemes[index - 1]!.text !== 'from' || isAirportName(lexeme) || hasTag(lexemes[index - 2], 'time'))
    return false;
  const travelTags: Tag[] = [...MODE_TAGS, 'to', 'arrow', 'arrival', 'departure'];
  return !travelTags.some((tag) => clause.tags.has(tag));
}

/** "Hakone Free Pass", "Kansai-Hiroshima Area Pass". */
function namesPass(name: MovedName): boolean {
  return (
    !name.isDestination && isFollowedBy(name, ['pass'], ['passQualifier', 'place', 'dash', 'days', 'number', 'rail'])
  );
}

/** "Kansai" is the airport only where the text is about flying. */
function namesRegion(name: MovedName): boolean {
  const target = name.lexeme.candidates?.[0]?.target;
  if (!hasTag(name.lexeme, 'regionName') || !target || !isPlace(target) || target.kind !== 'airport') return false;
  return !name.gateway && !name.clause.tags.has('flight') && !name.clause.tags.has('arrow');
}

/** "Nagano" in "Hakuba (Nagano)" or 長野 白馬. */
function namesPrefecture({ lexeme, lexemes, index, clause, clauses, clauseIndex }: MovedName): boolean {
  const isAnnotation = clause.isParenthetical && lexemes.length === 1;
  if (!isAnnotation && isLatin(lexeme)) return false;
  const city = lexeme.candidates?.[0];
  const place = (isAnnotation ? clauses[clauseIndex - 1]?.lexemes.at(-1) : lexemes[index + 1])?.candidates?.[0];
  return !!city && place?.station.prefecture === city.target.nameEn && !isLocal(city, place);
}

/** "Send the suitcases on to Kyoto", "Bags: Nagoya → Tokyo", 하카타 호텔로 캐리어 택배. */
function receivesLuggage(name: MovedName): boolean {
  const { clause, clauses, clauseIndex } = name;
  const label = clauses[clauseIndex - 1];
  if (isSameSentence(clause, label) && label.closingTags.includes('colon') && label.tags.has('luggage')) return true;
  if (!clause.tags.has('luggage')) return false;

  const addressTags: Tag[] = ['filler', 'to', 'from', 'fromSuffix', 'at', 'lodging', 'place', 'unknown'];
  if (hasTag(clause.lexemes[0], 'luggage') && isLatin(name.lexeme)) {
    return name.isDestination && isPrecededBy(name, ['luggage', 'send'], [...addressTags, 'arrow']);
  }
  if (!clause.tags.has('send')) return false;
  return (
    isPrecededBy(
      name,
      ['luggage', 'send'],
      isPrecededBy(name, ['place'], ['arrow']) ? [...addressTags, 'arrow'] : addressTags,
    ) ||
    (isFollowedBy(name, ['toSuffix'], ['filler', 'lodging', 'overnight']) &&
      isFollowedBy(name, ['luggage'], ['filler', 'lodging', 'overnight', 'toSuffix']))
  );
}

/** "Change at Nagoya", 大月换乘. */
function isTransfer(name: MovedName): boolean {
  if (name.isDestination || name.isOrigin || name.gateway) return false;
  const skippedTags: Tag[] = ['place', 'and', 'station', 'at', 'atSuffix'];
  // "Change to the Marine Liner at Okayama".
  const trainTags: Tag[] = isPrecededBy(name, ['at']) ? ['to', 'unknown', 'productSuffix'] : [];
  return (
    isInPrefixScope(name, 'transfer', [...MODE_TAGS, ...trainTags]) ||
    isFollowedBy(name, ['transferSuffix'], skippedTags)
  );
}

function isNegated(name: MovedName): boolean {
  return isInPrefixScope(name, 'negation') || isInSuffixScope(name, 'negationSuffix');
}

/** "We saw Nara last time". The scope of the cue ends at an arrow or a length of stay. */
function isAside(name: MovedName): boolean {
  if (!name.clause.tags.has('aside')) return false;
  const skippedTags: Tag[] = [
    'filler',
    'unknown',
    'place',
    'and',
    'or',
    'at',
    'atSuffix',
    'to',
    'toSuffix',
    'activity',
  ];
  return isPrecededBy(name, ['aside'], [...skippedTags, ...MODE_TAGS]) || isFollowedBy(name, ['aside'], skippedTags);
}

const EXCLUSION_RULES = [
  namesProduct,
  namesHotel,
  namesAirport,
  namesSource,
  namesPass,
  namesRegion,
  namesPrefecture,
  receivesLuggage,
  isTransfer,
  isNegated,
  isAside,
];

/** Says whether the words around `name` show that the traveller does not stop there. */
export function isExcluded(name: MovedName): boolean {
  return EXCLUSION_RULES.some((appliesTo) => appliesTo(name));
}
