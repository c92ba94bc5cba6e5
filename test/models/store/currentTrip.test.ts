import { selectCurrentTrip } from '@/models/store/selectors';
import { buildOwnFareLeg, buildSavedData, buildTrip } from '@/test/support/savedData';

/** Each of `tripFields` is a trip whose only leg is on `lastDate`. */
function findCurrentId(today, ...tripFields) {
  const trips = tripFields.map(({ lastDate, ...fields }) => buildTrip(fields));
  const legs = tripFields.flatMap(({ id, lastDate }) =>
    lastDate ? buildOwnFareLeg({ tripId: id, date: lastDate }) : [],
  );
  return selectCurrentTrip(buildSavedData({ trips, legs }), today)?.id;
}

const MARCH = { id: 'march', startDate: '2027-03-05', lastDate: '2027-03-18' };
const MAY = { id: 'may', startDate: '2027-05-01', lastDate: '2027-05-09' };

test.each([
  ['2027-01-15', 'march'],
  ['2027-03-18', 'march'],
  ['2027-03-19', 'may'],
  ['2027-05-10', undefined],
])('on %s the current trip is %s', (today, tripId) => {
  expect(findCurrentId(today, MAY, MARCH)).toBe(tripId);
});

test('a trip without legs is never current', () => {
  expect(findCurrentId('2027-03-05', { id: 'empty', startDate: '2027-03-05' })).toBeUndefined();
});

test('a trip with a plan in use is preferred to a draft that was edited later', () => {
  const draft = { ...MARCH, id: 'draft', updatedAt: '2027-03-01T00:00:00.000Z' };
  expect(findCurrentId('2027-03-06', draft, { ...MARCH, isPlanInUse: true })).toBe('march');
});
