import { transferDiscounts } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Amount } from '@/models/content/schemas/fares';
import type { OperatorTariff, TransferDiscount } from '@/models/content/schemas/operatorFares';
import { halveAmount } from '@/models/tariff/childFares';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { buildFare } from '@/models/tariff/fareResults';
import { findBand, findPairValue } from '@/models/tariff/lookups';
import { isJrRide, joinRideGroups, type RideGroup } from '@/models/tariff/rideGroups';
import type { FareResult, SeatOptions } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import { getScaleGraph, getTariff } from './tariffs';

const swapPair = ([first, second]: [string, string]): [string, string] => [second, first];

/** Each discount once for each direction of travel. */
const getDirectedDiscounts = createLazyGetter(() =>
  transferDiscounts.flatMap((discount) => [
    discount,
    { ...discount, tariffIds: swapPair(discount.tariffIds), interchanges: discount.interchanges.map(swapPair) },
  ]),
);

function findDiscount(first: RideGroup, second: RideGroup): TransferDiscount | undefined {
  const arrival = first.lastRide;
  const departure = second.firstRide;
  if (isJrRide(arrival) || isJrRide(departure)) return undefined;
  const arrivalTariffId = getTariff(arrival).id;
  const departureTariffId = getTariff(departure).id;
  return getDirectedDiscounts().find(
    ({ tariffIds, interchanges }) =>
      tariffIds[0] === arrivalTariffId &&
      tariffIds[1] === departureTariffId &&
      interchanges.some((ids) => ids[0] === arrival.toStationId && ids[1] === departure.fromStationId),
  );
}

/** Returns a lookup of the fare between `endStationId` and another station of `tariff`. */
function createFareLookup(
  tariff: OperatorTariff,
  endStationId: string,
  date: IsoDate,
): (stationId: string) => Amount | undefined {
  const revision = findRevisionInForce(tariff.revisions, date);
  if (!revision) return () => undefined;
  const graph = getScaleGraph(tariff, revision, revision);
  return (stationId) => {
    if (stationId === endStationId) return undefined;
    const specialFare = findPairValue(revision.specialFares, endStationId, stationId);
    return specialFare ?? findBand(revision.bands, graph.getDistance(endStationId, stationId));
  };
}

/**
 * Prices two consecutive journeys as one transfer ticket: the sum of the two fares, less the discount, but at least
 * the fare to the change. Returns undefined if no discount applies to their change.
 */
export function priceTransferTicket(
  first: RideGroup,
  second: RideGroup,
  { date }: SeatOptions,
): FareResult | undefined {
  const discount = findDiscount(first, second);
  const revision = discount && findRevisionInForce(discount.revisions, date);
  if (!revision) return undefined;

  const findFirstFare = createFareLookup(getTariff(first.firstRide), first.firstRide.fromStationId, date);
  const findSecondFare = createFareLookup(getTariff(second.lastRide), second.lastRide.toStationId, date);
  const interchanges: [string, string][] = discount.usesCheapestInterchange
    ? discount.interchanges
    : [[first.lastRide.toStationId, second.firstRide.fromStationId]];
  let hasIcFare = false;
  let minYen = Infinity;
  let minIcYen = Infinity;
  for (const stationIds of interchanges) {
    const firstFare = findFirstFare(stationIds[0]);
    const secondFare = findSecondFare(stationIds[1]);
    if (!firstFare || !secondFare) continue;
    hasIcFare ||= firstFare.icYen !== undefined || secondFare.icYen !== undefined;
    minYen = Math.min(minYen, firstFare.yen + secondFare.yen);
    minIcYen = Math.min(minIcYen, (firstFare.icYen ?? firstFare.yen) + (secondFare.icYen ?? secondFare.yen));
  }
  if (minYen === Infinity) return undefined;

  const { discountYen } = revision;
  const { yen: changeYen = 0, icYen: changeIcYen = changeYen } = findFirstFare(first.lastRide.toStationId) ?? {};
  const adultAmount = {
    yen: Math.max(minYen - discountYen, changeYen),
    icYen: hasIcFare ? Math.max(minIcYen - discountYen, changeIcYen) : undefined,
  };
  return buildFare(joinRideGroups(first, second), {
    kind: 'base',
    label: { kind: 'named', name: discount.label },
    adult: adultAmount,
    child: halveAmount(adultAmount, 'up'),
    estimateReasons: listEstimateReasons(revision),
  });
}
