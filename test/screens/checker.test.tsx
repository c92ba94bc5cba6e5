import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pressFirstControl, typeText } from '@/test/support/userEvents';

async function pickStation(fieldName, query, resultName) {
  await pressFirstControl(fieldName);
  await typeText('Search stations', query);
  await pressFirstControl(resultName);
}

describe('card checker', () => {
  test('two picked stations show the ways to go with their chips', async () => {
    await renderApp({ url: '/checker' });
    await pickStation(/^From/, 'umeda', 'Umeda');
    await pickStation(/^To/, '心斎橋', 'Shinsaibashi');
    expect(screen.getByRole('button', { name: /Recommended/ })).toHaveTextContent(/IC card OK.*Not on pass/);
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
    await pressFirstControl('Filter: All trains');
    await pressFirstControl('Subway only', 'radio');
    expect(screen.getByRole('button', { name: /Recommended/ })).toHaveTextContent(/Marunouchi Line/);
    expect(screen.queryByText('Pass covers')).toBeNull();
  });

  test('a destination without fares can be replaced by its nearest covered station', async () => {
    await renderApp({ url: '/checker?from=nagoya&to=shirakawa-go' });
    await pressFirstControl('Use Takayama instead');
    expect(screen.getByRole('button', { name: 'To: Takayama' })).toBeOnTheScreen();
  });

  test('"Add to trip" opens the leg editor of the chosen trip', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=ueno', savedData: { trips: [buildTrip()] } });
    await pressFirstControl('Add to trip');
    await pressFirstControl(/Spring/);
    expect(app.getPathname()).toBe('/trips/trip-1/legs/new');
    expect(app.getSearchParams()).toMatchObject({ from: 'tokyo', to: 'ueno', seat: 'reserved' });
  });

  test('"Add to trip" starts a new trip when there is none', async () => {
    const app = await renderApp({ url: '/checker?from=tokyo&to=ueno' });
    await pressFirstControl('Add to trip');
    expect(app.getPathname()).toBe('/trips/new');
  });
});

describe('how to ride this', () => {
  const RIDE_URL = '/ride?segmentId=tokyo~hikari-shin-osaka~kyoto&date=2027-02-05';

  test('a pass holder is warned off the Nozomi', async () => {
    await renderApp({ url: RIDE_URL });
    expect(screen.getByText('Don’t board a Nozomi')).toBeOnTheScreen();
  });

  test('selecting paper tickets changes the gate instructions', async () => {
    await renderApp({ url: RIDE_URL });
    await pressFirstControl('Paper tickets', 'radio');
    expect(screen.getByText(/fare ticket and the express ticket in the slot together/)).toBeOnTheScreen();
  });

  test('the guide to a closed gate is one tap away', async () => {
    const app = await renderApp({ url: RIDE_URL });
    await pressFirstControl('What if the gate closes?');
    expect(app.getPathname()).toBe('/help/guides/gate-closed');
  });

  test('the fare is totalled for the party', async () => {
    await renderApp({ url: `${RIDE_URL}&seat=unreserved&adults=2&children=1` });
    expect(screen.getByText('¥33,300')).toBeOnTheScreen();
  });

  test.each(['/ride', `${RIDE_URL}&seat=sofa`, `${RIDE_URL}&adults=0`, '/ride?segmentId=a&date=2027-02-30'])(
    'the malformed link %s gets a message',
    async (url) => {
      await renderApp({ url });
      expect(screen.getByText('This link doesn’t describe a ride')).toBeOnTheScreen();
    },
  );

  test('an unknown route gets a message', async () => {
    await renderApp({ url: '/ride?segmentId=tokyo~maglev~nagoya' });
    expect(screen.getByText('This route isn’t in Tabifare')).toBeOnTheScreen();
  });
});
