import { findCityOf, isAirport, isLocal, isMetropolis, isNear, isTown } from '../geography';
import { isPrecededBy } from '../lexer/tags';
import type { ResolvedMention } from '../mentions/types';
import type { ScheduledMention } from './types';

/** When a place that is named after a stay, without a day of its own, is reached. */
type Timing = 'on_arrival' | 'during_stay' | 'on_departure';

/** "Kyoto 3 nights, then Himeji", "Kyoto 3 nights → Himeji", "Takayama - (Shirakawa-go) Kanazawa". */
function isNextItem(mention: ResolvedMention, stay: ScheduledMention): boolean {
  const { isParenthetical, openingTags, line } = mention.clause;
  if (isParenthetical) return openingTags.includes('dash') && openingTags.includes('openParenthesis');
  const continuesRoute = isPrecededBy(mention, ['arrow', 'dash']) && (line === stay.clause.line || mention.index === 1);
  return continuesRoute || openingTags.includes('then');
}

/** "Land at Narita", "Sapporo 3 nights (fly from Haneda)". Any other airport after a stay ends it. */
function isAirportOfArrival({ gateway, clause, isOrigin }: ResolvedMention, stay: ScheduledMention): boolean {
  if (gateway) return gateway === 'arrival';
  return stay.day === 1 ? clause.isParenthetical || isOrigin : clause.isParenthetical && clause.tags.has('flight');
}

/** `precedesStay` is true if a later stay follows `mention` in its line. */
export function getTiming(mention: ResolvedMention, stay: ScheduledMention, precedesStay: boolean): Timing {
  const { candidate, clause, overnight, isOrigin } = mention;
  if (isAirport(candidate)) return isAirportOfArrival(mention, stay) ? 'on_arrival' : 'on_departure';
  if (!candidate || !stay.candidate) return 'on_arrival';
  if (isLocal(candidate, stay.candidate)) return overnight || isOrigin ? 'on_arrival' : 'during_stay';
  if (mention.isDayTrip) return 'during_stay';
  if (isNextItem(mention, stay) || mention.gateway === 'departure') return 'on_departure';
  if (clause.isParenthetical) return mention.isEnRoute || isOrigin ? 'on_arrival' : 'during_stay';
  // "3 nights in Kyoto and Nara".
  if (clause === stay.clause && !overnight && (!isTown(candidate) || isPrecededBy(mention, ['and'])))
    return 'during_stay';
  if (precedesStay) return 'on_departure';

  // A range of days covers all that is written under it.
  const isRange = stay.nights === null;
  const isInStayLine = clause.line === stay.clause.line;
  if (mention.isEnRoute) return isRange || isInStayLine ? 'on_arrival' : 'on_departure';
  if (isOrigin) return 'on_arrival';
  const isNextBase = isInStayLine && (mention.isDestination || (isMetropolis(candidate) && mention.index === 0));
  return !isRange && (overnight || isNextBase) ? 'on_departure' : 'during_stay';
}

/** "Tokyo 4 nights" and "Shinjuku 4 nights" are one stay. "Shinjuku 2 nights" and "Asakusa 2 nights" are two. */
export function restatesStay({ candidate, isOnBoard }: ResolvedMention, stay: ScheduledMention): boolean {
  if (!candidate || !stay.candidate || isOnBoard || stay.isOnBoard) return false;
  return findCityOf(candidate) === stay.candidate.target || findCityOf(stay.candidate) === candidate.target;
}

/** Says whether `mention` can be the base that a range of days, such as "Days 5–8", is spent at. */
export function canBeBaseOfPeriod(mention: ResolvedMention, previousStay: ResolvedMention | undefined): boolean {
  const { candidate, isDayTrip, isEnRoute, isOrigin } = mention;
  return !isAirport(candidate) && !isDayTrip && !isEnRoute && !(isOrigin && isNear(mention, previousStay));
}
