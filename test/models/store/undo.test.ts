import * as fc from 'fast-check';

import { buildOwnFareLeg } from '@/test/support/savedData';

import { openTripStore } from './tripStore';

test('a deleted trip returns to its index with its legs', async () => {
  const { actions, getSavedData } = await openTripStore();
  const originalData = getSavedData();
  actions.deleteTrip('trip-2').undo();
  expect(getSavedData()).toEqual(originalData);
});

test('a second Undo of a deleted trip adds nothing', async () => {
  const { actions, getSavedData } = await openTripStore();
  const { undo } = actions.deleteTrip('trip-1');
  undo();
  undo();
  expect(getSavedData().trips).toHaveLength(2);
});

test.each([
  ['a deleted leg', (actions) => actions.deleteLeg('c')],
  ['a moved leg', (actions) => actions.moveLeg('a', 3)],
])('%s returns to its day of a trip that has since moved', async (_name, editTrip) => {
  const { actions, formatLegs } = await openTripStore();
  const { undo } = editTrip(actions);
  actions.updateTrip('trip-1', { startDate: '2027-02-15' });
  undo();
  expect(formatLegs()).toBe('a15 b15 c17 d17');
});

test('a new start date is undone with its legs', async () => {
  const { actions, getTrip, formatLegs } = await openTripStore();
  actions.updateTrip('trip-1', { startDate: '2027-02-15' }).undo();
  expect([getTrip().startDate, formatLegs()]).toEqual(['2027-02-05', 'a5 b5 c7 d7']);
});

test('a later change to another field is kept', async () => {
  const { actions, getTrip } = await openTripStore();
  const { undo } = actions.updateTrip('trip-1', { passDays: 14 });
  actions.updateTrip('trip-1', { name: 'Renamed' });
  undo();
  expect(getTrip()).toMatchObject({ passDays: 7, name: 'Renamed' });
});

test.each([
  ['deletion', (actions) => actions.deleteLeg('d'), 'a5 b5 c7'],
  ['reordering', (actions) => actions.moveLeg('d', 1), 'a5 b5 d7 c7'],
  ['change of date', (actions) => actions.moveLeg('b', 0, '2027-02-06'), 'a5 b6 c7 d7'],
])('a later %s of another leg is kept', async (_name, editTrip, expected) => {
  const { actions, formatLegs } = await openTripStore();
  const { undo } = actions.deleteLeg('a');
  editTrip(actions);
  undo();
  expect(formatLegs()).toBe(expected);
});

test('an edit of a trip that has since been deleted is refused', async () => {
  const { actions } = await openTripStore();
  const { undo } = actions.deleteLeg('a');
  actions.deleteTrip('trip-1');
  expect(undo().reason).toBe('trip_missing');
});

test('any replacement of the legs is undone exactly', async () => {
  const { actions, getLegs } = await openTripStore();
  const originalLegs = getLegs();
  const legs = fc.shuffledSubarray([...originalLegs, buildOwnFareLeg(), buildOwnFareLeg()]);
  const dates = fc.infiniteStream(fc.constantFrom('2027-02-05', '2027-02-06', '2027-02-07'));
  fc.assert(
    fc.property(legs, dates, (newLegs, newDates) => {
      const datedLegs = newLegs.map((leg) => ({ ...leg, date: newDates.next().value }));
      actions.editTrip('trip-1', () => ({ legs: datedLegs })).undo();
      expect(getLegs()).toEqual(originalLegs);
    }),
    { seed: 11 },
  );
});
