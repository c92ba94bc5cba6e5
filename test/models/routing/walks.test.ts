import { getWalkMinutes } from '@/models/routing/walks';

test.each([
  ['a listed walk of 350 m', 'osaka', 'umeda', 5],
  ['the same walk in reverse', 'umeda', 'osaka', 5],
  ['a chain of 700 m and 900 m', 'saga-arashiyama', 'arashiyama-hankyu', 23],
  ['stations that no walk links', 'osaka', 'shin-osaka', Infinity],
])('times %s', (_name, fromStationId, toStationId, expectedMinutes) => {
  expect(getWalkMinutes(fromStationId, toStationId)).toBe(expectedMinutes);
});
