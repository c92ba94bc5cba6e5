/** Returns the `count` items with the lowest values, in ascending order, without sorting all of `items`. */
export function selectLowest<Item>(items: Iterable<Item>, count: number, getValue: (item: Item) => number): Item[] {
  const lowest: { item: Item; value: number }[] = [];
  for (const item of items) {
    const value = getValue(item);
    if (lowest.length === count && value >= lowest[count - 1]!.value) continue;
    let index = Math.min(lowest.length, count - 1);
    for (; index > 0 && lowest[index - 1]!.value > value; index--) lowest[index] = lowest[index - 1]!;
    lowest[index] = { item, value };
  }
  return lowest.map(({ item }) => item);
}
