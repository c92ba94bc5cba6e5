import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

import { openTripStore } from './tripStore';

describe('trips', () => {
  test('a new trip is listed first', async () => {
    const { actions, getSavedData } = await openTripStore();
    actions.createTrip(buildTrip({ name: 'Summer' }));
    expect(getSavedData().trips.map(({ name }) => name)).toEqual(['Summer', 'Spring', 'Autumn']);
  });

  test('a new start date shifts the legs by the same days', async () => {
    const { actions, formatLegs } = await openTripStore();
    actions.updateTrip('trip-1', { startDate: '2027-02-15' });
    expect(formatLegs()).toBe('a15 b15 c17 d17');
  });

  test.each([
    ['shifts with the start date', { startDate: '2027-02-27' }, '2027-03-01'],
    [
      'does not shift when the same edit sets it',
      { startDate: '2027-02-01', passStartDate: '2027-02-07' },
      '2027-02-07',
    ],
    ['becomes null when set to the start date', { passStartDate: '2027-02-05' }, null],
    ['is unchanged by a rename', { name: 'Renamed' }, '2027-02-07'],
  ])('a chosen pass start %s', async (_name, changes, expectedDate) => {
    const { actions, getTrip } = await openTripStore({ passStartDate: '2027-02-07' });
    actions.updateTrip('trip-1', changes);
    expect(getTrip().passStartDate).toBe(expectedDate);
  });

  test('the legs of a duplicate are independent of the original', async () => {
    const { actions, getLegs } = await openTripStore();
    const { tripId } = actions.duplicateTrip('trip-1');
    actions.deleteLeg(getLegs(tripId)[0].id);
    expect([getLegs().length, getLegs(tripId).length]).toEqual([4, 3]);
  });

  test('each duplicate gets an unused name', async () => {
    const { actions, getSavedData } = await openTripStore();
    actions.duplicateTrip(actions.duplicateTrip('trip-1').tripId);
    expect(getSavedData().trips.map(({ name }) => name)).toEqual([
      'Spring (copy 2)',
      'Spring (copy)',
      'Spring',
      'Autumn',
    ]);
  });

  test('the name of a duplicate stays within 60 characters', async () => {
    const { actions, getTrip } = await openTripStore({ name: '🚄'.repeat(60) });
    expect(getTrip(actions.duplicateTrip('trip-1').tripId).name).toBe(`${'🚄'.repeat(53)} (copy)`);
  });

  test('deleting a trip deletes its legs', async () => {
    const { actions, getSavedData } = await openTripStore();
    actions.deleteTrip('trip-1');
    expect(Object.keys(getSavedData().legsByTripId)).toEqual(['trip-2']);
  });
});

describe('legs', () => {
  test('a new leg becomes the last of its date', async () => {
    const { actions, getLegs } = await openTripStore();
    actions.addLegs('trip-1', [buildOwnFareLeg({ date: '2027-02-05', fareYen: 1 })]);
    expect(getLegs()[2]).toMatchObject({ fareYen: 1, order: 2 });
  });

  test('adding a leg to a deleted trip is refused', async () => {
    const { actions } = await openTripStore();
    expect(actions.addLegs('deleted', [buildOwnFareLeg()]).reason).toBe('trip_missing');
  });

  test('a draft that the next launch would reject throws', async () => {
    const { actions } = await openTripStore();
    expect(() => actions.addLegs('trip-1', [buildOwnFareLeg({ fareYen: NaN })])).toThrow();
  });

  test.each([
    ['keeps its index on the same date', '2027-02-05', 'a5 b5 c7 d7'],
    ['becomes the last of a new date', '2027-02-07', 'b5 c7 d7 a7'],
  ])('an edited leg %s', async (_name, date, expected) => {
    const { updateLeg, formatLegs } = await openTripStore();
    updateLeg('a', buildOwnFareLeg({ date }));
    expect(formatLegs()).toBe(expected);
  });

  test.each([0, 1, 2, 3])('the deleted leg at index %i is restored to that index', async (index) => {
    const { actions, getLegs } = await openTripStore();
    const originalLegs = getLegs();
    actions.deleteLeg(originalLegs[index].id).undo();
    expect(getLegs()).toEqual(originalLegs);
  });

  test('a second Undo of a deletion adds nothing', async () => {
    const { actions, formatLegs } = await openTripStore();
    const { undo } = actions.deleteLeg('a');
    undo();
    undo();
    expect(formatLegs()).toBe('a5 b5 c7 d7');
  });

  test.each([
    ['within its day keeps the date', ['a', 1], 'b5 a5 c7 d7'],
    ['among later legs takes their date', ['a', 2], 'b5 c7 a7 d7'],
    ['to the start takes the first date', ['d', 0], 'd5 a5 b5 c7'],
    ['past the end takes the last date', ['a', 99], 'b5 c7 d7 a7'],
    ['between two days takes the given date', ['b', 1, '2027-02-06'], 'a5 b6 c7 d7'],
  ])('a leg moved %s', async (_name, moveArguments, expected) => {
    const { actions, formatLegs } = await openTripStore();
    actions.moveLeg(...moveArguments);
    expect(formatLegs()).toBe(expected);
  });

  test('the legs of other days keep their identity', async () => {
    const { actions, getLegs } = await openTripStore();
    const lastLeg = getLegs().at(-1);
    actions.deleteLeg('a');
    expect(getLegs().at(-1)).toBe(lastLeg);
  });

  test('the leg list of another trip keeps its identity', async () => {
    const { actions, getLegs } = await openTripStore();
    const otherLegs = getLegs('trip-2');
    actions.addLegs('trip-1', [buildOwnFareLeg()]);
    expect(getLegs('trip-2')).toBe(otherLegs);
  });
});
