import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { buildClassicTrip } from '@/test/support/classicTrip';
import { renderApp } from '@/test/support/renderApp';
import { buildStoredText, buildTrip } from '@/test/support/savedData';
import { pickDate, turnSwitchOn } from '@/test/support/formEvents';
import { pressControl, typeText } from '@/test/support/userEvents';

async function renderNewTrip({ name = 'Spring', url = '/trips/new', savedData = undefined } = {}) {
  const app = await renderApp({ url, savedData });
  await typeText('Trip name', name);
  return app;
}

test('saving stores every field', async () => {
  const { readSavedData } = await renderNewTrip();
  await pickDate('Start date', '2027-03-05');
  await pressControl('14 days', 'radio');
  await pressControl('Green', 'radio');
  await pressControl('More adults');
  await pressControl('More children');
  await pressControl('Add children under 6');
  await pressControl('More under-sixes without a seat');
  await pressControl('More under-sixes without a seat');
  await pressControl('More under-sixes with a seat');
  await turnSwitchOn('I live in Japan');
  await pressControl('Save trip');
  expect((await readSavedData()).trips).toMatchObject([
    {
      name: 'Spring',
      startDate: '2027-03-05',
      passDays: 14,
      passClass: 'green',
      adults: 2,
      children: 1,
      infants: 2,
      seatedInfants: 1,
      livesInJapan: true,
      passStartDate: null,
    },
  ]);
});

test('saving opens Trip detail', async () => {
  await renderNewTrip();
  await pressControl('Save trip');
  expect(await screen.findByText('Add legs to see a verdict')).toBeOnTheScreen();
});

test.each([
  ['a blank name', '  ', 'Give your trip a name.'],
  ['a 61-character name', 'a'.repeat(61), 'Use 60 characters or fewer.'],
])('%s is reported and stays in its field', async (_name, name, expectedMessage) => {
  await renderNewTrip({ name });
  await pressControl('Save trip');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip name')).toHaveProp('value', name);
});

test('the pass start follows the start date', async () => {
  await renderNewTrip();
  await pickDate('Start date', '2027-03-05');
  expect(screen.getByLabelText('First day of the pass, Fri 5 Mar 2027')).toBeOnTheScreen();
});

test('a pass start that was picked before the start date stays', async () => {
  await renderNewTrip();
  await pickDate('First day of the pass', '2027-03-08');
  await pickDate('Start date', '2027-03-05');
  expect(screen.getByLabelText('First day of the pass, Mon 8 Mar 2027')).toBeOnTheScreen();
});

test('a picked pass start moves with a later change of the start date', async () => {
  await renderNewTrip();
  await pickDate('Start date', '2027-03-05');
  await pickDate('First day of the pass', '2027-03-08');
  await pickDate('Start date', '2027-04-02');
  expect(screen.getByLabelText('First day of the pass, Mon 5 Apr 2027')).toBeOnTheScreen();
});

test('a past start date is pointed out', async () => {
  await renderNewTrip();
  await pickDate('Start date', '2027-01-14');
  expect(screen.getByText('This date has passed')).toBeOnTheScreen();
});

test('the start date of a trip that is under way is not questioned', async () => {
  await renderApp({ url: '/trips/trip-1/edit', savedData: { trips: [buildTrip({ startDate: '2027-01-14' })] } });
  expect(screen.getByLabelText('Trip name')).toBeOnTheScreen();
  expect(screen.queryByText('This date has passed')).toBeNull();
});

test('saved under-sixes are shown without a tap', async () => {
  await renderApp({ url: '/trips/trip-1/edit', savedData: { trips: [buildTrip({ seatedInfants: 1 })] } });
  expect(screen.getByText('1 with a reserved seat')).toBeOnTheScreen();
});

test('changing a Green trip to Ordinary says that its seats follow, and they do', async () => {
  const { trips, legs } = buildClassicTrip([1], { passClass: 'green' });
  const savedData = { trips, legs: [{ ...legs[0], seat: 'green' }] };
  const { readSavedData } = await renderApp({ url: '/trips/trip-1/edit', savedData });
  await pressControl('Ordinary', 'radio');
  expect(screen.getByText(/Green seats on this trip become ordinary/)).toBeOnTheScreen();
  await pressControl('Save trip');
  expect((await readSavedData()).legsByTripId['trip-1']).toMatchObject([{ seat: 'reserved' }]);
});

test('saving a name keeps the dates and party that another tab saved', async () => {
  const { services, readSavedData } = await renderApp({
    url: '/trips/trip-1/edit',
    savedData: { trips: [buildTrip()] },
  });
  const otherChanges = { startDate: '2027-04-01', passStartDate: '2027-04-03', adults: 3 };
  await services.storage.setItem(SAVED_DATA_KEY, buildStoredText({ trips: [buildTrip(otherChanges)] }));
  const [, notifyExternalWrite] = services.subscribeToExternalWrites.mock.lastCall;
  await act(async () => notifyExternalWrite());
  await typeText('Trip name', 'Renamed');
  await pressControl('Save trip');
  expect((await readSavedData()).trips).toMatchObject([{ ...otherChanges, name: 'Renamed' }]);
});

test('moving a saved trip moves its legs and its pass start alike', async () => {
  const savedData = buildClassicTrip([1, 3], { passStartDate: '2027-03-07' });
  const { readSavedData } = await renderApp({ url: '/trips/trip-1/edit', savedData });
  await pickDate('Start date', '2027-03-12');
  await pressControl('Save trip');
  expect(await readSavedData()).toMatchObject({
    trips: [{ passStartDate: '2027-03-14' }],
    legsByTripId: { 'trip-1': [{ date: '2027-03-12' }, { date: '2027-03-14' }] },
  });
});

test('the 101st trip is refused and its name stays in the field', async () => {
  const trips = Array.from({ length: 100 }, (_, index) => buildTrip({ id: `trip-${index}` }));
  await renderNewTrip({ name: 'One more', savedData: { trips } });
  await pressControl('Save trip');
  expect(screen.getByText(/You can keep up to 100 trips/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('One more');
});

test('Keep editing stays on the form with the typed name', async () => {
  await renderNewTrip();
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Spring');
});

test('Discard leaves the form without saving', async () => {
  await renderNewTrip();
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

test('a route from the card checker continues to the leg editor', async () => {
  const url = '/trips/new?from=tokyo&to=kyoto&segmentId=tokyo~nozomi~kyoto&seat=green';
  const { readSavedData } = await renderNewTrip({ url });
  await pressControl('Save trip');
  await pressControl('Save leg');
  const { legsByTripId } = await readSavedData();
  expect(Object.values(legsByTripId).flat()).toMatchObject([{ segmentId: 'tokyo~nozomi~kyoto', seat: 'green' }]);
});

test('a screen reader announces a field’s error', async () => {
  await renderNewTrip({ name: ' ' });
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressControl('Save trip');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give your trip a name.');
});
