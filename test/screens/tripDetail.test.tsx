import { screen } from 'expo-router/testing-library';

import { getDropTarget } from '@/components/legs/legListItems';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { renderApp } from '@/test/support/renderApp';
import { buildOwnFareLeg } from '@/test/support/savedData';
import { pressControl } from '@/test/support/userEvents';

const url = '/trips/trip-1';

const renderLegs = (legs) => renderApp({ url, savedData: { ...buildClassicTrip([]), legs } });

/** Applies a menu action to the middle leg of three, and returns a function that lists the stored legs. */
async function chooseMenuAction(action) {
  const { readSavedData } = await renderApp({ url, savedData: buildClassicTrip([1, 3, 5]) });
  await pressControl('Options for Tokyo to Kyoto');
  await pressControl(action);
  return async () => (await readSavedData()).legsByTripId['trip-1'].map((leg) => `${leg.date} ${leg.toStationId}`);
}

test.each([
  ['Move up to Sat 6 Mar', ['2027-03-05 tokyo', '2027-03-06 kyoto', '2027-03-09 hiroshima']],
  ['Move down to Mon 8 Mar', ['2027-03-05 tokyo', '2027-03-08 kyoto', '2027-03-09 hiroshima']],
  ['Delete', ['2027-03-05 tokyo', '2027-03-09 hiroshima']],
])('%s in a leg’s menu is stored', async (action, expectedLegs) => {
  const listStoredLegs = await chooseMenuAction(action);
  expect(await listStoredLegs()).toEqual(expectedLegs);
});

test.each(['Move up to Sat 6 Mar', 'Delete'])('Undo reverts %s', async (action) => {
  const listStoredLegs = await chooseMenuAction(action);
  await pressControl('Undo');
  expect(await listStoredLegs()).toEqual(['2027-03-05 tokyo', '2027-03-07 kyoto', '2027-03-09 hiroshima']);
});

test.each([
  ['at the end of a day', ['day 1', 'leg', 'dropped', 'day 2', 'leg'], { legIndex: 1, date: 'day 1' }],
  ['at the start of the next day', ['day 1', 'leg', 'day 2', 'dropped', 'leg'], { legIndex: 1, date: 'day 2' }],
  ['above the first day', ['dropped', 'day 1', 'leg', 'day 2'], { legIndex: 0, date: 'day 1' }],
])('a leg dropped %s takes that day', (_name, labels, expectedTarget) => {
  const items = labels.map((label) => (label.startsWith('day') ? { kind: 'day', date: label } : { kind: 'leg' }));
  expect(getDropTarget(items, labels.indexOf('dropped'))).toEqual(expectedTarget);
});

test('only the leg after the pass window is flagged', async () => {
  await renderApp({ url, savedData: buildClassicTrip([7, 8]) });
  expect(screen.getByRole('button', { name: /Outside the pass window/ })).toHaveTextContent(/^Tokyo.*Kyoto/);
});

test('a leg shows the whole party’s fare', async () => {
  await renderApp({ url, savedData: buildClassicTrip([1], { adults: 2 }) });
  expect(screen.getByText('¥6,280 for all of you')).toBeOnTheScreen();
});

test('a tap opens the leg’s ride guide', async () => {
  const savedData = buildClassicTrip([1, 3]);
  const { getSearchParams } = await renderApp({ url, savedData });
  await pressControl(/Hikari/);
  expect(getSearchParams()).toEqual({ tripId: 'trip-1', legId: savedData.legs[1].id });
});

test.each([
  ['whose route is gone', buildRouteLeg('tokyo~withdrawn-train~kyoto', 1), /Choose a route again/],
  ['with the traveller’s own fare', buildOwnFareLeg({ date: '2027-03-05' }), /Fare entered by you/],
])('a tap on a leg %s opens the editor', async (_name, leg, label) => {
  const { getPathname } = await renderLegs([leg]);
  await pressControl(label);
  expect(getPathname()).toBe(`/trips/trip-1/legs/${leg.id}`);
});

test.each(['', '/edit', '/legs/new', '/legs/leg-1'])(
  'the link /trips/deleted%s says the trip is gone',
  async (path) => {
    await renderApp({ url: `/trips/deleted${path}` });
    expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
  },
);
