import type { Leg, Trip } from '@/models/trips/types';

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
    .flat()
    .find((leg) => leg.id === legId);
}

export function selectDoneStepIndexes(savedData: SavedData, guideId: string): readonly number[] {
  return getOwnList(savedData.guideProgress, guideId);
}
