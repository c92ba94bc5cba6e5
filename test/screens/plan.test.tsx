import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSavedTrip } from '@/test/support/plannedTrips';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressFirstControl } from '@/test/support/userEvents';

const SEARCH_DURATION_MS = 500;

const HIROSHIMA_LEGS = ['1 shin-osaka>hiroshima nozomi', '3 hiroshima>shin-osaka nozomi'];
const STOPOVER_LEGS = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima hikari+sakura'];
const listHakataLegs = (firstDay) =>
  ['tokyo>hakata', 'hakata>hiroshima', 'hiroshima>kyoto', 'kyoto>tokyo'].map(
    (journey, index) => `${firstDay + 2 * index} ${journey}`,
  );

async function renderPlan(legTexts, { services, ...tripOverrides } = {}) {
  const view = await renderApp({
    url: '/trips/trip-1/plan',
    savedData: buildSavedTrip(legTexts, tripOverrides),
    services,
  });
  await advanceTime(SEARCH_DURATION_MS);
  return view;
}

/** Presses the first button with `name`, and waits for the search that it may start. */
async function pressButton(name) {
  await pressFirstControl(name);
  await advanceTime(SEARCH_DURATION_MS);
}

const queryBuyLink = () => screen.queryByRole('button', { name: 'Buy on the official site' });

test('the shopping list gives the pass, its days and the date of its price', async () => {
  await renderPlan(HIROSHIMA_LEGS);
  expect(screen.getByRole('heading', { name: '5-day Kansai-Hiroshima Area Pass' })).toBeOnTheScreen();
  expect(screen.getByText('Start on Fri 5 Mar, valid to Tue 9 Mar')).toBeOnTheScreen();
  expect(screen.getByText(/¥17,000 an adult.*21 Nov 2026/)).toBeOnTheScreen();
});

test('the summary gives the saving against both sides of the verdict', async () => {
  await renderPlan(HIROSHIMA_LEGS);
  expect(screen.getByText('This plan saves ¥4,900')).toBeOnTheScreen();
  expect(screen.getByText('This plan saves ¥41,340')).toBeOnTheScreen();
});

test('offline, the official page explains that a connection is needed', async () => {
  await renderPlan(HIROSHIMA_LEGS, { services: { isOnline: async () => false } });
  await pressButton(/Official page/);
  expect(screen.getByText(/A connection is needed/)).toBeOnTheScreen();
});

test('an edit removes the old plan before the new one is ready', async () => {
  await renderPlan(listHakataLegs(1));
  expect(screen.getByRole('heading', { name: /Sanyo-San’in/ })).toBeOnTheScreen();
  await act(async () => fireEvent(screen.getByLabelText('Change routes to suit a pass'), 'valueChange', false));
  expect(screen.queryByRole('heading', { name: /Sanyo-San’in/ })).toBeNull();
  await advanceTime(SEARCH_DURATION_MS);
  expect(screen.getByRole('heading', { name: /Japan Rail Pass/ })).toBeOnTheScreen();
});

test('a national pass with another start day has no buy link until it is applied', async () => {
  await renderPlan(listHakataLegs(4), { preference: 'keep_routes' });
  expect(queryBuyLink()).toBeNull();
  await pressButton('Apply to trip: 7-day Ordinary pass from Mon 8 Mar');
  expect(queryBuyLink()).toBeOnTheScreen();
});

test('one tap applies the length and start day of a runner-up', async () => {
  const { readSavedData } = await renderPlan(listHakataLegs(4));
  await pressButton(/Apply to trip: 14-day/);
  expect((await readSavedData()).trips[0]).toMatchObject({ passDays: 14, passStartDate: '2027-03-08' });
});

test('the counter card asks for exactly the stopover ticket', async () => {
  await renderPlan(STOPOVER_LEGS, { adults: 2, children: 1 });
  await pressButton(/Ask for it in Japanese/);
  expect(
    screen.getByText(
      /東京→広島.*東海道新幹線・新大阪・山陽新幹線.*3月5日（金）から.*大人2名・子ども1名.*京都で途中下車/,
    ),
  ).toBeOnTheScreen();
});

test('the shared text holds the trip, its verdict and its plan', async () => {
  const { services } = await renderPlan(HIROSHIMA_LEGS);
  await pressButton('Share trip');
  expect(services.shareText.mock.calls[0][0].split('\n')).toEqual(
    expect.arrayContaining([
      'Spring',
      expect.stringMatching(/^• Fri 5 Mar: Shin-Osaka to Hiroshima .*¥10,950$/),
      "Japan Rail Pass verdict: Don't buy: pay per ride",
      'Cheapest plan: ¥17,000',
      '• 5-day Kansai-Hiroshima Area Pass: ¥17,000. Start on Fri 5 Mar, valid to Tue 9 Mar',
    ]),
  );
});

test('a trip that no product helps says so', async () => {
  await renderPlan(['1 tokyo>kyoto']);
  expect(screen.getByText('Nothing to buy ahead')).toBeOnTheScreen();
});

test('a trip without legs asks for legs', async () => {
  await renderPlan([]);
  expect(screen.getByText('Add legs to see a plan')).toBeOnTheScreen();
});

test.each([
  ['points to a plan that beats both its sides', HIROSHIMA_LEGS, 1],
  ['does not point to a plan that only equals one of its sides', ['1 tokyo>kyoto'], 0],
])('the verdict %s', async (_name, legTexts, expectedCount) => {
  await renderApp({ url: '/trips/trip-1/verdict', savedData: buildSavedTrip(legTexts) });
  await advanceTime(SEARCH_DURATION_MS);
  expect(screen.queryAllByRole('button', { name: /A cheaper plan:/ })).toHaveLength(expectedCount);
});

test('a trip can be shared while its plan is being worked out', async () => {
  const { services } = await renderApp({ url: '/trips/trip-1/plan', savedData: buildSavedTrip(HIROSHIMA_LEGS) });
  expect(screen.getByText('Comparing passes and tickets…')).toBeOnTheScreen();
  await pressFirstControl('Share trip');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Japan Rail Pass verdict'));
});
