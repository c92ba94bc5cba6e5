import type { FlatList, View } from 'react-native';

export interface RowPosition {
  index: number;
  /** Null until the row is mounted. */
  view: View | null;
  alignment: 'start' | 'center';
}

export function scrollToRow<Item>(list: FlatList<Item>, { index, alignment }: RowPosition): void {
  list.scrollToIndex({ index, viewPosition: alignment === 'center' ? 0.5 : 0, animated: false });
}
