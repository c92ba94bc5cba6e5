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

/** Returns a function that reads the stays that the legs of `trip` describe. */
export function useItineraryGetter(trip: Trip): () => Itinerary {
  const engine = useEngine();
  const legs = useLegs(trip.id);
  return () => readItinerary(engine, legs, trip.startDate, trip.passClass);
}

export function useTripItinerary(trip: Trip): Itinerary {
  const getItinerary = useItineraryGetter(trip);
  return getItinerary();
}
