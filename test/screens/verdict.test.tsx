import { screen } from 'expo-router/testing-library';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { renderApp } from '@/test/support/renderApp';
import { pressControl } from '@/test/support/userEvents';

const url = '/trips/trip-1/verdict';

test('the buy link opens the official shop', async () => {
  const { services } = await renderApp({ url, savedData: buildClassicTrip() });
  await pressControl('Buy on the official site');
  expect(services.openUrl).toHaveBeenCalledWith('https://www.japanrailpass-reservation.net/');
});

test('offline, the buy link explains that a connection is needed', async () => {
  const { services } = await renderApp({
    url,
    savedData: buildClassicTrip(),
    services: { isOnline: async () => false },
  });
  await pressControl('Buy on the official site');
  expect(screen.getByText(/A connection is needed/)).toBeOnTheScreen();
  expect(services.openUrl).not.toHaveBeenCalled();
});

test('applying the better window stores its start date', async () => {
  const { readSavedData } = await renderApp({ url, savedData: buildClassicTrip([1, 3, 5, 6, 8]) });
  await pressControl('Apply to trip');
  expect((await readSavedData()).trips[0].passStartDate).toBe('2027-03-07');
});

test('a trip longer than its pass is told what a longer pass would cost, and not advised to buy it', async () => {
  await renderApp({ url, savedData: buildClassicTrip([1, 3, 5, 6, 9]) });
  expect(screen.getByText(/A 14-day Japan Rail Pass would not help: the trip would cost ¥80,000/)).toBeOnTheScreen();
  expect(screen.queryByText(/Consider a longer pass/)).toBeNull();
});

test('a short trip on a 21-day pass changes to the 7-day pass in one tap', async () => {
  const { readSavedData } = await renderApp({ url, savedData: buildClassicTrip([1, 2, 3, 4, 5], { passDays: 21 }) });
  await pressControl('Apply to trip');
  expect((await readSavedData()).trips[0].passDays).toBe(7);
});

test('Green seats on an Ordinary pass change to ordinary seats in one tap', async () => {
  const { trips, legs } = buildClassicTrip();
  await renderApp({ url, savedData: { trips, legs: legs.map((leg) => ({ ...leg, seat: 'green' })) } });
  await pressControl('Change to ordinary seats');
  expect(screen.getByRole('heading', { name: 'Buy the pass' })).toBeOnTheScreen();
});

test('a trip without legs asks for legs', async () => {
  await renderApp({ url, savedData: buildClassicTrip([]) });
  expect(screen.getByText('Add legs to see a verdict')).toBeOnTheScreen();
});

test('a link to a deleted trip says so', async () => {
  await renderApp({ url });
  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});
