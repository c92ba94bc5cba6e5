import QuickLRU from 'quick-lru';

import { sumTenthsKm } from '@/models/content/lineSections';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Amount, Band } from '@/models/content/schemas/fares';
import type { FareScale, OperatorRevision, OperatorTariff } from '@/models/content/schemas/operatorFares';
import { formatRidesKey } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import { halveAmount } from '@/models/tariff/childFares';
import { getToleranceTenthsKm, listEstimateReasons, UNCONFIRMED_DISTANCE_REASON } from '@/models/tariff/estimates';
import { findRevisionDate } from '@/models/tariff/fareConditions';
import { buildFare, buildUnpriced } from '@/models/tariff/fareResults';
import { findBand, findPairValue, listAddOnAmounts } from '@/models/tariff/lookups';
import { createRideGroup, getFirstSection, listStretches, type RideGroup } from '@/models/tariff/rideGroups';
import type { EstimateReason, FareResult, SeatOptions } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { getOrInsert } from '@/utils/lazy';

import { getScale, getScaleGraph, getTariff } from './tariffs';

interface AdultFare {
  /** The adult fare and its add-ons. */
  amounts: Band[];
  estimateReasons: EstimateReason[];
}

function listDistanceAddOns({ distanceAddOns = [] }: FareScale, { rides }: RideGroup): Amount[] {
  return distanceAddOns.flatMap(({ lineIds, bands }) => {
    const sections = rides.flatMap((ride) => ride.sections).filter(({ line }) => lineIds.includes(line.id));
    return sections.length > 0 ? (findBand(bands, sumTenthsKm(sections)) ?? []) : [];
  });
}

/** The gates charge the shortest route between the two stations, whichever route is ridden. */
function findStretchFare(
  journey: RideGroup,
  revision: OperatorRevision,
  scale: FareScale,
  fromStationId: string,
  toStationId: string,
): AdultFare | undefined {
  const specialFare = findPairValue(scale.specialFares, fromStationId, toStationId);
  if (specialFare) {
    return { amounts: [specialFare], estimateReasons: listEstimateReasons(revision, specialFare) };
  }

  const graph = getScaleGraph(getTariff(journey.firstRide), revision, scale);
  const tenthsKm = graph.getDistance(fromStationId, toStationId);
  const band = findBand(scale.bands, tenthsKm);
  if (!band) return undefined;

  const estimateReasons = listEstimateReasons(revision, band);
  const toleranceTenthsKm = getToleranceTenthsKm(journey);
  if (
    toleranceTenthsKm > 0 &&
    findBand(scale.bands, tenthsKm - toleranceTenthsKm) !== findBand(scale.bands, tenthsKm + toleranceTenthsKm)
  ) {
    estimateReasons.push(UNCONFIRMED_DISTANCE_REASON);
  }
  if (!scale.addOns && !scale.distanceAddOns) return { amounts: [band], estimateReasons };

  const isOnShortestRoute = (stationId: string) =>
    graph.getDistance(fromStationId, stationId) + graph.getDistance(toStationId, stationId) === tenthsKm;
  const addOns = listAddOnAmounts(scale.addOns ?? [], isOnShortestRoute, tenthsKm);
  estimateReasons.push(...addOns.flatMap((addOn) => listEstimateReasons(revision, addOn)));
  return { amounts: [band, ...addOns, ...listDistanceAddOns(scale, journey)], estimateReasons };
}

function sumAmounts(amounts: readonly Amount[]): Amount {
  if (amounts.length === 1) return amounts[0]!;
  const hasIcFare = amounts.some(({ icYen }) => icYen !== undefined);
  return {
    yen: sumBy(amounts, ({ yen }) => yen),
    icYen: hasIcFare ? sumBy(amounts, ({ yen, icYen }) => icYen ?? yen) : undefined,
  };
}

function getAdultAmount(amounts: readonly Band[], { icDiscountYen }: OperatorRevision): Amount {
  const { yen, icYen } = sumAmounts(amounts);
  return { yen, icYen: icDiscountYen ? yen - icDiscountYen : icYen };
}

/** Halves the sum, not each of `adultAmounts`. */
function getChildAmount(adultAmounts: readonly Band[], revision: OperatorRevision): Amount {
  const { flatChildYen, flatChildIcYen = 0, icDiscountYen } = revision;
  const adultAmount = sumAmounts(adultAmounts);
  const half = halveAmount(adultAmount, 'up');
  const yen = flatChildYen ?? half.yen;
  if (icDiscountYen) return { yen, icYen: halveAmount({ yen: adultAmount.yen - icDiscountYen }, 'up').yen };

  const listedIcYen = flatChildIcYen + sumBy(adultAmounts, ({ childIcYen }) => childIcYen ?? 0);
  return { yen, icYen: listedIcYen > 0 ? listedIcYen : half.icYen };
}

