import QuickLRU from 'quick-lru';

import type { Traveller } from '@/constants/tripOptions';
import { addOnRevisions, barrierFreeRevisions, jrTables, specialFareRevisions } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import { formatRidesKey } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { getToleranceTenthsKm, listEstimateReasons, UNCONFIRMED_DISTANCE_REASON } from '@/models/tariff/estimates';
import { buildFare, buildUnpriced, mergeFares } from '@/models/tariff/fareResults';
import { findPairValue, listAddOnAmounts } from '@/models/tariff/lookups';
import { getPathStationId } from '@/models/tariff/paths';
import { createRideGroup, isShinkansenRide, type RideGroup } from '@/models/tariff/rideGroups';
import type { FareOptions, FareResult } from '@/models/tariff/types';
import { minBy, sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { getOrInsert } from '@/utils/lazy';

import { getBarrierFreeYen } from './barrierFreeCharge';
import { listTablePaths } from './suburbanAreas';
import { findExtendedFareYen, findTableFare, type AdultFare } from './tableFare';
import { listJrTickets, type JrTicket } from './tickets';
import { getFareTenthsKm, getTrackGraph, isShinkansenEdge, type TrackPath } from './track';

const LABEL = { kind: 'jr_base_fare' } as const;

const REVISIONS = [
  ...jrTables.flatMap(({ revisions }) => revisions),
  ...addOnRevisions,
  ...specialFareRevisions,
  ...barrierFreeRevisions,
];
const REVISION_DATES = [...new Set(REVISIONS.map(({ validFrom }) => validFrom))].sort().reverse();

/** Returns the first day with the same JR base fares as `date`, so that a cached fare outlasts a change of date. */
export function findJrRevisionDate(date: IsoDate): IsoDate {
  return REVISION_DATES.find((revisionDate) => revisionDate <= date) ?? date;
}

function findSpecialFare(path: TrackPath, date: IsoDate): AdultFare | undefined {
  const revision = findRevisionInForce(specialFareRevisions, date);
  if (!revision) return undefined;
  const fromStationId = getPathStationId(path, 0);
  const toStationId = getPathStationId(path, -1);
  const shinkansenAmount = findPairValue(revision.shinkansenFares, fromStationId, toStationId);
  const amount =
    shinkansenAmount && path.edges.every(isShinkansenEdge)
      ? shinkansenAmount
      : findPairValue(revision.fares, fromStationId, toStationId);
  if (!amount) return undefined;

  const isDirect = getFareTenthsKm(path) === getTrackGraph().getDistance(fromStationId, toStationId);
  return isDirect ? { amount, estimateReasons: listEstimateReasons(revision, amount) } : undefined;
}

function getLineAddOnYen(path: TrackPath, date: IsoDate): number {
  const addOns = findRevisionInForce(addOnRevisions, date)?.addOns ?? [];
  const amounts = listAddOnAmounts(addOns, (id) => path.stationIds.includes(id));
  return sumBy(amounts, ({ yen }) => yen);
}

function findPathFare(path: TrackPath, date: IsoDate): AdultFare | undefined {
  const specialFare = findSpecialFare(path, date);
  if (specialFare) return specialFare;
  const tableFare = findTableFare(path.edges, date);
  if (!tableFare) return undefined;

  const { yen, icYen } = tableFare.amount;
  const extraYen = getLineAddOnYen(path, date) + getBarrierFreeYen(path, yen, date);
  return {
    amount: { yen: yen + extraYen, icYen: icYen === undefined ? undefined : icYen + extraYen },
    estimateReasons: tableFare.estimateReasons,
  };
}

export function findTicketFare({ chargedPath: path, suburbanArea }: JrTicket, date: IsoDate): AdultFare | undefined {
  const fare = findPathFare(path, date);
  if (!fare || !suburbanArea || path.edges.every((edge) => edge.isInOsakaZone)) return fare;
  const otherFares = listTablePaths(suburbanArea, getPathStationId(path, 0), getPathStationId(path, -1))
    .map((otherPath) => findPathFare(otherPath, date))
    .filter((otherFare) => otherFare !== undefined);
  return minBy([fare, ...otherFares], ({ amount }) => amount.yen);
}

function isNearFareStep({ chargedPath: path, group }: JrTicket, date: IsoDate): boolean {
  const toleranceTenthsKm = getToleranceTenthsKm(group);
  if (toleranceTenthsKm === 0) return false;
  return [0, -1].some(
    (endIndex) =>
      findExtendedFareYen(path.edges, endIndex, -toleranceTenthsKm, date) !==
      findExtendedFareYen(path.edges, endIndex, toleranceTenthsKm, date),
  );
}

function findAdultFare(ticket: JrTicket, date: IsoDate): AdultFare | undefined {
  const fare = findTicketFare(ticket, date);
  if (!fare) return undefined;
  const { amount, estimateReasons } = fare;
  return {
    amount: ticket.group.rides.some(isShinkansenRide) ? { yen: amount.yen } : amount,
    estimateReasons: isNearFareStep(ticket, date) ? [...estimateReasons, UNCONFIRMED_DISTANCE_REASON] : estimateReasons,
  };
}

function buildTicketFare(group: RideGroup, fare: AdultFare | undefined, traveller: Traveller): FareResult {
  if (!fare) return buildUnpriced(group, LABEL);
  const amount = getTravellerAmount(fare.amount, traveller, 'down');
  return buildFare(group, { kind: 'base', label: LABEL, amount, estimateReasons: fare.estimateReasons });
}

export function priceJrTicket(ticket: JrTicket, { date, traveller }: FareOptions): FareResult {
  return buildTicketFare(ticket.group, findAdultFare(ticket, date), traveller);
}

/** The ticket for `rides.slice(startIndex, endIndex)` of a journey. */
interface TicketFare {
  startIndex: number;
  endIndex: number;
  fare: AdultFare | undefined;
}

function listTicketFares(rides: readonly Ride[], date: IsoDate): TicketFare[] {
  return listJrTickets(createRideGroup(rides, 0)).map((ticket) => ({
    startIndex: ticket.group.firstRideIndex,
    endIndex: ticket.group.firstRideIndex + ticket.group.rides.length,
    fare: findAdultFare(ticket, date),
  }));
}

// The routes between two stations, and what passes leave unpaid of them, have most of their journeys in common.
const ticketFareCache = new QuickLRU<string, TicketFare[]>({ maxSize: 500 });

export function priceJrJourney({ rides, firstRideIndex }: RideGroup, { date, traveller }: FareOptions): FareResult {
  const key = `${findJrRevisionDate(date)} ${formatRidesKey(rides)}`;
  const ticketFares = getOrInsert(ticketFareCache, key, () => listTicketFares(rides, date));
  return mergeFares(
    ticketFares.map(({ startIndex, endIndex, fare }) =>
      buildTicketFare(createRideGroup(rides.slice(startIndex, endIndex), firstRideIndex + startIndex), fare, traveller),
    ),
  );
}
