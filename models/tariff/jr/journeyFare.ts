import QuickLRU from 'quick-lru';

import type { Section } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';
import { getToleranceTenthsKm } from '@/models/tariff/estimates';
import { findRevisionDate } from '@/models/tariff/fareConditions';
import { mergeFares } from '@/models/tariff/fareResults';
import { getFirstSection, type RideGroup } from '@/models/tariff/rideGroups';
import type { FareResult, SeatOptions } from '@/models/tariff/types';
import { memoizeByIdentity } from '@/utils/lazy';

import { buildTicketFare, findAdultFare, priceJrTicket } from './fare';
import { findSuburbanArea } from './suburbanAreas';
import type { AdultFare } from './tableFare';
import { buildJrTicket, mayNeedSplit, splitJrTicket } from './tickets';

/** Returns the empty string if `section` goes straight on along the line of `previous`. */
function formatTurn(previous: Section | undefined, { line, fromStationId, toStationId }: Section): string {
  const goesStraightOn = previous?.line === line && previous.fromStationId !== toStationId;
  return goesStraightOn ? '' : `${fromStationId} ${line.id} ${toStationId},`;
}

const formatInnerTurns = memoizeByIdentity(({ sections }: Ride) => {
  let turns = '';
  for (let index = 1; index < sections.length; index++) turns += formatTurn(sections[index - 1], sections[index]!);
  return turns;
});

/** Equal for journeys over the same track, whatever their trains. Inside a suburban area, only the two ends count. */
function formatTrackKey({ rides, firstRide: { fromStationId }, lastRide: { toStationId } }: RideGroup): string {
  if (fromStationId !== toStationId && findSuburbanArea(rides)) {
    return fromStationId < toStationId ? `${fromStationId} ${toStationId}` : `${toStationId} ${fromStationId}`;
  }
  let turns = '';
  let sectionCount = 0;
  let previous: Section | undefined;
  for (const ride of rides) {
    turns += formatTurn(previous, getFirstSection(ride)) + formatInnerTurns(ride);
    sectionCount += ride.sections.length;
    previous = ride.sections.at(-1);
  }
  return `${turns} ${sectionCount} ${toStationId}`;
}

// The routes between two stations, and what passes leave unpaid of them, have most of their track in common.
const fareCache = new QuickLRU<string, AdultFare | undefined>({ maxSize: 250 });

export function priceJrJourney(journey: RideGroup, options: SeatOptions): FareResult {
  const key = `${findRevisionDate(options.date)} ${getToleranceTenthsKm(journey)} ${formatTrackKey(journey)}`;
  const cachedFare = fareCache.get(key);
  if (cachedFare) return buildTicketFare(journey, cachedFare);

  const ticket = buildJrTicket(journey);
  // A split depends on where the trains are changed, so its fares are not cached.
  if (mayNeedSplit(ticket)) return mergeFares(splitJrTicket(ticket).map((part) => priceJrTicket(part, options)));
  const fare = findAdultFare(ticket, options.date);
  fareCache.set(key, fare);
  return buildTicketFare(journey, fare);
}
