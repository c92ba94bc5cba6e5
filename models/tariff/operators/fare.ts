import { sumTenthsKm } from '@/models/content/lineSections';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Amount, Band } from '@/models/content/schemas/fares';
import type { FareScale, OperatorRevision } from '@/models/content/schemas/operatorFares';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { getToleranceTenthsKm, listEstimateReasons, UNCONFIRMED_DISTANCE_REASON } from '@/models/tariff/estimates';
import { buildFare, buildUnpriced } from '@/models/tariff/fareResults';
import { findBand, findPairValue, listAddOnAmounts } from '@/models/tariff/lookups';
import { listStretches, type RideGroup, type Stretch } from '@/models/tariff/rideGroups';
import type { EstimateReason, FareOptions, FareResult } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';

import { getScale, getScaleGraph, getTariff } from './tariffs';

interface StretchFare {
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

/** The gates charge the shortest route between the ends of `stretch`, whichever route is ridden. */
function findStretchFare(
  journey: RideGroup,
  revision: OperatorRevision,
  { firstSection, fromStationId, toStationId }: Stretch,
): StretchFare | undefined {
  const scale = getScale(revision, firstSection.line);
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
  if (findBand(scale.bands, tenthsKm - toleranceTenthsKm) !== findBand(scale.bands, tenthsKm + toleranceTenthsKm)) {
    estimateReasons.push(UNCONFIRMED_DISTANCE_REASON);
  }
  const isOnShortestRoute = (stationId: string) =>
    graph.getDistance(stationId, fromStationId) + graph.getDistance(stationId, toStationId) === tenthsKm;
  const addOns = listAddOnAmounts(scale.addOns ?? [], isOnShortestRoute, tenthsKm);
  estimateReasons.push(...addOns.flatMap((addOn) => listEstimateReasons(revision, addOn)));
  return { amounts: [band, ...addOns, ...listDistanceAddOns(scale, journey)], estimateReasons };
}

function sumAmounts(amounts: readonly Amount[]): Amount {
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
  const halveAmount = (amount: Amount) => getTravellerAmount(amount, 'child', 'up');
  const adultAmount = sumAmounts(adultAmounts);
  const half = halveAmount(adultAmount);
  const yen = flatChildYen ?? half.yen;
  if (icDiscountYen) return { yen, icYen: halveAmount({ yen: adultAmount.yen - icDiscountYen }).yen };

  const listedIcYen = flatChildIcYen + sumBy(adultAmounts, ({ childIcYen }) => childIcYen ?? 0);
  return { yen, icYen: listedIcYen > 0 ? listedIcYen : half.icYen };
}

/** Prices a journey on one operator other than JR. */
export function priceOperatorJourney(journey: RideGroup, { date, traveller }: FareOptions): FareResult {
  const tariff = getTariff(journey.firstRide);
  const label = { kind: 'operator_fare', tariffName: tariff.name } as const;
  const revision = findRevisionInForce(tariff.revisions, date);
  if (!revision) return buildUnpriced(journey, label);

  const stretches = listStretches(
    journey.rides,
    (section, stretch) => getScale(revision, section.line) !== getScale(revision, stretch.firstSection.line),
  );
  const amounts: Band[] = [];
  const estimateReasons: EstimateReason[] = [];
  for (const stretch of stretches) {
    const fare = findStretchFare(journey, revision, stretch);
    if (!fare) return buildUnpriced(journey, label);
    amounts.push(...fare.amounts);
    estimateReasons.push(...fare.estimateReasons);
  }
  const { yen, icYen = yen } =
    traveller === 'child' ? getChildAmount(amounts, revision) : getAdultAmount(amounts, revision);
  const cashFareCount = tariff.hasIcOnlyTransfers ? journey.rides.length : 1;
  return buildFare(journey, { kind: 'base', label, amount: { yen: yen * cashFareCount, icYen }, estimateReasons });
}
