import { countTripDays, getPassWindow, isInWindow, listTripDates, listWeeks } from '@/utils/tripDates';

const schedule = { startDate: '2027-02-25', passDays: 7, passStartDate: null };

test('a 7-day window includes its first day and crosses a month end', () => {
  expect(getPassWindow(schedule)).toEqual({ firstDate: '2027-02-25', lastDate: '2027-03-03' });
});

test('a chosen pass start date moves the window', () => {
  expect(getPassWindow({ ...schedule, passStartDate: '2027-03-01' }).lastDate).toBe('2027-03-07');
});

test.each([
  ['2027-02-24', false],
  ['2027-02-25', true],
  ['2027-03-03', true],
  ['2027-03-04', false],
])('isInWindow(%s) is %s', (date, expected) => {
  expect(isInWindow(getPassWindow(schedule), date)).toBe(expected);
});

test('a trip without legs is as long as its pass', () => {
  expect(countTripDays(schedule, [])).toBe(7);
});

test('a trip with legs runs from its start date to its last leg', () => {
  expect(countTripDays(schedule, [{ date: '2027-02-27' }, { date: '2027-02-26' }])).toBe(3);
});

test('the trip dates reach a leg after the window', () => {
  expect(listTripDates(schedule, [{ date: '2027-03-06' }])).toHaveLength(10);
});

test('weeks without a date are omitted', () => {
  const weeks = listWeeks(['2027-03-23', '2027-03-01']);
  expect(weeks.map((week) => week[0])).toEqual(['2027-03-01', '2027-03-22']);
});
