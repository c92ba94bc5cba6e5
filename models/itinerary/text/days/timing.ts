import { findCityOf, isAirport, isLocal, isMetropolis, isTown } from '../geography';
import { isPrecededBy } from '../lexer/tags';
import type { ResolvedMention } from '../mentions/types';
import type { ScheduledMention } from './types';

/** When a place that is named after a stay, without a day of its own, is reached. */
type Timing = 'on_arrival' | 'during_stay' | 'on_departure';

/** "Kyoto 3 nights, then Himeji", "Kyoto 3 nights → Himeji". */
function isNextItem(mention: ResolvedMention, stay: ScheduledMention): boolean {
  const { clause, index } = mention;
  // "Takayama - (Shirakawa-go) Kanazawa".
  if (clause.isParenthetical)
    return clause.openingTags.includes('dash') && clause.openingTags.includes('openParenthesis');
  const continuesRoute = isPrecededBy(mention, ['arrow', 'dash']) && (clause.line === stay.clause.line || index === 1);
  return continuesRoute || clause.openingTags.includes('then');
}

function getAirportTiming(mention: ResolvedMention, stay: ScheduledMention, precedesStay: boolean): Timing {
  const { gateway, mode, clause, isOrigin } = mention;
  const annotatesFirstStay = (clause.isParenthetical || isOrigin) && gateway === null && stay.day === 1;
  const annotatesFlight = clause.isParenthetical && gateway === null && clause.tags.has('flight');
  const isArrival =
    gateway === 'arrival' || (mode === 'flight' && !precedesStay) || annotatesFlight || annotatesFirstStay;
  return isArrival && !isNextItem(mention, stay) ? 'on_arrival' : 'on_departure';
}

/** `precedesStay` is true if a later stay follows `mention` in its line. */
export function getTiming(mention: ResolvedMention, stay: ScheduledMention, precedesStay: boolean): Timing {
  const { candidate, clause, overnight, isOrigin } = mention;

  if (isAirport(candidate)) return getAirportTiming(mention, stay, precedesStay);
  if (!candidate || !stay.candidate) return 'on_arrival';
  if (isLocal(candidate, stay.candidate)) return overnight || isOrigin ? 'on_arrival' : 'during_stay';
  if (mention.isDayTrip) return 'during_stay';
  if (isNextItem(mention, stay) || mention.gateway === 'departure') return 'on_departure';
  const extendsStay =
    clause.isParenthetical || (clause === stay.clause && (!isTown(candidate) || isPrecededBy(mention, ['and'])));
  const endsList = isMetropolis(candidate) && clause.openingTags.includes('comma') && mention.index === 0;
  if ((precedesStay || (endsList && stay.nights !== null)) && !extendsStay) return 'on_departure';

  const isInStayLine = clause.line === stay.clause.line;
  if (mention.isEnRoute) return isInStayLine || stay.nights === null ? 'on_arrival' : 'on_departure';
  if (isOrigin) return 'on_arrival';
  const movesOn = overnight !== null || (mention.isDestination && isInStayLine);
  return movesOn && stay.nights !== null && !clause.isParenthetical ? 'on_departure' : 'during_stay';
}

/** "Tokyo 4 nights" and "Shinjuku 4 nights" are one stay. "Shinjuku 2 nights" and "Asakusa 2 nights" are two. */
export function restatesStay({ candidate, isOnBoard }: ResolvedMention, stay: ScheduledMention): boolean {
  if (!candidate || !stay.candidate || isOnBoard || stay.isOnBoard) return false;
  return findCityOf(candidate) === stay.candidate.target || findCityOf(stay.candidate) === candidate.target;
}

/** "Overnight in Hakone, Kyoto 3 nights": the two cannot share a night. */
export function followsNightElsewhere({ candidate }: ResolvedMention, previous: ResolvedMention | undefined): boolean {
  return !!candidate && !!previous?.candidate && !isLocal(candidate, previous.candidate);
}

/** Says whether `mention` can be the base that a range of days, such as "Days 5–8", is spent at. */
export function canBeBaseOfPeriod(mention: ResolvedMention, previousStay: ResolvedMention | undefined): boolean {
  const { candidate, isDayTrip, isEnRoute, isOrigin } = mention;
  const leavesLastBase =
    isOrigin && !!candidate && !!previousStay?.candidate && isLocal(candidate, previousStay.candidate);
  return !isAirport(candidate) && !isDayTrip && !isEnRoute && !leavesLastBase;
}
