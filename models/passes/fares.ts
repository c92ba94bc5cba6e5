import type { Ride } from '@/models/routing/types';
import type { FareResult, SeatOptions, TariffPart } from '@/models/tariff/types';

import { hasReservedSeat } from './datedRoute';

/** One ticket or charge on a route. */
export interface Fare extends Pick<TariffPart, 'kind' | 'label' | 'estimateReasons' | 'adult' | 'child'> {
  /** The rides, or slices of rides, that it pays for, and the index of the first one in the route. */
  rides: readonly Ride[];
  firstRideIndex: number;
  hasReservedSeat: boolean;
}

export type Pricer = (rides: readonly Ride[], options: SeatOptions) => FareResult;

/** Prices `rides`, which start at `firstRideIndex` of their route. Returns null if they have no price. */
export function priceFares(
  price: Pricer,
  rides: readonly Ride[],
  firstRideIndex: number,
  options: SeatOptions,
): Fare[] | null {
  const result = price(rides, options);
  if (result.kind === 'unpriced') return null;
  return result.parts.map((part): Fare => {
    const partRides = rides.slice(part.firstRideIndex, part.lastRideIndex + 1);
    return {
      kind: part.kind,
      label: part.label,
      estimateReasons: part.estimateReasons,
      adult: part.adult,
      child: part.child,
      rides: partRides,
      firstRideIndex: firstRideIndex + part.firstRideIndex,
      hasReservedSeat: partRides.some((ride) => hasReservedSeat(ride, options)),
    };
  });
}

export function isJrBaseFare({ label }: Fare): boolean {
  return label.kind === 'jr_base_fare';
}
