import type { PriceRecord } from '@/models/content/schemas/products';
import { haveSalesOpened, listPricesInForce } from '@/models/passes/sales';
import type { Product } from '@/models/passes/types';
import type { EstimateReason } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';

import type { Headcount, PartyPrice } from './evaluation/types';

/**
 * Lists each seller's price, the cheapest first. A price follows the day of purchase. For a pass, the trip's start
 * stands in for that day, as the verdict requires. A product that is not on sale by its own start gets its first row.
 */
export function listPriceRows(product: Product, startDate: IsoDate, tripStartDate: IsoDate): readonly PriceRecord[] {
  for (const date of product.kind === 'pass' ? [tripStartDate, startDate] : [startDate]) {
    const rows = listPricesInForce(product, date);
    if (rows.length > 0) return rows;
  }
  return product.prices.slice(0, 1);
}

export function sumPriceRow({ adultYen, childYen }: PriceRecord, { adultCount, childCount }: Headcount): number {
  return adultCount * adultYen + childCount * childYen;
}

/** Returns the price of the cheapest of `rows`. `today` is null once the product is bought. */
export function getProductPrice(
  rows: readonly PriceRecord[],
  headcount: Headcount,
  startDate: IsoDate,
  today: IsoDate | null,
): PartyPrice {
  const row = rows[0]!;
  const partyYen = sumPriceRow(row, headcount);
  const hasChildren = headcount.childCount > 0;
  const estimateReasons: EstimateReason[] = [];
  let marginYen = 0;
  if (row.estimateReason) estimateReasons.push({ kind: 'stated', text: row.estimateReason });
  else if (!row.isConfirmed || (hasChildren && row.isChildPriceEstimated)) {
    estimateReasons.push({ kind: 'unconfirmed_amount' });
  }
  if (row.holdReason && today && !haveSalesOpened(startDate, today)) {
    estimateReasons.push({ kind: 'stated', text: row.holdReason });
    marginYen = sumPriceRow(rows[1] ?? row, headcount) - partyYen;
  }
  const childYen = hasChildren ? row.childYen : null;
  return { ...headcount, adultYen: row.adultYen, childYen, partyYen, estimateReasons, marginYen };
}
