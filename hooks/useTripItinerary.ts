import { weakMapMemoize } from '@reduxjs/toolkit';

import type { PassClass } from '@/constants/tripOptions';
import type { Itinerary } from '@/models/itinerary/types';
import type { Leg, Trip } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

const readItinerary = weakMapMemoize((engine: Engine, legs: readonly Leg[], startDate: IsoDate, passClass: PassClass) =>
  engine.readItinerary(legs, { startDate, passClass }),
);

/** Returns the stays that the legs of `trip` describe. */
export function useTripItinerary(trip: Trip): Itinerary {
  return readItinerary(useEngine(), useLegs(trip.id), trip.startDate, trip.passClass);
}
