import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import { isWeekendOrHoliday } from '@/models/tariff/holidays';

test.each([
  ['a Friday', '2027-03-05', false],
  ['a Saturday', '2027-03-06', true],
  ['a Sunday', '2027-03-07', true],
  ['Coming of Age Day', '2027-01-11', true],
  ['the Emperor’s Birthday', '2027-02-23', true],
  ['the Monday after a holiday on a Sunday', '2027-03-22', true],
  ['a day between two holidays', '2032-09-21', true],
])('%s, %s, gives %s', (_name, date, expected) => {
  expect(isWeekendOrHoliday(date)).toBe(expected);
});

test('holidays are listed for every year of travel', () => {
  for (let year = Number(FIRST_TRAVEL_DATE.slice(0, 4)); year <= Number(LAST_TRAVEL_DATE.slice(0, 4)); year += 1) {
    expect(['03', '04', '05'].map((day) => isWeekendOrHoliday(`${year}-05-${day}`))).toEqual([true, true, true]);
  }
});
