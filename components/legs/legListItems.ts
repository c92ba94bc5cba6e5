import type { TripDay } from '@/models/itinerary/tripDays';
import type { Leg } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

export type LegListItem = { kind: 'leg'; leg: Leg } | { kind: 'day'; day: TripDay; isUnfolded: boolean };

/** Lists each of `days`, followed by its legs if it is unfolded. */
export function buildLegListItems(
  days: readonly TripDay[],
  legs: readonly Leg[],
  unfoldedDates: ReadonlySet<IsoDate>,
): LegListItem[] {
  return days.flatMap((day): LegListItem[] => {
    const legIndexes = day.kind === 'travel_day' && unfoldedDates.has(day.date) ? day.legIndexes : [];
    return [
      { kind: 'day', day, isUnfolded: legIndexes.length > 0 },
      ...legIndexes.map((legIndex) => ({ kind: 'leg' as const, leg: legs[legIndex]! })),
    ];
  });
}

/** Counts the days before `firstShownDate`. None is hidden if an edit has left no later day. */
export function countHiddenDays(days: readonly TripDay[], firstShownDate: IsoDate | null): number {
  if (firstShownDate === null) return 0;
  const firstShownIndex = days.findIndex(({ date }) => date >= firstShownDate);
  return Math.max(firstShownIndex, 0);
}

export function getItemKey(item: LegListItem): string {
  return item.kind === 'day' ? item.day.date : item.leg.id;
}

function countItemLegs(item: LegListItem): number {
  if (item.kind === 'leg') return 1;
  return item.day.kind === 'travel_day' && !item.isUnfolded ? item.day.legIndexes.length : 0;
}

/**
 * Returns the leg index and date of the leg that was dropped at `itemIndex` of the reordered `items`. It ends a folded
 * day that it was dropped below, and starts the first day if it was dropped above that.
 */
export function getDropTarget(items: readonly LegListItem[], itemIndex: number) {
  const precedingItems = items.slice(0, itemIndex);
  const dayItem =
    precedingItems.filter((item) => item.kind === 'day').at(-1) ?? items.find((item) => item.kind === 'day');
  return { legIndex: sumBy(precedingItems, countItemLegs), date: dayItem?.day.date };
}
