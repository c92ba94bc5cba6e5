import { sumTenthsKm } from '@/models/content/lineSections';
import { findRevisionInForce } from '@/models/content/revisions';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { getToleranceTenthsKm, listEstimateReasons, UNCONFIRMED_DISTANCE_REASON } from '@/models/tariff/estimates';
import { buildFare, buildUnpriced } from '@/models/tariff/fareResults';
import { findBand, findPairValue, listAddOnStretches } from '@/models/tariff/lookups';
import type { AddOnStretch, Amount } from '@/models/tariff/records';
import { listStretches, type RideGroup, type Stretch } from '@/models/tariff/rideGroups';
import type { FareOptions, FareResult } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';

import type { FareScale, OperatorRevision } from './records';
import { getScale, getScaleGraph, getTariff } from './tariffs';

type AddOnAmount = Omit<AddOnStretch, 'stationIds'>;

interface StretchFare {
  amount: Amount;
  addOns: AddOnAmount[];
  estimateReasons: string[];
}

function listDistanceAddOns({ distanceAddOns = [] }: FareScale, { rides }: RideGroup): AddOnAmount[] {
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
    return { amount: specialFare, addOns: [], estimateReasons: listEstimateReasons(revision, specialFare) };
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
  const addOns = [...listAddOnStretches(scale.addOns ?? [], isOnShortestRoute), ...listDistanceAddOns(scale, journey)];
  return { amount: band, addOns, estimateReasons };
}

function sumAmounts(amounts: readonly Amount[]): Amount {
  const hasIcFare = amounts.some(({ icYen }) => icYen !== undefined);
  return {
    yen: sumBy(amounts, ({ yen }) => yen),
    icYen: hasIcFare ? sumBy(amounts, ({ yen, icYen }) => icYen ?? yen) : undefined,
  };
}

function getChildAmount(adultAmount: Amount, revision: OperatorRevision, addOns: readonly AddOnAmount[]): Amount {
  const { childRounding = 'up', flatChildYen, flatChildIcYen } = revision;
  const { yen, icYen } = getTravellerAmount(adultAmount, 'child', childRounding);
  return {
    yen: flatChildYen ?? yen,
    icYen: flatChildIcYen ? flatChildIcYen + sumBy(addOns, ({ childIcYen }) => childIcYen ?? 0) : icYen,
  };
}

/** Prices a journey on one operator other than JR. */
export function priceOperatorJourney(journey: RideGroup, { date, traveller }: FareOptions): FareResult {
  const tariff = getTariff(journey.firstRide);
  const label = `${tariff.name} fare`;
  const revision = findRevisionInForce(tariff.revisions, date);
  if (!revision) return buildUnpriced(journey, label);

  const stretches = listStretches(
    journey.rides,
    (section, stretch) => getScale(revision, section.line) !== getScale(revision, stretch.firstSection.line),
  );
  const fares = stretches.map((stretch) => findStretchFare(journey, revision, stretch));
  if (!fares.every((fare) => fare !== undefined)) return buildUnpriced(journey, label);

  const addOns = fares.flatMap((fare) => fare.addOns);
  const adultAmount = sumAmounts([...fares.map((fare) => fare.amount), ...addOns]);
  return buildFare(journey, {
    kind: 'base',
    label,
    amount: traveller === 'child' ? getChildAmount(adultAmount, revision, addOns) : adultAmount,
    estimateReasons: fares.flatMap((fare) => fare.estimateReasons),
  });
}
