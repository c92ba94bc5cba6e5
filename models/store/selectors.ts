import type { Leg, Trip } from '@/models/trips/records';
import { countDaysBetween, type IsoDate } from '@/utils/dates';
import { getTravelDates } from '@/utils/tripDates';

import type { SavedData } from './types';

const EMPTY_LIST: readonly never[] = [];

/** Keys come from URLs, so inherited properties such as "constructor" must not match. */
function getOwnList<Item>(lists: Record<string, readonly Item[]>, key: string): readonly Item[] {
  return (Object.hasOwn(lists, key) && lists[key]) || EMPTY_LIST;
}

export function selectTrip(savedData: SavedData, tripId: string): Trip | undefined {
  return savedData.trips.find((trip) => trip.id === tripId);
}

export function selectLegs(savedData: SavedData, tripId: string): readonly Leg[] {
  return getOwnList(savedData.legsByTripId, tripId);
}

export function selectLeg(savedData: SavedData, legId: string): Leg | undefined {
  return Object.values(savedData.legsByTripId)
    .map((legs) => legs.find((leg) => leg.id === legId))
    .find((leg) => leg !== undefined);
}

const isCommitted = ({ isPlanInUse, purchases, checklistTicks }: Trip) =>
  isPlanInUse || purchases.length > 0 || Object.keys(checklistTicks).length > 0;

/**
 * Returns the trip with legs that is under way on `today` or, if none is, the next to start. Of several drafts for the
 * same days, it prefers one with a plan, a purchase or a tick, and then the one edited last.
 */
export function selectCurrentTrip(savedData: SavedData, today: IsoDate): Trip | undefined {
  const candidates = savedData.trips.flatMap((trip) => {
    const legs = selectLegs(savedData, trip.id);
    const { firstDate, lastDate } = getTravelDates(trip, legs);
    return legs.length > 0 && lastDate >= today
      ? { trip, daysAhead: Math.max(0, countDaysBetween(today, firstDate)) }
      : [];
  });
  candidates.sort(
    (first, second) =>
      first.daysAhead - second.daysAhead ||
      Number(isCommitted(second.trip)) - Number(isCommitted(first.trip)) ||
      Date.parse(second.trip.updatedAt) - Date.parse(first.trip.updatedAt),
  );
  return candidates[0]?.trip;
}

export function selectDoneStepIndexes(savedData: SavedData, guideId: string): readonly number[] {
  return getOwnList(savedData.guideProgress, guideId);
}
