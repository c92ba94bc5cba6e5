import { weakMapMemoize } from '@reduxjs/toolkit';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Suggestion } from '@/models/itinerary/suggestions/types';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { createBackgroundTask } from '@/utils/backgroundTask';

import { type TripTerms, useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';

const getSuggestionTask = weakMapMemoize((engine: Engine, itinerary: Itinerary, terms: AdviceTerms, advice: PlanAdvice) =>
  createBackgroundTask(engine.searchSuggestions(itinerary, terms, advice)),
);

const skipSubscription = () => () => {};

/** Searches in the background for changes that beat `advice`, which is final. The list is empty until the search ends. */
export function useSuggestions(itinerary: Itinerary, trip: TripTerms, advice: PlanAdvice): readonly Suggestion[] {
  const task = getSuggestionTask(useEngine(), itinerary, useAdviceTerms(trip), advice);
  const state = useSyncExternalStore(useIsFocused() ? task.subscribe : skipSubscription, task.getState);
  return state.kind === 'done' ? state.result : [];
}
