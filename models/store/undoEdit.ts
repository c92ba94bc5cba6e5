import type { Leg } from '@/models/trips/records';
import { indexById } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';

import { getChanges } from './changes';
import { shiftTrip } from './tripEdits';
import type { TripEdit, TripWithLegs } from './types';

/** Returns `oldRecord` with the changes that were made between `editedRecord` and `currentRecord`. */
function keepLaterChanges<Fields extends object>(oldRecord: Fields, editedRecord: Fields, currentRecord: Fields) {
  return { ...oldRecord, ...getChanges(editedRecord, currentRecord) };
}

function getRouteId(leg: Leg): string | null {
  return leg.kind === 'route' ? leg.segmentId : null;
}

function revertLegs(oldLegs: readonly Leg[], editedLegs: readonly Leg[], currentLegs: readonly Leg[]): Leg[] {
  const editedLegsById = indexById(editedLegs);
  const currentLegsById = indexById(currentLegs);

  function revertLeg(oldLeg: Leg): Leg | [] {
    const editedLeg = editedLegsById.get(oldLeg.id);
    const currentLeg = currentLegsById.get(oldLeg.id);
    if (!editedLeg) return currentLeg ?? oldLeg;
    if (!currentLeg) return [];
    // The fields of two different journeys cannot be merged.
    if (getRouteId(currentLeg) !== getRouteId(editedLeg)) return currentLeg;
    return keepLaterChanges(oldLeg, editedLeg, currentLeg);
  }

  const earlierLegsById = indexById([...oldLegs, ...editedLegs]);
  const laterLegs = currentLegs.filter(({ id }) => !earlierLegsById.has(id));
  return [...oldLegs.flatMap(revertLeg), ...laterLegs].sort((first, second) => first.order - second.order);
}

/**
 * Returns the edit that reverts the change from `before` to `after` and keeps the later changes that led to `current`.
 * If the trip has moved since, the restored dates move with it.
 */
export function buildUndoEdit(before: TripWithLegs, after: TripWithLegs, current: TripWithLegs): TripEdit {
  const shiftDays = countDaysBetween(after.trip.startDate, current.trip.startDate);
  const old = shiftTrip(before, shiftDays);
  const edited = shiftTrip(after, shiftDays);
  return {
    fields: keepLaterChanges(old.trip, edited.trip, current.trip),
    legs: revertLegs(old.legs, edited.legs, current.legs),
  };
}
