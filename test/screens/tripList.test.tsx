import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { pickDate } from '@/test/support/formEvents';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pressControl, typeText } from '@/test/support/userEvents';

async function chooseMenuAction(action, savedData = buildClassicTrip()) {
  const app = await renderApp({ savedData });
  await pressControl('Options for Spring');
  await pressControl(action);
  return app;
}

test('a card shows the dates, the day count, the leg count and the verdict', async () => {
  await renderApp({ savedData: buildClassicTrip() });
  expect(screen.getByText('5 Mar to 11 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByText('7 days · 5 legs')).toBeOnTheScreen();
  expect(await screen.findByText('Buy the pass')).toBeOnTheScreen();
});

test('a card names the first five stops of a long route, and counts the rest', async () => {
  const savedData = buildClassicTrip();
  const lastLegs = [buildRouteLeg('tokyo~nozomi~nagoya', 8), buildRouteLeg('nagoya~nozomi~kyoto', 9)];
  await renderApp({ savedData: { ...savedData, legs: [...savedData.legs, ...lastLegs] } });
  expect(
    await screen.findByText(/› Tokyo › Kyoto › Hiroshima › Shin-Osaka › 3 more stops$/, { hidden: true }),
  ).toBeOnTheScreen();
});

test('a long trip’s card gets its verdict once its fares are added up in the background', async () => {
  const { trips } = buildClassicTrip();
  const legs = Array.from({ length: 41 }, () => buildRouteLeg('shibuya~local.metro-ginza~ginza', 1));
  await renderApp({ savedData: { trips, legs } });
  expect(screen.getByText('Adding up fares…')).toBeOnTheScreen();
  expect(await screen.findByText("Don't buy: pay per ride")).toBeOnTheScreen();
});

test.each([
  ['without trips', {}],
  ['with a trip', buildClassicTrip()],
])('Quick verdict is one tap away %s', async (_name, savedData) => {
  const { getPathname } = await renderApp({ savedData });
  await pressControl('Quick verdict');
  expect(getPathname()).toBe('/quick');
});

test('a long press opens the menu', async () => {
  await renderApp({ savedData: buildClassicTrip() });
  await act(async () => fireEvent(screen.getByText('Spring'), 'longPress'));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('Rename stores the trimmed name', async () => {
  const { readSavedData } = await chooseMenuAction('Rename');
  await typeText('Trip name', ' Autumn ');
  await pressControl('Save name');
  expect((await readSavedData()).trips[0].name).toBe('Autumn');
});

test('Rename rejects a blank name', async () => {
  await chooseMenuAction('Rename');
  await typeText('Trip name', ' ');
  await pressControl('Save name');
  expect(screen.getByText('Give your trip a name.')).toBeOnTheScreen();
});

test('closing Rename asks before the typed name is lost', async () => {
  await chooseMenuAction('Rename');
  await typeText('Trip name', 'Autumn');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Autumn');
});

test('Duplicate copies the trip with its legs', async () => {
  const { readSavedData } = await chooseMenuAction('Duplicate');
  const { trips, legsByTripId } = await readSavedData();
  expect(trips.map(({ id, name }) => [name, legsByTripId[id].length])).toEqual([
    ['Spring (copy)', 5],
    ['Spring', 5],
  ]);
});

test('Duplicate names the limit at 100 trips', async () => {
  const otherTrips = Array.from({ length: 99 }, (_, index) => buildTrip({ id: `other-${index}`, name: 'Other' }));
  await chooseMenuAction('Duplicate', { trips: [buildTrip(), ...otherTrips], legs: [] });
  expect(await screen.findByText(/You can keep up to 100 trips/)).toBeOnTheScreen();
});

test('cancelling Delete keeps the trip', async () => {
  const { readSavedData } = await chooseMenuAction('Delete');
  await pressControl('Cancel');
  expect((await readSavedData()).trips).toHaveLength(1);
});

test('Undo brings back a deleted trip with its legs', async () => {
  const savedData = buildClassicTrip();
  const { readSavedData } = await chooseMenuAction('Delete', savedData);
  await pressControl('Delete trip');
  await pressControl('Undo');
  expect(await readSavedData()).toMatchObject({ trips: savedData.trips, legsByTripId: { 'trip-1': savedData.legs } });
});

describe('a trip too old to price', () => {
  function buildOldTrip() {
    const { trips, legs } = buildClassicTrip([1, 1], { startDate: '2017-02-05' });
    const oldLegs = legs.map((leg) => ({ ...leg, date: '2017-02-05' }));
    return { trips: [...trips, buildTrip({ id: 'trip-2', name: 'Autumn' })], legs: oldLegs };
  }

  test('is listed with the other trips', async () => {
    await renderApp({ savedData: buildOldTrip() });
    await advanceTime(1000);
    expect(screen.getAllByRole('button', { name: /^Options for / })).toHaveLength(2);
  });

  test('is priced once it is opened and re-dated', async () => {
    await renderApp({ savedData: buildOldTrip() });
    await pressControl(/^Spring/);
    await advanceTime(1000);
    await pressControl('Edit trip');
    await pickDate('Start date', '2027-03-05');
    await pressControl('Save trip');
    // Narita Airport to Tokyo, ¥3,140, and Tokyo to Kyoto, ¥13,850.
    expect((await screen.findAllByText(/¥16,990/)).length).toBeGreaterThan(0);
  });

  test('can be deleted', async () => {
    const { readSavedData } = await chooseMenuAction('Delete', buildOldTrip());
    await pressControl('Delete trip');
    expect((await readSavedData()).trips).toMatchObject([{ name: 'Autumn' }]);
  });
});
