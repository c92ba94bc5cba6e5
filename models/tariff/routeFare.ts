import type { Ride } from '@/models/routing/types';

import { priceBaseFares } from './baseFare';
import { getTravellerFare, mergeFares } from './fareResults';
import { priceSurcharges } from './surcharges';
import { priceTaxes } from './taxes';
import type { FareOptions, FarePart, FareResult } from './types';

/** Prices everything that one traveller without a pass pays for `rides`. */
export function priceRides(rides: readonly Ride[], options: FareOptions): FareResult<FarePart> {
  const results = [priceBaseFares(rides, options), priceSurcharges(rides, options), priceTaxes(rides, options)];
  return getTravellerFare(mergeFares(results), options.traveller);
}
