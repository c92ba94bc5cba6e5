import { use } from 'react';

import type { Leg, Trip } from '@/models/trips/records';
import type { VerdictTerms } from '@/models/trips/verdict/types';
import { runInBackground } from '@/utils/backgroundTask';
import { getOrInsert } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

/** A shorter trip is priced before a loading state could be read. */
const MAX_BLOCKING_LEG_COUNT = 40;

const pricingByTripId = new Map<string, Promise<void> | null>();

function* priceLegs(engine: Engine, legs: readonly Leg[], terms: VerdictTerms): Task<void> {
  yield* engine.preparePricing();
  yield* engine.assessInSteps(legs, terms);
}

/**
 * Suspends while a long trip's legs are priced for the first time since launch, so that its verdict then finds their
 * fares cached and does not block input. An edit never suspends.
 */
export function useBackgroundPricing(trip: Trip): void {
  const engine = useEngine();
  const legs = useLegs(trip.id);
  const terms = useAdviceTerms(trip);
  const pricing = getOrInsert(pricingByTripId, trip.id, () => {
    const isLong = legs.filter(({ kind }) => kind === 'route').length > MAX_BLOCKING_LEG_COUNT;
    return isLong ? runInBackground(priceLegs(engine, legs, terms)) : null;
  });
  if (pricing) use(pricing);
}
