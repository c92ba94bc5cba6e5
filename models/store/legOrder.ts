import type { Leg } from '@/models/trips/records';
import { groupBy } from '@/utils/collections';
import { addIsoDays } from '@/utils/dates';

import type { LegEntry, TripWithLegs } from './types';

/** Stably sorts by date and sets each `order` to the index within its date. Unchanged legs keep their identity. */
export function orderLegs(legs: readonly Leg[]): Leg[] {
  return [...groupBy(legs, (leg) => leg.date)]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .flatMap(([, dayLegs]) => dayLegs.map((leg, order) => (leg.order === order ? leg : { ...leg, order })));
}

function insertLegAtIndex(legs: readonly LegEntry[], leg: Leg, index: number): LegEntry[] {
  return [...legs.slice(0, index), leg, ...legs.slice(index)];
}

/** Replaces the leg with the same id. A leg whose date changed becomes the last of its new date. */
export function replaceLeg(legs: readonly LegEntry[], leg: Leg): LegEntry[] {
  const sameDateIndex = legs.findIndex(({ id, date }) => id === leg.id && date === leg.date);
  const otherLegs = legs.filter(({ id }) => id !== leg.id);
  return insertLegAtIndex(otherLegs, leg, sameDateIndex === -1 ? otherLegs.length : sameDateIndex);
}

/** Moves `leg` to `toIndex`, and clamps its date between the dates of its new neighbours. */
export function moveLegToIndex(legs: readonly Leg[], leg: Leg, toIndex: number): LegEntry[] {
  const otherLegs = legs.filter(({ id }) => id !== leg.id);
  const index = Math.min(Math.max(toIndex, 0), otherLegs.length);
  const previousLeg = otherLegs[index - 1];
  const nextLeg = otherLegs[index];
  let { date } = leg;
  if (previousLeg && date < previousLeg.date) date = previousLeg.date;
  if (nextLeg && date > nextLeg.date) date = nextLeg.date;
  return insertLegAtIndex(otherLegs, { ...leg, date }, index);
}

/**
 * Returns where one step up (-1) or down (1) takes the leg at `index`: past its neighbour within its day, or else into
 * the adjacent day. So a step back always restores it. Returns null for a step up from the start of the trip.
 */
export function findStepTarget({ trip, legs }: TripWithLegs, index: number, step: -1 | 1) {
  const leg = legs[index];
  if (!leg || (step === -1 && index === 0 && leg.date <= trip.startDate)) return null;
  const isWithinDay = legs[index + step]?.date === leg.date;
  return isWithinDay ? { toIndex: index + step, date: leg.date } : { toIndex: index, date: addIsoDays(leg.date, step) };
}
