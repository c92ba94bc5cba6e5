import { weakMapMemoize } from '@reduxjs/toolkit';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Plan } from '@/models/plan/types';
import type { PricedLeg, TripSettings } from '@/models/trips/types';
import { createBackgroundTask, type TaskState } from '@/utils/backgroundTask';

import { type Engine, useEngine } from './useEngine';

const getPlanTask = weakMapMemoize((engine: Engine, settings: TripSettings, legs: readonly PricedLeg[]) =>
  createBackgroundTask(engine.searchPlan(settings, legs)),
);

const NO_TASK = { getState: () => null, subscribe: () => () => {} };

/**
 * Searches for the cheapest plan in the background. The search is keyed on the identity of both arguments: screens
 * that show the same trip share it, and an edit abandons it, so a stale plan is never returned.
 */
export function usePlan(settings: TripSettings, legs: readonly PricedLeg[] | null): TaskState<Plan> | null {
  const engine = useEngine();
  const task = legs ? getPlanTask(engine, settings, legs) : NO_TASK;
  // Without a subscriber the search pauses, so a covered screen takes no time from the one in use.
  return useSyncExternalStore(useIsFocused() ? task.subscribe : NO_TASK.subscribe, task.getState);
}
