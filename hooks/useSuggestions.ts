import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Suggestion } from '@/models/itinerary/suggestions/types';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { createBackgroundTask } from '@/utils/backgroundTask';

import { type TripTerms, useAdviceTerms } from './useAdviceTerms';
import { useBackgroundTask } from './useBackgroundTask';
import { type Engine, useEngine } from './useEngine';
import type { AdviceState } from './useTripAdvice';

const getSuggestionTask = weakMapMemoize(
  (engine: Engine, itinerary: Itinerary, terms: AdviceTerms, advice: PlanAdvice) =>
    createBackgroundTask<Suggestion[]>(engine.searchSuggestions(itinerary, terms, advice)),
);

/** Searches in the background for cheaper changes, once `state` has its final answer. Returns null until then. */
export function useSuggestions(
  getItinerary: () => Itinerary,
  trip: TripTerms,
  state: AdviceState,
): readonly Suggestion[] | null {
  const engine = useEngine();
  const terms = useAdviceTerms(trip);
  const task =
    state.advice && !state.isSearching ? getSuggestionTask(engine, getItinerary(), terms, state.advice) : null;
  const taskState = useBackgroundTask(task);
  if (state.isSearching || taskState?.kind === 'running') return null;
  return taskState?.kind === 'done' ? taskState.result : [];
}
