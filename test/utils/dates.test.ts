import { addIsoDays, subtractIsoMonths, toJapanDate } from '@/utils/dates';

test('adding days crosses a year end', () => {
  expect(addIsoDays('2027-12-30', 3)).toBe('2028-01-02');
});

test.each([
  ['the last second before midnight in Tokyo', '2027-01-15T23:59:59+09:00', '2027-01-15'],
  ['midnight in Tokyo', '2027-01-16T00:00:00+09:00', '2027-01-16'],
  ['a morning in Los Angeles', '2027-01-15T08:00:00-08:00', '2027-01-16'],
  ['a summer afternoon in London', '2027-07-15T15:59:00+01:00', '2027-07-15'],
])('the date in Japan at %s', (_name, instant, expected) => {
  expect(toJapanDate(new Date(instant))).toBe(expected);
});

test.each([
  ['2027-05-04', 1, '2027-04-04'],
  ['2027-05-31', 1, '2027-05-01'],
  ['2027-03-30', 1, '2027-03-01'],
  ['2027-01-15', 2, '2026-11-15'],
])('%s less %d months is %s', (date, monthCount, expectedDate) => {
  expect(subtractIsoMonths(date, monthCount)).toBe(expectedDate);
});
