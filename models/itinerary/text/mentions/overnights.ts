import { getSeparationKm, isLocal, isTown, SHORT_DAY_TRIP_KM } from '../geography';
import { MAX_BARE_NIGHTS, parseNumeral } from '../lexer/numerals';
import { isSameSentence } from '../lexer/splitClauses';
import { containsTag, hasTag, isFollowedBy, isPrecededBy, isWord, NAME_EXTENSION_TAGS } from '../lexer/tags';
import type { Lexeme, Tag } from '../lexer/types';
import type { Cue } from './cues';
import { findCaption, findNextClause, findPreviousClause, findReading, isAirportName, mayBeStay } from './names';
import type { Mention } from './types';

const STAY_PHRASE_TAGS: Tag[] = [...NAME_EXTENSION_TAGS, 'filler', 'overnight', 'at', 'atSuffix', 'toSuffix', 'on'];
const HOTEL_PHRASE_TAGS: Tag[] = [...STAY_PHRASE_TAGS, 'unknown', 'nights'];

/** Returns the mention in the cue's own clause that it describes: "Tokyo 3 nights", "3 nights in Tokyo". */
function findDescribedMention(cue: Cue, isAvailable: (mention: Mention) => boolean): Mention | undefined {
  const isCandidate = (mention: Mention | undefined) => mention?.clause === cue.clause && isAvailable(mention);
  const reachesPrevious = isCandidate(cue.previous) && isPrecededBy(cue, ['place'], STAY_PHRASE_TAGS);
  const hasOwnCount = !!cue.next && isFollowedBy(cue.next, ['nights', 'days']);
  const reachesNext =
    isCandidate(cue.next) && isFollowedBy(cue, ['place'], hasOwnCount ? STAY_PHRASE_TAGS : HOTEL_PHRASE_TAGS);
  const prefersNext =
    (isFollowedBy(cue, ['at']) && !isWord(cue.lexemes[cue.index - 1], 'for')) ||
    isAirportName(cue.previous?.lexeme) ||
    hasTag(cue.lexeme, 'overnight');
  if (reachesNext && (prefersNext || !reachesPrevious)) return cue.next;
  return reachesPrevious ? cue.previous : undefined;
}

const getCount = ({ count, text }: Lexeme) => count ?? parseNumeral(text);

/** "Kanazawa 2", "Kyoto (4)", "2 in Osaka", "Sendai for 2". */
function isBareNightCount(cue: Cue): boolean {
  const { lexeme, lexemes, index, clause, previous } = cue;
  if (!hasTag(lexeme, 'number') || getCount(lexeme) < 1 || getCount(lexeme) > MAX_BARE_NIGHTS) return false;
  if (clause.cell.column === 'nights') return true;
  if (isPrecededBy(cue, ['at', 'unknown']) || isWord(lexemes[index - 1], 'by')) return false;
  if (isFollowedBy(cue, ['at', 'on'])) return isFollowedBy(cue, ['place'], STAY_PHRASE_TAGS);

  if (previous?.clause.cell !== clause.cell || isAirportName(previous.lexeme)) return false;
  if (lexemes.length === 1) return findNextClause(previous) === clause;
  const endsItem = index === lexemes.length - 1 || isFollowedBy(cue, ['arrow', 'and', 'place']);
  return endsItem && isPrecededBy(cue, ['place'], ['filler']);
}

const lacksNights = (mention: Mention | undefined) => mention?.nights === null;

/** "3 nights: Tokyo", but not "10 days: Tokyo, Kyoto", where the cue is the length of the trip. */
function introducesNext({ clause, next, afterNext }: Cue): boolean {
  if (!next || findPreviousClause(next) !== clause || clause.lexemes.length > 1) return false;
  const listsTowns = !!afterNext && mayBeStay(afterNext) && !containsTag(findCaption(afterNext), 'nights', 'days');
  return !listsTowns && isSameSentence(clause, next.clause);
}

/** Returns the mention in another clause that a duration describes: "Yufuin, one night". */
function findDetachedMention(cue: Cue): Mention | undefined {
  const next = introducesNext(cue) ? cue.next : undefined;
  const startsItem = cue.clause.openingTags.includes('then');
  return (startsItem ? [next, cue.previous] : [cue.previous, next]).find(lacksNights);
}

/** Returns the first name of "Kyoto/Nara 3 nights" or "Kyoto (Nara) 3 nights", from which the second is visited. */
function findHost({ beforePrevious: host, previous: visit, clause }: Cue): Mention | undefined {
  const [base, other] = [findReading(host?.lexeme), findReading(visit?.lexeme)];
  if (!base || !other || !lacksNights(host) || host!.isOrigin || !isTown(base) || isLocal(base, other))
    return undefined;
  const isAnnotation =
    findPreviousClause(visit!) === host!.clause && visit!.clause.isParenthetical && !clause.isParenthetical;
  const isPair = isPrecededBy(visit!, ['place'], ['and']) && getSeparationKm(base, other) <= SHORT_DAY_TRIP_KM;
  return isAnnotation || (isPair && base.cost <= other.cost) ? host : undefined;
}

function assignDuration(cue: Cue, countsInDays: boolean) {
  const { lexeme, clause } = cue;
  const describedMention = findDescribedMention(cue, lacksNights);
  const mention = describedMention ?? findDetachedMention(cue);
  if (!mention) return;
  // "A day in Nara" is a day trip, unless the text counts every stay in days.
  if (hasTag(lexeme, 'days') && lexeme.count === 1 && (!countsInDays || clause.isParenthetical)) {
    mention.isDayTrip = true;
    return;
  }
  const host = mention === cue.previous ? findHost(cue) : undefined;
  if (host) mention.isDayTrip = true;
  const stay = host ?? mention;
  stay.nights = getCount(lexeme);
  stay.overnight = describedMention ? 'here' : (stay.overnight ?? 'nearby');
}

function assignLodging(cue: Cue) {
  const { lexeme, clause, previous, next } = cue;
  const describedMention =
    next && findCaption(next) === clause && !clause.tags.has('place')
      ? next
      : findDescribedMention(cue, (mention) => !mention.isOrigin);
  const isAirportHotel = isAirportName(previous?.lexeme) && clause.tags.has('airport') && !clause.tags.has('to');
  if (describedMention) describedMention.overnight = 'here';
  else if (previous && isAirportHotel) previous.overnight = 'here';
  else if (previous && hasTag(lexeme, 'overnight') && !clause.tags.has('flight')) previous.overnight ??= 'nearby';
}

/** Sets `overnight` and `nights` on the mentions that `cues` describe. */
export function assignOvernights(cues: readonly Cue[], countsInDays: boolean) {
  for (const cue of cues) {
    if (isPrecededBy(cue, ['negation'], ['filler']) || isFollowedBy(cue, ['pass'], ['rail', 'passQualifier'])) continue;
    if (hasTag(cue.lexeme, 'nights', 'days') || isBareNightCount(cue)) assignDuration(cue, countsInDays);
    else if (hasTag(cue.lexeme, 'overnight', 'lodging')) assignLodging(cue);
  }
}
