import { screen } from 'expo-router/testing-library';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { finishPlanSearch } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { listUnvisitedRouteFiles } from '@/test/support/routeFiles';
import { pressControl, pressFirstControl, typeText } from '@/test/support/userEvents';

const savedData = buildClassicTrip(undefined, { preference: 'keep_routes' });

const SCREENS = [
  ['/', 'Buy the pass'],
  ['/checker?from=tokyo&to=kyoto', 'Recommended'],
  ['/kit', 'Lost ticket'],
  ['/settings', 'Fare data'],
  ['/quick', 'Start where you land'],
  ['/paste', 'never stored'],
  ['/trips/new', 'Pass length'],
  ['/trips/trip-1', 'for 1 adult'],
  ['/trips/trip-1/edit', 'Pass length'],
  ['/trips/trip-1/days', 'Hiroshima'],
  ['/trips/trip-1/legs/new', 'Return journey'],
  [`/trips/trip-1/legs/${savedData.legs[1].id}`, 'Hikari'],
  ['/trips/trip-1/verdict', 'Buy the pass'],
  ['/trips/trip-1/plan', 'What was compared'],
  ['/trips/trip-1/checklist', 'In Japan'],
  ['/ride?segmentId=tokyo~nozomi~kyoto', 'Ask on the way'],
  ['/nearby', 'Which station are you starting from?'],
  ['/help/categories/lost-ticket', 'What to say'],
  ['/help/guides/call-ambulance', '119'],
  ['/help/phrases/lost-ticket', 'How to say it'],
  ['/help/signs', 'What is it about?'],
  ['/help/numbers', 'Call 119'],
  ['/sources', 'Check the price before you pay'],
  ['/privacy', 'Deleting your data'],
  ['/not-found', 'There is no such page'],
];

test('SCREENS visits every route under app/', () => {
  expect(listUnvisitedRouteFiles([])).toContain('quick.tsx');
  expect(listUnvisitedRouteFiles(SCREENS.map(([url]) => url))).toEqual([]);
});

test.each(SCREENS)('%s shows "%s"', async (url, expectedText) => {
  await renderApp({ url, savedData });
  await finishPlanSearch();
  expect(screen.getAllByText(expectedText, { exact: false })[0]).toBeOnTheScreen();
});

test('a station is searched for and picked in a modal', async () => {
  await renderApp({ url: '/checker?from=tokyo&to=kyoto' });
  await pressControl('To: Kyoto');
  await typeText('Search stations', 'nagoya');
  await pressFirstControl(/^Nagoya/);
  expect(screen.getByRole('button', { name: 'To: Nagoya' })).toBeOnTheScreen();
});

test('a sheet gives way to another sheet', async () => {
  const { readSavedData } = await renderApp({ savedData });
  await pressControl('Options for Spring');
  await pressControl('Rename');
  await typeText('Trip name', 'Summer');
  await pressControl('Save name');
  expect((await readSavedData()).trips[0].name).toBe('Summer');
});

test('a sheet gives way to a system alert', async () => {
  const { readSavedData } = await renderApp({ savedData });
  for (const name of ['Options for Spring', 'Delete', 'Delete trip']) await pressControl(name);
  expect((await readSavedData()).trips).toEqual([]);
});
