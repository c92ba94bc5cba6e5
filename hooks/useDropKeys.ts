import { useState } from 'react';

/**
 * Returns list props that mount a cell again after a drop has moved it. On a phone, react-native-draggable-flatlist
 * keeps a cell's drag translation until its next `onLayout`, which is not sent if the cell ends with the same frame.
 * The other cells keep their keys, and so their measured heights and the scroll position.
 */
export function useDropKeys<Item>(getKey: (item: Item) => string) {
  const [dropCounts, setDropCounts] = useState<Record<string, number>>({});
  const getDropCount = (item: Item) => dropCounts[getKey(item)] ?? 0;

  function countDrop(movedItems: readonly Item[]) {
    const newCounts = movedItems.map((item) => [getKey(item), getDropCount(item) + 1]);
    setDropCounts({ ...dropCounts, ...Object.fromEntries(newCounts) });
  }

  const keyExtractor = (item: Item) => `${getKey(item)}:${getDropCount(item)}`;
  return { keyProps: { keyExtractor, extraData: dropCounts }, countDrop };
}
