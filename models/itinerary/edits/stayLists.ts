import { isSamePlace } from '@/models/itinerary/stops';
import type { Stay, Stop } from '@/models/itinerary/types';
import { sumBy } from '@/utils/collections';

/** Where a stop is in a list of stays. `dayOffset` counts from the stay's first day, and is null for its base. */
interface StopPosition {
  stay: Stay;
  stayIndex: number;
  dayOffset: number | null;
}

export function findStopPosition(stays: readonly Stay[], stop: Stop): StopPosition | null {
  for (const [stayIndex, stay] of stays.entries()) {
    if (stay.base === stop) return { stay, stayIndex, dayOffset: null };
    const dayOffset = stay.days.findIndex((visits) => visits.includes(stop));
    if (dayOffset !== -1) return { stay, stayIndex, dayOffset };
  }
  return null;
}

export function countNights(stays: readonly Stay[]): number {
  return sumBy(stays, ({ days }) => days.length);
}

/** Equivalent to `Array.prototype.toSpliced`, which Hermes lacks. */
export function spliceItems<Item>(items: readonly Item[], index: number, deleteCount: number, ...newItems: Item[]) {
  return [...items.slice(0, index), ...newItems, ...items.slice(index + deleteCount)];
}

/** Returns `items` itself if there is no item at `index + step`. */
export function moveItem<Item>(items: readonly Item[], index: number, step: -1 | 1): readonly Item[] {
  const firstIndex = Math.min(index, index + step);
  const [first, second] = [items[firstIndex], items[firstIndex + 1]];
  return first && second ? spliceItems(items, firstIndex, 2, second, first) : items;
}

/** `dayIndex` counts from the first day of the first stay. */
export function mapDays(
  stays: readonly Stay[],
  getVisits: (visits: readonly Stop[], dayIndex: number) => readonly Stop[],
): Stay[] {
  let dayIndex = 0;
  return stays.map((stay) => ({ ...stay, days: stay.days.map((visits) => getVisits(visits, dayIndex++)) }));
}

/**
 * Removes `count` stays from `index`, and joins their two neighbours if those are at the same place. The second one's
 * default nights are dropped, because the traveller only named it to come back.
 */
export function removeStays(stays: readonly Stay[], index: number, count: number): Stay[] {
  const [before, after] = [stays[index - 1], stays[index + count]];
  if (!before || !after || !isSamePlace(before.base, after.base)) return spliceItems(stays, index, count);
  const laterDays = after.hasDefaultNights ? after.days.filter((visits) => visits.length > 0) : after.days;
  return spliceItems(stays, index - 1, count + 2, { ...before, days: [...before.days, ...laterDays] });
}
