import { getStation } from '@/models/content/network';
import type { Amount } from '@/models/content/schemas/fares';
import { sumBy } from '@/utils/collections';

import { listDistinctReasons } from './estimates';
import type { RideGroup } from './rideGroups';
import type { EstimateReason, FareLabel, FarePart, FareResult } from './types';

export const EMPTY_FARE: FareResult = { kind: 'priced', parts: [] };

interface Charge extends Pick<FarePart, 'kind' | 'label' | 'estimateReasons'> {
  amount: Amount;
  forecastMarginYen?: number;
}

/** Builds a result whose one part pays for the rides of `group`. */
export function buildFare(group: RideGroup, charge: Charge): FareResult {
  const { kind, label, amount, estimateReasons, forecastMarginYen = 0 } = charge;
  const part: FarePart = {
    kind,
    label,
    firstRideIndex: group.firstRideIndex,
    lastRideIndex: group.firstRideIndex + group.rides.length - 1,
    yen: amount.yen,
    icYen: amount.icYen ?? amount.yen,
    estimateReasons: listDistinctReasons(estimateReasons),
    forecastMarginYen,
  };
  return { kind: 'priced', parts: [part] };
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
  const parts: FarePart[] = [];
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
