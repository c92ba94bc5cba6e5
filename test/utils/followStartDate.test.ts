import { followStartDate } from '@/utils/followStartDate';

test.each([
  ['keeps its day of a trip that moves past it', '2027-03-08', '2027-04-02', '2027-04-05'],
  ['keeps its day of a trip that moves earlier', '2027-03-08', '2027-02-05', '2027-02-08'],
  ['stays when the trip moves up to it', '2027-05-08', '2027-05-06', '2027-05-08'],
  ['is cleared when it fits neither the old start nor the new', '2027-05-08', '2027-06-01', null],
])('a pass start that was picked for a trip from 5 March %s', (_name, passStartDate, newStartDate, expected) => {
  expect(followStartDate({ startDate: '2027-03-05', passStartDate, isSaved: false }, newStartDate)).toBe(expected);
});

test('a saved pass start always keeps its day of the trip', () => {
  const choice = { startDate: '2027-03-05', passStartDate: '2027-03-08', isSaved: true };
  expect(followStartDate(choice, '2027-03-06')).toBe('2027-03-09');
});
