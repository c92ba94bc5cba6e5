import { baggageRules } from '@/models/content/loader/booking';
import type { BaggageRules } from '@/models/content/schemas/booking';
import type { Ride } from '@/models/routing/types';
import { getFirstSection, isShinkansenRide } from '@/models/tariff/rideGroups';

export function getBaggageRules(): BaggageRules {
  return baggageRules;
}

/** Says whether an oversized bag may be taken on `ride` only with a special seat. */
export function restrictsOversizedBags(ride: Ride): boolean {
  return isShinkansenRide(ride) && baggageRules.oversized.lineIds.includes(getFirstSection(ride).line.id);
}
