import type { Leg } from '@/models/trips/records';
import { groupBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

export type LegListItem = { kind: 'leg'; leg: Leg; legIndex: number } | { kind: 'day'; date: IsoDate };

/** Inserts a day item before the first leg of each date. `legs` is sorted by date. */
export function buildLegListItems(legs: readonly Leg[]): LegListItem[] {
  const legItems = legs.map((leg, legIndex) => ({ kind: 'leg' as const, leg, legIndex }));
  return [...groupBy(legItems, ({ leg }) => leg.date)].flatMap(([date, dayLegs]): LegListItem[] => [
    { kind: 'day', date },
    ...dayLegs,
  ]);
}

export function getItemKey(item: LegListItem): string {
  return item.kind === 'day' ? item.date : item.leg.id;
}

/**
 * Returns the leg index and date of the leg that was dropped at `itemIndex` of the reordered `items`. A leg dropped
 * above the first day item joins that day.
 */
export function getDropTarget(items: readonly LegListItem[], itemIndex: number) {
  const days = items.filter((item) => item.kind === 'day');
  const precedingDayCount = items.slice(0, itemIndex).filter((item) => item.kind === 'day').length;
  return { legIndex: itemIndex - precedingDayCount, date: days[Math.max(precedingDayCount - 1, 0)]?.date };
}
