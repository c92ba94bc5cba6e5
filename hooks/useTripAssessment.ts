import { weakMapMemoize } from '@reduxjs/toolkit';

import type { PassClass } from '@/constants/tripOptions';
import type { Leg, Trip } from '@/models/trips/types';

import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

// Memoised on object identity: an edit prices only the leg that changed, and screens share one result per trip.
const priceLeg = weakMapMemoize((engine: Engine, leg: Leg, adults: number, children: number, passClass: PassClass) =>
  engine.priceLeg(leg, { adults, children, passClass }),
);

const assessTrip = weakMapMemoize((engine: Engine, trip: Trip, storedLegs: readonly Leg[]) => {
  const legs = storedLegs.map((leg) => priceLeg(engine, leg, trip.adults, trip.children, trip.passClass));
  return { legs, result: engine.judgeTrip(trip, legs) };
});

/** Returns a trip's priced legs and its verdict. Suspends until the engine has loaded. */
export function useTripAssessment(trip: Trip) {
  return assessTrip(useEngine(), trip, useLegs(trip.id));
}
