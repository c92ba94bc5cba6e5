import { weakMapMemoize } from '@reduxjs/toolkit';
import { use, useState } from 'react';

import type { Leg, Trip } from '@/models/trips/records';
import type { VerdictTerms } from '@/models/trips/verdict/types';
import { runInBackground } from '@/utils/backgroundTask';
import type { Task } from '@/utils/task';

import { useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';
import { getAssessmentGetter } from './useTripAssessment';

/** A shorter trip is priced before a loading state could be read. */
const MAX_BLOCKING_LEG_COUNT = 40;

function* priceLegs(engine: Engine, legs: readonly Leg[], terms: VerdictTerms): Task<void> {
  yield* engine.preparePricing();
  yield* getAssessmentGetter(engine, legs, terms).prepare();
}

// A component that suspends before it mounts has no state, so the promise is cached for as long as `legs` live.
const startPricing = weakMapMemoize((engine: Engine, legs: readonly Leg[], terms: VerdictTerms) => {
  const isLong = legs.filter(({ kind }) => kind === 'route').length > MAX_BLOCKING_LEG_COUNT;
  return isLong ? runInBackground(priceLegs(engine, legs, terms)) : null;
});

/**
 * Suspends the mount of a component until a long trip has been assessed in the background, so that its verdict does not
 * block input. An edit never suspends a mounted component.
 */
export function useBackgroundPricing(legs: readonly Leg[], trip: Trip): void {
  const engine = useEngine();
  const terms = useAdviceTerms(trip);
  const [pricing] = useState(() => startPricing(engine, legs, terms));
  if (pricing) use(pricing);
}
