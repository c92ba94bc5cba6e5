import { type Entry, listEntryMentions } from '../entries/entry';
import { findCityAirport, getKmBetween, isAirport, isTown, MAX_AIRPORT_DISTANCE_KM } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { containsTag } from '../lexer/tags';
import type { Tag } from '../lexer/types';
import { GATEWAYS } from '../mentions/movement';
import { isTownName, isVisit } from '../mentions/names';
import type { Gateway, ResolvedMention } from '../mentions/types';
import type { ScheduledMention } from './types';

const CLOSING_CLAUSE_COUNT = 3;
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

/** Returns the airport among `mentions` at the `gateway` of the trip. In "Flights: NRT, KIX", the order decides. */
function findNamedAirport(mentions: readonly ResolvedMention[], gateway: Gateway): ResolvedMention | undefined {
  const airports = mentions.filter(isPlannedAirport);
  return airports.find((airport, index) => (airport.gateway ?? (airports.length === 2 && GATEWAYS[index])) === gateway);
}

/** Returns the airport that "land in Sapporo" or "fly home from Osaka" means. */
function findImpliedAirport(mentions: readonly ResolvedMention[], gateway: Gateway): ResolvedMention | undefined {
  const isByAir = ({ clause }: ResolvedMention) =>
    containsTag(clause, 'byAir', 'flight', 'abroad') && !clause.tags.has('ferry');
  const city = mentions.find((mention) => mention.gateway === gateway && isByAir(mention));
  const candidate = city?.candidate && findCityAirport(city.candidate);
  return candidate ? { ...city, candidate, isImplied: true } : undefined;
}

/** A last line such as "Day 8: fly home" means the airport of arrival, if the trip has come back near it. */
function findReturnAirport(mentions: readonly ScheduledMention[], body: readonly Entry[]): ResolvedMention | undefined {
  const arrival = findAirportOn(1, mentions);
  if (!arrival || getKmBetween(arrival, mentions.filter(isVisit).at(-1)!) > MAX_AIRPORT_DISTANCE_KM) return undefined;
  const goesHome = body
    .flatMap(({ clauses }) => clauses)
    .filter((clause) => containsTag(clause, 'place', 'time', ...HOMEWARD_TAGS))
    .slice(-CLOSING_CLAUSE_COUNT)
    .some((clause) => containsTag(clause, ...HOMEWARD_TAGS));
  return goesHome ? { ...arrival, isImplied: true } : undefined;
}

/** Adds an airport to day 1 if it has none. `others` are named outside the itinerary. */
export function addArrivalAirport(
  mentions: ScheduledMention[],
  others: readonly ResolvedMention[],
): ScheduledMention[] {
  const firstMentions = mentions.filter(({ day }) => day === 1);
  const airport = findNamedAirport(others, 'arrival') ?? findImpliedAirport([...firstMentions, ...others], 'arrival');
  if (!airport || findAirportOn(1, mentions)) return mentions;
  // In "land in Osaka, train to Kyoto", the airport replaces its city.
  const movesOn = firstMentions.filter(({ candidate }) => candidate && isTown(candidate)).length > 1;
  const isReplaced = ({ lexeme, overnight }: ScheduledMention) => lexeme === airport.lexeme && movesOn && !overnight;
  return [scheduleAirport(airport, 'arrival', 1), ...mentions.filter((mention) => !isReplaced(mention))];
}

/** Adds an airport to `lastDay` if it has none. */
export function addDepartureAirport(
  mentions: ScheduledMention[],
  others: readonly ResolvedMention[],
  body: readonly Entry[],
  lastDay: number,
) {
  const airport =
    findNamedAirport(others, 'departure') ??
    findImpliedAirport([...mentions.filter(({ day }) => day === lastDay), ...others], 'departure') ??
    findReturnAirport(mentions, body);
  if (!airport || findAirportOn(lastDay, mentions)) return mentions;
  const isReplaced = ({ lexeme, day }: ScheduledMention) => lexeme === airport.lexeme && day === lastDay;
  return [...mentions.filter((mention) => !isReplaced(mention)), scheduleAirport(airport, 'departure', lastDay)];
}

/** Makes the towns optional that a remark names after the trip's last airport. */
export function markClosingRemarks(mentions: ScheduledMention[], lastDay: number): ScheduledMention[] {
  const airport = mentions.filter((mention) => mention.day === lastDay && isPlannedAirport(mention)).at(-1);
  if (!airport || lastDay === 1 || airport.gateway === 'arrival') return mentions;
  const isRemark = ({ lexeme, clause, day, overnight, isDestination }: ScheduledMention) =>
    day === lastDay &&
    isTownName(lexeme) &&
    clause.tags.has('unknown') &&
    !overnight &&
    !(isDestination && isSameSentence(clause, airport.clause));
  const remarks = new Set(mentions.slice(mentions.indexOf(airport)).filter(isRemark));
  return mentions.map((mention) => (remarks.has(mention) ? { ...mention, certainty: 'optional' } : mention));
}
