import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

test('getOrInsert stores what it computes', () => {
  const cache = new Map();
  getOrInsert(cache, 'tokyo', (key) => key.length);
  expect(cache.get('tokyo')).toBe(5);
});

test('getOrInsert keeps a stored value', () => {
  expect(getOrInsert(new Map([['tokyo', 1]]), 'tokyo', () => 2)).toBe(1);
});

test.each([undefined, null, 0, false])('a memoized result of %s is computed once', (result) => {
  const compute = jest.fn(() => result);
  const getResult = memoizeByIdentity(compute);
  const key = {};
  expect([getResult(key), getResult(key)]).toEqual([result, result]);
  expect(compute).toHaveBeenCalledTimes(1);
});
