import { getEntitlement } from '@/models/passes/catalog';
import type { Entitlement, Product } from '@/models/passes/types';
import { getPurchaseEffortYen } from '@/models/plan/costs';
import { getHeadcount } from '@/models/trips/party';
import { sumPriceRow } from '@/models/trips/productPrice';
import type { Party, ProductPurchase } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { areExclusive, getExclusion } from './exclusions';
import { getProductRightKey, type RightRegistry } from './rights';
import type { Offer } from './types';
import type { Saving, ProductCatalog, Window } from './windows';

/** Lists an offer for each of `windows` that no bought purchase excludes, and for each bought product of any use. */
export function* listProductOffers(
  windows: readonly Window[],
  savingsByEntitlement: ReadonlyMap<Entitlement, readonly Saving[]>,
  catalog: ProductCatalog,
  party: Party,
  { getRight }: RightRegistry,
): Task<Offer[]> {
  function listOffers(product: Product, window: Pick<Window, 'firstDay' | 'legs'>, purchase: ProductPurchase) {
    const entitlement = getEntitlement(product);
    const row = catalog.getPriceRow(product, window.firstDay);
    const paidYen = purchase.isBought ? sumPriceRow(row, getHeadcount(party, false)) : 0;
    return (party.seatedInfants > 0 ? [false, true] : [false]).map((includesSeatedInfants) => ({
      purchase,
      entitlement,
      yen: sumPriceRow(row, getHeadcount(party, includesSeatedInfants)) - paidYen,
      effortYen: purchase.isBought ? 0 : getPurchaseEffortYen(product),
      rights: window.legs.map(({ index }) => getRight(index, getProductRightKey(entitlement, includesSeatedInfants))),
    }));
  }

  const boughtExclusions = catalog.boughtWindows.map(getExclusion);
  const newOffers: Offer[] = [];
  for (const window of windows) {
    const exclusion = getExclusion(window);
    if (boughtExclusions.some((other) => areExclusive(exclusion, other))) continue;
    const { product, firstDay } = window;
    const purchase = {
      kind: product.kind,
      productId: product.id,
      startDate: catalog.getDate(firstDay),
      isBought: false,
    };
    for (const offer of listOffers(product, window, purchase)) newOffers.push({ ...offer, exclusion });
    yield;
  }

  const boughtOffers = catalog.boughtWindows.flatMap(({ holding, product, firstDay, lastDay }, index) => {
    const legs = (savingsByEntitlement.get(getEntitlement(product)) ?? [])
      .map(({ leg }) => leg)
      .filter((leg) => leg.day >= firstDay && leg.day <= lastDay && leg.index >= holding.firstLegIndex);
    const exclusion = { keys: [`bought ${index}`], firstDay, lastDay };
    const offers = legs.length > 0 ? listOffers(product, { firstDay, legs }, holding.stored) : [];
    return offers.map((offer) => ({ ...offer, exclusion }));
  });
  return [...boughtOffers, ...newOffers];
}
