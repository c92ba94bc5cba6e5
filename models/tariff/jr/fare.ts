import { addOnRevisions, specialFareRevisions } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import { halveAmount } from '@/models/tariff/childFares';
import { getToleranceTenthsKm, listEstimateReasons, UNCONFIRMED_DISTANCE_REASON } from '@/models/tariff/estimates';
import { buildFare, buildUnpriced } from '@/models/tariff/fareResults';
import { findPairValue, listAddOnAmounts } from '@/models/tariff/lookups';
import { getPathStationId } from '@/models/tariff/paths';
import { isShinkansenRide, type RideGroup } from '@/models/tariff/rideGroups';
import type { FareResult, SeatOptions } from '@/models/tariff/types';
import { minBy, sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { getBarrierFreeYen } from './barrierFreeCharge';
import { listTablePaths } from './suburbanAreas';
import { findExtendedFareYen, findTableFare, type AdultFare } from './tableFare';
import type { JrTicket } from './tickets';
import { getFareTenthsKm, getTrackGraph, isShinkansenEdge, type TrackPath } from './track';

const LABEL = { kind: 'jr_base_fare' } as const;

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

function findTicketFare({ chargedPath: path, suburbanArea }: JrTicket, date: IsoDate): AdultFare | undefined {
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

export function findAdultFare(ticket: JrTicket, date: IsoDate): AdultFare | undefined {
  const fare = findTicketFare(ticket, date);
  return fare && isNearFareStep(ticket, date)
    ? { amount: fare.amount, estimateReasons: [...fare.estimateReasons, UNCONFIRMED_DISTANCE_REASON] }
    : fare;
}

export function buildTicketFare(group: RideGroup, fare: AdultFare | undefined): FareResult {
  if (!fare) return buildUnpriced(group, LABEL);
  const { amount, estimateReasons } = fare;
  const adult = group.rides.some(isShinkansenRide) ? { yen: amount.yen } : amount;
  return buildFare(group, { kind: 'base', label: LABEL, adult, child: halveAmount(adult, 'down'), estimateReasons });
}

export function priceJrTicket(ticket: JrTicket, { date }: SeatOptions): FareResult {
  return buildTicketFare(ticket.group, findAdultFare(ticket, date));
}
