import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { finishPlanSearch } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { pressControl, typeText } from '@/test/support/userEvents';

const MODULE_PATHS_BY_FUNCTION = {
  assessInSteps: '@/models/trips/verdict/assessTrip',
  searchAdvice: '@/models/plan/searchAdvice',
  buildChecklist: '@/models/guidance/checklist/buildChecklist',
  readItinerary: '@/models/itinerary/readItinerary',
  searchSuggestions: '@/models/itinerary/suggestions/searchSuggestions',
};

/** Returns a function that lists the costly model functions that have been called since. */
function spyOnModels() {
  const spies = Object.entries(MODULE_PATHS_BY_FUNCTION).map(([name, path]) => ({
    name,
    spy: jest.spyOn(jest.requireActual(path), name),
  }));
  return () => spies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ name }) => name);
}

async function openTripForm() {
  await renderApp({ url: '/trips/trip-1', savedData: buildClassicTrip() });
  await finishPlanSearch();
  await pressControl('Edit trip');
}

async function saveTripForm() {
  await pressControl(/^Save/);
  await finishPlanSearch();
}

afterEach(() => jest.restoreAllMocks());

test('a rename recomputes nothing', async () => {
  await openTripForm();
  const listCalledFunctions = spyOnModels();
  await typeText('Trip name', 'Autumn');
  await saveTripForm();
  expect(screen.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
  expect(listCalledFunctions()).toEqual([]);
});

test('a change of pass class recomputes everything', async () => {
  await openTripForm();
  const listCalledFunctions = spyOnModels();
  await pressControl(/^Green/, 'radio');
  await saveTripForm();
  expect(listCalledFunctions()).toEqual(Object.keys(MODULE_PATHS_BY_FUNCTION));
});

test('the search of a covered screen waits until the screen has focus again', async () => {
  await renderApp({ url: '/trips/trip-1', savedData: buildClassicTrip() });
  await act(async () => router.navigate('/privacy'));
  await finishPlanSearch();
  await act(async () => router.back());
  expect(screen.getByRole('button', { name: 'Use this plan' })).toBeDisabled();
  await finishPlanSearch();
  expect(screen.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
});

test('a long trip with the id of a trip that is gone is priced in the background', async () => {
  const savedData = buildClassicTrip();
  const firstApp = await renderApp({ savedData });
  await finishPlanSearch();
  firstApp.unmount();

  const legs = Array.from({ length: 41 }, () => buildRouteLeg('shibuya~local.metro-ginza~ginza', 1));
  await renderApp({ savedData: { ...savedData, legs } });
  expect(screen.getByText('Adding up fares…')).toBeOnTheScreen();
});
