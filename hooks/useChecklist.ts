import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useState } from 'react';

import type { ChecklistItem, ChecklistTerms } from '@/models/guidance/checklist/types';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import { internValue } from './internValue';
import { type Engine, useEngine } from './useEngine';
import { type FollowedPlan, useFollowedPlan } from './useFollowedPlan';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export interface Checklist extends FollowedPlan {
  items: readonly ChecklistItem[];
}

// Memoised on object identity, so the rows and screens of one trip share a result.
const getChecklistGetter = weakMapMemoize(
  (
    engine: Engine,
    plan: EvaluatedPlan<Leg>,
    source: Checklist['source'],
    terms: ChecklistTerms,
    today: IsoDate,
    paysByIcCard: boolean,
  ) =>
    createLazyGetter((): Checklist => ({
      plan,
      source,
      items: engine.buildChecklist(plan, terms, today, paysByIcCard),
    })),
);

/**
 * Returns null until the plan that `trip` follows is known. Marking a purchase as bought or a leg as ridden starts a
 * new search, during which the previous plan stays, so that the screen does not go blank.
 */
function useChecklistGetter(trip: Trip): (() => Checklist) | null {
  const engine = useEngine();
  const today = useToday();
  const { paysByIcCard } = useSettings().settings;
  const current = useFollowedPlan(trip);
  const [previous, setPrevious] = useState(current);
  if (current && current.plan !== previous?.plan) setPrevious(current);

  const followed = current ?? previous;
  const { name, updatedAt, ...terms } = trip;
  return (
    followed && getChecklistGetter(engine, followed.plan, followed.source, internValue(terms), today, paysByIcCard)
  );
}

/** Returns the checklist of the plan that `trip` follows, or null until that plan is known. */
export function useChecklist(trip: Trip): Checklist | null {
  const getChecklist = useChecklistGetter(trip);
  return getChecklist && getChecklist();
}

/** `useChecklist` for a view that shows no total. After an edit, the checklist is built in a background render. */
export function useDeferredChecklist(trip: Trip): Checklist | null {
  const getChecklist = useDeferredValue(useChecklistGetter(trip));
  return getChecklist && getChecklist();
}
