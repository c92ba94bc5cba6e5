import type { Ride } from '@/models/routing/types';

import { priceBaseFares } from './baseFare';
import { mergeFares } from './fareResults';
import { priceSurcharges } from './surcharges';
import { priceTaxes } from './taxes';
import type { FareOptions, FareResult } from './types';

/** Prices everything that one traveller without a pass pays for `rides`. */
export function priceRides(rides: readonly Ride[], options: FareOptions): FareResult {
  return mergeFares([priceBaseFares(rides, options), priceSurcharges(rides, options), priceTaxes(rides, options)]);
}
