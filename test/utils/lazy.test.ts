import { getOrInsert, memoizeByIdentity, memoizeByIndex } from '@/utils/lazy';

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

test('memoizeByIndex computes a null value only once', () => {
  const keys = [{ index: 0 }, { index: 1 }];
  const compute = jest.fn(() => null);
  [keys[1], keys[0], keys[1]].forEach(memoizeByIndex(keys, compute));
  expect(compute.mock.calls).toEqual([[keys[1]], [keys[0]]]);
});
