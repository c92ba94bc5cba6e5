import { findPlace } from '@/models/content/search/places';
import { groupBy } from '@/utils/collections';
import { listRangeDates } from '@/utils/tripDates';

import { buildItinerary } from './buildItinerary';
import { areNearby, getLegStops, isSamePlace } from './stops';
import type { Connection, ConnectionRecord, Itinerary, ItineraryLeg, ItinerarySettings, Stop } from './types';

interface OpenStay {
  base: Stop;
  days: Stop[][];
}

/** Says whether `leg` is the traveller's own fare between the place `placeId` and its station. */
function isLastStretch(leg: ItineraryLeg, placeId: string | undefined): boolean {
  if (leg.kind !== 'own_fare' || leg.from.stationId !== leg.to.stationId) return false;
  return findPlace(placeId)?.onward !== undefined && !(leg.fromPlaceId && leg.toPlaceId);
}

/** Gives each leg a connection, except that a last stretch joins the ride to or from its station. */
function listConnections(legs: readonly ItineraryLeg[]): Connection[] {
  const connections: Connection[] = [];
  for (const leg of legs) {
    const { from, to } = getLegStops(leg);
    const previous = connections.at(-1);
    const previousLeg = previous?.date === leg.date ? previous.legs.at(-1) : undefined;
    if (
      previous &&
      previousLeg &&
      (isLastStretch(leg, leg.toPlaceId) || isLastStretch(previousLeg, previousLeg.fromPlaceId))
    ) {
      Object.assign(previous, { to, legs: [...previous.legs, leg] });
    } else {
      connections.push({ from, to, date: leg.date, mode: leg.kind === 'own_fare' ? leg.mode : undefined, legs: [leg] });
    }
  }
  return connections;
}

/**
 * Makes each connection start where the previous one ends, by adding connections without legs. None is needed between
 * two stations of one town, except to end a day of visits back at the place where it started.
 */
function closeGaps(connections: readonly Connection[]): Connection[] {
  const connectionsByDate = groupBy(connections, ({ date }) => date);
  return connections.flatMap((connection, index) => {
    const previous = connections[index - 1];
    if (!previous || isSamePlace(previous.to, connection.from)) return connection;
    const gap = { from: previous.to, to: connection.from, legs: [] };
    const dayOrigin = connectionsByDate.get(previous.date)![0]!.from;
    const isWayBack = previous.date < connection.date && isSamePlace(dayOrigin, connection.from);
    if (isWayBack) return [{ ...gap, date: previous.date }, connection];
    return areNearby(gap.from, gap.to) ? connection : [{ ...gap, date: connection.date }, connection];
  });
}

/** Returns the number of a day's `connections` that lead to the base where it ends. The others are visits from there. */
function countMoves(connections: readonly Connection[], previousBase: Stop): number {
  const origin = connections[0]!.from;
  const destination = connections.at(-1)!.to;
  if (isSamePlace(destination, previousBase) || isSamePlace(destination, origin)) return 0;
  return connections.findIndex(({ to }) => isSamePlace(to, destination)) + 1;
}

/** Appends one day's stays to `stays` and its connections to `records`. Returns the day's visits. */
function readDay(connections: readonly Connection[], stays: OpenStay[], records: ConnectionRecord[]): Stop[] {
  const moveCount = countMoves(connections, stays.at(-1)!.base);
  for (const move of connections.slice(0, moveCount)) {
    records.push({ ...move, from: stays.at(-1)!.base });
    stays.push({ base: move.to, days: [] });
  }

  const { base } = stays.at(-1)!;
  const loop = connections.slice(moveCount);
  // A single leg that ends where it starts, such as a day ticket, is a visit with no way back.
  if (loop.length === 1) loop.push({ ...loop[0]!, legs: [] });
  const visits = loop.slice(0, -1).map(({ to }) => to);
  loop.forEach((connection, index) => {
    records.push({ ...connection, from: visits[index - 1] ?? base, to: visits[index] ?? base });
  });
  return visits;
}

/**
 * Converts `legs`, which are in travel order, to stays. The result has exactly those legs. Legs do not say how long the
 * last stay is, so it ends with its last visit.
 */
export function readItinerary(legs: readonly ItineraryLeg[], settings: ItinerarySettings): Itinerary {
  const connections = closeGaps(listConnections(legs));
  const [first] = connections;
  if (!first) return buildItinerary([], settings);

  const startDate = first.date < settings.startDate ? first.date : settings.startDate;
  const lastDate = connections.at(-1)!.date;
  const connectionsByDate = groupBy(connections, ({ date }) => date);
  const stays: OpenStay[] = [{ base: first.from, days: [] }];
  const records: ConnectionRecord[] = [];
  for (const date of listRangeDates({ firstDate: startDate, lastDate })) {
    const dayConnections = connectionsByDate.get(date);
    const visits = dayConnections ? readDay(dayConnections, stays, records) : [];
    if (date < lastDate || visits.length > 0) stays.at(-1)!.days.push(visits);
  }
  return buildItinerary(stays, { startDate, passClass: settings.passClass }, records);
}
