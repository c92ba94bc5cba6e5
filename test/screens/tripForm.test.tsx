import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { renderApp } from '@/test/support/renderApp';
import { buildTrip } from '@/test/support/savedData';
import { pickDate } from '@/test/support/formEvents';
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
  await pressControl('Save trip');
  expect((await readSavedData()).trips).toMatchObject([
    {
      name: 'Spring',
      startDate: '2027-03-05',
      passDays: 14,
      passClass: 'green',
      adults: 2,
      children: 1,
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

test('a changed pass start no longer follows the start date', async () => {
  await renderNewTrip();
  await pickDate('First day of the pass', '2027-03-08');
  await pickDate('Start date', '2027-03-05');
  expect(screen.getByLabelText('First day of the pass, Mon 8 Mar 2027')).toBeOnTheScreen();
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
