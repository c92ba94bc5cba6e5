import type { FlatList, View } from 'react-native';

export interface RowPosition<Item> {
  /** Not an index, for which the list throws if it has just become shorter. */
  item: Item;
  /** Null until the row is mounted. */
  view: View | null;
  alignment: 'start' | 'center';
}

export function scrollToRow<Item>(list: FlatList<Item>, { item, alignment }: RowPosition<Item>): void {
  list.scrollToItem({ item, viewPosition: alignment === 'center' ? 0.5 : 0, animated: false });
}
