import type { Candidate } from '@/models/content/search/types';

import { getSeparationKm, hasKind, isAirport, isLocal, MAX_AIRPORT_DISTANCE_KM } from '../geography';
import { containsTag, findTag, hasTag, isFollowedBy, isLatin, isPrecededBy } from '../lexer/tags';
import type { Clause } from '../lexer/types';
import { findListStart, listClausesUpTo } from './lists';
import {
  findAnnotatedLexeme,
  findContinuation,
  findNextClause,
  findPreviousLexeme,
  findReading,
  isAirportName,
  isTownName,
} from './names';
import type { Mention } from './types';

const MIN_HOTEL_NAMESAKE_DISTANCE_KM = 50;
const TIME_OF_DAY = /^,? ?\d\d?:\d\d/;

/** "Dinner: gyoza, Yamagata cherries", or the same after a food emoji. */
const startsMealList = ({ tags, openingTags, closingTags }: Clause) =>
  openingTags.includes('consumption') || (tags.has('consumption') && closingTags.includes('colon'));

/** "Kobe beef", "Morioka cold noodles", "the Nara Line", and any name that modifies what is eaten or bought. */
function namesProduct(mention: Mention): boolean {
  const { lexemes, lexeme, index, clauseIndex } = mention;
  // の and 的 are fillers: 熊本の馬刺し.
  if (!isFollowedBy(mention, ['unknown', 'nonPlace', 'productSuffix'], isLatin(lexeme) ? [] : ['filler'])) return false;
  if (isPrecededBy(mention, ['to']) || !isTownName(lexeme)) return false;

  const isCompound = isLatin(lexeme) || lexemes[index + 1]!.startIndex === lexeme.endIndex;
  const startsDay = (clauseIndex <= 1 && index === 0) || isPrecededBy(mention, ['time', 'arrow'], ['filler']);
  if (isFollowedBy(mention, ['productSuffix'])) {
    // At the start of a day, 高松 うどん, with its space, is a town and what one does there.
    if (!startsDay || isCompound) return true;
  } else if (!startsDay) {
    if (isFollowedBy(mention, ['unknown']) && hasTag(lexemes[index + 2], 'productSuffix')) return true;
    if (isFollowedBy(mention, ['consumption'], ['filler', 'atSuffix', 'unknown', 'nonPlace'])) return true;
  }
  const followsMeal = isPrecededBy(mention, ['consumption'], ['filler', 'at', 'atSuffix', 'unknown', 'place', 'and']);
  return (followsMeal && isCompound) || listClausesUpTo(mention).some(startsMealList);
}

/** "Ryokan Tanabe, Takayama" and "Asuka Hotel in Kyoto" are in the second place. */
function namesHotel(mention: Mention): boolean {
  const { lexemes, lexeme } = mention;
  const hotelWord = findTag(mention, -1, ['lodging']) ?? findTag(mention, 1, ['lodging']);
  if (!hotelWord || !/^[A-Z]/.test(lexemes[hotelWord.index]!.text)) return false;
  const position = findTag(mention, 1, ['place'], ['lodging', 'at']);
  const address = position ? lexemes[position.index] : findContinuation(mention)?.lexemes[0];
  const isElsewhere = (other: Candidate) =>
    getSeparationKm(other, findReading(address)!) > MIN_HOTEL_NAMESAKE_DISTANCE_KM;
  return isTownName(address) && lexeme.candidates!.every(isElsewhere);
}

/** "Osaka" in "Osaka Kansai", "Osaka/Itami", "Osaka (KIX)" or "KIX (Osaka)". */
function namesAirport(mention: Mention): boolean {
  const { lexeme, lexemes, index, clause } = mention;
  const city = findReading(lexeme);
  if (!hasKind(city, 'city')) return false;
  const isAnnotated =
    clause.closingTags.includes('openParenthesis') &&
    findNextClause(mention)?.lexemes.length === 1 &&
    !clause.tags.has('nights');
  const next = lexemes[index + (lexemes[index + 1]?.text === '/' ? 2 : 1)];
  const airport = findReading(
    next ?? (isAnnotated ? findNextClause(mention)?.lexemes[0] : findAnnotatedLexeme(mention)),
  );
  return isAirport(airport) && getSeparationKm(city!, airport!) <= MAX_AIRPORT_DISTANCE_KM;
}

/** "Hakone Free Pass", "Kansai-Hiroshima Area Pass". */
function namesPass(mention: Mention): boolean {
  if (!isFollowedBy(mention, ['pass'], ['passQualifier', 'place', 'dash', 'days', 'number', 'rail'])) return false;
  // "Day 4: Hakone Free Pass" is a day in Hakone.
  return (
    !hasTag(findPreviousLexeme({ ...mention, ...findListStart(mention) }), 'time', 'to', 'arrow') ||
    containsTag(mention.clause, 'unknown', 'dash')
  );
}

/** "Kansai" is the airport only where the text is about getting there or away. */
function namesRegion({ lexeme, gateway, isOrigin, isDestination, clause }: Mention): boolean {
  if (!hasTag(lexeme, 'regionName') || !isAirportName(lexeme)) return false;
  const hasTimeOfDay = TIME_OF_DAY.test(clause.cell.text.slice(lexeme.endIndex));
  const isTravelled = gateway !== null || isOrigin || isDestination || clause.tags.has('flight') || hasTimeOfDay;
  return !isTravelled;
}

/** "Nagano" in "Hakuba (Nagano)" or 長野 白馬. */
function namesPrefecture(mention: Mention): boolean {
  const { lexeme, lexemes, index } = mention;
  const city = findReading(lexeme);
  const place = findReading(findAnnotatedLexeme(mention) ?? (isLatin(lexeme) ? undefined : lexemes[index + 1]));
  return !!city && place?.station.prefecture === city.target.nameEn && !isLocal(city, place);
}

const COMPOUND_RULES = [namesProduct, namesHotel, namesAirport, namesPass, namesRegion, namesPrefecture];

/** Says whether `mention` is part of the name of something other than that place. */
export const namesSomethingElse = (mention: Mention) => COMPOUND_RULES.some((appliesTo) => appliesTo(mention));
