import { addIsoDays } from '@/utils/dates';

test('adding days crosses a year end', () => {
  expect(addIsoDays('2027-12-30', 3)).toBe('2028-01-02');
});
