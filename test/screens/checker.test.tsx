import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pressFirstControl, typeText } from '@/test/support/userEvents';

async function pickStation(fieldName, query, resultName) {
  await pressFirstControl(fieldName);
  await typeText('Search stations', query);
  await pressFirstControl(resultName);
}

async function selectFilter(name) {
  await pressFirstControl(/^Filter/);
  await pressFirstControl(name, 'radio');
}

const getRecommendedWay = () => screen.getByRole('button', { name: /Recommended/ });

describe('card checker', () => {
  test('two picked stations show the ways to go with their chips', async () => {
    await renderApp({ url: '/checker' });
    await pickStation(/^From/, 'umeda', 'Umeda');
    await pickStation(/^To/, '心斎橋', 'Shinsaibashi');
    expect(screen.getByRole('button', { name: /Recommended/ })).toHaveTextContent(/IC card OK.*Not on pass/);
  });

  test('a way from another station of a chosen place names that station', async () => {
    await renderApp({ url: '/checker?from=osaka&fromPlaceId=osaka&to=hiroshima' });
    expect(getRecommendedWay()).toHaveTextContent(/Shin-Osaka to Hiroshima/);
  });

  test('the pass picker marks the chosen pass', async () => {
    await renderApp({ url: '/checker', savedData: { settings: { passChoice: { kind: 'no_pass' } } } });
    await pressFirstControl(/^My pass/);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('No pass');
  });

  test('swapping reverses the stations', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pressFirstControl('Swap stations');
    expect(screen.getByRole('button', { name: 'From: Ueno' })).toBeOnTheScreen();
  });

  test('the same station twice gets a message', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=tokyo' });
    expect(screen.getByRole('alert')).toHaveTextContent(/same station/);
  });

  test('a link with an unknown station asks for it again', async () => {
    await renderApp({ url: '/checker?from=atlantis&to=tokyo' });
    expect(screen.getByText('Station not found')).toBeOnTheScreen();
  });

  test('a checked pair is offered as a recent one', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pressFirstControl('Clear');
    expect(screen.getByRole('button', { name: 'Tokyo to Ueno' })).toBeOnTheScreen();
  });

  test('choosing an unreserved seat reprices the ways to go', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=kyoto' });
    await pressFirstControl('Unreserved', 'radio');
    expect(screen.getByRole('button', { name: /Recommended/ })).toHaveTextContent(/¥13,320/);
  });

  test('the subway filter leaves no way that the pass covers', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=shinjuku' });
    await pressFirstControl('Filter: All ways');
    await pressFirstControl('Subway only', 'radio');
    expect(screen.getByRole('button', { name: /Recommended/ })).toHaveTextContent(/Marunouchi Line/);
    expect(screen.queryByText('Pass covers')).toBeNull();
  });

  test('the "No express" filter gives the Special Rapid', async () => {
    await renderApp({ url: '/checker?from=shin-osaka&to=himeji' });
    await selectFilter('No express');
    expect(getRecommendedWay()).toHaveTextContent(/Special Rapid/);
    expect(screen.queryByText('Ticket needed')).toBeNull();
  });

  test('"Not on pass" gives its reason', async () => {
    await renderApp({ url: '/checker?from=umeda&to=shinsaibashi' });
    expect(getRecommendedWay()).toHaveTextContent(/Not on pass.*does not include this operator/);
  });

  test('"Add to trip" opens the leg editor of the chosen trip', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=ueno', savedData: { trips: [buildTrip()] } });
    await pressFirstControl('Add to trip');
    await pressFirstControl(/Spring/);
    expect(app.getPathname()).toBe('/trips/trip-1/legs/new');
    expect(app.getSearchParams()).toMatchObject({ from: 'tokyo', to: 'ueno' });
  });

  test('"Add to trip" starts a new trip when there is none', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pressFirstControl('Add to trip');
    expect(app.getPathname()).toBe('/trips/new');
  });
});

