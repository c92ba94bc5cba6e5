import type { FlatList } from 'react-native';

import type { RowPosition } from './scrollToRow';

/** A browser does not report that a row has moved, so the list's offsets serve only to get the row mounted. */
export function scrollToRow<Item>(list: FlatList<Item>, { item, view, alignment }: RowPosition<Item>): void {
  if (view instanceof Element) view.scrollIntoView({ block: alignment });
  else list.scrollToItem({ item, animated: false });
}
