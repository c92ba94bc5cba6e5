/** Returns the Cartesian product of `lists`. */
export const listTuples = (lists) =>
  lists.reduce((tuples, list) => tuples.flatMap((tuple) => list.map((item) => [...tuple, item])), [[]]);

export function memoize(compute, getKey) {
  const cache = new Map();
  return (...args) => {
    const key = getKey(...args);
    if (!cache.has(key)) cache.set(key, compute(...args));
    return cache.get(key);
  };
}
