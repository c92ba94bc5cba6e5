import { addIsoDays, type IsoDate } from '@/utils/dates';
import { runTask, type Task } from '@/utils/task';

import { draftLegs, type Hop, isUsableLeg, reverseLeg } from './draftLegs';
import { getPlaceKey, isSamePlace } from './stops';
import type { Connection, ConnectionRecord, Itinerary, ItineraryLeg, ItinerarySettings, Stay, Stop } from './types';

/** Each day's visits chain from the base and back to it. The traveller is at the first base on `startDate`. */
export function listHops(stays: readonly Stay[], startDate: IsoDate): Hop[] {
  const hops: Hop[] = [];
  let date = startDate;
  for (const [stayIndex, { base, days }] of stays.entries()) {
    const previousStay = stays[stayIndex - 1];
    if (previousStay) hops.push({ from: previousStay.base, to: base, date, isReturn: false });
    for (const visits of days) {
      visits.forEach((to, index) => hops.push({ from: visits[index - 1] ?? base, to, date, isReturn: false }));
      const lastVisit = visits.at(-1);
      if (lastVisit) hops.push({ from: lastVisit, to: base, date, isReturn: visits.length === 1 });
      date = addIsoDays(date, 1);
    }
  }
  return hops;
}

interface Match {
  record: ConnectionRecord;
  isReversed: boolean;
}

function joinsPlaces(record: ConnectionRecord, from: Stop, to: Stop): boolean {
  const isGap = record.legs?.length === 0;
  return !isGap && getPlaceKey(record.from) === getPlaceKey(from) && getPlaceKey(record.to) === getPlaceKey(to);
}

/** Gives each record to at most one hop: that of its own stops, else of the same places, else of the way back. */
function matchRecords(hops: readonly Hop[], records: readonly ConnectionRecord[]) {
  const openRecords = [...records];
  const matches = new Map<Hop, Match>();

  function matchHops(isReversed: boolean, isMatch: (record: ConnectionRecord, hop: Hop) => boolean) {
    for (const hop of hops.filter((candidate) => !matches.has(candidate))) {
      const index = openRecords.findIndex((record) => isMatch(record, hop));
      if (index !== -1) matches.set(hop, { record: openRecords.splice(index, 1)[0]!, isReversed });
    }
  }

  matchHops(false, (record, { from, to }) => record.from === from && record.to === to);
  matchHops(false, (record, { from, to }) => joinsPlaces(record, from, to));
  // Reversed legs are copies, so their record stays unused.
  const unusedRecords = [...openRecords];
  matchHops(true, (record, { from, to }) => joinsPlaces(record, to, from));
  return { matches, unusedRecords };
}

function reverseLegs(legs: readonly ItineraryLeg[], hop: Hop): ItineraryLeg[] {
  return legs.map((leg) => reverseLeg(leg, hop)).reverse();
}

/** Returns null if the record has no legs yet, or they cannot be used on the date of `hop`. */
function reuseLegs({ record: { legs }, isReversed }: Match, hop: Hop): readonly ItineraryLeg[] | null {
  if (!legs) return null;
  if (!isReversed && legs.every(({ date }) => date === hop.date)) return legs;
  const newLegs = isReversed ? reverseLegs(legs, hop) : legs.map((leg) => ({ ...leg, date: hop.date }));
  return newLegs.every(isUsableLeg) ? newLegs : null;
}

function copyNote(legs: readonly ItineraryLeg[], oldLegs: readonly ItineraryLeg[] = []): readonly ItineraryLeg[] {
  const note = oldLegs.find((leg) => leg.note)?.note;
  if (!note || legs.some((leg) => leg.note)) return legs;
  return legs.map((leg, index) => (index === 0 ? { ...leg, note } : leg));
}

function* connectHop(hop: Hop, match: Match | undefined, { passClass }: ItinerarySettings): Task<Connection> {
  const { from, to, date } = hop;
  const mode = match?.record.mode;
  const legs = (match && reuseLegs(match, hop)) ?? (isSamePlace(from, to) ? [] : null);
  return { from, to, date, mode, ...(legs ? { legs } : yield* draftLegs(hop, mode, passClass)) };
}

function* buildInSteps(
  stays: readonly Stay[],
  settings: ItinerarySettings,
  records: readonly ConnectionRecord[],
): Task<Itinerary> {
  const { startDate, passClass } = settings;
  const hops = listHops(stays, startDate);
  const { matches, unusedRecords } = matchRecords(hops, records);

  const connections: Connection[] = [];
  for (const hop of hops) {
    const match = matches.get(hop);
    const outbound = hop.isReturn ? connections.at(-1) : undefined;
    const wayBack = outbound?.legs.length ? { record: outbound, isReversed: true } : undefined;
    const connection = yield* connectHop(hop, match ?? wayBack, settings);
    const isUnchanged = connection.legs === match?.record.legs;
    connections.push({
      ...(isUnchanged && match.record),
      ...connection,
      legs: copyNote(connection.legs, match?.record.legs),
    });
    yield;
  }
  return { startDate, passClass, stays, connections, unusedRecords, legs: connections.flatMap(({ legs }) => legs) };
}

/**
 * Converts `stays` to dated legs. A pair of stops that one of `records` describes keeps its legs, with their trains,
 * notes and bookings. Any other pair takes its recommended route.
 */
export function buildItinerary(
  stays: readonly Stay[],
  settings: ItinerarySettings,
  records: readonly ConnectionRecord[] = [],
): Itinerary {
  return runTask(buildInSteps(stays, settings, records));
}

/** Returns `itinerary` with other stays. */
export function replaceStays(itinerary: Itinerary, stays: readonly Stay[]): Task<Itinerary> {
  return buildInSteps(stays, itinerary, [...itinerary.connections, ...itinerary.unusedRecords]);
}

/** Routes an unsaved itinerary again for another start date or class, keeping only the stated modes. */
export function changeItinerarySettings({ stays, connections }: Itinerary, settings: ItinerarySettings): Itinerary {
  const records = connections.map(({ from, to, mode }) => ({ from, to, mode }));
  return buildItinerary(stays, settings, records);
}
