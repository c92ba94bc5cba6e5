import { useMemo } from 'react';

import type { RideGuide } from '@/models/guidance/types';
import type { Trip } from '@/models/trips/records';

import { useAdviceTerms } from './useAdviceTerms';
import type { Checklist } from './useChecklist';
import { useEngine } from './useEngine';
import { useSettings } from './useSettings';

/** Returns how to ride one leg of `trip`, given what its checklist says is already collected and booked. */
export function useTripGuide(trip: Trip, { plan, items }: Checklist, legIndex: number): RideGuide {
  const { buildTripGuide, applyTicks } = useEngine();
  const { paysByIcCard } = useSettings().settings;
  const { hasLargeSuitcase } = trip;
  const terms = useAdviceTerms(trip);
  const guide = useMemo(
    () => buildTripGuide(plan, legIndex, terms, { paysByIcCard, hasLargeSuitcase }),
    [buildTripGuide, plan, legIndex, terms, paysByIcCard, hasLargeSuitcase],
  );
  return applyTicks(guide, items);
}