describe('changing the stations', () => {
  test('Swap keeps the filter', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=shinjuku' });
    await selectFilter('Subway only');
    await pressFirstControl('Swap stations');
    expect(getRecommendedWay()).toHaveTextContent(/Marunouchi Line/);
  });

  test('Green does not stick to a later pair', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=kyoto' });
    await pressFirstControl('Green', 'radio');
    await pickStation(/^To:/, 'nagoya', 'Nagoya');
    expect(screen.getByRole('radio', { name: 'Reserved' })).toBeChecked();
  });

  test('Green is not added to a trip with a way that has no seats', async () => {
    const app = await renderApp({ url: '/checker?from=shinjuku&to=odawara' });
    await pressFirstControl('Green', 'radio');
    await selectFilter('No express');
    await pressFirstControl('Add to trip');
    expect(app.getSearchParams().seat).toBeUndefined();
  });

  test('a place is carried into "Add to trip", unless it belongs to another station', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&fromPlaceId=kinkaku-ji&to=nikko&toPlaceId=nikko' });
    await pressFirstControl('Add to trip');
    expect([app.getSearchParams().fromPlaceId, app.getSearchParams().toPlaceId]).toEqual([undefined, 'nikko']);
  });

  test('a half-changed pair is not kept as a recent one', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pickStation(/^From/, 'umeda', 'Umeda');
    await pickStation(/^To:/, '心斎橋', 'Shinsaibashi');
    expect((await app.readSavedData()).recentPairs).toEqual([
      { fromStationId: 'umeda', toStationId: 'shinsaibashi' },
      { fromStationId: 'tokyo', toStationId: 'ueno' },
    ]);
  });

  test('a pair with one new station is kept once the traveller clears it', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pickStation(/^To:/, 'nagoya', 'Nagoya');
    await pressFirstControl('Clear');
    expect(screen.getByRole('button', { name: 'Tokyo to Nagoya' })).toBeOnTheScreen();
  });
});

describe('the pass that it answers for', () => {
  const MOJIKO_URL = '/checker?from=hakata&to=mojiko';
  const buildPassTrip = (startDate) =>
    buildTrip({ purchases: [{ kind: 'pass', productId: 'kyushu-north-3', startDate, isBought: true }] });

  test('is the national pass, and labelled so, while nothing is held or chosen', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=kyoto' });
    expect(screen.getByText('The pass labels are for the Japan Rail Pass.')).toBeOnTheScreen();
    expect(getRecommendedWay()).toHaveTextContent(/Pass covers/);
  });

  test('is the one that a trip holds today', async () => {
    await renderApp({ url: MOJIKO_URL, savedData: { trips: [buildPassTrip('2027-01-14')] } });
    expect(screen.getByText('My pass: JR Kyushu Rail Pass (Northern Kyushu)')).toBeOnTheScreen();
    expect(getRecommendedWay()).toHaveTextContent(/Pass covers/);
    expect(getRecommendedWay()).not.toHaveTextContent(/Sakura/);
  });

  test('is not one that a trip holds on other days', async () => {
    await renderApp({ url: MOJIKO_URL, savedData: { trips: [buildPassTrip('2027-02-05')] } });
    expect(screen.getByText('My pass: not chosen')).toBeOnTheScreen();
  });

  test('can be any pass, and is remembered', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=kyoto' });
    await pressFirstControl(/^My pass/);
    await pressFirstControl('Kansai WIDE Area Pass', 'radio');
    expect(getRecommendedWay()).toHaveTextContent(/Not on pass.*outside the pass’s area/);
    expect((await app.readSavedData()).settings.passChoice).toEqual({ kind: 'pass', passId: 'kansai-wide' });
  });

  test('can be none, which leaves only the payment chips', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pressFirstControl(/^My pass/);
    await pressFirstControl('No pass', 'radio');
    expect(getRecommendedWay()).toHaveTextContent(/IC card OK/);
    expect(screen.queryByText(/Pass covers|Not on pass/)).toBeNull();
  });

  test('falls back when the chosen pass is no longer sold', async () => {
    await renderApp({
      url: MOJIKO_URL,
      savedData: { settings: { passChoice: { kind: 'pass', passId: 'withdrawn' } } },
    });
    expect(screen.getByText('My pass: not chosen')).toBeOnTheScreen();
  });
});

// Thursday 14 January is off-peak, and Friday is regular.
test('left open overnight, it shows the fare of the new day in Japan', async () => {
  let now = new Date('2027-01-14T23:59:00+09:00');
  await renderApp({ url: '/checker?from=tokyo&to=kyoto', services: { getNow: () => now } });
  expect(getRecommendedWay()).toHaveTextContent(/¥13,650/);
  now = new Date('2027-01-15T00:00:00+09:00');
  await advanceTime(60_000);
  expect(getRecommendedWay()).toHaveTextContent(/¥13,850/);
});

test('with damaged saved data it gives ways and steps, but no "Add to trip"', async () => {
  await renderApp({ url: '/checker?from=tokyo&to=ueno', savedData: '{"trips":' });
  expect(screen.queryByText('Add to trip')).toBeNull();
  await pressFirstControl('How to ride this');
  expect(screen.getByText('Tap your IC card on the reader.')).toBeOnTheScreen();
});
