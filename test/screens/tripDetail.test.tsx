import { screen } from 'expo-router/testing-library';

import { getDropTarget } from '@/components/legs/legListItems';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { buildSavedItinerary } from '@/test/support/itineraries';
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

test('a name that is too long for the navigation bar is shown whole below it', async () => {
  const name = 'Cherry blossom with the grandparents and all of the children';
  await renderApp({ url, savedData: buildClassicTrip(undefined, { name }) });
  expect(screen.getByRole('heading', { name })).toHaveProp('aria-level', 2);
});

// A folded day holds two legs.
test.each([
  ['at the end of a day', ['day 1', 'leg', 'dropped', 'day 2', 'leg'], { legIndex: 1, date: 'day 1' }],
  ['at the start of the next day', ['day 1', 'leg', 'day 2', 'dropped', 'leg'], { legIndex: 1, date: 'day 2' }],
  ['above the first day', ['dropped', 'day 1', 'leg', 'day 2'], { legIndex: 0, date: 'day 1' }],
  ['below a folded day', ['day 1', 'leg', 'folded day 2', 'dropped'], { legIndex: 3, date: 'folded day 2' }],
])('a leg dropped %s takes that day', (_name, labels, expectedTarget) => {
  const items = labels.map((label) => {
    const day = { kind: 'travel_day', date: label, legIndexes: [0, 1] };
    return label.includes('day') ? { kind: 'day', day, isUnfolded: !label.includes('folded') } : { kind: 'leg' };
  });
  expect(getDropTarget(items, labels.indexOf('dropped'))).toEqual(expectedTarget);
});

describe('a long trip', () => {
  const LONG_TRIP = ['kyoto: kinkaku-ji arashiyama | fushimi-inari-shrine gion | - | - | nara', 'hiroshima: miyajima'];
  const renderLongTrip = (services) => renderApp({ url, savedData: buildSavedItinerary(LONG_TRIP), services });
  const countShownLegs = () => screen.queryAllByRole('button', { name: /^Options for/ }).length;

  test('opens folded', async () => {
    await renderLongTrip();
    expect(countShownLegs()).toBe(0);
  });

  test('folds a day’s city hops into one line under the traveller’s place names', async () => {
    await renderLongTrip();
    expect(screen.getByRole('button', { name: /^Day 1/ })).toHaveTextContent(/Kinkaku-ji › Arashiyama · 3\slegs¥\d+$/);
  });

  test('joins days without travel in one row', async () => {
    await renderLongTrip();
    expect(screen.getByText('In Kyoto until Mon 8 Mar')).toBeOnTheScreen();
  });

  test('shows the legs of a day that is tapped', async () => {
    await renderLongTrip();
    await pressControl(/^Day 1/);
    expect(countShownLegs()).toBe(3);
  });

  test('unfolds today while it is under way', async () => {
    await renderLongTrip({ getNow: () => new Date('2027-03-05T15:30:00Z') });
    expect(screen.getByRole('button', { name: /^Today/, expanded: true })).toHaveTextContent(/Sat 6 Mar/);
  });
});

test('an overloaded day is flagged', async () => {
  await renderApp({ url, savedData: buildSavedItinerary(['tokyo: hakone mt-fuji nikko']) });
  expect(screen.getByText(/^Too much for one day/)).toBeOnTheScreen();
});

test('an overloaded day of unknown travel times is flagged without hours', async () => {
  await renderLegs(Array.from({ length: 14 }, (_, order) => buildOwnFareLeg({ order })));
  expect(screen.getByText('Too much for one day')).toBeOnTheScreen();
});

test('a leg between places names the stations that it uses', async () => {
  await renderLegs([buildRouteLeg('hiroshima~sakura~shin-osaka', 1, { toPlaceId: 'osaka' })]);
  expect(screen.getByText('Stops: Hiroshima to Shin-Osaka')).toBeOnTheScreen();
});

test.each([
  [{ departureTime: '09:33', carNumber: '7', seatNumber: '12A' }, '09:33 · Car 7 · Seat 12A'],
  [{ note: 'Sit on the right for Fuji' }, 'Sit on the right for Fuji'],
  [{ isRidden: true }, 'Ridden'],
])('a leg shows %j', async (fields, expectedText) => {
  await renderLegs([buildRouteLeg('tokyo~hikari-okayama~kyoto', 1, fields)]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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

test.each(['', '/edit', '/days', '/legs/new', '/legs/leg-1'])(
  'the link /trips/deleted%s says the trip is gone',
  async (path) => {
    await renderApp({ url: `/trips/deleted${path}` });
    expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
  },
);

describe('a folded trip', () => {
  test('names a leg by its express, not by a longer local ride', async () => {
    await renderLegs([buildRouteLeg('omiya-saitama~yamabiko~utsunomiya~nikko-local~nikko', 1)]);
    await pressControl('Fold all');
    expect(screen.getByText(/^Yamabiko · /)).toBeOnTheScreen();
  });

  test('does not explain chips that are hidden', async () => {
    await renderApp({ url, savedData: buildClassicTrip([1, 3]) });
    expect(screen.getByText(/^Until you use a plan/)).toBeOnTheScreen();
    await pressControl('Fold all');
    expect(screen.queryByText(/^Until you use a plan/)).toBeNull();
  });
});
