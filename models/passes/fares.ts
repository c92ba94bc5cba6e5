import type { Traveller } from '@/constants/tripOptions';
import type { Ride } from '@/models/routing/types';
import type { FareOptions, FarePart, FareResult, SeatOptions } from '@/models/tariff/types';
import { createLazyGetter } from '@/utils/lazy';

import { hasReservedSeat } from './datedRoute';

type FareAmount = Pick<FarePart, 'yen' | 'icYen' | 'forecastMarginYen'>;

/** One ticket or charge on a route, for an adult and for a child. */
export interface Fare extends Pick<FarePart, 'kind' | 'label' | 'estimateReasons'> {
  adult: FareAmount;
  /** Lazy, because most parties have no child. */
  getChild: () => FareAmount;
  /** The rides, or slices of rides, that it pays for, and the index of the first one in the route. */
  rides: readonly Ride[];
  firstRideIndex: number;
  hasReservedSeat: boolean;
}

export type Pricer = (rides: readonly Ride[], options: FareOptions) => FareResult;

/** Prices `rides`, which start at `firstRideIndex` of their route. Returns null if they have no price. */
export function priceFares(
  price: Pricer,
  rides: readonly Ride[],
  firstRideIndex: number,
  { date, seat }: SeatOptions,
): Fare[] | null {
  function listParts(traveller: Traveller) {
    const result = price(rides, { date, seat, traveller });
    return result.kind === 'priced' ? result.parts : null;
  }
  // A child's fare has the same parts as an adult's, in the same order.
  const getChildParts = createLazyGetter(() => listParts('child')!);
  const fares = listParts('adult')?.map((part, index): Fare => {
    const partRides = rides.slice(part.firstRideIndex, part.lastRideIndex + 1);
    return {
      kind: part.kind,
      label: part.label,
      estimateReasons: part.estimateReasons,
      adult: part,
      getChild: () => getChildParts()[index]!,
      rides: partRides,
      firstRideIndex: firstRideIndex + part.firstRideIndex,
      hasReservedSeat: partRides.some((ride) => hasReservedSeat(ride, { date, seat })),
    };
  });
  return fares ?? null;
}

export function isJrBaseFare({ label }: Fare): boolean {
  return label.kind === 'jr_base_fare';
}