function hasUnconfirmedTransfer({ transferStationIds }: OperatorTariff, { rides }: RideGroup): boolean {
  if (!transferStationIds) return false;
  return rides.slice(1).some((ride) => !ride.isThrough && !transferStationIds.includes(ride.fromStationId));
}

function findJourneyFare(journey: RideGroup, revision: OperatorRevision): AdultFare | undefined {
  if (!revision.lineScales) {
    return findStretchFare(journey, revision, revision, journey.firstRide.fromStationId, journey.lastRide.toStationId);
  }
  const stretches = listStretches(
    journey.rides,
    (section, stretch) => getScale(revision, section.line) !== getScale(revision, stretch.firstSection.line),
  );
  const fare: AdultFare = { amounts: [], estimateReasons: [] };
  for (const { firstSection, fromStationId, toStationId } of stretches) {
    const scale = getScale(revision, firstSection.line);
    const stretchFare = findStretchFare(journey, revision, scale, fromStationId, toStationId);
    if (!stretchFare) return undefined;
    fare.amounts.push(...stretchFare.amounts);
    fare.estimateReasons.push(...stretchFare.estimateReasons);
  }
  return fare;
}

function changesOutsideGates({ separateGates = [] }: OperatorTariff, arrival: Ride, departure: Ride): boolean {
  const arrivalLineId = arrival.sections.at(-1)!.line.id;
  const departureLineId = getFirstSection(departure).line.id;
  return (
    arrivalLineId !== departureLineId &&
    separateGates.some(
      ({ lineId, stationIds }) =>
        (lineId === arrivalLineId && stationIds.includes(arrival.toStationId)) ||
        (lineId === departureLineId && stationIds.includes(departure.fromStationId)),
    )
  );
}

/** An exit gate on the way takes the fare as far as its station, and no later gate refunds any of it. */
function findHighestGateFare(
  journey: RideGroup,
  tariff: OperatorTariff,
  revision: OperatorRevision,
): AdultFare | undefined {
  const { rides } = journey;
  let fare = findJourneyFare(journey, revision);
  for (let index = 1; fare && index < rides.length; index++) {
    if (!changesOutsideGates(tariff, rides[index - 1]!, rides[index]!)) continue;
    const gateFare = findJourneyFare(createRideGroup(rides.slice(0, index), 0), revision);
    if (!gateFare || sumAmounts(gateFare.amounts).yen <= sumAmounts(fare.amounts).yen) continue;
    fare = gateFare;
    const text = tariff.gateFareEstimateReason;
    if (text) fare.estimateReasons.push({ kind: 'stated', text });
  }
  return fare;
}

function buildJourneyFare(journey: RideGroup, date: IsoDate): FareResult {
  const tariff = getTariff(journey.firstRide);
  const label = { kind: 'operator_fare', tariffName: tariff.name } as const;
  const revision = findRevisionInForce(tariff.revisions, date);
  const fare = revision && findHighestGateFare(journey, tariff, revision);
  if (!fare) return buildUnpriced(journey, label);

  const { amounts, estimateReasons } = fare;
  if (hasUnconfirmedTransfer(tariff, journey)) estimateReasons.push({ kind: 'unconfirmed_tram_transfer' });
  const cashFareCount = tariff.hasIcOnlyTransfers ? journey.rides.length : 1;
  const multiplyCashFare = ({ yen, icYen = yen }: Amount) => ({ yen: yen * cashFareCount, icYen });
  const adult = multiplyCashFare(getAdultAmount(amounts, revision));
  const child = multiplyCashFare(getChildAmount(amounts, revision));
  return buildFare(journey, { kind: 'base', label, adult, child, estimateReasons });
}

// The routes between two stations, and what passes leave unpaid of them, have most of their journeys in common.
const fareCache = new QuickLRU<string, FareResult>({ maxSize: 100 });

/** Prices a journey on one operator other than JR. */
export function priceOperatorJourney(journey: RideGroup, { date }: SeatOptions): FareResult {
  const key = `${findRevisionDate(date)} ${journey.firstRideIndex} ${formatRidesKey(journey.rides)}`;
  return getOrInsert(fareCache, key, () => buildJourneyFare(journey, date));
}
