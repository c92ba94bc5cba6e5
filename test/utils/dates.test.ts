import { addIsoDays, isIsoDate } from '@/utils/dates';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-3-5', false],
  ['', false],
])('isIsoDate(%p) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test('adding days crosses a year end', () => {
  expect(addIsoDays('2027-12-30', 3)).toBe('2028-01-02');
});
