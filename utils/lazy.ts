/** Returns a getter that calls `create` on first use and caches the result. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  has(key: Key): boolean;
  set(key: Key, value: Value): unknown;
}

/** Returns the value of `key` in `cache`, after adding the result of `compute` if it has none. */
export function getOrInsert<Key, Value>(cache: Cache<Key, Value>, key: Key, compute: (key: Key) => Value): Value {
  let value = cache.get(key);
  if (value === undefined && !cache.has(key)) {
    value = compute(key);
    cache.set(key, value);
  }
  return value!;
}

/** The cache is weak, so an entry lives no longer than its argument. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => cache.get(key) ?? getOrInsert(cache, key, compute);
}

/** For each of `keys`, which is at its own `index`. The cache is an array, which is smaller and faster than a map. */
export function memoizeByIndex<Key extends { index: number }, Value>(
  keys: readonly Key[],
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Array<Value | undefined>(keys.length).fill(undefined);
  return (key) => {
    const value = cache[key.index];
    return value === undefined ? (cache[key.index] = compute(key)) : value;
  };
}

/** The cache is unbounded, so `Key` must come from a bounded set, such as the ids of the bundled content. */
export function memoizeByValue<Key extends string | number, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => cache.get(key) ?? getOrInsert(cache, key, compute);
}
