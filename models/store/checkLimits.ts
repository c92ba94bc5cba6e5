import { weakMapMemoize } from '@reduxjs/toolkit';

import { MAX_LEGS_PER_TRIP, MAX_TRIP_COUNT, MAX_TRIP_DATA_BYTES } from '@/constants/limits';
import type { Leg, Trip } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';

import { selectLegs } from './selectors';
import type { Refusal, SavedData, TripWithLegs } from './types';

const TRIP_COUNT_MESSAGE = `You can keep up to ${MAX_TRIP_COUNT} trips. Delete a trip you no longer need, then try again.`;
const LEG_COUNT_MESSAGE = `A trip can have up to ${MAX_LEGS_PER_TRIP} legs. Delete a leg, or start another trip.`;
const BYTE_COUNT_MESSAGE = 'Tabifare has no room for more legs. Delete a trip you no longer need, then try again.';

/** Memoised by identity, so an edit measures only the trip that it changes. */
const countJsonBytes = weakMapMemoize((value: object) => new TextEncoder().encode(JSON.stringify(value)).length);

function countTripBytes(trip: Trip, legs: readonly Leg[]): number {
  return countJsonBytes(trip) + countJsonBytes(legs);
}

/** Returns a refusal if storing `changedTrips`, each new or replacing the trip with its id, would exceed a limit. */
export function checkLimits(savedData: SavedData, changedTrips: readonly TripWithLegs[]): Refusal | null {
  const changedTripIds = new Set(changedTrips.map(({ trip }) => trip.id));
  const otherTrips = savedData.trips.filter((trip) => !changedTripIds.has(trip.id));

  if (otherTrips.length + changedTrips.length > MAX_TRIP_COUNT) {
    return { kind: 'refused', message: TRIP_COUNT_MESSAGE };
  }
  if (changedTrips.some(({ legs }) => legs.length > MAX_LEGS_PER_TRIP)) {
    return { kind: 'refused', message: LEG_COUNT_MESSAGE };
  }
  const byteCount =
    sumBy(otherTrips, (trip) => countTripBytes(trip, selectLegs(savedData, trip.id))) +
    sumBy(changedTrips, ({ trip, legs }) => countTripBytes(trip, legs));
  return byteCount > MAX_TRIP_DATA_BYTES ? { kind: 'refused', message: BYTE_COUNT_MESSAGE } : null;
}
