import { getEntitlement, isPass, listProducts, sharesIssuer } from '@/models/passes/catalog';
import { canStartOn, isEligible } from '@/models/passes/sales';
import type { Entitlement, Product } from '@/models/passes/types';
import { countEffortYen, getPurchaseEffortYen } from '@/models/plan/costs';
import { getFirstLegIndex, iterateCollectionPoints } from '@/models/trips/collection';
import { getHeadcount } from '@/models/trips/party';
import { listPriceRows, sumPriceRow } from '@/models/trips/productPrice';
import { findPartitionIndex, sumBy } from '@/utils/collections';
import { addIsoDays, countDaysBetween, type IsoDate } from '@/utils/dates';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { PlanLeg, PlanTrip } from './trip';

/** The most that a pass or ticket can save on one leg. */
export interface Saving {
  leg: PlanLeg;
  yen: number;
}

/** Records that `key` can save `yen` on `leg`, unless it can save more there. It must be called in leg order. */
export function addSaving<Key>(savingsByKey: Map<Key, Saving[]>, key: Key, leg: PlanLeg, yen: number): void {
  const savings = savingsByKey.get(key);
  const last = savings?.[savings.length - 1];
  if (!savings) savingsByKey.set(key, [{ leg, yen }]);
  else if (last?.leg !== leg) savings.push({ leg, yen });
  else if (yen > last.yen) last.yen = yen;
}

/** A product with its days, and the legs that it can help to pay for. */
export interface Window {
  product: Product;
  firstDay: number;
  lastDay: number;
  legs: readonly PlanLeg[];
  /** Without the under-sixes who take seats. */
  yen: number;
}

/** Says what can be bought on one trip. */
export function createProductCatalog({ legs, terms, boughtHoldings }: PlanTrip) {
  const drafts = legs.map(({ leg }) => leg);
  const headcount = getHeadcount(terms, false);
  const getDate = memoizeByValue((day: number): IsoDate => addIsoDays(terms.startDate, day));
  const boughtWindows = boughtHoldings.flatMap((holding) => {
    if (holding.kind !== 'product') return [];
    const firstDay = countDaysBetween(terms.startDate, holding.firstDate);
    return { holding, product: holding.product, firstDay, lastDay: firstDay + holding.product.days - 1 };
  });

  /** Returns the first leg and day on which the party can have a new purchase in hand. */
  const getAvailability = memoizeByIdentity((family: Product['family']) => {
    const never = { legIndex: Infinity, day: Infinity };
    if (!isEligible(family, terms.livesInJapan)) return never;
    const arrivalDay = Math.min(0, legs[0]?.day ?? 0);
    if (family.delivery.kind !== 'collected') return { legIndex: 0, day: arrivalDay };
    const point = iterateCollectionPoints(family.delivery, drafts, false).next().value;
    if (!point) return never;
    const legIndex = getFirstLegIndex(point);
    return { legIndex, day: legIndex === 0 ? arrivalDay : legs[point.legIndex]!.day };
  });

  const getPriceRow = (product: Product, firstDay: number) =>
    listPriceRows(product, getDate(firstDay), terms.startDate)[0]!;
  const getEffortYen = (product: Product) => countEffortYen(getPurchaseEffortYen(product), terms.preference);
  /** Returns the least that `product` has to save, on any day. */
  const getMinYen = memoizeByIdentity(
    (product: Product) => Math.min(...product.prices.map((row) => sumPriceRow(row, headcount))) + getEffortYen(product),
  );

  /** Returns null unless `product` can start on `firstDay` and then save more than it costs. */
  function findPayingWindow(product: Product, firstDay: number, savings: readonly Saving[]): Window | null {
    const availability = getAvailability(product.family);
    if (firstDay < availability.day) return null;
    const lastDay = firstDay + product.days - 1;
    const windowLegs: PlanLeg[] = [];
    let savingYen = 0;
    const firstIndex = findPartitionIndex(
      savings,
      ({ leg }) => leg.day >= firstDay && leg.index >= availability.legIndex,
    );
    for (let index = firstIndex; index < savings.length; index++) {
      const { leg, yen } = savings[index]!;
      if (leg.day > lastDay) break;
      windowLegs.push(leg);
      savingYen += yen;
    }
    if (savingYen <= getMinYen(product)) return null;
    const yen = sumPriceRow(getPriceRow(product, firstDay), headcount);
    const isPaying = savingYen > yen + getEffortYen(product) && canStartOn(product, getDate(firstDay));
    return isPaying ? { product, firstDay, lastDay, legs: windowLegs, yen } : null;
  }

  return { boughtWindows, getDate, getPriceRow, getMinYen, findPayingWindow };
}

export type ProductCatalog = ReturnType<typeof createProductCatalog>;

/** True if `window` pays for the same legs as `other` for no more money, and within its days. */
function dominates(window: Window, other: Window): boolean {
  return (
    window.firstDay >= other.firstDay &&
    window.lastDay <= other.lastDay &&
    window.legs.length === other.legs.length &&
    window.yen <= other.yen
  );
}

const listVersions = (entitlement: Entitlement) => (isPass(entitlement) ? listProducts(entitlement) : [entitlement]);

/** Lists the paying windows of `entitlement` that start on a day of `savings`, which are in leg order. */
export function listPayingWindows(
  entitlement: Entitlement,
  savings: readonly Saving[],
  catalog: ProductCatalog,
): Window[] {
  const totalSavingYen = sumBy(savings, ({ yen }) => yen);
  const products = listVersions(entitlement).filter((product) => catalog.getMinYen(product) < totalSavingYen);
  if (products.length === 0) return [];

  const windows: Window[] = [];
  savings.forEach(({ leg: { day } }, index) => {
    if (day === savings[index - 1]?.leg.day) return;
    const dayWindows: Window[] = [];
    for (const product of products) {
      const window = catalog.findPayingWindow(product, day, savings);
      if (window && !dayWindows.some((shorter) => dominates(shorter, window))) dayWindows.push(window);
    }
    windows.push(...dayWindows);
  });
  return windows;
}

/**
 * Lists every window that a cheapest plan can contain. A pass starts on a day that it is used, unless it has to start
 * earlier to end before the next pass of its issuer.
 */
export function* listWindows(
  savingsByEntitlement: ReadonlyMap<Entitlement, Saving[]>,
  catalog: ProductCatalog,
): Task<Window[]> {
  const groups: { entitlement: Entitlement; savings: Saving[]; windows: Window[]; visitedDays: Set<number> }[] = [];
  for (const [entitlement, savings] of savingsByEntitlement) {
    const windows = listPayingWindows(entitlement, savings, catalog);
    if (windows.length > 0) groups.push({ entitlement, savings, windows, visitedDays: new Set() });
    yield;
  }

  const laterWindows = [...catalog.boughtWindows, ...groups.flatMap(({ windows }) => windows)];
  const listRivalGroups = memoizeByIdentity((entitlement: Entitlement) =>
    groups.filter((group) => sharesIssuer(group.entitlement, entitlement)),
  );
  // The loop also visits the windows that it appends.
  for (const later of laterWindows) {
    for (const { entitlement, savings, windows, visitedDays } of listRivalGroups(getEntitlement(later.product))) {
      if (visitedDays.has(later.firstDay)) continue;
      visitedDays.add(later.firstDay);
      for (const product of listVersions(entitlement)) {
        const window = catalog.findPayingWindow(product, later.firstDay - product.days, savings);
        if (!window || windows.some((other) => dominates(other, window))) continue;
        windows.push(window);
        laterWindows.push(window);
      }
      yield;
    }
  }
  return groups.flatMap(({ windows }) => windows);
}
