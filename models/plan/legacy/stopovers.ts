import type { Ride } from '@/models/routing/types';

import { listJourneys } from '@/models/tariff/journeys';
import type { CityZone } from '@/models/content/schemas/jrFares';
import { listJrTickets } from '@/models/tariff/jr/tickets';
import { getOperatingTenthsKm } from '@/models/tariff/jr/track';
import { isJrRide } from '@/models/tariff/rideGroups';

/** The conditions of a one-way JR base ticket. */
interface TicketTerms {
  /** False for a ticket of 100 km or less, or wholly inside one suburban area. */
  allowsStopovers: boolean;
  /** Consecutive days of validity, the first included. */
  validDayCount: number;
  /** The city zones that the ticket names in place of its end stations. */
  originZone: CityZone | null;
  destinationZone: CityZone | null;
  /** The stations of the charged route, in order. */
  stationIds: readonly string[];
}

const MAX_ONE_DAY_TENTHS_KM = 1000;
const TENTHS_KM_PER_VALID_DAY = 2000;

/** Returns the validity of a ticket that allows stopovers, the first day included. */
export function countValidDays(tenthsKm: number): number {
  return Math.ceil(tenthsKm / TENTHS_KM_PER_VALID_DAY) + 1;
}

/** Returns null unless `rides` are connecting JR rides that a single one-way ticket covers. */
export function findTicketTerms(rides: readonly Ride[]): TicketTerms | null {
  const [journey, nextJourney] = listJourneys(rides);
  if (!journey || nextJourney || !isJrRide(journey.firstRide)) return null;
  const [ticket, nextTicket] = listJrTickets(journey);
  if (!ticket || nextTicket) return null;

  const { path, originZone, destinationZone, suburbanArea } = ticket;
  const tenthsKm = getOperatingTenthsKm(path);
  const allowsStopovers = !suburbanArea && tenthsKm > MAX_ONE_DAY_TENTHS_KM;
  const validDayCount = allowsStopovers ? countValidDays(tenthsKm) : 1;
  return { allowsStopovers, validDayCount, originZone, destinationZone, stationIds: path.stationIds };
}

/**
 * Says whether the holder may leave the gates at `stationId` and continue later. That excludes the city zones at the
 * ticket's ends, and a stretch that is doubled back free of charge, such as Yamashina to Kyoto.
 */
export function canStopOver(terms: TicketTerms, stationId: string): boolean {
  const isInEndZone = [terms.originZone, terms.destinationZone].some((zone) => zone?.stationIds.includes(stationId));
  return terms.allowsStopovers && !isInEndZone && terms.stationIds.includes(stationId);
}
