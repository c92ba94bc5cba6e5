import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';

describe('ways to go', () => {
  test.each([
    ['a train that runs once a day', 'from=shinjuku&to=tobu-nikko', 'Nikko Limited Express: only 1 a day'],
    ['a bus that must be booked', 'from=shirakawa-go&to=kanazawa', 'Nohi or Hokutetsu bus: booking required'],
  ])('a card warns of %s', async (_name, query, expected) => {
    await renderApp({ url: `/checker?${query}` });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a journey across the sea is not covered, and gives the flight’s price range', async () => {
    await renderApp({ url: '/checker?from=tokyo&to=naha-airport' });
    expect(screen.getByText("This route isn't covered yet")).toBeOnTheScreen();
    expect(screen.getByText('Flight: ¥9,000 to ¥26,000')).toBeOnTheScreen();
  });
});
