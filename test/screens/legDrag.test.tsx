import { act, screen } from 'expo-router/testing-library';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { addIsoDays } from '@/utils/dates';

const getLegMenuButton = (legName) => screen.getByRole('button', { name: `Options for ${legName}` });

// The list is: day 1, Narita to Tokyo, day 2, Tokyo to Kyoto, day 3, Kyoto to Hiroshima.
const renderTrip = () => renderApp({ url: '/trips/trip-1', savedData: buildClassicTrip([1, 2, 3]) });

/** Drops the only leg of day 2 under the heading of day 3. Its own heading goes, so its frame does not change. */
async function dropLegUnderNextHeading() {
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(async () => onDragEnd({ from: 3, to: 4, data: [0, 1, 2, 4, 3, 5].map((index) => data[index]) }));
  await advanceTime(100);
}

test('a dropped leg is mounted again, which clears its drag translation', async () => {
  await renderTrip();
  const buttonBeforeDrop = getLegMenuButton('Tokyo to Kyoto');
  await dropLegUnderNextHeading();
  expect(getLegMenuButton('Tokyo to Kyoto') === buttonBeforeDrop).toBe(false);
});

test('a leg that the drop did not move stays mounted', async () => {
  await renderTrip();
  const getFirstMenuButton = () => screen.getAllByRole('button', { name: /^Options for/ })[0];
  const buttonBeforeDrop = getFirstMenuButton();
  await dropLegUnderNextHeading();
  expect(getFirstMenuButton() === buttonBeforeDrop).toBe(true);
});

test('a drop counts the legs of the days that are hidden', async () => {
  // Today, 15 January, is day 31.
  const trip = buildTrip({ startDate: '2026-12-16' });
  const dayOffsets = [...Array(31).keys(), 30];
  const legs = dayOffsets.map((dayOffset) => buildOwnFareLeg({ date: addIsoDays(trip.startDate, dayOffset) }));
  const { readSavedData } = await renderApp({ url: '/trips/trip-1', savedData: { trips: [trip], legs } });

  // The list is: yesterday, today, its first leg, its second leg.
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(async () => onDragEnd({ from: 2, to: 3, data: [0, 1, 3, 2].map((index) => data[index]) }));
  const legIds = (await readSavedData()).legsByTripId['trip-1'].map(({ id }) => id);
  expect(legIds.slice(-2)).toEqual([legs[31].id, legs[30].id]);
});
