import { type Pass, sharesIssuer } from './catalog';
import { findLowestPrice } from './prices';
import type { ProductRecord } from '@/models/passes/records';
import { isWeekendOrHoliday } from '@/models/tariff/holidays';
import { sumForParty } from '@/models/trips/legPricing';
import type { TripSettings } from '@/models/trips/types';
import { groupBy } from '@/utils/collections';
import { addIsoDays, type IsoDate } from '@/utils/dates';

import type { PassWindow, Task } from './problem';

export interface TripContext extends TripSettings {
  /** The date of day 0: the start date, or the date of an earlier leg. */
  firstDate: IsoDate;
}

/** The most that a pass can save on one leg. */
export interface LegSaving {
  day: number;
  savingYen: number;
}

export function includesDay({ startDay, endDay }: PassWindow, day: number): boolean {
  return startDay <= day && day <= endDay;
}

function canStartOn({ dayType, soldUntil }: ProductRecord, day: number, firstDate: IsoDate): boolean {
  if (!dayType && !soldUntil) return true;
  const date = addIsoDays(firstDate, day);
  if (soldUntil && date > soldUntil) return false;
  return !dayType || isWeekendOrHoliday(date) === (dayType === 'weekend_or_holiday');
}

export function sumSavings(savings: readonly LegSaving[], startDay: number, endDay: number): number {
  let totalYen = 0;
  for (const { day, savingYen } of savings) {
    if (day > endDay) break;
    if (day >= startDay) totalYen += savingYen;
  }
  return totalYen;
}

/** Lists the windows of `pass` that start on a day of the sorted `savings` and can save more than they cost. */
export function listPayingWindows(pass: Pass, savings: readonly LegSaving[], trip: TripContext): PassWindow[] {
  const offers = pass.products.flatMap((product) => {
    // The price follows the purchase date, for which the trip's start date stands in, as in the verdict.
    const price = findLowestPrice(product, trip.startDate);
    return price ? { product, price, priceYen: sumForParty(trip, price.adultYen, price.childYen) } : [];
  });
  const windows: PassWindow[] = [];
  for (const startDay of new Set(savings.map(({ day }) => day))) {
    // A longer product has to gain more than every shorter one.
    let maxGainYen = 0;
    for (const { product, price, priceYen } of offers) {
      const endDay = startDay + product.days - 1;
      const gainYen = sumSavings(savings, startDay, endDay) - priceYen;
      if (gainYen <= maxGainYen || !canStartOn(product, startDay, trip.firstDate)) continue;
      maxGainYen = gainYen;
      windows.push({ pass, product, price, priceYen, startDay, endDay });
    }
  }
  return windows;
}

/**
 * Lists every window that a cheapest plan can contain. A pass starts on a day that it is used, unless it has to start
 * earlier to end before the next pass of its issuer.
 */
export function* listPassWindows(savingsByPass: ReadonlyMap<Pass, LegSaving[]>, trip: TripContext): Task<PassWindow[]> {
  const windows: PassWindow[] = [];
  for (const [pass, savings] of savingsByPass) {
    windows.push(...listPayingWindows(pass, savings, trip));
    yield;
  }
  const windowsByProduct = [...groupBy(windows, (window) => window.product).values()];
  const visitedKeys = new Set<string>();
  // The loop also visits the windows that it appends.
  for (const next of windows) {
    const key = `${next.startDay} ${next.pass.issuerIds}`;
    if (visitedKeys.has(key)) continue;
    visitedKeys.add(key);
    yield;
    for (const siblings of windowsByProduct) {
      const { pass, product, priceYen } = siblings[0]!;
      const startDay = next.startDay - product.days;
      const endDay = next.startDay - 1;
      if (startDay < 0 || !sharesIssuer(pass, next.pass)) continue;
      if (siblings.some((sibling) => sibling.startDay === startDay)) continue;
      if (sumSavings(savingsByPass.get(pass)!, startDay, endDay) <= priceYen) continue;
      if (!canStartOn(product, startDay, trip.firstDate)) continue;
      const window = { ...siblings[0]!, startDay, endDay };
      siblings.push(window);
      windows.push(window);
    }
  }
  return windows;
}
