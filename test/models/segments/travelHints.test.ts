import { listTravelHints } from '@/models/segments';

import { OPTIONS, searchSegments } from './ask';

const listHints = (fromStationId, toStationId) =>
  listTravelHints({ fromStationId, toStationId, date: OPTIONS.date }, searchSegments(fromStationId, toStationId));

test.each([
  ['a flight beside a train of eight hours', 'shinjuku', 'otaru', [['flight', 7000, 18000]]],
  ['a flight across the sea', 'shuri', 'kyoto', [['flight', 9000, 25000]]],
  ['the night bus, but no flight, where only the cheapest way is long', 'tokyo', 'kyoto', [['night_bus', 3300, 14500]]],
  ['a flight without a price where no range is held', 'sapporo', 'hakata', [['flight', undefined, undefined]]],
  ['nothing on a short journey', 'kyoto', 'osaka', []],
])('hints at %s', (_name, fromId, toId, expected) => {
  expect(listHints(fromId, toId).map(({ mode, range }) => [mode, range?.minYen, range?.maxYen])).toEqual(expected);
});

test('names the cities in travel order', () => {
  expect(listHints('sapporo', 'tokyo')[0].range.stationIds).toEqual(['sapporo', 'tokyo']);
});

test('suggests the middle of the range as the fare', () => {
  expect(listHints('tokyo', 'sapporo')[0].typicalYen).toBe(12500);
});
