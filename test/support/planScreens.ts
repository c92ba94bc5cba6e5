import { buildSavedTrip } from './plannedTrips';
import { advanceTime, renderApp } from './renderApp';
import { pressFirstControl } from './userEvents';

const SEARCH_DURATION_MS = 1000;

/** Runs the background search for the best plan to its end. */
export const finishPlanSearch = () => advanceTime(SEARCH_DURATION_MS);

/** Renders the screen at `path` under a saved trip of `legTexts`, and waits for its plan. */
export async function renderTripScreen(path, legTexts, { services, ...tripOverrides } = {}) {
  const savedData = buildSavedTrip(legTexts, tripOverrides);
  const view = await renderApp({ url: `/trips/trip-1${path}`, savedData, services });
  await finishPlanSearch();
  return view;
}

/** Presses the first control with `name`, and waits for the search that it may start. */
export async function pressAndReplan(name, role = 'button') {
  await pressFirstControl(name, role);
  await finishPlanSearch();
}
