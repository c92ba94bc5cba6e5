import { formatEstimateReason, formatMissingFare } from '@/components/wording/fareText';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { getTravellerFare } from '@/models/tariff/fareResults';
import type { FareOptions } from '@/models/tariff/types';
import { buildRides, reverseRides } from '@/test/support/rides';
import { sumBy } from '@/utils/collections';

/** A Friday in the regular season of every calendar. */
export const REGULAR_DATE = '2027-03-05';

export function buildOptions(overrides: Partial<FareOptions> = {}): FareOptions {
  return { date: REGULAR_DATE, seat: 'reserved', traveller: 'adult', ...overrides };
}

/** Prices `rides` for one traveller. */
export function priceWith(price, rides, overrides: Partial<FareOptions> = {}) {
  const options = buildOptions(overrides);
  return getTravellerFare(price(rides, options), options.traveller);
}

export function getParts(result) {
  if (result.kind === 'unpriced') throw new Error(`Fare is unpriced: ${formatMissingFare(result.reason)}`);
  return result.parts;
}

export const getTotalYen = (result) => sumBy(getParts(result), (part) => part.yen);

export const getTotalIcYen = (result) => sumBy(getParts(result), (part) => part.icYen);

export const listReasons = (result) =>
  getParts(result).flatMap((part) => part.estimateReasons.map(formatEstimateReason));

/** Declares a test for each `[route, expectedYen, expectedIcYen]`, which prices the base fares in both directions. */
export function testFares(traveller, rows) {
  test.each(rows)(`%s costs one ${traveller} %i on paper and %i by IC card`, (route, expectedYen, expectedIcYen) => {
    for (const rides of [buildRides(route), reverseRides(buildRides(route))]) {
      const result = priceWith(priceBaseFares, rides, { traveller });
      expect([getTotalYen(result), getTotalIcYen(result)]).toEqual([expectedYen, expectedIcYen]);
    }
  });
}
