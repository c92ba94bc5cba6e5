import { findRevisionInForce } from '@/models/content/revisions';
import type { PriceRecord } from '@/models/content/schemas/products';
import { isInYearlyPeriod, isWeekendOrHoliday } from '@/models/tariff/holidays';
import { groupBy } from '@/utils/collections';
import { type IsoDate, subtractIsoMonths } from '@/utils/dates';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import type { PassProduct, Product } from './types';

const getPriceLister = memoizeByIdentity(({ prices }: Product) => {
  const rowsBySeller = [...groupBy(prices, (price) => price.seller).values()];
  return memoizeByValue((date: IsoDate) =>
    rowsBySeller
      .flatMap((rows) => findRevisionInForce(rows, date) ?? [])
      .sort((first, second) => first.adultYen - second.adultYen),
  );
});

/** Lists each seller's price row in force on `date`, the cheapest first. Empty if `product` is not on sale yet. */
export function listPricesInForce(product: Product, date: IsoDate): readonly PriceRecord[] {
  return getPriceLister(product)(date);
}

function matchesDayType({ dayType, extraMonthDays }: PassProduct, date: IsoDate): boolean {
  if (!dayType || extraMonthDays?.includes(date.slice(5))) return true;
  return isWeekendOrHoliday(date) === (dayType === 'weekend_or_holiday');
}

export function canStartOn(product: Product, date: IsoDate): boolean {
  if (product.isSaleUnconfirmed || (product.soldUntil && date > product.soldUntil)) return false;
  if (product.startSeason && !isInYearlyPeriod(product.startSeason, date)) return false;
  if (product.prices.every(({ validFrom }) => validFrom > date)) return false;
  return product.kind !== 'pass' || matchesDayType(product, date);
}

/** A product that asks only for a foreign passport is sold to foreign residents too. */
export function isEligible(family: Product['family'], livesInJapan: boolean): boolean {
  return !livesInJapan || family.eligibility !== 'temporary_visitor';
}

/** Sales open on the same date of the month before. Where that date does not exist, they open on the next that does. */
export function haveSalesOpened(startDate: IsoDate, today: IsoDate): boolean {
  return today >= subtractIsoMonths(startDate, 1);
}
