import { PASS_CLASSES, PASS_DAY_OPTIONS, type PassClass, type PassDays } from '@/constants/tripOptions';
import type { Ride, RideFilter } from '@/models/routing/types';
import { collectEstimateReasons, sumFareYen } from '@/models/tariff/fareResults';
import type { FareOptions, FarePart } from '@/models/tariff/types';
import { getRequired } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { getPasses, type Pass } from './catalog';
import { COVER_LEVELS, getPassFilter, getPassLevels } from './coverage';
import { listOwedParts } from './owedFare';
import { listPricesInForce } from './prices';
import type { ProductRecord } from './records';
import type { PassCharge, PassCoverage, PassPrice, PassSeller } from './types';

interface NationalPassQuery {
  passDays: PassDays;
  passClass: PassClass;
  seller: PassSeller;
  date: IsoDate;
}

function getNationalPass(passClass: PassClass): Pass {
  return getRequired(getPasses(), `japan-rail-pass-${passClass}`);
}

/** Returns the trip settings that select `product`, or null if `pass` is not the national pass. */
export function identifyNationalPass(pass: Pass, product: ProductRecord) {
  const passClass = PASS_CLASSES.find((candidate) => getNationalPass(candidate) === pass);
  const passDays = PASS_DAY_OPTIONS.find((days) => days === product.days);
  return passClass && passDays ? { passClass, passDays } : null;
}

export function getNationalPassPurchaseUrl(): string {
  return getNationalPass('ordinary').url;
}

/** Returns the filter of the rides that cost a holder nothing, which excludes Nozomi and Mizuho. */
export function getNationalPassFilter(): RideFilter {
  return getPassFilter(getNationalPass('ordinary'));
}

/** Returns the price in force on `date`. */
export function getNationalPassPrice({ passDays, passClass, seller, date }: NationalPassQuery): PassPrice {
  const product = getNationalPass(passClass).products.find(({ days }) => days === passDays);
  const price = product && listPricesInForce(product, date).find((row) => row.seller === seller);
  if (!price) throw new RangeError(`No ${seller} price for passDays ${passDays}, passClass ${passClass} on ${date}`);
  return { adultYen: price.adultYen, childYen: price.childYen };
}

function getRideCoverage(levels: readonly number[]): PassCoverage {
  if (levels.every((level) => level === COVER_LEVELS.full)) return 'covered';
  return levels.every((level) => level === COVER_LEVELS.none) ? 'not_covered' : 'partial';
}

/** Returns what one holder of the national pass pays on `rides`, whose full fare is `fareParts`. */
export function priceWithNationalPass(
  rides: readonly Ride[],
  options: FareOptions & { passClass: PassClass },
  fareParts: readonly FarePart[],
): PassCharge {
  const levels = getPassLevels(getNationalPass(options.passClass), rides, options);
  const owedParts = listOwedParts(rides, options, fareParts, levels)?.map(({ part }) => part) ?? fareParts;
  // Between neighbouring stations the Nozomi ticket costs more than an ordinary ticket, which the holder buys instead.
  if (sumFareYen(owedParts) >= sumFareYen(fareParts)) {
    return {
      coverage: 'not_covered',
      owedYen: sumFareYen(fareParts),
      owedParts: [],
      rideCoverages: rides.map(() => 'not_covered'),
      estimateReasons: collectEstimateReasons(fareParts),
    };
  }
  return {
    coverage: owedParts.every((part) => part.kind === 'tax') ? 'covered' : 'partial',
    owedYen: sumFareYen(owedParts),
    owedParts,
    rideCoverages: levels.map(getRideCoverage),
    estimateReasons: collectEstimateReasons(owedParts),
  };
}
