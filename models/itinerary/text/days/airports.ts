import { type Entry, listEntryMentions } from '../entries/entry';
import { findCityAirport, getSeparationKm, isAirport, isLocal, isTown, MAX_AIRPORT_DISTANCE_KM } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { containsTag } from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { GATEWAYS } from '../mentions/movement';
import { isVisit } from '../mentions/names';
import type { Gateway, ResolvedMention } from '../mentions/types';
import type { ScheduledMention } from './types';

const CLOSING_CLAUSE_COUNT = 3;
const LAST_TOWN_MENTION_COUNT = 6;
const HOMEWARD_TAGS: Tag[] = ['departure', 'airport', 'abroad'];

const isPlannedAirport = ({ candidate, certainty }: ResolvedMention) =>
  isAirport(candidate) && certainty !== 'optional';

const findAirportOn = (day: number, mentions: readonly ScheduledMention[]) =>
  mentions.find((mention) => mention.day === day && isPlannedAirport(mention));

function scheduleAirport(airport: ResolvedMention, gateway: Gateway, day: number): ScheduledMention {
  return { ...airport, gateway, day, isDayAssumed: false, checkOutDay: null, overnight: null, mode: null };
}

/** Lists the undated ends of the trip that are out of order: "Into Narita, out of Kansai", before or after the stays. */
export function listMisplacedGateways(body: readonly Entry<ResolvedMention>[]): ResolvedMention[] {
  const items = body.flatMap((entry) => entry.items);
  const datedItems = new Set(items.filter((_item, index) => items[index - 1]?.kind === 'label'));
  const mentions = body.flatMap(listEntryMentions);
  const areStays = mentions.map(({ nights }) => nights !== null);
  const firstStayIndex = areStays.indexOf(true);
  const lastStayIndex = areStays.lastIndexOf(true);
  if (firstStayIndex < 0) return [];
  return mentions.filter((mention, index) => {
    const { gateway } = mention;
    if (gateway === 'departure') return index > 0 && index < firstStayIndex && !datedItems.has(mention);
    return gateway === 'arrival' && index > lastStayIndex && mentions[index + 1]?.gateway === 'departure';
  });
}

/** Adds the airports among `others`, which are named outside the itinerary, unless that day already has one. */
export function addNamedAirports(
  mentions: readonly ScheduledMention[],
  others: readonly ResolvedMention[],
  lastDay: number,
): ScheduledMention[] {
  const airports = others.filter(isPlannedAirport);
  // "Flights: NRT, KIX".
  const getGateway = ({ gateway }: ResolvedMention, index: number) =>
    gateway ?? (airports.length === 2 && GATEWAYS[index]);
  function listAirports(gateway: Gateway, day: number): ScheduledMention[] {
    const airport = airports.find((other, index) => getGateway(other, index) === gateway);
    return airport && !findAirportOn(day, mentions) ? [scheduleAirport(airport, gateway, day)] : [];
  }
  return [...listAirports('arrival', 1), ...mentions, ...listAirports('departure', lastDay)];
}

/** Returns the airport that "land in Sapporo" or "fly home from Osaka" means, unless `day` already has one. */
function findImpliedAirport(
  mentions: readonly ScheduledMention[],
  others: readonly ResolvedMention[],
  gateway: Gateway,
  day: number,
) {
  const city = [...mentions.filter((mention) => mention.day === day), ...others].find(
    (mention) =>
      mention.gateway === gateway &&
      containsTag(mention.clause, 'byAir', 'flight', 'abroad') &&
      !mention.clauses.some(({ tags }) => tags.has('ferry')),
  );
  if (!city?.candidate || findAirportOn(day, mentions)) return undefined;
  const candidate = findCityAirport(city.candidate);
  return candidate && { city, airport: { ...scheduleAirport({ ...city, candidate }, gateway, day), isImplied: true } };
}

/**
 * Adds the airports of the cities in which the trip is said to land and take off. An airport replaces its city, unless
 * the first night is spent there. `others` are named outside the itinerary.
 */
export function addImpliedAirports(
  mentions: readonly ScheduledMention[],
  others: readonly ResolvedMention[],
  lastDay: number,
): ScheduledMention[] {
  const arrival = findImpliedAirport(mentions, others, 'arrival', 1);
  const departure = findImpliedAirport(mentions, others, 'departure', lastDay);
  const firstDayTowns = mentions.filter(({ day, candidate }) => day === 1 && candidate && isTown(candidate));
  const leavesArrivalCity = arrival?.city.overnight === null && firstDayTowns.length > 1;
  const replacedCities = [leavesArrivalCity && arrival.city, departure?.city];
  return [
    arrival?.airport,
    ...mentions.filter((mention) => !replacedCities.includes(mention)),
    departure?.airport,
  ].filter((mention) => mention !== undefined);
}

/** A last line such as "Day 8: fly home" means the airport of arrival, if the trip has come back near it. */
export function findReturnAirport(
  mentions: readonly ScheduledMention[],
  body: readonly Entry[],
  lastDay: number,
): ScheduledMention | null {
  const arrival = findAirportOn(1, mentions);
  if (!arrival || findAirportOn(lastDay, mentions)) return null;
  const closingClauses = body
    .flatMap(({ clauses }) => clauses)
    .filter((clause) => containsTag(clause, 'place', 'time', ...HOMEWARD_TAGS))
    .slice(-CLOSING_CLAUSE_COUNT);
  const goesHome = closingClauses.some((clause) => containsTag(clause, ...HOMEWARD_TAGS));
  const last = mentions.filter(isVisit).at(-1)!;
  if (!goesHome || getSeparationKm(arrival.candidate!, last.candidate) > MAX_AIRPORT_DISTANCE_KM) return null;
  return { ...scheduleAirport(arrival, 'departure', lastDay), isImplied: true };
}

/** Makes the places optional that a remark names after the trip's last airport, unless they are in the last town. */
export function markClosingRemarks(mentions: readonly ScheduledMention[], lastDay: number): ScheduledMention[] {
  const index = mentions.map((mention) => mention.day === lastDay && isPlannedAirport(mention)).lastIndexOf(true);
  const airport = mentions[index];
  const earlierVisits = mentions.slice(Math.max(index - LAST_TOWN_MENTION_COUNT, 0), index + 1).filter(isVisit);
  function isRemark({ candidate, clause, day, overnight, isDestination }: ScheduledMention): boolean {
    if (!candidate || day < lastDay || overnight || !clause.tags.has('unknown')) return false;
    const goesOn = isDestination && isSameSentence(clause, airport!.clause);
    return !goesOn && !earlierVisits.some((visit) => isLocal(visit.candidate, candidate));
  }
  const hasLeft = !!airport && lastDay > 1 && airport.gateway !== 'arrival';
  return mentions.map((mention, mentionIndex) =>
    hasLeft && mentionIndex > index && isRemark(mention) ? { ...mention, certainty: 'optional' } : mention,
  );
}
