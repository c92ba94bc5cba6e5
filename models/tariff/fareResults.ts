import type { Traveller } from '@/constants/tripOptions';
import { getStation } from '@/models/content/network';
import { sumBy } from '@/utils/collections';

import type { TariffAmount } from './childFares';
import { listDistinctReasons } from './estimates';
import type { RideGroup } from './rideGroups';
import type { EstimateReason, FareAmount, FareLabel, FarePart, FareResult, TariffPart } from './types';

export const EMPTY_FARE: FareResult = { kind: 'priced', parts: [] };

type Charge = Pick<TariffPart, 'kind' | 'label' | 'estimateReasons'> & Record<Traveller, TariffAmount>;

export function toFareAmount({ yen, icYen = yen, forecastMarginYen = 0 }: TariffAmount): FareAmount {
  return { yen, icYen, forecastMarginYen };
}

/** Builds a result whose one part pays for the rides of `group`. */
export function buildFare(group: RideGroup, { kind, label, adult, child, estimateReasons }: Charge): FareResult {
  const part: TariffPart = {
    kind,
    label,
    firstRideIndex: group.firstRideIndex,
    lastRideIndex: group.firstRideIndex + group.rides.length - 1,
    estimateReasons: listDistinctReasons(estimateReasons),
    adult: toFareAmount(adult),
    child: toFareAmount(child),
  };
  return { kind: 'priced', parts: [part] };
}

export function getTravellerFare(result: FareResult, traveller: Traveller): FareResult<FarePart> {
  if (result.kind === 'unpriced') return result;
  const parts = result.parts.map((part): FarePart => {
    const { kind, label, firstRideIndex, lastRideIndex, estimateReasons } = part;
    const { yen, icYen, forecastMarginYen } = part[traveller];
    return { kind, label, firstRideIndex, lastRideIndex, yen, icYen, estimateReasons, forecastMarginYen };
  });
  return { kind: 'priced', parts };
}

export function buildUnpriced({ firstRide, lastRide }: RideGroup, label: FareLabel): FareResult {
  const from = getStation(firstRide.fromStationId);
  const to = getStation(lastRide.toStationId);
  return { kind: 'unpriced', reason: { label, from, to } };
}

export function sumFareYen(parts: readonly FarePart[]): number {
  return sumBy(parts, (part) => part.yen);
}

/** Concatenates the parts of `results`, or returns the first result that is unpriced. */
export function mergeFares(results: readonly FareResult[]): FareResult {
  if (results.length === 1) return results[0]!;
  const parts: TariffPart[] = [];
  for (const result of results) {
    if (result.kind === 'unpriced') return result;
    parts.push(...result.parts);
  }
  return { kind: 'priced', parts };
}

export function addEstimateReason(result: FareResult, reason: EstimateReason): FareResult {
  if (result.kind === 'unpriced') return result;
  const parts = result.parts.map((part) => ({ ...part, estimateReasons: [...part.estimateReasons, reason] }));
  return { kind: 'priced', parts };
}

/** Lists the distinct estimate reasons of `parts`. */
export function collectEstimateReasons(parts: readonly Pick<FarePart, 'estimateReasons'>[]): readonly EstimateReason[] {
  return listDistinctReasons(parts.flatMap((part) => part.estimateReasons));
}
