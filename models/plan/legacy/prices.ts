import { findRevisionInForce } from '@/models/content/revisions';
import { groupBy, minBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import type { PriceRecord, ProductRecord } from '@/models/passes/records';

/** Lists each seller's price row in force on `date`. */
export function listPricesInForce(product: ProductRecord, date: IsoDate): PriceRecord[] {
  const rowsBySeller = groupBy(product.prices, (price) => price.seller);
  return [...rowsBySeller.values()].flatMap((rows) => findRevisionInForce(rows, date) ?? []);
}

/** Returns the cheapest seller's row, or undefined if `product` is not on sale yet on `date`. */
export function findLowestPrice(product: ProductRecord, date: IsoDate): PriceRecord | undefined {
  return minBy(listPricesInForce(product, date), (price) => price.adultYen);
}
