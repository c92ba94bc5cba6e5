import { MAX_LEGS_PER_TRIP, MAX_TRIP_COUNT, MAX_TRIP_DATA_BYTES } from '@/constants/limits';
import { indexById, sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { getRecordJson } from './recordJson';
import { selectLegs } from './selectors';
import type { Refusal, SavedData, TripWithLegs } from './types';

/** Memoised by identity, so an edit measures only the trip that it changes. */
const countJsonBytes = memoizeByIdentity((record: object) => new TextEncoder().encode(getRecordJson(record)).length);

export function countBytes(records: readonly TripWithLegs[]): number {
  return sumBy(records, ({ trip, legs }) => countJsonBytes(trip) + countJsonBytes(legs));
}

/** Data that is already over a limit can still be edited, as long as it does not grow. */
function growsPastLimit(oldValue: number, newValue: number, limit: number): boolean {
  return newValue > limit && newValue > oldValue;
}

export function refuseEdit(reason: Refusal['reason']): Refusal {
  return { kind: 'refused', reason };
}

/** Returns a refusal if storing `changedRecords`, each new or replacing the trip with its id, would exceed a limit. */
export function checkLimits(savedData: SavedData, changedRecords: readonly TripWithLegs[]): Refusal | null {
  const changedTripsById = indexById(changedRecords.map(({ trip }) => trip));
  const oldRecords = savedData.trips.map((trip) => ({ trip, legs: selectLegs(savedData, trip.id) }));
  const newRecords = [...oldRecords.filter(({ trip }) => !changedTripsById.has(trip.id)), ...changedRecords];
  const hasTooManyLegs = ({ trip, legs }: TripWithLegs) =>
    growsPastLimit(selectLegs(savedData, trip.id).length, legs.length, MAX_LEGS_PER_TRIP);

  if (growsPastLimit(oldRecords.length, newRecords.length, MAX_TRIP_COUNT)) return refuseEdit('too_many_trips');
  if (changedRecords.some(hasTooManyLegs)) return refuseEdit('too_many_legs');
  if (growsPastLimit(countBytes(oldRecords), countBytes(newRecords), MAX_TRIP_DATA_BYTES)) {
    return refuseEdit('data_too_large');
  }
  return null;
}
