import { getStation } from '@/models/content/network';
import { sumBy } from '@/utils/collections';

import type { Amount } from './records';
import type { RideGroup } from './rideGroups';
import type { FarePart, FareResult } from './types';

export const EMPTY_FARE: FareResult = { kind: 'priced', parts: [] };

interface Charge extends Pick<FarePart, 'kind' | 'label' | 'estimateReasons'> {
  amount: Amount;
}

/** Builds a result whose one part pays for the rides of `group`. */
export function buildFare(group: RideGroup, { kind, label, amount, estimateReasons }: Charge): FareResult {
  const part: FarePart = {
    kind,
    label,
    firstRideIndex: group.firstRideIndex,
    lastRideIndex: group.firstRideIndex + group.rides.length - 1,
    yen: amount.yen,
    icYen: amount.icYen ?? amount.yen,
    estimateReasons: estimateReasons.filter((reason, index) => estimateReasons.indexOf(reason) === index),
  };
  return { kind: 'priced', parts: [part] };
}

/** `chargeName` is displayed text, such as "Keisei fare". */
export function buildUnpriced({ firstRide, lastRide }: RideGroup, chargeName: string): FareResult {
  const fromName = getStation(firstRide.fromStationId).nameEn;
  const toName = getStation(lastRide.toStationId).nameEn;
  return { kind: 'unpriced', reason: `We don’t have the ${chargeName} between ${fromName} and ${toName}.` };
}

export function sumFareYen(parts: readonly FarePart[]): number {
  return sumBy(parts, (part) => part.yen);
}

/** Concatenates the parts of `results`, or returns the first result that is unpriced. */
export function mergeFares(results: readonly FareResult[]): FareResult {
  const parts: FarePart[] = [];
  for (const result of results) {
    if (result.kind === 'unpriced') return result;
    for (const part of result.parts) parts.push(part);
  }
  return { kind: 'priced', parts };
}

/** Lists the distinct estimate reasons of `parts`. */
export function collectEstimateReasons(parts: readonly FarePart[]): string[] {
  return [...new Set(parts.flatMap((part) => part.estimateReasons))];
}
