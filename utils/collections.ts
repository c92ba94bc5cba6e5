export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  // Indexed, because an interpreter allocates an iterator for each `for…of`.
  for (let index = 0; index < items.length; index++) total += getValue(items[index]!);
  return total;
}

/** Returns the first item with the lowest value, or undefined if `items` is empty. */
export function minBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (minItem === undefined || value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
}

/** Lists the index of each item that matches `predicate`. */
export function listIndexes<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number[] {
  const indexes: number[] = [];
  items.forEach((item, index) => {
    if (predicate(item)) indexes.push(index);
  });
  return indexes;
}

/**
 * Returns the index of the first item that matches `predicate`, or `items.length`. It is a binary search, so every later
 * item must match too.
 */
export function findPartitionIndex<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the value of a key that the caller knows to be present. Throws if it is not. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Map has no entry for key "${String(key)}"`);
  return value;
}
