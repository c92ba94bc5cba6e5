import { pairChecked, recentPairsSlice } from '@/models/store/recentPairsSlice';

const buildPair = (fromStationId: string, toStationId = 'tokyo') => ({ fromStationId, toStationId });
const checkPairs = (pairs) => pairs.map((pair) => pairChecked(pair)).reduce(recentPairsSlice.reducer, []);

test('only the five newest pairs are kept', () => {
  const pairs = ['ueno', 'kyoto', 'nara', 'kobe', 'osaka', 'himeji'].map((stationId) => buildPair(stationId));
  expect(checkPairs(pairs)).toEqual(pairs.slice(1).reverse());
});

test('a swapped pair replaces the original', () => {
  expect(checkPairs([buildPair('kyoto', 'nara'), buildPair('nara', 'kyoto')])).toEqual([buildPair('nara', 'kyoto')]);
});
